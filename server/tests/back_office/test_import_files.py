"""Reading and parsing, which need no database."""

import csv
import re
from datetime import datetime
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from gremio.back_office.errors import CommandError
from gremio.back_office.importer import read
from gremio.back_office.importer.columns import COLUMNS, find_column_key
from gremio.back_office.importer.parse import parse_sheet
from tests.back_office.files import build_csv, build_row, build_table, build_xlsx, format_csv
from tests.back_office.manual import MANUAL

TABLE = build_table([build_row(Programm='Tag 1: „Recht“; "Praxis"\nTag 2')])
SHEET_PATH = "xl/worksheets/sheet1.xml"


@pytest.fixture(scope="module")
def parse_content(tmp_path_factory):
    path = tmp_path_factory.mktemp("import") / "seminars"

    def parse_content(content):
        path.write_bytes(content)
        return parse_sheet(read.read_sheet(path))

    return parse_content


@pytest.fixture(scope="module")
def read_values(parse_content):
    def read_values(content):
        sheet = parse_content(content)
        assert sheet.errors == []
        return [row.values for row in sheet.rows]

    return read_values


def edit_worksheet(workbook, edit):
    source, output = ZipFile(BytesIO(workbook)), BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            content = source.read(name)
            target.writestr(name, edit(content) if name == SHEET_PATH else content)
    return output.getvalue()


@given(
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    delimiter=st.sampled_from(";,\t|"),
    lineterminator=st.sampled_from(["\n", "\r\n", "\r"]),
    quoting=st.sampled_from([csv.QUOTE_ALL, csv.QUOTE_NONNUMERIC]),
    change_case=st.sampled_from([str, str.upper, str.lower]),
    padding=st.sampled_from(["", " ", "\u00a0"]),
    title_rows=st.sampled_from([[], [["Programm 2087, Stand: März"], []], [["sep=;"]]]),
    empty_rows=st.sampled_from([[], [[]], [["", " ", ""]]]),
)
def test_csv_as_an_office_saves_it_equals_the_clean_file(
    read_values, encoding, change_case, padding, title_rows, empty_rows, **dialect
):
    header, cells = ([f"{padding}{cell}{padding}" for cell in row] for row in TABLE)
    table = [*title_rows, list(map(change_case, header)), *empty_rows, cells, *empty_rows]

    values = read_values(format_csv(table, **dialect).encode(encoding))

    assert values == read_values(format_csv(TABLE).encode())


@given(
    name=st.text("abcdehilnrstuäöüÄÖÜßé", min_size=1, max_size=12),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "cp1252"]),
)
def test_umlauts_survive_in_a_very_short_file(read_values, name, encoding):
    content = f"Code;Hotel\nBR-1042;{name}\n".encode(encoding)

    assert read_values(content)[0]["hotel"] == name


def test_xlsx_with_typed_cells_equals_the_csv(read_values):
    start = datetime.fromisoformat("2087-01-25T14:00")
    row = build_row(Beginn=start, PLZ=1067, Preis=1690.0, Plätze=18)
    content = build_xlsx([["Notizen"]], [["Programm 2087"], [], *build_table([row])])

    assert read_values(content) == read_values(build_csv([build_row()]))


def test_xlsx_with_a_wrong_stated_size_is_read_in_full(read_values):
    def state_size(xml):
        return xml.replace(b"<sheetViews>", b'<dimension ref="A1:B1"/><sheetViews>')

    assert len(read_values(edit_worksheet(build_xlsx(TABLE), state_size))) == 1


def test_manual_lists_both_headers_of_every_column():
    table = MANUAL.split("### Columns")[1].split("###")[0]
    header_pairs = re.findall(r"^\| (.+?) +\| (.+?) +\|", table, re.MULTILINE)[2:]

    keys = [(find_column_key(german), find_column_key(english)) for german, english in header_pairs]

    assert sorted(keys) == sorted((key, key) for key in COLUMNS)


def test_error_names_the_row_that_a_spreadsheet_shows(parse_content):
    table = [["Programm"], *TABLE, [], build_table([build_row(Plätze="viele")])[1]]

    [error] = parse_content(format_csv(table).encode()).errors

    assert str(error).startswith("""Row 5, column "Plätze", value 'viele': expected a whole""")


def test_row_shifted_by_an_unquoted_delimiter_is_an_error(parse_content):
    [error] = parse_content(b"Code,Preis\nBR-1042,1690,50\n").errors

    assert str(error) == """Row 2, column "C", value '50': is in a column without a header"""


@pytest.mark.parametrize(
    ("build_content", "cause"),
    [
        (lambda: b"", "is a header"),
        (lambda: b"BR-1042;Titel\n", "is a header"),
        (lambda: b"Code;Titel;Title\n", "mean the same"),
        (lambda: b'Code;Titel\nBR-1042;"Recht\nBR-1043;Lohn\n', "Row 2 is not valid CSV"),
        (lambda: b"\x81\x8d\x8f", "not XLSX, or CSV"),
        (lambda: b"\xd0\xcf\x11\xe0", "XLS or encrypted"),
        (lambda: build_xlsx(TABLE)[:-100], "not a readable XLSX"),
        (lambda: build_xlsx(TABLE, TABLE), "both list seminars"),
        (lambda: b" " * (20 * 2**20 + 1), "larger than 20 MB"),
        (lambda: b"Code;Titel\n" + b"BR-1042;x\n" * 10_001, "more than 10,000 seminars"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(parse_content, build_content, cause):
    with pytest.raises(CommandError, match=cause):
        parse_content(build_content())


@pytest.mark.parametrize(
    ("edit", "cause"),
    [
        (lambda xml: xml + b" " * 50 * 2**20, "unpacks to more than 50 MB"),
        (lambda xml: xml.replace(b'<row r="2"', b'<row r="999999999999"'), "beyond row 100,000"),
        (lambda xml: b'<!DOCTYPE worksheet [<!ENTITY a "a">]>' + xml, "not a readable XLSX"),
        (lambda xml: xml[:-40], "not a readable XLSX"),
    ],
)
def test_oversized_or_damaged_worksheet_is_refused(parse_content, edit, cause):
    with pytest.raises(CommandError, match=cause):
        parse_content(edit_worksheet(build_xlsx(TABLE), edit))
