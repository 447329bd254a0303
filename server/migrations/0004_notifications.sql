CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  read boolean NOT NULL DEFAULT false,
  type text NOT NULL
    CHECK (type IN ('rejected', 'returned', 'overdue', 'transferred', 'suspended')),
  title text NOT NULL,
  body text NOT NULL,
  -- No foreign key: the notification outlives a deleted draft.
  store_id uuid,
  application_id uuid REFERENCES applications
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT read;
CREATE UNIQUE INDEX notifications_overdue_key ON notifications (application_id, user_id)
  WHERE type = 'overdue';

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  session_token_hash text COLLATE "C" NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON device_tokens (user_id);
CREATE INDEX ON device_tokens (session_token_hash);

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
ALTER TABLE device_tokens ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT (id, user_id, type, title, body, store_id, application_id), UPDATE (read)
  ON notifications TO awning_app;

CREATE POLICY recipient_select ON notifications FOR SELECT USING (user_id = (SELECT get_user_id()));
CREATE POLICY recipient_update ON notifications FOR UPDATE USING (user_id = (SELECT get_user_id()));

CREATE POLICY approver_insert ON notifications FOR INSERT WITH CHECK ((
  SELECT approver_id = (SELECT get_user_id()) AND status = type
  FROM applications WHERE applications.id = application_id
));

CREATE POLICY leader_insert ON notifications FOR INSERT WITH CHECK (
  type = 'transferred'
  AND (SELECT team_id = (SELECT get_led_team_id()) FROM users WHERE users.id = user_id)
);
