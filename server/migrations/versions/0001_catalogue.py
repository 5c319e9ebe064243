"""Topics, venues, hotels, speakers and seminars."""

from migrations.sql_files import run_sql_files

revision = "0001_catalogue"
down_revision = None


def upgrade() -> None:
    run_sql_files(revision, "search.sql", "tables.sql", "triggers.sql")
