"""The content of a spreadsheet cell, and the error that points at one."""

import unicodedata
from dataclasses import dataclass
from datetime import datetime
from functools import cache

# Only XLSX has numbers and dates. They stay typed, since 1.234 as text would mean thousands.
Cell = str | float | datetime

_MAX_QUOTED_LENGTH = 60
_UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


@dataclass(eq=False)
class CellError(Exception):
    row_number: int
    header: str
    cell: Cell
    reason: str

    def __str__(self) -> str:
        value = quote_value(self.cell) if self.cell != "" else "blank"
        return f'Row {self.row_number}, column "{self.header}", value {value}: {self.reason}'


def format_cell(cell: Cell) -> str:
    return f"{cell:.15g}" if isinstance(cell, float) else str(cell)


def quote_value(cell: Cell) -> str:
    """Return the start of `cell` in quotes, with control characters escaped."""
    text = format_cell(cell)
    return repr(text if len(text) <= _MAX_QUOTED_LENGTH else f"{text[:_MAX_QUOTED_LENGTH]}…")


@cache
def fold_name(text: str) -> str:
    """Return the form in which names are compared: without case, umlauts, periods or padding."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().translate(_UMLAUT_SPELLINGS)
    return " ".join(folded_text.replace(".", " ").split())


def fold_keyword(text: str) -> str:
    """Like `fold_name`, and also without spaces and punctuation."""
    return "".join(filter(str.isalnum, fold_name(text)))
