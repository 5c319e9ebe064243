"""Media and feedback."""

from migrations.sql_files import run_sql_files

revision = "0005_media_feedback"
down_revision = "0004_watchlist_glossary"


def upgrade() -> None:
    run_sql_files(revision, "tables.sql")
