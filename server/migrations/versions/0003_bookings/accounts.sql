-- Deleting an account frees its seats and leaves its past bookings without personal data.
CREATE FUNCTION release_account_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (
        SELECT FROM booking JOIN seminar ON seminar.id = booking.seminar_id
        WHERE booking.user_id = OLD.id
            AND booking.status IN ('pendingConfirmation', 'booked')
            AND seminar.start_at > clock_timestamp()
    ) THEN
        RAISE check_violation USING
            CONSTRAINT = 'account_has_no_upcoming_booking',
            MESSAGE = format('account %s has an upcoming firm booking', OLD.id);
    END IF;

    UPDATE booking SET status = 'cancelled', cancellation_reason = 'accountDeleted'
    WHERE user_id = OLD.id AND status IN ('reserved', 'waitlisted');

    UPDATE booking SET user_id = NULL, note = NULL, meeting_date = NULL, necessity_reason = NULL
    WHERE user_id = OLD.id;
    RETURN OLD;
END $$;

CREATE TRIGGER release_bookings BEFORE DELETE ON user_account
FOR EACH ROW EXECUTE FUNCTION release_account_bookings();
