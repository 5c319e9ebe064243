CREATE TABLE booking (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL once the account is deleted.
    user_id uuid REFERENCES user_account ON DELETE SET NULL,
    seminar_id uuid NOT NULL REFERENCES seminar,
    status text NOT NULL DEFAULT 'reserved' CHECK (status IN (
        'reserved', 'pendingConfirmation', 'booked', 'waitlisted', 'cancelled', 'completed'
    )),
    needs_hotel boolean NOT NULL DEFAULT false,
    arrive_prev_day boolean NOT NULL DEFAULT false,
    note text CHECK (char_length(note) <= 300),
    completed_steps text[] NOT NULL DEFAULT '{}'
        CHECK (completed_steps <@ ARRAY['resolution', 'employerNotice']),
    meeting_date date,
    necessity_reason text CHECK (char_length(necessity_reason) <= 1000),
    cancellation_reason text CHECK (cancellation_reason IN (
        'user', 'provider', 'seminarCancelled', 'expired', 'noShow', 'accountDeleted'
    )),
    status_before_cancellation text CHECK (status_before_cancellation IN (
        'reserved', 'pendingConfirmation', 'booked', 'waitlisted', 'completed'
    )),
    reserved_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    waitlisted_at timestamptz,
    booked_at timestamptz,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    CONSTRAINT booking_has_reason_if_cancelled
        CHECK ((status = 'cancelled') = (cancellation_reason IS NOT NULL)),
    CONSTRAINT booking_has_queue_time_if_waitlisted
        CHECK (status <> 'waitlisted' OR waitlisted_at IS NOT NULL)
);

CREATE UNIQUE INDEX booking_one_active_per_seminar ON booking (user_id, seminar_id)
WHERE status <> 'cancelled';
CREATE INDEX booking_user_index ON booking (user_id);
CREATE INDEX booking_seminar_index ON booking (seminar_id, status, waitlisted_at, id);

CREATE TRIGGER stamp_updated_at BEFORE UPDATE ON booking
FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();

CREATE TRIGGER publish_event AFTER INSERT OR UPDATE ON booking
FOR EACH ROW EXECUTE FUNCTION publish_row_event('booking_updated');
