from pathlib import Path

from alembic import op
from sqlalchemy.util import await_

VERSIONS_DIRECTORY = Path(__file__).parent / "versions"


def run_sql_files(revision: str, *file_names: str) -> None:
    """Run the files in `versions/<revision>/`, in order, in the migration's transaction."""
    # SQLAlchemy prepares each statement, which allows only one; asyncpg itself runs a script.
    driver_connection = op.get_bind().connection.driver_connection
    assert driver_connection is not None
    for file_name in file_names:
        script = (VERSIONS_DIRECTORY / revision / file_name).read_text(encoding="utf-8")
        await_(driver_connection.execute(script))
