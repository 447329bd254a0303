-- Edits: only the trigger writes them, so a request can neither skip nor forge one.

CREATE TABLE store_edits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store_id uuid NOT NULL REFERENCES stores,
  actor_id uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  sequence_number bigint NOT NULL DEFAULT nextval('timeline_sequence'),
  actor_name text NOT NULL,
  changes json NOT NULL
);
CREATE INDEX ON store_edits (store_id, sequence_number);
ALTER TABLE store_edits ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON store_edits TO awning_app;
CREATE POLICY staff_select ON store_edits FOR SELECT
  USING ((SELECT true FROM stores WHERE stores.id = store_id));

-- The policy on stores lets only the owner change a field. The console, which has no user id, only
-- respells a category or district, and that is not an edit.
CREATE FUNCTION record_store_edit() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO store_edits (store_id, actor_id, actor_name, changes)
  SELECT NEW.id, NEW.owner_id, NEW.owner_name, json_agg(
    json_build_object('field', key, 'oldValue', old_field.value, 'newValue', new_field.value))
  FROM jsonb_each(get_store_fields(OLD)) old_field
  JOIN jsonb_each(get_store_fields(NEW)) new_field USING (key)
  WHERE old_field.value <> new_field.value;
  RETURN NULL;
END $$;

CREATE TRIGGER record_store_edit AFTER UPDATE ON stores FOR EACH ROW
WHEN (OLD.approved_snapshot IS NOT NULL AND get_user_id() IS NOT NULL
  AND get_store_fields(OLD) <> get_store_fields(NEW))
EXECUTE FUNCTION record_store_edit();

-- Notes: append-only

CREATE TABLE store_notes (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  sequence_number bigint NOT NULL DEFAULT nextval('timeline_sequence'),
  author_name text NOT NULL,
  text text NOT NULL
);
CREATE INDEX ON store_notes (store_id, sequence_number);
ALTER TABLE store_notes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, store_id, author_id, author_name, text) ON store_notes TO awning_app;

CREATE FUNCTION is_store_owner_or_leader(store_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM stores
    WHERE id = store_id AND (owner_id = get_user_id() OR team_id = get_led_team_id())
  );
END $$;
GRANT EXECUTE ON FUNCTION is_store_owner_or_leader TO awning_app;

CREATE POLICY team_select ON store_notes FOR SELECT USING (is_store_owner_or_leader(store_id));
CREATE POLICY team_insert ON store_notes FOR INSERT
  WITH CHECK (author_id = (SELECT get_user_id()) AND is_store_owner_or_leader(store_id));

CREATE FUNCTION replace_sync_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE stores SET sync_version = DEFAULT WHERE id = NEW.store_id;
  RETURN NULL;
END $$;

CREATE TRIGGER replace_sync_version AFTER INSERT ON store_notes
FOR EACH ROW EXECUTE FUNCTION replace_sync_version();

-- Updates: a store holds the latest one until its owner has seen it or acted on the store.

CREATE FUNCTION build_store_update(
  kind text, actor_name text, at timestamptz, flagged_fields text[] = '{}',
  flagged_photo_count integer = 0
) RETURNS json LANGUAGE sql VOLATILE
RETURN json_build_object('id', gen_random_uuid(), 'kind', kind, 'actorName', actor_name,
  'at', format_timestamp(at), 'flaggedFields', flagged_fields,
  'flaggedPhotoCount', flagged_photo_count);

CREATE FUNCTION record_unseen_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.owner_id <> OLD.owner_id THEN
    NEW.unseen_update := (
      SELECT build_store_update('transfer', by_user_name, at) FROM transfers
      WHERE store_id = NEW.id AND NEW.owner_id IS DISTINCT FROM get_user_id()
      ORDER BY sequence_number DESC LIMIT 1
    );
  ELSIF NEW.latest_application_status <> OLD.latest_application_status THEN
    NEW.unseen_update := (
      SELECT build_store_update('application', approver_name, decided_at, flagged_fields,
        cardinality(flagged_photo_paths))
      FROM applications WHERE id = (NEW.latest_application ->> 'id')::uuid AND decided_at IS NOT NULL
    );
  ELSIF NEW.status <> OLD.status THEN
    NEW.unseen_update := build_store_update('storeStatus', 'Administrator', clock_timestamp());
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER record_unseen_update
BEFORE UPDATE OF owner_id, latest_application_status, status ON stores
FOR EACH ROW EXECUTE FUNCTION record_unseen_update();

-- SECURITY DEFINER, because the owner cannot update a pending store. Returns the changed stores.
CREATE FUNCTION mark_updates_seen(update_ids text[]) RETURNS SETOF uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  UPDATE stores SET unseen_update = NULL WHERE id = ANY (ARRAY(
    SELECT id FROM stores
    WHERE owner_id = get_user_id() AND unseen_update IS NOT NULL
      AND unseen_update ->> 'id' = ANY (update_ids)
    ORDER BY id FOR NO KEY UPDATE
  ))
  RETURNING id;
END $$;
GRANT EXECUTE ON FUNCTION mark_updates_seen TO awning_app;
