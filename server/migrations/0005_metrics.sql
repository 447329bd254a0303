CREATE TABLE daily_metrics (
  user_id uuid NOT NULL REFERENCES users,
  date date NOT NULL,
  new_stores integer NOT NULL,
  submissions integer NOT NULL,
  approvals integer NOT NULL,
  rejections integer NOT NULL,
  approval_hours_sum numeric NOT NULL,
  PRIMARY KEY (user_id, date)
);

-- The sum of daily_metrics over all users, so that company totals do not read a row per user.
-- A day has several shards, so that concurrent transactions rarely wait for the same row.
CREATE TABLE company_daily_metrics (
  date date NOT NULL,
  shard_index integer NOT NULL,
  new_stores integer NOT NULL,
  submissions integer NOT NULL,
  approvals integer NOT NULL,
  rejections integer NOT NULL,
  approval_hours_sum numeric NOT NULL,
  PRIMARY KEY (date, shard_index)
);

ALTER TABLE daily_metrics ENABLE ROW LEVEL SECURITY;
ALTER TABLE company_daily_metrics ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON daily_metrics, company_daily_metrics TO awning_app;

-- The ranking shows every member's figures to the whole team.
CREATE POLICY team_select ON daily_metrics FOR SELECT
  USING (user_id = ANY (ARRAY(SELECT id FROM users WHERE team_id = (SELECT get_team_id()))));
CREATE POLICY approver_select ON company_daily_metrics FOR SELECT USING ((SELECT is_approver()));

-- The cast of event_time to a date uses the connection's TimeZone, which the server sets to
-- COMPANY_TIME_ZONE.
CREATE FUNCTION increment_metrics(
  credited_user_id uuid, event_time timestamptz, new_store_count integer = 0,
  submission_count integer = 0, approval_count integer = 0, rejection_count integer = 0,
  approval_hours numeric = 0
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_metrics AS metrics
  VALUES (credited_user_id, event_time::date, new_store_count, submission_count, approval_count,
    rejection_count, approval_hours)
  ON CONFLICT (user_id, date) DO UPDATE SET
    new_stores = metrics.new_stores + new_store_count,
    submissions = metrics.submissions + submission_count,
    approvals = metrics.approvals + approval_count,
    rejections = metrics.rejections + rejection_count,
    approval_hours_sum = metrics.approval_hours_sum + approval_hours;

  INSERT INTO company_daily_metrics AS metrics
  VALUES (event_time::date, get_byte(uuid_send(credited_user_id), 15) % 4, new_store_count,
    submission_count, approval_count, rejection_count, approval_hours)
  ON CONFLICT (date, shard_index) DO UPDATE SET
    new_stores = metrics.new_stores + new_store_count,
    submissions = metrics.submissions + submission_count,
    approvals = metrics.approvals + approval_count,
    rejections = metrics.rejections + rejection_count,
    approval_hours_sum = metrics.approval_hours_sum + approval_hours;
END $$;

-- Only these triggers write metrics, so a request cannot credit an event that did not happen.
CREATE FUNCTION record_store_metrics() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM increment_metrics(NEW.creator_id, NEW.created_at, new_store_count => 1);
  ELSE
    PERFORM increment_metrics(OLD.creator_id, OLD.created_at, new_store_count => -1);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_store_metrics AFTER INSERT OR DELETE ON stores
FOR EACH ROW EXECUTE FUNCTION record_store_metrics();

CREATE FUNCTION record_application_metrics() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM increment_metrics(NEW.submitter_id, NEW.submitted_at, submission_count => 1);
  ELSIF NEW.status = OLD.status THEN
    RETURN NULL;
  END IF;
  IF NEW.status = 'approved' THEN
    PERFORM increment_metrics(NEW.submitter_id, NEW.decided_at, approval_count => 1,
      approval_hours => extract(epoch FROM NEW.decided_at - NEW.submitted_at) / 3600);
  ELSIF NEW.status = 'rejected' THEN
    PERFORM increment_metrics(NEW.submitter_id, NEW.decided_at, rejection_count => 1);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_application_metrics AFTER INSERT OR UPDATE OF status ON applications
FOR EACH ROW EXECUTE FUNCTION record_application_metrics();
