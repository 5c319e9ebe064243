import csv
from io import BytesIO, StringIO

from openpyxl import Workbook


def build_row(**overrides):
    """The cells of a new seminar in person, by header."""
    return {
        "Seminarnummer": "BR-1042",
        "Titel": "Einführung für Betriebsräte",
        "Thema": "Arbeitsrecht",
        "Format": "Präsenz",
        "Beginn": "25.01.2087 14:00",
        "Ende": "28.01.2087 12:30",
        "Plätze": "18",
        "Preis": "1.690,00 €",
        "Hotel": "Müller",
        "PLZ": "01067",
        "Ort": "Dresden",
        "Hoteladresse": "Elbufer 3, 01067 Dresden",
        "Referenten": "Jörg Weiß | Jana Vogt",
    } | overrides


def build_table(rows):
    headers = list(dict.fromkeys(header for row in rows for header in row))
    return [headers, *([row.get(header, "") for header in headers] for row in rows)]


def format_csv(table, **options):
    output = StringIO()
    csv.writer(output, **{"delimiter": ";"} | options).writerows(table)
    return output.getvalue()


def build_csv(rows):
    return format_csv(build_table(rows)).encode()


def build_xlsx(*tables):
    workbook = Workbook(write_only=True)
    for table in tables:
        sheet = workbook.create_sheet()
        for cells in table:
            sheet.append(cells)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
