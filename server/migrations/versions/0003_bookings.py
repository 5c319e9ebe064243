"""Bookings, and the rules that hold for every writer."""

from migrations.sql_files import run_sql_files

revision = "0003_bookings"
down_revision = "0002_accounts"


def upgrade() -> None:
    run_sql_files(revision, "tables.sql", "lock.sql", "status.sql", "seats.sql", "accounts.sql")
