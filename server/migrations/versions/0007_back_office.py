"""The back office's database role."""

from migrations.sql_files import run_sql_files

revision = "0007_back_office"
down_revision = "0006_notifications"


def upgrade() -> None:
    run_sql_files(revision, "role.sql")
