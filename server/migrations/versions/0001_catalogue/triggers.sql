-- Tells every API process, on commit, that a row changed. The payload has no personal data.
CREATE FUNCTION publish_event(kind text, row_id uuid) RETURNS void
LANGUAGE sql
RETURN pg_notify('gremio_events', kind || ':' || row_id);

-- With now(), the start of the transaction, a later commit could get the older time.
CREATE FUNCTION stamp_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at := clock_timestamp();
    RETURN NEW;
END $$;

CREATE TRIGGER stamp_updated_at BEFORE UPDATE ON seminar
FOR EACH ROW EXECUTE FUNCTION stamp_updated_at();


CREATE FUNCTION assign_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_document_id := register_search_document(NEW.title, NEW.content_text);
    RETURN NEW;
END $$;

CREATE TRIGGER assign_search_document
BEFORE INSERT OR UPDATE OF title, content_text, search_document_id ON seminar
FOR EACH ROW EXECUTE FUNCTION assign_search_document();


-- New texts wait in the index's pending list, because merging them in bulk is many times faster.
-- Every search would have to scan that list, so each statement ends by merging it.
CREATE FUNCTION flush_search_index() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM gin_clean_pending_list('search_document_text_index');
    RETURN NULL;
END $$;

CREATE TRIGGER flush_search_index AFTER INSERT OR UPDATE OF title, content_text ON seminar
FOR EACH STATEMENT EXECUTE FUNCTION flush_search_index();


CREATE FUNCTION derive_seminar_state() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Depth 1 is a client's statement; the seat triggers write from a greater depth.
    IF pg_trigger_depth() = 1 AND NEW.booked_count <> coalesce(OLD.booked_count, 0) THEN
        RAISE check_violation USING
            CONSTRAINT = 'seminar_booked_count_is_derived',
            MESSAGE = format('booked_count of seminar %s is derived from its bookings', NEW.code);
    END IF;
    -- A held seminar that is moved into the future takes bookings again.
    IF NEW.state IN ('open', 'full') OR (NEW.state = 'held' AND NEW.start_at > clock_timestamp()) THEN
        NEW.state := CASE WHEN NEW.booked_count >= NEW.capacity THEN 'full' ELSE 'open' END;
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER derive_state BEFORE INSERT OR UPDATE ON seminar
FOR EACH ROW EXECUTE FUNCTION derive_seminar_state();


-- The trigger's argument is the kind of event.
CREATE FUNCTION publish_row_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_event(TG_ARGV[0], coalesce(NEW.id, OLD.id));
    RETURN NULL;
END $$;

CREATE TRIGGER publish_event AFTER UPDATE ON seminar
FOR EACH ROW EXECUTE FUNCTION publish_row_event('seminar_updated');
