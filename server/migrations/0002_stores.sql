CREATE TABLE lookup_values (
  kind text NOT NULL CHECK (kind IN ('category', 'district')),
  name text NOT NULL,
  is_retired boolean NOT NULL DEFAULT false,
  PRIMARY KEY (kind, name)
);

-- Statuses are text because the planner does not use enum indexes under row-level security.
-- Times have millisecond precision, so the API's ISO 8601 strings are exact keyset cursors.
CREATE TABLE stores (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL,
  team_id uuid NOT NULL,
  creator_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  revision integer NOT NULL DEFAULT 1,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'active', 'suspended', 'closed')),
  latest_application_status text NOT NULL DEFAULT 'none',
  search_text text NOT NULL,
  -- Null if search_text is too long for an index entry.
  indexed_search_text text
    GENERATED ALWAYS AS (CASE WHEN octet_length(search_text) <= 1000 THEN search_text END) STORED,
  owner_name text NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  contact_name text NOT NULL,
  contact_phone text NOT NULL,
  address text NOT NULL,
  district text NOT NULL,
  licence_no text,
  status_reason text,
  latest_application json,
  photo_paths text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_paths) <= 9),
  -- The cascade moves a user's stores with the user and keeps owner_name current.
  CONSTRAINT stores_owner_fkey FOREIGN KEY (owner_id, team_id, owner_name)
    REFERENCES users (id, team_id, name) ON UPDATE CASCADE
)
-- Index-only scans need a current visibility map.
WITH (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
CREATE INDEX ON stores (owner_id, updated_at, id)
  INCLUDE (team_id, status, latest_application_status);
CREATE INDEX ON stores (owner_id, id);
-- Covers every list filter, because a team's rows are spread over thousands of heap pages.
CREATE INDEX ON stores (team_id, updated_at, id)
  INCLUDE (owner_id, status, latest_application_status, indexed_search_text);
CREATE INDEX ON stores (team_id, id);

-- A row exists while stores.photo_paths or an application's snapshot lists its path.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  file_id uuid NOT NULL UNIQUE,
  thumbnail_file_id uuid NOT NULL UNIQUE,
  path text NOT NULL
);
CREATE INDEX ON photos (store_id);

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  submitter_id uuid NOT NULL REFERENCES users,
  submitted_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  version integer NOT NULL,
  is_overdue_notified boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'returned', 'rejected', 'withdrawn')),
  submitter_name text NOT NULL,
  approver_id uuid REFERENCES users CHECK (approver_id <> submitter_id),
  approver_name text,
  decided_at timestamptz(3),
  reason text,
  snapshot json NOT NULL,
  UNIQUE (store_id, version),
  CHECK (num_nonnulls(approver_id, approver_name, decided_at)
    = CASE WHEN status IN ('pending', 'withdrawn') THEN 0 ELSE 3 END)
);
CREATE UNIQUE INDEX applications_pending_store_key ON applications (store_id)
  WHERE status = 'pending';
CREATE INDEX ON applications (submitted_at, id) INCLUDE (store_id, submitter_id, approver_id, version, status)
  WHERE status = 'pending';
CREATE INDEX ON applications (approver_id, decided_at, id) WHERE approver_id IS NOT NULL;

-- Orders timeline entries of different tables that share a timestamp.
CREATE SEQUENCE timeline_sequence;

CREATE TABLE application_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  application_id uuid NOT NULL REFERENCES applications,
  actor_id uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  sequence_number bigint NOT NULL DEFAULT nextval('timeline_sequence'),
  version integer NOT NULL,
  actor_name text NOT NULL,
  from_status text,
  to_status text NOT NULL,
  note text
);
CREATE INDEX ON application_events (store_id);

CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  batch_id uuid NOT NULL,
  from_user_id uuid NOT NULL REFERENCES users,
  to_user_id uuid NOT NULL REFERENCES users CHECK (to_user_id <> from_user_id),
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  sequence_number bigint NOT NULL DEFAULT nextval('timeline_sequence'),
  from_user_name text NOT NULL,
  to_user_name text NOT NULL,
  by_user_name text NOT NULL,
  reason text
);
CREATE INDEX ON transfers (store_id);
CREATE INDEX ON transfers (batch_id);

CREATE TABLE store_status_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  administrator_id uuid NOT NULL REFERENCES administrators,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  sequence_number bigint NOT NULL DEFAULT nextval('timeline_sequence'),
  actor_name text NOT NULL,
  from_status text NOT NULL,
  to_status text NOT NULL,
  note text NOT NULL
);
CREATE INDEX ON store_status_events (store_id);

-- The app compares updated_at to discard stale responses, so it must strictly increase.
CREATE FUNCTION advance_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END $$;

CREATE TRIGGER advance_updated_at BEFORE UPDATE ON stores
FOR EACH ROW WHEN (NEW.updated_at = OLD.updated_at) EXECUTE FUNCTION advance_updated_at();

-- Requests cannot write a store's status, owner or latest application. The two triggers below
-- derive those columns from rows that passed their own policies.
CREATE FUNCTION copy_latest_application() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE stores SET
    status = CASE WHEN status = 'draft' AND NEW.status = 'approved' THEN 'active' ELSE status END,
    latest_application_status = NEW.status,
    latest_application = (
      SELECT to_json(summary) FROM (
        SELECT NEW.id, NEW.status, NEW.version, NEW.reason,
          format_timestamp(NEW.submitted_at) AS "submittedAt",
          format_timestamp(NEW.decided_at) AS "decidedAt"
      ) summary
    )
  WHERE id = NEW.store_id
    AND NEW.version >= coalesce((latest_application ->> 'version')::integer, 0);
  RETURN NULL;
END $$;

CREATE TRIGGER copy_latest_application
AFTER INSERT OR UPDATE OF status, submitted_at, decided_at, reason ON applications
FOR EACH ROW EXECUTE FUNCTION copy_latest_application();

CREATE FUNCTION apply_transfer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE stores SET owner_id = NEW.to_user_id, owner_name = NEW.to_user_name
  WHERE id = NEW.store_id;
  RETURN NULL;
END $$;

CREATE TRIGGER apply_transfer AFTER INSERT ON transfers
FOR EACH ROW EXECUTE FUNCTION apply_transfer();
