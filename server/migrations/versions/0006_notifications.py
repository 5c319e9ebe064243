"""Notifications and the mail outbox."""

from migrations.sql_files import run_sql_files

revision = "0006_notifications"
down_revision = "0005_media_feedback"


def upgrade() -> None:
    run_sql_files(revision, "tables.sql", "triggers.sql")
