-- Keeps the consent time in step with the switch, whoever writes.
CREATE FUNCTION stamp_profile_consent() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.profile_unlocked_at := CASE
        WHEN NEW.profile_unlocked THEN coalesce(NEW.profile_unlocked_at, now())
    END;
    RETURN NEW;
END $$;

CREATE TRIGGER stamp_profile_consent BEFORE INSERT OR UPDATE OF profile_unlocked ON user_account
FOR EACH ROW EXECUTE FUNCTION stamp_profile_consent();

-- Makes every API process disconnect the sockets of the login session.
CREATE TRIGGER publish_event AFTER DELETE ON login_session
FOR EACH ROW EXECUTE FUNCTION publish_row_event('login_session_ended');
