"""Column types that table models share."""

from enum import StrEnum

from sqlalchemy import Dialect, FetchedValue, Text, TypeDecorator

# `sa_column_kwargs` of a column that a database default or a trigger fills.
SET_BY_DATABASE = {"server_default": FetchedValue()}


class TextEnum(TypeDecorator[StrEnum]):
    """Stores the values of a `StrEnum` as text. The migration adds the CHECK constraint."""

    impl = Text
    cache_ok = True

    def __init__(self, enum_class: type[StrEnum]) -> None:
        super().__init__()
        self.enum_class = enum_class

    def process_result_value(self, value: str | None, dialect: Dialect) -> StrEnum | None:
        return None if value is None else self.enum_class(value)
