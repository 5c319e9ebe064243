-- Which status a booking starts in, and which changes of status exist.

CREATE FUNCTION count_occupied_seats(target_seminar_id uuid) RETURNS integer LANGUAGE plpgsql AS $$
BEGIN
    RETURN (
        SELECT count(*) FROM booking
        WHERE seminar_id = target_seminar_id
            AND status IN ('reserved', 'pendingConfirmation', 'booked', 'completed')
    );
END $$;


CREATE FUNCTION admit_booking() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    max_open_reservations CONSTANT integer := 20;
    target record;
BEGIN
    SELECT code, state, capacity INTO target FROM seminar WHERE id = NEW.seminar_id;
    IF target.state = 'cancelled' THEN
        RAISE check_violation USING
            CONSTRAINT = 'booking_seminar_not_cancelled',
            MESSAGE = format('seminar %s is cancelled', target.code);
    END IF;

    -- Counted, because booked_count lags behind the earlier rows of a multi-row INSERT.
    IF NEW.status IN ('reserved', 'pendingConfirmation')
        AND count_occupied_seats(NEW.seminar_id) >= target.capacity
    THEN
        NEW.status := 'waitlisted';
    END IF;

    -- Waitlisted rows count, since promotion turns them into reservations. The same seminar is
    -- left out, so that a duplicate is reported as a duplicate.
    IF NEW.status IN ('reserved', 'waitlisted') AND max_open_reservations <= (
        SELECT count(*) FROM booking
        WHERE user_id = NEW.user_id
            AND seminar_id <> NEW.seminar_id
            AND status IN ('reserved', 'waitlisted')
    ) THEN
        RAISE check_violation USING
            CONSTRAINT = 'booking_open_reservation_limit',
            MESSAGE = format(
                'account %s already has %s open reservations', NEW.user_id, max_open_reservations
            );
    END IF;
    RETURN NEW;
END $$;

-- Triggers fire in name order: admit, check, stamp.
CREATE TRIGGER admit_booking BEFORE INSERT ON booking
FOR EACH ROW WHEN (NEW.status <> 'cancelled') EXECUTE FUNCTION admit_booking();


CREATE FUNCTION check_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (CASE NEW.status
        WHEN 'reserved' THEN OLD.status = 'waitlisted'
        WHEN 'pendingConfirmation' THEN OLD.status = 'reserved'
        WHEN 'booked' THEN OLD.status IN ('reserved', 'pendingConfirmation')
        WHEN 'waitlisted' THEN OLD.status IN ('reserved', 'pendingConfirmation')
        WHEN 'completed' THEN OLD.status = 'booked'
            AND (SELECT end_at <= clock_timestamp() FROM seminar WHERE id = NEW.seminar_id)
        WHEN 'cancelled' THEN true
    END) THEN
        RETURN NEW;
    END IF;
    RAISE check_violation USING
        CONSTRAINT = 'booking_status_change',
        MESSAGE = format('booking %s cannot change from %s to %s', OLD.id, OLD.status, NEW.status);
END $$;

CREATE TRIGGER check_status_change BEFORE UPDATE OF status ON booking
FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION check_status_change();


CREATE FUNCTION refuse_booking_transfer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE check_violation USING
        CONSTRAINT = 'booking_not_transferable',
        MESSAGE = format('seminar_id and user_id of booking %s cannot change', OLD.id),
        HINT = 'Cancel the booking and insert a new one.';
END $$;

CREATE TRIGGER refuse_transfer BEFORE UPDATE OF seminar_id, user_id ON booking
FOR EACH ROW WHEN (NEW.seminar_id <> OLD.seminar_id OR NEW.user_id <> OLD.user_id)
EXECUTE FUNCTION refuse_booking_transfer();


-- Fills the columns that record when and why a booking entered its status.
CREATE FUNCTION stamp_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.status = OLD.status THEN
        RETURN NEW;
    ELSIF NEW.status = 'waitlisted' THEN
        NEW.waitlisted_at := clock_timestamp();
    ELSIF NEW.status IN ('booked', 'completed') THEN
        NEW.booked_at := coalesce(NEW.booked_at, clock_timestamp());
    ELSIF NEW.status = 'cancelled' THEN
        NEW.status_before_cancellation := coalesce(OLD.status, NEW.status_before_cancellation);
        NEW.cancellation_reason := coalesce(
            NEW.cancellation_reason,
            CASE OLD.status WHEN 'completed' THEN 'noShow' ELSE 'provider' END
        );
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER stamp_status_change BEFORE INSERT OR UPDATE OF status ON booking
FOR EACH ROW EXECUTE FUNCTION stamp_status_change();
