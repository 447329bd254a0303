-- A figure belongs to the team that its user was in at the time. Release 1.0.0 kept no history of
-- teams, so its rows get the user's present team.
ALTER TABLE daily_metrics ADD team_id uuid;
UPDATE daily_metrics SET team_id = users.team_id FROM users WHERE users.id = user_id;
ALTER TABLE daily_metrics
  ADD FOREIGN KEY (team_id) REFERENCES teams,
  DROP CONSTRAINT daily_metrics_pkey,
  ADD PRIMARY KEY (user_id, date, team_id);
CREATE INDEX ON daily_metrics (team_id, date);

ALTER POLICY team_select ON daily_metrics
  USING (team_id = (SELECT get_team_id()) OR user_id = (SELECT get_user_id()));

DROP FUNCTION increment_metrics;
CREATE FUNCTION increment_metrics(
  credited_user_id uuid, credited_team_id uuid, credited_date date, new_store_count integer = 0,
  submission_count integer = 0, approval_count integer = 0, rejection_count integer = 0,
  approval_hours numeric = 0
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_metrics AS metrics
  VALUES (credited_user_id, credited_date, new_store_count, submission_count, approval_count,
    rejection_count, approval_hours, credited_team_id)
  ON CONFLICT (user_id, date, team_id) DO UPDATE SET
    new_stores = metrics.new_stores + new_store_count,
    submissions = metrics.submissions + submission_count,
    approvals = metrics.approvals + approval_count,
    rejections = metrics.rejections + rejection_count,
    approval_hours_sum = metrics.approval_hours_sum + approval_hours;

  INSERT INTO company_daily_metrics AS metrics
  VALUES (credited_date, get_byte(uuid_send(credited_user_id), 15) % 4, new_store_count,
    submission_count, approval_count, rejection_count, approval_hours)
  ON CONFLICT (date, shard_index) DO UPDATE SET
    new_stores = metrics.new_stores + new_store_count,
    submissions = metrics.submissions + submission_count,
    approvals = metrics.approvals + approval_count,
    rejections = metrics.rejections + rejection_count,
    approval_hours_sum = metrics.approval_hours_sum + approval_hours;
END $$;

-- Stores
-- A cast of a time to a date uses the connection's TimeZone, which is COMPANY_TIME_ZONE.

-- The row of daily_metrics that counts the store, so that a deletion subtracts from that row after
-- a change of team or time zone. Null for an imported store, which no row counts, and for a store
-- that was submitted under release 1.0.0, which cannot be deleted.
ALTER TABLE stores ADD credited_team_id uuid, ADD credited_date date;

-- After a change of time zone, release 1.0.0 subtracted a deleted draft from a neighbouring day.
DO $$
DECLARE
  deficit record;
BEGIN
  FOR deficit IN SELECT daily_metrics.* FROM daily_metrics, generate_series(new_stores, -1) LOOP
    PERFORM increment_metrics(user_id, team_id, deficit.date, 1),
      increment_metrics(user_id, team_id, date, -1)
    FROM (
      SELECT * FROM daily_metrics WHERE user_id = deficit.user_id AND new_stores > 0
      ORDER BY abs(date - deficit.date) LIMIT 1
    ) nearest_day;
  END LOOP;
END $$;

-- A user's nth store is the nth one that their figures count, whatever the time zone was.
UPDATE stores SET credited_team_id = credits.team_id, credited_date = credits.date
FROM (
  SELECT id, creator_id AS user_id,
    row_number() OVER (PARTITION BY creator_id ORDER BY created_at) AS ordinal
  FROM stores WHERE imported_at IS NULL
) creations
JOIN (
  SELECT user_id, team_id, date, row_number() OVER (PARTITION BY user_id ORDER BY date) AS ordinal
  FROM daily_metrics, generate_series(1, new_stores)
) credits USING (user_id, ordinal)
WHERE stores.id = creations.id AND latest_application_status = 'none';

CREATE FUNCTION derive_store_credit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.credited_team_id := NEW.team_id;
  NEW.credited_date := NEW.created_at::date;
  RETURN NEW;
END $$;

CREATE TRIGGER derive_store_credit BEFORE INSERT ON stores
FOR EACH ROW WHEN (NEW.imported_at IS NULL) EXECUTE FUNCTION derive_store_credit();

CREATE OR REPLACE FUNCTION record_store_metrics() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM increment_metrics(NEW.creator_id, NEW.credited_team_id, NEW.credited_date, 1);
  ELSE
    PERFORM increment_metrics(OLD.creator_id, OLD.credited_team_id, OLD.credited_date, -1);
  END IF;
  RETURN NULL;
END $$;

DROP TRIGGER record_store_metrics ON stores;
CREATE TRIGGER record_creation_metrics AFTER INSERT ON stores
FOR EACH ROW WHEN (NEW.credited_date IS NOT NULL) EXECUTE FUNCTION record_store_metrics();
CREATE TRIGGER record_deletion_metrics AFTER DELETE ON stores
FOR EACH ROW WHEN (OLD.credited_date IS NOT NULL) EXECUTE FUNCTION record_store_metrics();

-- Applications

-- The submitter's team at the time of submission.
ALTER TABLE applications ADD submitter_team_id uuid;
UPDATE applications SET submitter_team_id = users.team_id FROM users WHERE users.id = submitter_id;
ALTER TABLE applications
  ALTER submitter_team_id SET NOT NULL,
  ADD FOREIGN KEY (submitter_team_id) REFERENCES teams;

CREATE FUNCTION derive_submitter_team() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.submitter_team_id := (SELECT team_id FROM users WHERE id = NEW.submitter_id);
  RETURN NEW;
END $$;

CREATE TRIGGER derive_submitter_team BEFORE INSERT ON applications
FOR EACH ROW EXECUTE FUNCTION derive_submitter_team();

CREATE OR REPLACE FUNCTION record_application_metrics() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  current_team_id uuid := (SELECT team_id FROM users WHERE id = NEW.submitter_id);
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM increment_metrics(NEW.submitter_id, NEW.submitter_team_id, NEW.submitted_at::date,
      submission_count => 1);
  ELSIF NEW.status = OLD.status THEN
    RETURN NULL;
  END IF;
  IF NEW.status = 'approved' THEN
    PERFORM increment_metrics(NEW.submitter_id, current_team_id, NEW.decided_at::date,
      approval_count => 1,
      approval_hours => extract(epoch FROM NEW.decided_at - NEW.submitted_at) / 3600);
  ELSIF NEW.status = 'rejected' THEN
    PERFORM increment_metrics(NEW.submitter_id, current_team_id, NEW.decided_at::date,
      rejection_count => 1);
  END IF;
  RETURN NULL;
END $$;

-- Rankings

CREATE TABLE team_changes (
  user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  previous_team_id uuid NOT NULL REFERENCES teams,
  PRIMARY KEY (user_id, at)
);
CREATE INDEX ON team_changes (previous_team_id);
ALTER TABLE team_changes ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION record_team_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO team_changes (user_id, previous_team_id) VALUES (OLD.id, OLD.team_id);
  RETURN NULL;
END $$;

CREATE TRIGGER record_team_change AFTER UPDATE OF team_id ON users
FOR EACH ROW WHEN (NEW.team_id <> OLD.team_id) EXECUTE FUNCTION record_team_change();

-- Returns everyone who is or was in the caller's team, and whether they were at the end of
-- target_date. SECURITY DEFINER, because a deactivated user of another team is otherwise hidden.
CREATE FUNCTION list_team_history(target_date date)
RETURNS TABLE (id uuid, name text, roles text[], active boolean, was_member boolean)
LANGUAGE plpgsql STABLE ROWS 20 SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT users.id, users.name, users.roles, users.active, get_team_id() = coalesce((
    SELECT previous_team_id FROM team_changes
    WHERE user_id = users.id AND at::date > target_date ORDER BY at LIMIT 1
  ), users.team_id)
  FROM users
  WHERE users.id = ANY (ARRAY(
    SELECT members.id FROM users members WHERE members.team_id = get_team_id()
    UNION ALL
    SELECT user_id FROM team_changes WHERE previous_team_id = get_team_id()
  ));
END $$;
GRANT EXECUTE ON FUNCTION list_team_history TO awning_app;
