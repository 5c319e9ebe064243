-- Keeps booked_count and the waitlist in step with the bookings and the seminar.

-- Gives free seats to the head of the waitlist, then stores the seat count. The constraint
-- seminar_within_capacity refuses the whole statement if that count is too high.
CREATE FUNCTION allocate_seats(target_seminar_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    seat_count integer := count_occupied_seats(target_seminar_id);
    promoted_ids uuid[];
BEGIN
    promoted_ids := ARRAY(
        SELECT id FROM booking
        WHERE seminar_id = target_seminar_id AND status = 'waitlisted'
        ORDER BY waitlisted_at, id
        LIMIT (
            SELECT CASE
                WHEN state IN ('open', 'full') AND start_at > clock_timestamp()
                THEN greatest(capacity - seat_count, 0)
                ELSE 0
            END
            FROM seminar WHERE id = target_seminar_id
        )
    );
    IF cardinality(promoted_ids) > 0 THEN
        -- This update calls the function again, and that call stores the count.
        UPDATE booking SET status = 'reserved' WHERE id = ANY (promoted_ids);
    ELSE
        UPDATE seminar SET booked_count = seat_count
        WHERE id = target_seminar_id AND booked_count <> seat_count;
    END IF;
END $$;


CREATE FUNCTION apply_booking_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM allocate_seats(coalesce(NEW.seminar_id, OLD.seminar_id));
    IF OLD.status = 'waitlisted' THEN
        -- The positions behind it changed. A new updated_at publishes and orders that change.
        UPDATE booking SET updated_at = DEFAULT
        WHERE seminar_id = OLD.seminar_id
            AND status = 'waitlisted'
            AND (waitlisted_at, id) > (OLD.waitlisted_at, OLD.id)
            -- Once per transaction, or a bulk promotion would rewrite the queue for each row.
            AND xmin <> pg_current_xact_id()::xid;
    END IF;
    RETURN NULL;
END $$;

-- Named to fire last, so that other triggers see a change before the promotions that it causes.
CREATE TRIGGER update_seats AFTER INSERT OR DELETE OR UPDATE OF status ON booking
FOR EACH ROW EXECUTE FUNCTION apply_booking_change();


CREATE FUNCTION apply_seminar_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.state = 'cancelled' THEN
        UPDATE booking SET status = 'cancelled', cancellation_reason = 'seminarCancelled'
        WHERE seminar_id = NEW.id AND status NOT IN ('cancelled', 'completed');
    ELSIF (NEW.capacity, NEW.start_at, NEW.state) <> (OLD.capacity, OLD.start_at, OLD.state) THEN
        PERFORM allocate_seats(NEW.id);
    END IF;
    RETURN NULL;
END $$;

-- A seminar that stays open on its date has nobody to promote. Skipping it speeds up bulk updates.
CREATE TRIGGER update_seats AFTER UPDATE OF capacity, start_at, state ON seminar
FOR EACH ROW WHEN (OLD.state <> 'open' OR NEW.state <> 'open' OR OLD.start_at <> NEW.start_at)
EXECUTE FUNCTION apply_seminar_change();


-- The app shows these seminar columns as part of a booking.
CREATE FUNCTION touch_seminar_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE booking SET updated_at = DEFAULT WHERE seminar_id = NEW.id AND status <> 'cancelled';
    RETURN NULL;
END $$;

CREATE TRIGGER touch_bookings AFTER UPDATE OF start_at, end_at, hotel_id, online_link ON seminar
FOR EACH ROW WHEN (
    (NEW.start_at, NEW.end_at, NEW.hotel_id, NEW.online_link)
    IS DISTINCT FROM (OLD.start_at, OLD.end_at, OLD.hotel_id, OLD.online_link)
) EXECUTE FUNCTION touch_seminar_bookings();
