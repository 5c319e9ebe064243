"""The watchlist and the glossary."""

from migrations.sql_files import run_sql_files

revision = "0004_watchlist_glossary"
down_revision = "0003_bookings"


def upgrade() -> None:
    run_sql_files(revision)
