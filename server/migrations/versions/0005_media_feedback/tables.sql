-- The API passes on an external URL, and signs the name of a file in MEDIA_DIRECTORY.
CREATE FUNCTION is_media_location(value text) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN value ~ '^https?://.' OR value ~ '^[A-Za-z0-9_-]{1,100}\.(jpg|pdf)$';

CREATE TABLE media (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seminar_id uuid NOT NULL REFERENCES seminar ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('photo', 'flipchart')),
    title text,
    url text NOT NULL CHECK (is_media_location(url)),
    thumb_url text CHECK (is_media_location(thumb_url)),
    -- clock_timestamp() keeps the order of rows that one transaction inserts.
    published_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (seminar_id, url)
);

CREATE TABLE feedback (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The text may identify its author, so it is deleted with the account.
    user_id uuid REFERENCES user_account ON DELETE CASCADE,
    rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text text NOT NULL DEFAULT '' CHECK (char_length(text) <= 1000),
    app_version text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX feedback_user_id_index ON feedback (user_id);
