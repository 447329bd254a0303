ALTER TABLE users
  ADD is_password_temporary boolean NOT NULL DEFAULT false,
  ADD is_subject_linked_by_email boolean NOT NULL DEFAULT false;

-- Release 1.0.0 did not record how a subject was set. Assuming the e-mail address fails closed.
UPDATE users SET is_subject_linked_by_email = true WHERE auth_subject IS NOT NULL;

-- Not unique: release 1.0.0 allowed duplicates, and a deactivated user's address can be reused.
CREATE INDEX users_email_index ON users (lower(email COLLATE "C"));

ALTER TABLE sessions ADD is_company_sign_in boolean NOT NULL DEFAULT false;

DELETE FROM company_sign_in_codes;
ALTER TABLE company_sign_in_codes ADD auth_subject text NOT NULL;

-- False after a company sign-in, whose user may never have been given the password.
CREATE FUNCTION has_temporary_password(session_token_hash text) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM sessions JOIN users ON users.id = user_id
    WHERE token_hash = session_token_hash AND is_password_temporary AND NOT is_company_sign_in
  );
END $$;
GRANT EXECUTE ON FUNCTION has_temporary_password TO awning_app;

-- Writes once per transaction: each further row version would slow an import's next statement.
CREATE OR REPLACE FUNCTION replace_directory_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE directory_version SET version = DEFAULT WHERE xmin <> pg_current_xact_id()::xid;
  RETURN NULL;
END $$;
