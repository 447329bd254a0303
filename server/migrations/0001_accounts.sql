-- Requests run as awning_app, which owns nothing, so row-level security always applies to them.
-- Roles are cluster-wide: a migration of another database may create this one concurrently.
DO $$
BEGIN
  IF to_regrole('awning_app') IS NULL THEN
    CREATE ROLE awning_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

DO $$
BEGIN
  SET LOCAL ROLE awning_app;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT awning_app TO CURRENT_USER;
END $$;

GRANT USAGE ON SCHEMA public TO awning_app;
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;

CREATE TABLE teams (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL UNIQUE,
  leader_id uuid
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  failed_login_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3),
  auth_subject text UNIQUE,
  name text NOT NULL,
  employee_no text NOT NULL UNIQUE,
  phone text NOT NULL,
  email text NOT NULL,
  avatar_file_id uuid,
  team_id uuid NOT NULL REFERENCES teams,
  roles text[] NOT NULL CHECK (roles <@ ARRAY['sales', 'leader', 'approver']),
  active boolean NOT NULL DEFAULT true,
  UNIQUE (team_id, id),
  UNIQUE (id, team_id, name)
);

-- A leader is a member of the team.
ALTER TABLE teams ADD CONSTRAINT teams_leader_fkey
  FOREIGN KEY (id, leader_id) REFERENCES users (team_id, id);

CREATE TABLE sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE administrators (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  failed_login_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3)
);

CREATE VIEW unexpired_sessions AS
SELECT sessions.token_hash, sessions.last_used_at, users.id AS user_id, users.name, users.team_id,
  users.active,
  -- teams.leader_id, not users.roles, decides who leads.
  array_remove(users.roles, 'leader')
    || CASE WHEN teams.leader_id = users.id THEN ARRAY['leader'] END AS roles
FROM sessions
JOIN users ON users.id = sessions.user_id
JOIN teams ON teams.id = users.team_id
WHERE sessions.last_used_at > now() - interval '30 days';

-- Returns the session and, if its user is active, sets the transaction-local identity that the
-- policies read. Returns no row for an unknown or expired token.
CREATE FUNCTION authenticate_session(session_token_hash text) RETURNS SETOF unexpired_sessions
LANGUAGE plpgsql ROWS 1 SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  session unexpired_sessions;
BEGIN
  SELECT * INTO session FROM unexpired_sessions WHERE token_hash = session_token_hash;
  IF NOT FOUND THEN
    RETURN;
  END IF;
  IF session.active THEN
    PERFORM set_config('awning.user_id', session.user_id::text, true),
      set_config('awning.team_id', session.team_id::text, true),
      set_config('awning.led_team_id',
        CASE WHEN 'leader' = ANY (session.roles) THEN session.team_id::text ELSE '' END, true),
      set_config('awning.is_approver', ('approver' = ANY (session.roles))::text, true);
    -- At most one write per hour, so that reads normally write nothing.
    IF session.last_used_at < now() - interval '1 hour' THEN
      UPDATE sessions SET last_used_at = now() WHERE token_hash = session_token_hash;
    END IF;
  END IF;
  RETURN NEXT session;
END $$;

-- A transaction-local setting reads as '' after its transaction has ended.
CREATE FUNCTION get_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('awning.user_id', true), '')::uuid;

CREATE FUNCTION get_team_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('awning.team_id', true), '')::uuid;

CREATE FUNCTION get_led_team_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('awning.led_team_id', true), '')::uuid;

CREATE FUNCTION is_approver() RETURNS boolean LANGUAGE sql STABLE
RETURN current_setting('awning.is_approver', true) IS NOT DISTINCT FROM 'true';

CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

GRANT EXECUTE ON FUNCTION authenticate_session, get_user_id, get_team_id, get_led_team_id,
  is_approver, format_timestamp TO awning_app;

ALTER TABLE teams ENABLE ROW LEVEL SECURITY;
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE administrators ENABLE ROW LEVEL SECURITY;

GRANT SELECT ON teams TO awning_app;
GRANT SELECT (id, name, employee_no, phone, email, avatar_file_id, team_id, roles, active)
  ON users TO awning_app;

-- Policies wrap each identity function in a subquery, which runs once per statement, not per row.
CREATE POLICY staff_select ON teams FOR SELECT USING ((SELECT get_user_id()) IS NOT NULL);
CREATE POLICY staff_select ON users FOR SELECT
  USING (team_id = (SELECT get_team_id()) OR (active AND (SELECT get_user_id()) IS NOT NULL));

-- One row, whose version changes with anything that the staff directory shows.
CREATE TABLE directory_version (version uuid PRIMARY KEY DEFAULT gen_random_uuid());
INSERT INTO directory_version DEFAULT VALUES;
ALTER TABLE directory_version ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON directory_version TO awning_app;
CREATE POLICY staff_select ON directory_version FOR SELECT
  USING ((SELECT get_user_id()) IS NOT NULL);

CREATE FUNCTION replace_directory_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE directory_version SET version = DEFAULT;
  RETURN NULL;
END $$;

CREATE TRIGGER replace_directory_version
AFTER INSERT OR DELETE
  OR UPDATE OF name, employee_no, phone, email, avatar_file_id, team_id, roles, active ON users
EXECUTE FUNCTION replace_directory_version();

CREATE TRIGGER replace_directory_version AFTER UPDATE OF name ON teams
EXECUTE FUNCTION replace_directory_version();
