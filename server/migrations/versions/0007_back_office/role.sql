-- A role belongs to the whole cluster, and creating one needs more rights than migrating does.
-- So the migration only defines this procedure, and an administrator calls it. Safe to repeat.
CREATE PROCEDURE set_up_back_office_role(role_name name) LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
        EXECUTE format('CREATE ROLE %I LOGIN', role_name);
    END IF;

    -- A forgotten open transaction would keep the booking lock, and nobody could book.
    EXECUTE format(
        'ALTER ROLE %I IN DATABASE %I SET idle_in_transaction_session_timeout = ''5s''',
        role_name, current_database()
    );

    EXECUTE format($grants$
        GRANT SELECT, INSERT, UPDATE, DELETE
            ON topic, venue, hotel, speaker, seminar, seminar_speaker, media, glossary_term TO %1$I;
        -- A booking is cancelled, not deleted, so that its owner is told.
        GRANT SELECT, INSERT, UPDATE ON booking TO %1$I;
        -- No UPDATE: whoever can change an email address can reset that account's password.
        GRANT SELECT, INSERT, DELETE ON user_account TO %1$I;
        GRANT SELECT, DELETE ON feedback TO %1$I;
    $grants$, role_name);
END $$;
