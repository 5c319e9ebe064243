"""Accounts and login sessions."""

from migrations.sql_files import run_sql_files

revision = "0002_accounts"
down_revision = "0001_catalogue"


def upgrade() -> None:
    run_sql_files(revision, "tables.sql", "triggers.sql")
