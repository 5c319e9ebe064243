"""${message}"""

from migrations.sql_files import run_sql_files

revision = "${up_revision}"
down_revision = "${down_revision}"


def upgrade() -> None:
    run_sql_files(revision, "tables.sql")
