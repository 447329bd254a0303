ALTER TABLE lookup_values ENABLE ROW LEVEL SECURITY;
ALTER TABLE stores ENABLE ROW LEVEL SECURITY;
ALTER TABLE photos ENABLE ROW LEVEL SECURITY;
ALTER TABLE applications ENABLE ROW LEVEL SECURITY;
ALTER TABLE application_events ENABLE ROW LEVEL SECURITY;
ALTER TABLE transfers ENABLE ROW LEVEL SECURITY;
ALTER TABLE store_status_events ENABLE ROW LEVEL SECURITY;

GRANT SELECT ON lookup_values, stores, photos, applications, application_events, transfers,
  store_status_events TO awning_app;
GRANT USAGE ON SEQUENCE timeline_sequence TO awning_app;

CREATE POLICY staff_select ON lookup_values FOR SELECT USING ((SELECT get_user_id()) IS NOT NULL);

-- Stores

GRANT DELETE,
  INSERT (id, owner_id, team_id, creator_id, owner_name, search_text, name, category, contact_name,
    contact_phone, address, district, licence_no),
  UPDATE (revision, photo_paths, search_text, name, category, contact_name, contact_phone, address,
    district, licence_no)
  ON stores TO awning_app;

CREATE POLICY staff_select ON stores FOR SELECT USING (
  owner_id = (SELECT get_user_id())
  OR team_id = (SELECT get_led_team_id())
  OR (latest_application_status = 'pending' AND (SELECT is_approver()))
);

CREATE POLICY owner_insert ON stores FOR INSERT
  WITH CHECK (owner_id = (SELECT get_user_id()) AND creator_id = owner_id);

-- USING also governs row locks: a leader locks the team's stores for a transfer but cannot write.
CREATE POLICY owner_update ON stores FOR UPDATE
  USING (owner_id = (SELECT get_user_id()) OR team_id = (SELECT get_led_team_id()))
  WITH CHECK (owner_id = (SELECT get_user_id()) AND latest_application_status <> 'pending');

CREATE POLICY owner_delete ON stores FOR DELETE USING (owner_id = (SELECT get_user_id()));

CREATE FUNCTION is_store_owner(store_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM stores WHERE id = store_id AND owner_id = get_user_id());
END $$;

-- Applications
-- Child tables test the parent with a scalar subquery: the planner may turn IN or EXISTS into a
-- hash of every visible store.

GRANT INSERT (id, store_id, submitter_id, submitter_name, version, snapshot),
  UPDATE (status, approver_id, approver_name, decided_at, reason)
  ON applications TO awning_app;

-- SECURITY DEFINER, because a policy cannot query its own table.
CREATE FUNCTION has_decided_later_version(target_store_id uuid, target_version integer)
RETURNS boolean LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM applications
    WHERE store_id = target_store_id AND version > target_version AND approver_id = get_user_id()
  );
END $$;

CREATE POLICY staff_select ON applications FOR SELECT USING (
  ((SELECT is_approver()) AND (status = 'pending' OR approver_id = (SELECT get_user_id())))
  OR (SELECT true FROM stores WHERE stores.id = store_id)
  OR ((SELECT is_approver()) AND has_decided_later_version(store_id, version))
);

CREATE POLICY owner_insert ON applications FOR INSERT
  WITH CHECK (submitter_id = (SELECT get_user_id()) AND is_store_owner(store_id));

-- PostgreSQL combines one policy's USING with another's WITH CHECK, so each WITH CHECK repeats
-- its actor condition.
CREATE POLICY owner_withdraw ON applications FOR UPDATE
  USING (status = 'pending' AND is_store_owner(store_id))
  WITH CHECK (status = 'withdrawn' AND is_store_owner(store_id));

CREATE POLICY approver_decide ON applications FOR UPDATE
  USING (status = 'pending' AND (SELECT is_approver()))
  WITH CHECK (
    (SELECT is_approver()) AND approver_id = (SELECT get_user_id()) AND NOT is_store_owner(store_id)
  );

-- Locks the application's store and returns what a decision must check. It includes closed
-- applications that the approver cannot read, so that a late decision gets 409 and not 404.
CREATE FUNCTION lock_application_for_decision(application_id uuid)
RETURNS TABLE (owner_id uuid, team_id uuid, submitter_id uuid, status text, version integer,
  approver_id uuid, approver_name text, decided_at timestamptz)
LANGUAGE plpgsql ROWS 1 SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT is_approver() THEN
    RETURN;
  END IF;
  PERFORM FROM stores WHERE id = (SELECT store_id FROM applications WHERE id = application_id)
  FOR NO KEY UPDATE;
  RETURN QUERY
  SELECT stores.owner_id, stores.team_id, applications.submitter_id, applications.status,
    applications.version, applications.approver_id, applications.approver_name,
    applications.decided_at::timestamptz
  FROM applications JOIN stores ON stores.id = applications.store_id
  WHERE applications.id = application_id;
END $$;

GRANT EXECUTE ON FUNCTION is_store_owner, has_decided_later_version, lock_application_for_decision
  TO awning_app;

-- Photos

GRANT INSERT, DELETE ON photos TO awning_app;

-- Runs with the caller's rights, so it sees only the applications that the caller may read.
CREATE FUNCTION is_photo_in_snapshot(target_store_id uuid, photo_path text) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM applications
    WHERE store_id = target_store_id AND (snapshot -> 'photoPaths')::jsonb ? photo_path
  );
END $$;
GRANT EXECUTE ON FUNCTION is_photo_in_snapshot TO awning_app;

CREATE POLICY staff_select ON photos FOR SELECT USING (
  (SELECT true FROM stores WHERE stores.id = store_id) OR is_photo_in_snapshot(store_id, path)
);
CREATE POLICY owner_insert ON photos FOR INSERT WITH CHECK (is_store_owner(store_id));
CREATE POLICY owner_delete ON photos FOR DELETE
  USING (is_store_owner(store_id) AND NOT is_photo_in_snapshot(store_id, path));

-- Timeline: append-only

GRANT INSERT ON application_events, transfers TO awning_app;

CREATE POLICY staff_select ON application_events FOR SELECT
  USING ((SELECT true FROM stores WHERE stores.id = store_id));
CREATE POLICY staff_select ON transfers FOR SELECT
  USING ((SELECT true FROM stores WHERE stores.id = store_id));
CREATE POLICY staff_select ON store_status_events FOR SELECT
  USING ((SELECT true FROM stores WHERE stores.id = store_id));

CREATE POLICY actor_insert ON application_events FOR INSERT WITH CHECK (
  actor_id = (SELECT get_user_id()) AND (
    SELECT applications.status = to_status
      AND applications.store_id = application_events.store_id
      AND coalesce(approver_id = actor_id, is_store_owner(applications.store_id))
    FROM applications WHERE applications.id = application_id
  )
);

CREATE POLICY leader_insert ON transfers FOR INSERT WITH CHECK (
  by_user_id = (SELECT get_user_id())
  AND (SELECT team_id = (SELECT get_led_team_id()) AND owner_id = from_user_id
    FROM stores WHERE stores.id = store_id)
  AND (SELECT team_id = (SELECT get_led_team_id()) AND active FROM users WHERE users.id = to_user_id)
);
