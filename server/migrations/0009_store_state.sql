-- A random value cannot repeat after a backup is restored, as a counter or a time could.
CREATE FUNCTION generate_sync_version() RETURNS bigint LANGUAGE sql VOLATILE
RETURN uuid_hash_extended(gen_random_uuid(), 0) & x'0000ffffffffffff'::bigint;

-- Returns a store's fields under the keys that a snapshot uses.
CREATE FUNCTION get_store_fields(store stores) RETURNS jsonb LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN jsonb_build_object('name', store.name, 'category', store.category,
    'contactName', store.contact_name, 'contactPhone', store.contact_phone,
    'address', store.address, 'district', store.district, 'licenceNo', store.licence_no);
END $$;

-- The order of photos does not count, and a field that the snapshot lacks counts as null.
CREATE FUNCTION differs_from_snapshot(store stores, snapshot jsonb) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN snapshot IS NOT NULL AND NOT (
    jsonb_strip_nulls(snapshot - 'photoPaths') = jsonb_strip_nulls(get_store_fields(store))
    AND snapshot -> 'photoPaths' @> to_jsonb(store.photo_paths)
    AND snapshot -> 'photoPaths' <@ to_jsonb(store.photo_paths)
  );
END $$;

GRANT EXECUTE ON FUNCTION generate_sync_version, get_store_fields, differs_from_snapshot
  TO awning_app;

ALTER TABLE applications
  ADD submission_note text,
  ADD flagged_fields text[] NOT NULL DEFAULT '{}',
  ADD flagged_photo_paths text[] NOT NULL DEFAULT '{}',
  ADD CHECK (status IN ('returned', 'rejected') OR flagged_fields || flagged_photo_paths = '{}');
GRANT INSERT (submission_note), UPDATE (flagged_fields, flagged_photo_paths)
  ON applications TO awning_app;

-- SHA-256 of the stored JPEG. Null for a photo that release 1.0.0 stored.
ALTER TABLE photos ADD content_hash bytea;

ALTER TABLE users ADD has_signed_in boolean NOT NULL DEFAULT false;
UPDATE users SET has_signed_in = true WHERE id IN (SELECT user_id FROM sessions);

DROP TRIGGER advance_updated_at ON stores;
DROP INDEX stores_owner_id_updated_at_id_team_id_status_latest_applica_idx,
  stores_team_id_updated_at_id_owner_id_status_latest_applica_idx, stores_owner_id_id_idx;

ALTER TABLE stores
  ADD sync_version bigint NOT NULL DEFAULT generate_sync_version(),
  ADD imported_at timestamptz(3),
  ADD has_unapproved_changes boolean NOT NULL DEFAULT false,
  ADD is_archived boolean NOT NULL DEFAULT false,
  -- The snapshot of the last approved application or, before that, of the import as an active store.
  ADD approved_snapshot json,
  ADD unseen_update json,
  -- The SQL form of getStoreStage.
  ADD stage text NOT NULL GENERATED ALWAYS AS (CASE
    WHEN latest_application_status IN ('pending', 'returned', 'rejected')
      OR (latest_application_status <> 'none' AND NOT has_unapproved_changes)
      THEN latest_application_status
    WHEN approved_snapshot IS NOT NULL AND NOT has_unapproved_changes THEN 'approved'
    WHEN is_archived OR status IN ('suspended', 'closed') THEN 'inactive'
    ELSE 'none'
  END) STORED,
  ADD CHECK (
    NOT is_archived OR (approved_snapshot IS NULL AND latest_application_status <> 'pending'));
GRANT UPDATE (is_archived) ON stores TO awning_app;

UPDATE stores SET approved_snapshot = approvals.snapshot,
  has_unapproved_changes = differs_from_snapshot(stores, approvals.snapshot::jsonb)
FROM (
  SELECT DISTINCT ON (store_id) store_id, snapshot FROM applications WHERE status = 'approved'
  ORDER BY store_id DESC, version DESC
) approvals
WHERE approvals.store_id = stores.id;

CREATE INDEX stores_owner_list_index ON stores (owner_id, updated_at, id)
  INCLUDE (team_id, status, latest_application_status, stage);
-- Covers every list filter, because a team's rows are spread over thousands of heap pages.
CREATE INDEX stores_team_list_index ON stores (team_id, updated_at, id)
  INCLUDE (owner_id, status, latest_application_status, stage, district, category,
    indexed_search_text);
CREATE INDEX stores_sync_index ON stores (owner_id, id)
  INCLUDE (sync_version, team_id, latest_application_status);
CREATE INDEX stores_unseen_update_index ON stores (owner_id) WHERE unseen_update IS NOT NULL;

ALTER POLICY owner_delete ON stores
  USING (owner_id = (SELECT get_user_id()) AND approved_snapshot IS NULL);

-- Renaming the owner, moving them to another team or seeing an update is not a change to the store.
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON stores FOR EACH ROW
WHEN (NEW.updated_at = OLD.updated_at AND
  (NEW.revision, NEW.photo_paths, NEW.status, NEW.owner_id, NEW.is_archived,
    NEW.latest_application::text) IS DISTINCT FROM
  (OLD.revision, OLD.photo_paths, OLD.status, OLD.owner_id, OLD.is_archived,
    OLD.latest_application::text))
EXECUTE FUNCTION advance_updated_at();

-- Every write to a part of a store's detail also updates the store's row, and so its sync_version.
CREATE FUNCTION derive_store_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.sync_version := generate_sync_version();
  NEW.has_unapproved_changes := differs_from_snapshot(NEW, NEW.approved_snapshot::jsonb);
  IF NEW.owner_id <> OLD.owner_id OR NEW.latest_application_status = 'pending' THEN
    NEW.is_archived := false;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER derive_store_columns BEFORE UPDATE ON stores
FOR EACH ROW EXECUTE FUNCTION derive_store_columns();

CREATE OR REPLACE FUNCTION copy_latest_application() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE stores SET
    status = CASE WHEN status = 'draft' AND NEW.status = 'approved' THEN 'active' ELSE status END,
    approved_snapshot = CASE WHEN NEW.status = 'approved' THEN NEW.snapshot ELSE approved_snapshot END,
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
