CREATE TABLE administrator_sessions (
  token_hash text COLLATE "C" PRIMARY KEY,
  administrator_id uuid NOT NULL REFERENCES administrators ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);

ALTER TABLE administrator_sessions ENABLE ROW LEVEL SECURITY;
