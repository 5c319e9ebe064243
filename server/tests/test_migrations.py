from importlib import import_module
from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import Text
from sqlmodel import AutoString, SQLModel

import gremio


def include_object(_object, _name, kind, _is_reflected, _counterpart):
    """Indexes and constraints other than keys are declared in SQL only."""
    return kind not in ("index", "unique_constraint", "check_constraint")


def compare_type(_context, _column, _model_column, database_type, model_type):
    is_text = isinstance(database_type, Text) and isinstance(model_type, AutoString)
    return False if is_text else None


def find_differences(connection):
    options = {"include_object": include_object, "compare_type": compare_type}
    return compare_metadata(MigrationContext.configure(connection, opts=options), SQLModel.metadata)


async def test_models_match_the_migrated_schema(engine):
    for path in Path(gremio.__file__).parent.glob("*/models.py"):
        import_module(f"gremio.{path.parent.name}.models")

    async with engine.connect() as connection:
        assert await connection.run_sync(find_differences) == []
