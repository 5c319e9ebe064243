"""Step 1: turns a CSV or XLSX file into a header and rows of cells."""

import csv
import warnings
import zlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO, StringIO
from itertools import islice
from math import inf
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from gremio.back_office.errors import CommandError
from gremio.back_office.importer.cells import Cell
from gremio.back_office.importer.columns import find_column_key

MAX_FILE_MEGABYTES = 20
MAX_UNPACKED_MEGABYTES = 50
MAX_ROW_COUNT = 10_000
MAX_LAST_ROW_NUMBER = 100_000
MAX_COLUMN_COUNT = 100
MAX_HEADER_ROW_NUMBER = 20

_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ";,\t|"
# openpyxl has no error class of its own for a damaged workbook.
_WORKBOOK_ERRORS = (
    *(BadZipFile, zlib.error, EOFError, OSError, RuntimeError),
    *(SyntaxError, LookupError, TypeError, ValueError),
)

NumberedRows = Iterator[tuple[int, list[Cell]]]


@dataclass(frozen=True)
class Sheet:
    header_row_number: int
    header: list[Cell]
    rows: dict[int, list[Cell]]
    """The rows that are not empty, by the number that a spreadsheet shows."""


def read_sheet(path: Path) -> Sheet:
    with path.open("rb") as file:
        content = file.read(MAX_FILE_MEGABYTES * 2**20 + 1)
    if len(content) > MAX_FILE_MEGABYTES * 2**20:
        raise CommandError(f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it.")
    if content.startswith(b"\xd0\xcf\x11\xe0"):
        raise CommandError("The file is an XLS or encrypted workbook. Save it as plain XLSX.")
    sheet = _read_xlsx(content) if content.startswith(b"PK\x03\x04") else _read_csv(content)
    if sheet is None:
        raise CommandError(
            f"None of the first {MAX_HEADER_ROW_NUMBER} rows is a header."
            ' A header has the column "Seminarnummer" or "Code", and at least one more.'
        )
    return sheet


def _read_csv(content: bytes) -> Sheet | None:
    # The smallest sample leaves the choice to which encoding is valid. Judged by how natural the
    # text looks, a table in UTF-8 can lose to its own garbled Windows-1252 reading.
    text = from_bytes(content, cp_isolation=_ENCODINGS, steps=1, chunk_size=1, threshold=inf).best()
    if text is None:
        raise CommandError("The file is not XLSX, or CSV in UTF-8, UTF-16 or Windows-1252.")
    for delimiter in _DELIMITERS:
        # Not strict yet, because quoted cells are malformed under the wrong delimiter.
        if _find_header(_split_csv(str(text), delimiter, is_strict=False)):
            return _collect_sheet(_split_csv(str(text), delimiter, is_strict=True))
    return None


def _split_csv(text: str, delimiter: str, *, is_strict: bool) -> NumberedRows:
    lines = StringIO(text, newline="")
    records = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 0
    try:
        for row_number, record in enumerate(records, start=1):
            yield row_number, [cell.strip() for cell in record]
    except csv.Error as error:
        if is_strict:
            raise CommandError(
                f"Row {row_number + 1} is not valid CSV ({error}). Check its quotation marks."
            ) from None


def _read_xlsx(content: bytes) -> Sheet | None:
    try:
        # zipfile never unpacks more than the size that an entry declares.
        unpacked_size = sum(entry.file_size for entry in ZipFile(BytesIO(content)).infolist())
        if unpacked_size > MAX_UNPACKED_MEGABYTES * 2**20:
            raise CommandError(f"The workbook unpacks to more than {MAX_UNPACKED_MEGABYTES} MB.")
        # openpyxl warns about styles and extensions that it would lose on saving.
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            sheets = dict(_read_worksheets(content))
    except _WORKBOOK_ERRORS as error:
        raise CommandError(f"The file is not a readable XLSX workbook ({error}).") from None
    if len(sheets) > 1:
        raise CommandError(f"The sheets {' and '.join(sheets)} both list seminars. Keep one.")
    return next(iter(sheets.values()), None)


def _read_worksheets(content: bytes) -> Iterator[tuple[str, Sheet]]:
    for worksheet in load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # The bounds replace the size that the file states, which some programs get wrong.
        worksheet.reset_dimensions()
        rows = worksheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
        if sheet := _collect_sheet(enumerate(map(_convert_xlsx_row, rows), start=1)):
            yield worksheet.title, sheet


def _convert_xlsx_row(values: Iterable[object]) -> list[Cell]:
    return ["" if value is None else _convert_xlsx_value(value) for value in values]


def _convert_xlsx_value(value: object) -> Cell:
    if isinstance(value, datetime):
        return value
    if isinstance(value, int | float) and not isinstance(value, bool):
        return float(value)
    # Excel stores a carriage return as _x000D_.
    return unescape(str(value)).strip()


def _find_header(rows: NumberedRows) -> tuple[int, list[Cell]] | None:
    """Consumes `rows` up to and including the header."""
    for row_number, cells in islice(rows, MAX_HEADER_ROW_NUMBER):
        keys = set(map(find_column_key, cells[:MAX_COLUMN_COUNT])) - {None}
        if "code" in keys and len(keys) > 1:
            return row_number, cells
    return None


def _collect_sheet(rows: NumberedRows) -> Sheet | None:
    header = _find_header(rows)
    if header is None:
        return None
    sheet = Sheet(*header, rows={})
    for row_number, cells in rows:
        # Pasting two lists together repeats the header.
        if cells.count("") < len(cells) and cells != sheet.header:
            sheet.rows[row_number] = cells
        if len(sheet.rows) > MAX_ROW_COUNT:
            raise CommandError(f"The file has more than {MAX_ROW_COUNT:,} seminars. Split it.")
        if row_number > MAX_LAST_ROW_NUMBER:
            raise CommandError(f"The file goes on beyond row {MAX_LAST_ROW_NUMBER:,}.")
    return sheet
