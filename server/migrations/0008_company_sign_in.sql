-- A sign-in that was sent to the provider and has not returned yet.
CREATE TABLE company_sign_in_attempts (
  state_hash text COLLATE "C" PRIMARY KEY,
  nonce text NOT NULL,
  provider_code_verifier text NOT NULL,
  app_code_challenge text NOT NULL,
  app_redirect_uri text NOT NULL,
  expires_at timestamptz(3) NOT NULL DEFAULT now() + interval '30 minutes'
);

-- A single-use code that the app exchanges for a session.
CREATE TABLE company_sign_in_codes (
  code_hash text COLLATE "C" PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  app_code_challenge text NOT NULL,
  expires_at timestamptz(3) NOT NULL DEFAULT now() + interval '2 minutes'
);

ALTER TABLE company_sign_in_attempts ENABLE ROW LEVEL SECURITY;
ALTER TABLE company_sign_in_codes ENABLE ROW LEVEL SECURITY;
