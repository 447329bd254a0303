-- Row-level security hides a transferred store and a deleted one alike. This tells them apart, for
-- a previous owner only.
CREATE FUNCTION is_store_transferred(target_store_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM transfers JOIN stores ON stores.id = store_id
    WHERE store_id = target_store_id AND from_user_id = get_user_id() AND owner_id <> from_user_id
  );
END $$;

GRANT EXECUTE ON FUNCTION is_store_transferred TO awning_app;
