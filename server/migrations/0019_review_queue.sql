-- A claim is advisory, not a lock: a decision ignores it.
CREATE TABLE application_claims (
  application_id uuid PRIMARY KEY REFERENCES applications,
  approver_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL,
  approver_name text NOT NULL
);
ALTER TABLE application_claims ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE, UPDATE (approver_id, approver_name, expires_at)
  ON application_claims TO awning_app;

CREATE POLICY approver_select ON application_claims FOR SELECT USING ((SELECT is_approver()));
CREATE POLICY approver_insert ON application_claims FOR INSERT
  WITH CHECK ((SELECT is_approver()) AND approver_id = (SELECT get_user_id()));
CREATE POLICY approver_update ON application_claims FOR UPDATE
  USING (approver_id = (SELECT get_user_id()) OR expires_at <= now())
  WITH CHECK ((SELECT is_approver()) AND approver_id = (SELECT get_user_id()));
CREATE POLICY holder_delete ON application_claims FOR DELETE
  USING (approver_id = (SELECT get_user_id()));

CREATE FUNCTION delete_application_claim() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM application_claims WHERE application_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_application_claim AFTER UPDATE OF status ON applications
FOR EACH ROW WHEN (NEW.status <> 'pending') EXECUTE FUNCTION delete_application_claim();

-- Returns the first application after previous_id that the approver may decide and nobody else has
-- claimed, and locks its store. It never waits for a lock, so the queue's order cannot deadlock.
CREATE FUNCTION lock_next_application(previous_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  user_id uuid := get_user_id();
  previous_time timestamptz := (SELECT submitted_at FROM applications WHERE id = previous_id);
  candidate record;
BEGIN
  IF NOT is_approver() THEN
    RETURN NULL;
  END IF;
  FOR candidate IN
    SELECT id, store_id FROM applications
    WHERE status = 'pending' AND submitter_id <> user_id
      AND (submitted_at, id) > (coalesce(previous_time, '-infinity'),
        coalesce(previous_id, '00000000-0000-0000-0000-000000000000'))
      AND id NOT IN (SELECT * FROM list_applications_claimed_by_others())
    ORDER BY submitted_at, id
  LOOP
    PERFORM FROM stores WHERE id = candidate.store_id AND owner_id <> user_id
    FOR NO KEY UPDATE SKIP LOCKED;
    CONTINUE WHEN NOT FOUND;
    -- Read again under the lock: a claim or a decision may have committed since the loop began.
    PERFORM FROM applications
    WHERE id = candidate.id AND status = 'pending'
      AND id NOT IN (SELECT * FROM list_applications_claimed_by_others());
    IF FOUND THEN
      RETURN candidate.id;
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

CREATE FUNCTION list_applications_claimed_by_others() RETURNS SETOF uuid LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT application_id FROM application_claims
  WHERE approver_id <> (SELECT get_user_id()) AND expires_at > now();
END;

-- SECURITY DEFINER, because an owner reads neither other applications nor claims. Returns no row
-- unless the application is pending and visible to the user.
CREATE FUNCTION get_queue_position(target_id uuid)
RETURNS TABLE (ahead_count bigint, is_in_review boolean)
LANGUAGE plpgsql STABLE ROWS 1 SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT
    (SELECT count(*) FROM applications
      WHERE status = 'pending' AND submitted_at < target.submitted_at),
    EXISTS (SELECT FROM application_claims WHERE application_id = target_id AND expires_at > now())
  FROM applications target
  WHERE id = target_id AND status = 'pending'
    AND (is_approver() OR is_store_owner_or_leader(store_id));
END $$;

-- Counting the queue is an index-only scan, which needs a current visibility map.
ALTER TABLE applications
  SET (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
CREATE INDEX applications_decision_time_index ON applications (decided_at) INCLUDE (submitted_at)
  WHERE decided_at IS NOT NULL;

-- The company's decisions of the last 14 days. median_hours is null below 20 decisions.
CREATE FUNCTION get_decision_statistics() RETURNS TABLE (decision_count bigint, median_hours float8)
LANGUAGE plpgsql STABLE ROWS 1 SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT count(*), CASE WHEN count(*) >= 20 THEN
    percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', decided_at - submitted_at)) / 3600
  END
  FROM applications
  WHERE decided_at > now() - interval '14 days' AND get_user_id() IS NOT NULL;
END $$;

GRANT EXECUTE ON FUNCTION lock_next_application, get_queue_position, get_decision_statistics
  TO awning_app;
