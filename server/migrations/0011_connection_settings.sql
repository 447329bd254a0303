-- The server sets the role and the time zone once per connection. A pooler in transaction mode runs
-- statements on other connections, where row-level security would not apply and figures would get
-- the wrong date. The error class makes the server discard the connection and respond with 503.
CREATE FUNCTION assert_connection_settings(is_request boolean, expected_time_zone text)
RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  IF (current_user = 'awning_app') <> is_request
    OR lower(current_setting('TimeZone') COLLATE "C") <> lower(expected_time_zone COLLATE "C")
  THEN
    RAISE connection_exception USING MESSAGE = format(
      'The connection has role %s and time zone %s, expected %s and %s. '
      'DATABASE_URL must name PostgreSQL or a pooler in session mode, not in transaction mode.',
      current_user, current_setting('TimeZone'),
      CASE WHEN is_request THEN 'awning_app' ELSE session_user END, expected_time_zone);
  END IF;
  RETURN true;
END $$;

GRANT EXECUTE ON FUNCTION assert_connection_settings TO awning_app;
