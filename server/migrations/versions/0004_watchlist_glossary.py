"""The watchlist, and the glossary with its initial terms."""

import json
from pathlib import Path

from alembic import op
from sqlalchemy import column, table

from migrations.sql_files import run_sql_files

revision = "0004_watchlist_glossary"
down_revision = "0003_bookings"

# The app bundles the same file. It is loaded once; from then on the back office owns the rows.
GLOSSARY_PATH = Path(__file__).parents[3] / "data" / "glossary.json"


def upgrade() -> None:
    run_sql_files(revision, "tables.sql")
    rows = [
        {"key": entry["key"], "reference": entry["reference"], "language": language}
        | entry[language]
        for entry in json.loads(GLOSSARY_PATH.read_text(encoding="utf-8"))
        for language in ("de", "en")
    ]
    op.bulk_insert(table("glossary_term", *map(column, rows[0])), rows)
