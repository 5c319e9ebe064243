"""Parsers for one non-blank cell. Each raises `ValueError` with the reason for the operator."""

import re
import unicodedata
from decimal import Decimal
from urllib.parse import urlsplit

from gremio.back_office.importer.cells import Cell, fold_keyword, format_cell
from gremio.catalogue.codes import parse_seminar_code
from gremio.catalogue.models import SeminarFormat

MAX_LINE_LENGTH = 300
MAX_TEXT_LENGTH = 10_000
MAX_URL_LENGTH = 2_000
MAX_CAPACITY = 10_000
MAX_PRICE_EUROS = 100_000

_FORMATS = {
    **dict.fromkeys(
        ["praesenz", "inpraesenz", "praesenzseminar", "vorort", "inperson"], SeminarFormat.IN_PERSON
    ),
    **dict.fromkeys(["online", "onlineseminar", "webinar"], SeminarFormat.ONLINE),
}
_ZERO_WIDTH_CHARACTER = re.compile("[\u200b\u2060\ufeff]")
_CONTROL_CHARACTER = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\ufffd]")
_GARBLED_UMLAUT = re.compile("Ã[¤¶¼„–œŸ]")
_SPREADSHEET_ERROR = re.compile(r"#(N/A|NV|NAME\?|(REF|BEZUG|VALUE|WERT|NUM|ZAHL|DIV/0)!|##+)")
# Thousands come in groups of three and cents have at most two digits, so 1.690 has one reading.
_AMOUNT = re.compile(
    r"(?P<whole>\d+|[1-9]\d{0,2}(?P<group>[.,'’])\d{3})(?:(?!(?P=group))[.,](?P<cents>\d\d?|[-–]+))?"
)
_SCIENTIFIC_AMOUNT = re.compile(r"\d(?:[.,]\d+)?[eE]\+?0?\d")


def parse_text(cell: Cell, max_length: int = MAX_TEXT_LENGTH) -> str:
    """Keeps line breaks, and removes stray spaces."""
    text = _ZERO_WIDTH_CHARACTER.sub("", unicodedata.normalize("NFC", format_cell(cell)))
    lines = [" ".join(line.split()) for line in text.splitlines()]
    if _CONTROL_CHARACTER.search("".join(lines)):
        raise ValueError("contains a control or undecodable character")
    text = "\n".join(lines).strip()
    if _GARBLED_UMLAUT.search(text):
        raise ValueError("has garbled umlauts; save the file again as CSV UTF-8 or XLSX")
    if _SPREADSHEET_ERROR.fullmatch(text):
        raise ValueError("is the error of a spreadsheet formula")
    if not text:
        raise ValueError("has only invisible characters")
    if len(text) > max_length:
        raise ValueError(f"is longer than {max_length:,} characters")
    return text


def parse_line(cell: Cell) -> str:
    return " ".join(parse_text(cell, MAX_LINE_LENGTH).split())


def parse_code(cell: Cell) -> str:
    if code := parse_seminar_code(parse_line(cell)):
        return code
    raise ValueError("expected 2–4 letters, a dash and 3–5 digits, such as BR-1042")


def parse_format(cell: Cell) -> SeminarFormat:
    if seminar_format := _FORMATS.get(fold_keyword(parse_line(cell))):
        return seminar_format
    raise ValueError('expected "Präsenz", "in person" or "online"')


def parse_capacity(cell: Cell) -> int:
    capacity = _parse_amount(parse_line(cell) if isinstance(cell, str) else cell)
    if capacity is None or capacity % 1 or capacity > MAX_CAPACITY:
        raise ValueError(f"expected a whole number from 0 to {MAX_CAPACITY:,}")
    return int(capacity)


def parse_price_cents(cell: Cell) -> int | None:
    """Return None for "auf Anfrage"."""
    if isinstance(cell, str):
        if fold_keyword(cell) in ("aufanfrage", "onrequest"):
            return None
        cell = re.sub(r"(?i)^(€|euro?)|(€|euro?)$", "", parse_line(cell))
    euros = _parse_amount(cell)
    if euros is None or euros * 100 % 1 or euros > MAX_PRICE_EUROS:
        raise ValueError(
            f'expected up to {MAX_PRICE_EUROS:,} euros in whole cents, such as "1.690,00 €",'
            ' or "auf Anfrage"'
        )
    return int(euros * 100)


def parse_postcode(cell: Cell) -> str:
    """Restores the leading zero that a spreadsheet drops."""
    if match := re.fullmatch(r"(?:DE?-|')?([0-9]{4,5})(?:[.,]0+)?", parse_line(cell)):
        return match[1].zfill(5)
    raise ValueError("expected a postcode of five digits")


# The bounds are Europe's, which also catches two swapped columns.
def parse_latitude(cell: Cell) -> float:
    return _parse_degrees(cell, minimum=34, maximum=72)


def parse_longitude(cell: Cell) -> float:
    return _parse_degrees(cell, minimum=-25, maximum=45)


def parse_phone(cell: Cell) -> str:
    phone = parse_line(cell).removeprefix("'")
    if not re.fullmatch(r"\(?[+0][0-9 ()/.–-]{5,}", phone):
        raise ValueError("expected a phone number that starts with + or 0; format the cell as text")
    return phone


def parse_url(cell: Cell) -> str:
    url = parse_text(cell, MAX_URL_LENGTH)
    if re.match(r"[\w-]+(\.[\w-]+)+(/|$)", url):
        url = f"https://{url}"
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https") or not parts.hostname or len(url.split()) > 1:
        raise ValueError("expected an http or https address")
    return url


def parse_speaker_names(cell: Cell) -> list[str]:
    names = [parse_line(name) for name in re.split(r"[|;\n]", parse_text(cell)) if name.strip()]
    if not names or any("," in name for name in names):
        raise ValueError('expected names without commas, such as "Jana Vogt | Murat Demir"')
    return names


def parse_speaker_bios(cell: Cell) -> list[str]:
    return [bio.strip() for bio in parse_text(cell).split("|")]


def _parse_amount(cell: Cell) -> Decimal | None:
    """Return None for anything but a number from zero."""
    if isinstance(cell, float):
        # 15 digits, as a spreadsheet shows them, hide the binary rounding of a formula.
        return Decimal(format_cell(cell)) if 0 <= cell < 1e15 else None
    text = format_cell(cell).replace(" ", "")
    if _SCIENTIFIC_AMOUNT.fullmatch(text):
        return Decimal(text.replace(",", "."))
    match = _AMOUNT.fullmatch(text)
    if match is None or len(match["whole"]) > 15:
        return None
    whole, cents = (re.sub(r"\D", "", match[name] or "") for name in ("whole", "cents"))
    return Decimal(f"{whole}.{cents}")


def _parse_degrees(cell: Cell, *, minimum: int, maximum: int) -> float:
    text = parse_line(cell).replace(",", ".").replace("−", "-").removesuffix("°")
    if not re.fullmatch(r"[-+]?\d+(\.\d+)?", text) or not minimum <= float(text) <= maximum:
        raise ValueError(f"expected decimal degrees from {minimum} to {maximum}")
    return float(text)
