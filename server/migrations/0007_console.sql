CREATE TABLE administrator_sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  administrator_id uuid NOT NULL REFERENCES administrators ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);

ALTER TABLE administrator_sessions ENABLE ROW LEVEL SECURITY;

-- Names that differ only in case would be indistinguishable in the app's pickers.
CREATE UNIQUE INDEX teams_lower_name_key ON teams (lower(name));
CREATE UNIQUE INDEX lookup_values_lower_name_key ON lookup_values (kind, lower(name));
