CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Lower case, composed umlauts and plain dashes. lower() leaves umlauts alone in the C locale.
CREATE FUNCTION fold_case(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(lower(normalize(value)), 'ÄÖÜẞ‐‑‒–—−', 'äöüß------');

CREATE FUNCTION expand_umlauts(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(replace(replace(replace(value, 'ä', 'ae'), 'ö', 'oe'), 'ü', 'ue'), 'ß', 'ss');

-- The distinct words of a text, each in both spellings without umlauts: "muenchen munchen".
-- Converting the whole text before splitting it is twice as fast as converting each word. Words
-- stay joined at a line break, which changes no match, since a search term has no white space.
CREATE FUNCTION build_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
    SELECT string_agg(word, ' ') FROM (
        SELECT DISTINCT word
        FROM fold_case(value) AS folded,
            replace(replace(replace(folded, 'ä', 'a'), 'ö', 'o'), 'ü', 'u') AS without_dots,
            string_to_table(expand_umlauts(folded || ' ' || without_dots), ' ') AS word
    ) AS words
);

-- The LIKE pattern that finds a term anywhere in a search text, also inside a compound.
CREATE FUNCTION build_search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '%' || regexp_replace(expand_umlauts(fold_case(term)), '[\\%_]', '\\\&', 'g') || '%';

-- The dates of one course share their title and content, so each distinct text is indexed and
-- searched once. The id is the hash of that text; rows are immutable.
CREATE TABLE search_document (
    id uuid PRIMARY KEY,
    search_text text NOT NULL
);

CREATE INDEX search_document_text_index ON search_document USING gin (search_text gin_trgm_ops);

-- Returns the id of the document for this text, and indexes the text if it is new. A bulk update
-- can call it before taking the booking lock. It runs as its owner, so that a writer needs no
-- privilege on search_document.
CREATE FUNCTION register_search_document(title text, content_text text) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    document text := concat_ws(' ', title, content_text);
    document_id uuid := md5(document)::uuid;
BEGIN
    IF NOT EXISTS (SELECT FROM search_document WHERE id = document_id) THEN
        INSERT INTO search_document VALUES (document_id, build_search_text(document))
        ON CONFLICT DO NOTHING;
    END IF;
    RETURN document_id;
END $$;
