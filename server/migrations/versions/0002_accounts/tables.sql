CREATE TABLE user_account (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL CHECK (email ~ '^[^@\s]+@[^@\s]+$'),
    email_verified_at timestamptz,
    first_name text NOT NULL,
    last_name text NOT NULL,
    phone text,
    employer text NOT NULL,
    company_postcode text NOT NULL CHECK (company_postcode ~ '^[0-9]{5}$'),
    role text NOT NULL
        CHECK (role IN ('worksCouncil', 'disabilityRep', 'economicCommittee', 'other')),
    profile_unlocked boolean NOT NULL DEFAULT false,
    -- When the user consented to appear in participant lists.
    profile_unlocked_at timestamptz,
    profile_bio text CHECK (length(profile_bio) <= 500),
    hotel_smoking boolean NOT NULL DEFAULT false,
    hotel_room text NOT NULL DEFAULT 'single' CHECK (hotel_room IN ('single', 'double')),
    hotel_notes text CHECK (length(hotel_notes) <= 300),
    push_token text,
    language text NOT NULL DEFAULT 'de' CHECK (language IN ('de', 'en')),
    notify_start boolean NOT NULL DEFAULT true,
    notify_weather boolean NOT NULL DEFAULT true,
    notify_media boolean NOT NULL DEFAULT true,
    notify_booking boolean NOT NULL DEFAULT true,
    terms_accepted_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX user_account_email_key ON user_account (lower(email));

-- A table of its own, so that the back office can read all of user_account. An account that
-- was inserted by SQL has no row here until its owner resets the password.
CREATE TABLE user_password (
    user_id uuid PRIMARY KEY REFERENCES user_account ON DELETE CASCADE,
    password_hash text NOT NULL
);

-- One row per signed-in device. Deleting the row invalidates its tokens.
CREATE TABLE login_session (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
    refresh_generation integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE INDEX login_session_user_id_index ON login_session (user_id);

CREATE TABLE one_time_token (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('emailVerification', 'passwordReset')),
    expires_at timestamptz NOT NULL
);

CREATE INDEX one_time_token_user_id_index ON one_time_token (user_id);

-- Fixed-window counters. Unlogged: losing them in a crash is harmless, and it saves a disk
-- flush for each attempt.
CREATE UNLOGGED TABLE rate_limit (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
