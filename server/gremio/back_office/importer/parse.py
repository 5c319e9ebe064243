"""Step 2: turns cells into typed values, without the database."""

from dataclasses import dataclass, field
from functools import cache
from itertools import zip_longest
from typing import Any

from openpyxl.utils import get_column_letter

from gremio.back_office.errors import CommandError
from gremio.back_office.importer.cells import Cell, CellError, format_cell
from gremio.back_office.importer.columns import COLUMNS, find_column_key
from gremio.back_office.importer.read import MAX_COLUMN_COUNT, Sheet

_BLANK_CELLS = {"", "-", "–", "—"}


@dataclass(frozen=True)
class Row:
    number: int
    headers: dict[str, str]
    cells: dict[str, Cell]
    values: dict[str, Any] = field(default_factory=dict)
    """By column key. A blank cell has no entry."""

    def create_error(self, key: str, reason: str) -> CellError:
        header = self.headers.get(key) or COLUMNS[key].headers[0]
        return CellError(self.number, header, self.cells.get(key, ""), reason)

    def require_values(self, *keys: str, purpose: str) -> None:
        """Raises an `ExceptionGroup` with an error for each of `keys` that is blank."""
        errors = [
            self.create_error(key, f"is required for {purpose}")
            for key in keys
            if key not in self.values
        ]
        if errors:
            raise ExceptionGroup("Required cells are blank", errors)


@dataclass(frozen=True)
class ParsedSheet:
    rows: list[Row]
    """The rows without errors."""
    errors: list[CellError]
    ignored_headers: list[str]


def parse_sheet(sheet: Sheet) -> ParsedSheet:
    header_texts = [format_cell(cell) for cell in sheet.header]
    indexes = _find_column_indexes(sheet)
    headers = {key: header_texts[index] for key, index in indexes.items()}
    ignored_headers = [text for text in header_texts if text and not find_column_key(text)]
    # The dates of one course repeat most of their cells.
    parse_cell = cache(lambda key, cell: COLUMNS[key].parse(cell))

    parsed_sheet = ParsedSheet([], [], ignored_headers)
    for row_number, cells in sheet.rows.items():
        filled_cells = {
            key: cells[index]
            for key, index in indexes.items()
            if index < len(cells) and cells[index] not in _BLANK_CELLS
        }
        row = Row(row_number, headers, filled_cells)
        errors = _find_cells_without_header(row_number, header_texts, cells)
        for key, cell in filled_cells.items():
            try:
                row.values[key] = parse_cell(key, cell)
            except ValueError as error:
                errors.append(row.create_error(key, str(error)))
        parsed_sheet.errors.extend(errors)
        if not errors:
            parsed_sheet.rows.append(row)
    return parsed_sheet


def _find_column_indexes(sheet: Sheet) -> dict[str, int]:
    indexes: dict[str, int] = {}
    for index, cell in enumerate(sheet.header):
        key = find_column_key(cell)
        if key in indexes:
            raise CommandError(
                f'Row {sheet.header_row_number}: the columns "{sheet.header[indexes[key]]}"'
                f' and "{cell}" mean the same. Keep one.'
            )
        if key:
            indexes[key] = index
    return indexes


def _find_cells_without_header(
    row_number: int, header_texts: list[str], cells: list[Cell]
) -> list[CellError]:
    """Such a cell usually means that an unquoted delimiter has shifted the row."""
    first_index = next(index for index, text in enumerate(header_texts) if text)
    pairs = zip_longest(header_texts, cells[:MAX_COLUMN_COUNT], fillvalue="")
    return [
        CellError(row_number, get_column_letter(index + 1), cell, "is in a column without a header")
        for index, (header, cell) in enumerate(pairs)
        if index > first_index and not header and cell != ""
    ]
