CREATE TABLE notification (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The app's cursor. Every writer holds the booking lock, so the numbers commit in order.
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
    booking_id uuid NOT NULL REFERENCES booking ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN (
        'bookingConfirmed', 'bookingPromoted', 'bookingCancelled', 'seminarMoved',
        'startsTomorrow', 'startsSoon', 'weather', 'media'
    )),
    -- The time of what is announced: the seminar's start, the newest published_at, or the change.
    event_at timestamptz NOT NULL,
    previous_start_at timestamptz,
    weather jsonb,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (booking_id, kind, event_at)
);

CREATE INDEX notification_user_index ON notification (user_id, sequence_number);

-- Mail that is still to be sent. It holds ids only; the text is rendered when it is sent.
CREATE TABLE mail_outbox (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL CHECK (kind IN (
        'emailVerification', 'passwordReset',
        'bookingReceived', 'bookingConfirmed', 'bookingPromoted', 'bookingWaitlisted',
        'bookingCancelled', 'seminarMoved', 'startsTomorrow', 'startsSoon', 'media',
        'providerBookingCreated', 'providerBookingChanged', 'providerBookingCancelled'
    )),
    -- The recipient. NULL for mail to the provider, which outlives the participant's account.
    user_id uuid REFERENCES user_account ON DELETE CASCADE,
    booking_id uuid REFERENCES booking ON DELETE CASCADE,
    -- If set, the mail is discarded unless the seminar still starts at this time.
    expected_start_at timestamptz,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX mail_outbox_due_index ON mail_outbox (next_attempt_at);
CREATE INDEX mail_outbox_user_index ON mail_outbox (user_id);
CREATE INDEX mail_outbox_booking_index ON mail_outbox (booking_id);
