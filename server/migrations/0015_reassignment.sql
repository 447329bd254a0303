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

-- Locks the caller, or a member of their team, who is about to get a store. A concurrent change of
-- that user's roles or access is then either seen here or sees the store. SECURITY DEFINER, because
-- a row lock needs the UPDATE privilege.
CREATE FUNCTION lock_new_owner(owner_id uuid)
RETURNS TABLE (id uuid, name text, team_id uuid, roles text[], active boolean)
LANGUAGE plpgsql ROWS 1 SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT users.id, users.name, users.team_id, users.roles, users.active FROM users
  WHERE users.id = owner_id AND (users.id = get_user_id() OR users.team_id = get_team_id())
  FOR SHARE;
END $$;

GRANT EXECUTE ON FUNCTION lock_new_owner TO awning_app;
