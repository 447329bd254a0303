-- Any server process may serve the next request of an import, so its state is in the database.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- A running import renews this, so an old value means that its server process has stopped.
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Changes with each run. A run that was replaced or discarded cannot commit.
  run_id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('staff', 'stores')),
  status text NOT NULL
    CHECK (status IN ('checking', 'previewed', 'importing', 'imported', 'failed')),
  file_name text NOT NULL,
  selection json NOT NULL DEFAULT '{}',
  progress json,
  report json,
  error_message text,
  invalid_rows_workbook bytea
);

-- The uploaded file, until it is imported. In chunks, so that a server process never holds all of it.
CREATE TABLE import_chunks (
  import_id uuid REFERENCES imports ON DELETE CASCADE,
  chunk_index integer,
  content bytea NOT NULL,
  PRIMARY KEY (import_id, chunk_index)
);

-- Imported users who have no password yet, or still have the one that was issued for the import.
CREATE TABLE imported_users (
  user_id uuid PRIMARY KEY REFERENCES users,
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  is_password_issued boolean NOT NULL
);
CREATE INDEX ON imported_users (import_id);

CREATE FUNCTION delete_imported_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM imported_users WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_imported_user AFTER UPDATE OF password_hash ON users
FOR EACH ROW EXECUTE FUNCTION delete_imported_user();

-- The values that identified a store in its import, once one of them has been edited.
CREATE TABLE imported_store_identities (
  store_id uuid PRIMARY KEY REFERENCES stores ON DELETE CASCADE,
  name text NOT NULL,
  address text NOT NULL,
  contact_phone text NOT NULL
);

CREATE FUNCTION record_imported_identity() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO imported_store_identities VALUES (OLD.id, OLD.name, OLD.address, OLD.contact_phone)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER record_imported_identity AFTER UPDATE OF name, address, contact_phone ON stores
FOR EACH ROW WHEN (OLD.imported_at IS NOT NULL
  AND (NEW.name, NEW.address, NEW.contact_phone) <> (OLD.name, OLD.address, OLD.contact_phone))
EXECUTE FUNCTION record_imported_identity();

ALTER TABLE imports ENABLE ROW LEVEL SECURITY;
ALTER TABLE import_chunks ENABLE ROW LEVEL SECURITY;
ALTER TABLE imported_users ENABLE ROW LEVEL SECURITY;
ALTER TABLE imported_store_identities ENABLE ROW LEVEL SECURITY;
