-- Sends the row's account id on the channel that the trigger names. PostgreSQL delivers it at
-- commit, once per transaction, to every server instance.
CREATE FUNCTION notify_account_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(TG_ARGV[0], coalesce(NEW.account_id, OLD.account_id)::text);
    RETURN NULL;
END;
$$;

CREATE TRIGGER notify_records_written AFTER INSERT ON write_log
FOR EACH ROW EXECUTE FUNCTION notify_account_event('records_written');

CREATE TRIGGER notify_session_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_account_event('session_revoked');
