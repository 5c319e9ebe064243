"""Writes a table as an XLSX file."""

import re
from collections.abc import Iterable, Mapping
from datetime import date, datetime
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font
from openpyxl.utils import get_column_letter

from gremio.berlin_time import BERLIN

CellValue = str | int | date | None

_CHARACTER_ILLEGAL_IN_XML = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
_ALIGNMENT = Alignment(horizontal="left", vertical="top", wrap_text=True)


def build_workbook(
    *, title: str, column_widths: Mapping[str, int], rows: Iterable[Mapping[str, CellValue]]
) -> bytes:
    """The keys of `column_widths` are the headers, and select the values from each row."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = title
    for column_number, (header, width) in enumerate(column_widths.items(), start=1):
        sheet.cell(1, column_number, header).font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    for row in rows:
        sheet.append([_fill_cell(WriteOnlyCell(sheet), row.get(name)) for name in column_widths])
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = sheet.dimensions
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _fill_cell(cell: Cell, value: CellValue) -> Cell:
    cell.alignment = _ALIGNMENT
    match value:
        case str():
            cell.value = _CHARACTER_ILLEGAL_IN_XML.sub(" ", value)
            # openpyxl takes "=…" for a formula, and so would Excel once the cell is edited.
            cell.data_type = "s"
            cell.quotePrefix = True
        case datetime():
            cell.value = value.astimezone(BERLIN).replace(tzinfo=None, microsecond=0)
            cell.number_format = "DD.MM.YYYY HH:MM"
        case date():
            cell.value = value
            cell.number_format = "DD.MM.YYYY"
        case _:
            cell.value = value
    return cell
