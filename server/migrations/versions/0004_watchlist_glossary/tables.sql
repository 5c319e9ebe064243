CREATE TABLE watch_item (
    user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
    seminar_id uuid NOT NULL REFERENCES seminar ON DELETE CASCADE,
    added_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, seminar_id)
);

CREATE INDEX watch_item_seminar_id_index ON watch_item (seminar_id);

CREATE TABLE glossary_term (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Joins the translations of one term. NULL for a term that exists in one language only.
    key text,
    language text NOT NULL DEFAULT 'de' CHECK (language IN ('de', 'en')),
    term text NOT NULL CHECK (btrim(term) <> ''),
    definition text NOT NULL,
    reference text,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (key, language)
);

CREATE TRIGGER stamp_updated_at BEFORE UPDATE ON glossary_term
FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();
