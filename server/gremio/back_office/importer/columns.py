"""The columns of an import file."""

from collections.abc import Callable
from typing import NamedTuple

from gremio.back_office.importer import values
from gremio.back_office.importer.cells import Cell, fold_keyword, format_cell
from gremio.back_office.importer.times import parse_instant


class Column(NamedTuple):
    parse: Callable[[Cell], object]
    german_headers: str
    english_headers: str

    @property
    def headers(self) -> list[str]:
        return f"{self.german_headers}, {self.english_headers}".split(", ")


# A key is the name of the database column, where the value has one.
COLUMNS = {
    "code": Column(values.parse_code, "Seminarnummer, Seminarnr., Nummer", "Code, Seminar code"),
    "title": Column(values.parse_line, "Titel, Seminartitel", "Title"),
    "topic": Column(values.parse_line, "Thema, Themenbereich", "Topic"),
    "format": Column(values.parse_format, "Format", "Format"),
    "start_at": Column(parse_instant, "Beginn, Anfang", "Start, Start at"),
    "end_at": Column(parse_instant, "Ende", "End, End at"),
    "capacity": Column(values.parse_capacity, "Plätze, Kapazität", "Capacity, Places"),
    "price_cents": Column(values.parse_price_cents, "Preis, Preis netto, Seminargebühr", "Price"),
    "content_text": Column(values.parse_text, "Inhalt, Beschreibung", "Content, Description"),
    "agenda_text": Column(values.parse_text, "Programm, Ablauf", "Agenda"),
    "speakers": Column(values.parse_speaker_names, "Referenten, Referent", "Speakers, Speaker"),
    "speaker_bios": Column(values.parse_speaker_bios, "Referentenprofile", "Speaker bios"),
    "online_link": Column(values.parse_url, "Online-Link, Zugangslink", "Online link"),
    "city": Column(values.parse_line, "Ort, Stadt", "City"),
    "postcode": Column(values.parse_postcode, "PLZ, Postleitzahl", "Postcode, Postal code"),
    "lat": Column(values.parse_latitude, "Breitengrad", "Latitude, Lat"),
    "lng": Column(values.parse_longitude, "Längengrad", "Longitude, Lng"),
    "hotel": Column(values.parse_line, "Hotel", "Hotel, Hotel name"),
    "address": Column(values.parse_text, "Hoteladresse, Adresse", "Hotel address, Address"),
    "phone": Column(values.parse_phone, "Hoteltelefon, Telefon", "Hotel phone, Phone"),
    "website": Column(values.parse_url, "Hotelwebsite, Webseite", "Hotel website, Website"),
    "nightly_rate_cents": Column(values.parse_price_cents, "Übernachtungspreis", "Nightly rate"),
}
_MAX_HEADER_LENGTH = 100
_KEYS_BY_HEADER = {
    fold_keyword(header): key for key, column in COLUMNS.items() for header in column.headers
}


def find_column_key(header: Cell) -> str | None:
    return _KEYS_BY_HEADER.get(fold_keyword(format_cell(header)[:_MAX_HEADER_LENGTH]))
