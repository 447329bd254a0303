CREATE INDEX notifications_unresolved_index ON notifications (store_id)
  WHERE NOT read AND type IN ('returned', 'rejected');

-- Marks the returns and rejections of a store that the caller has resubmitted as read, and returns
-- their recipients. SECURITY DEFINER, because those include the leader and previous owners.
CREATE FUNCTION resolve_decision_notifications(target_store_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
  UPDATE notifications SET read = true
  WHERE store_id = target_store_id AND NOT read AND type IN ('returned', 'rejected') AND EXISTS (
    SELECT FROM stores
    WHERE id = target_store_id AND owner_id = get_user_id() AND latest_application_status = 'pending'
  )
  RETURNING user_id;
END $$;
GRANT EXECUTE ON FUNCTION resolve_decision_notifications TO awning_app;
