-- One lock serialises every write that can move a seat. It is taken before the statement locks
-- any row, so writers that touch bookings and seminars in different orders cannot deadlock.
-- A transaction that uses SELECT ... FOR UPDATE on these tables must call this function first.
CREATE FUNCTION lock_bookings() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    -- At a stricter level the triggers would not see what the previous lock holder committed.
    IF current_setting('transaction_isolation') <> 'read committed' THEN
        RAISE invalid_transaction_state USING
            MESSAGE = 'writes to bookings and seminars require isolation level READ COMMITTED';
    END IF;
    PERFORM pg_advisory_xact_lock(hashtext('gremio.bookings'));
END $$;

CREATE FUNCTION lock_bookings_before_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM lock_bookings();
    RETURN NULL;
END $$;

CREATE TRIGGER lock_bookings BEFORE INSERT OR UPDATE OR DELETE ON booking
FOR EACH STATEMENT EXECUTE FUNCTION lock_bookings_before_statement();

CREATE TRIGGER lock_bookings BEFORE UPDATE OR DELETE ON seminar
FOR EACH STATEMENT EXECUTE FUNCTION lock_bookings_before_statement();

CREATE TRIGGER lock_bookings BEFORE DELETE ON user_account
FOR EACH STATEMENT EXECUTE FUNCTION lock_bookings_before_statement();
