-- An administrator can transfer a store, also to another team.
ALTER TABLE transfers
  ALTER by_user_id DROP NOT NULL,
  ADD administrator_id uuid REFERENCES administrators,
  ADD CHECK (num_nonnulls(by_user_id, administrator_id) = 1);

CREATE OR REPLACE FUNCTION apply_transfer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE stores SET owner_id = NEW.to_user_id, owner_name = NEW.to_user_name,
    -- A leader's transfer keeps the team, so stores_owner_fkey fails if the target has just left it.
    team_id = CASE WHEN NEW.administrator_id IS NULL THEN team_id
      ELSE (SELECT team_id FROM users WHERE id = NEW.to_user_id) END
  WHERE id = NEW.store_id;
  RETURN NULL;
END $$;
