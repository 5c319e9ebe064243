-- Writes notifications and mail in the transaction that changes a booking or a seminar.
-- The trigger functions run as their owner, so that a writer needs no privilege on these tables.

CREATE TRIGGER publish_event AFTER INSERT ON notification
FOR EACH ROW EXECUTE FUNCTION publish_row_event('notification_created');


CREATE FUNCTION is_firm_status(status text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN status IN ('pendingConfirmation', 'booked');

CREATE FUNCTION queue_owner_mail(
    target booking, mail_kind text, start_at timestamptz DEFAULT NULL
) RETURNS void LANGUAGE sql AS $$
    INSERT INTO mail_outbox (kind, user_id, booking_id, expected_start_at)
    SELECT mail_kind, target.user_id, target.id, start_at WHERE target.user_id IS NOT NULL;
$$;

CREATE FUNCTION notify_owner(
    target booking, notification_kind text, old_start_at timestamptz DEFAULT NULL
) RETURNS void LANGUAGE sql AS $$
    INSERT INTO notification (user_id, booking_id, kind, event_at, previous_start_at)
    SELECT id, target.id, notification_kind, clock_timestamp(), old_start_at
    FROM user_account WHERE id = target.user_id AND notify_booking;
$$;


CREATE FUNCTION announce_status_to_owner() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    kind text := CASE NEW.status
        WHEN 'pendingConfirmation' THEN 'bookingReceived'
        WHEN 'booked' THEN 'bookingConfirmed'
        WHEN 'reserved' THEN 'bookingPromoted'
        WHEN 'waitlisted' THEN 'bookingWaitlisted'
        WHEN 'cancelled' THEN 'bookingCancelled'
    END;
BEGIN
    PERFORM queue_owner_mail(NEW, kind);
    -- A user's own cancellation needs a receipt, but no notification.
    IF NEW.status IN ('booked', 'reserved') OR NEW.cancellation_reason <> 'user' THEN
        PERFORM notify_owner(NEW, kind);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER announce_insert_to_owner AFTER INSERT ON booking
FOR EACH ROW WHEN (is_firm_status(NEW.status)) EXECUTE FUNCTION announce_status_to_owner();

CREATE TRIGGER announce_status_to_owner AFTER UPDATE OF status ON booking
FOR EACH ROW WHEN (
    NEW.status NOT IN (OLD.status, 'completed')
    AND NEW.cancellation_reason IS DISTINCT FROM 'accountDeleted'
) EXECUTE FUNCTION announce_status_to_owner();


CREATE FUNCTION announce_booking_to_provider() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO mail_outbox (booking_id, kind) VALUES (NEW.id, CASE
        WHEN TG_OP = 'INSERT' OR NOT is_firm_status(OLD.status) THEN 'providerBookingCreated'
        WHEN NEW.status = 'cancelled' THEN 'providerBookingCancelled'
        ELSE 'providerBookingChanged'
    END);
    RETURN NULL;
END $$;

CREATE TRIGGER announce_insert_to_provider AFTER INSERT ON booking
FOR EACH ROW WHEN (is_firm_status(NEW.status)) EXECUTE FUNCTION announce_booking_to_provider();

-- Confirmation and completion are the provider's own steps, so they cause no mail.
CREATE TRIGGER announce_update_to_provider
AFTER UPDATE OF status, needs_hotel, arrive_prev_day, note ON booking
FOR EACH ROW WHEN (
    NEW.user_id IS NOT NULL AND NEW.status <> 'completed' AND (
        is_firm_status(NEW.status) <> is_firm_status(OLD.status)
        OR is_firm_status(NEW.status) AND (NEW.needs_hotel, NEW.arrive_prev_day, NEW.note)
            IS DISTINCT FROM (OLD.needs_hotel, OLD.arrive_prev_day, OLD.note)
    )
) EXECUTE FUNCTION announce_booking_to_provider();


CREATE FUNCTION announce_seminar_move() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM
        queue_owner_mail(booking, 'seminarMoved', NEW.start_at),
        notify_owner(booking, 'seminarMoved', nullif(OLD.start_at, NEW.start_at))
    FROM booking WHERE seminar_id = NEW.id AND status NOT IN ('cancelled', 'completed');
    RETURN NULL;
END $$;

-- A correction to a seminar that is over concerns nobody.
CREATE TRIGGER announce_move AFTER UPDATE OF start_at, end_at, hotel_id ON seminar
FOR EACH ROW WHEN (
    (NEW.start_at, NEW.end_at, NEW.hotel_id) IS DISTINCT FROM (OLD.start_at, OLD.end_at, OLD.hotel_id)
    AND NEW.state <> 'cancelled'
    AND NEW.end_at > clock_timestamp()
) EXECUTE FUNCTION announce_seminar_move();
