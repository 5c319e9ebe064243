CREATE TABLE topic (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    search_text text GENERATED ALWAYS AS (build_search_text(name)) STORED
);

CREATE TABLE venue (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    city text NOT NULL,
    postcode text NOT NULL CHECK (postcode ~ '^[0-9]{5}$'),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    search_text text GENERATED ALWAYS AS (build_search_text(city)) STORED
);

CREATE TABLE hotel (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    venue_id uuid NOT NULL REFERENCES venue,
    name text NOT NULL,
    address text NOT NULL,
    phone text,
    website text,
    nightly_rate_cents integer CHECK (nightly_rate_cents >= 0)
);

CREATE TABLE speaker (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    bio text NOT NULL DEFAULT '',
    photo_url text
);

CREATE TABLE seminar (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z]{2,4}-[0-9]{3,5}$'),
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 300),
    topic_id uuid NOT NULL REFERENCES topic,
    format text NOT NULL CHECK (format IN ('inPerson', 'online')),
    content_text text NOT NULL DEFAULT '',
    agenda_text text NOT NULL DEFAULT '',
    hotel_id uuid REFERENCES hotel,
    online_link text,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    capacity integer NOT NULL CHECK (capacity >= 0),
    booked_count integer NOT NULL DEFAULT 0,
    state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'full', 'cancelled', 'held')),
    price_cents integer CHECK (price_cents >= 0),
    search_document_id uuid NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    CONSTRAINT seminar_ends_after_start CHECK (end_at > start_at),
    CONSTRAINT seminar_has_hotel_if_in_person CHECK ((format = 'inPerson') = (hotel_id IS NOT NULL)),
    CONSTRAINT seminar_within_capacity CHECK (booked_count BETWEEN 0 AND capacity)
)
-- Each booking updates a seminar row. Free space on the page keeps that update out of the indexes,
-- and an early vacuum keeps index-only scans from visiting the table.
WITH (fillfactor = 85, autovacuum_vacuum_scale_factor = 0.01);

-- Search counts its matches from these indexes alone, so they include the filter columns.
CREATE INDEX seminar_start_index ON seminar (start_at, id)
INCLUDE (topic_id, hotel_id, format, search_document_id, code) WHERE state <> 'cancelled';
CREATE INDEX seminar_topic_index ON seminar (topic_id, start_at, id)
INCLUDE (hotel_id, format) WHERE state <> 'cancelled';
CREATE INDEX seminar_hotel_index ON seminar (hotel_id, start_at, id)
INCLUDE (topic_id, format) WHERE state <> 'cancelled';
CREATE INDEX seminar_course_index ON seminar (title, topic_id, start_at);

CREATE TABLE seminar_speaker (
    seminar_id uuid NOT NULL REFERENCES seminar ON DELETE CASCADE,
    speaker_id uuid NOT NULL REFERENCES speaker,
    PRIMARY KEY (seminar_id, speaker_id)
);
