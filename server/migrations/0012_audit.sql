-- What was changed, imported or exported in the console or by a command.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  -- Null if the actor is a command.
  administrator_id uuid REFERENCES administrators,
  actor_name text NOT NULL,
  action text NOT NULL,
  subject_id uuid,
  subject_name text NOT NULL,
  search_text text NOT NULL,
  changes jsonb NOT NULL
);

ALTER TABLE audit_entries ENABLE ROW LEVEL SECURITY;
