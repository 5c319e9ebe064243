"""The embedded fonts, the paragraph styles, and the one way that text enters a PDF."""

import unicodedata
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

from gremio.documents.font_paths import BOLD_FONT_PATH, REGULAR_FONT_PATH

REGULAR_FONT = TTFont(REGULAR_FONT_PATH.stem, REGULAR_FONT_PATH)
BOLD_FONT = TTFont(BOLD_FONT_PATH.stem, BOLD_FONT_PATH)
registerFont(REGULAR_FONT)
registerFont(BOLD_FONT)

TEXT_COLOR = HexColor("#101311")
MUTED_COLOR = HexColor("#535B55")
RULE_COLOR = HexColor("#A9B0AB")
ACCENT_COLOR = HexColor("#1B7230")

BODY = ParagraphStyle(
    "body",
    fontName=REGULAR_FONT.fontName,
    bulletFontName=REGULAR_FONT.fontName,
    fontSize=10,
    leading=13.5,
    spaceAfter=7,
    textColor=TEXT_COLOR,
)
LINE = ParagraphStyle("line", BODY, spaceAfter=0)
STRONG = ParagraphStyle("strong", LINE, fontName=BOLD_FONT.fontName)
MUTED = ParagraphStyle("muted", LINE, textColor=MUTED_COLOR)
TITLE = ParagraphStyle("title", STRONG, fontSize=17, leading=22, spaceAfter=2)
SUBTITLE = ParagraphStyle("subtitle", STRONG, fontSize=13, leading=17, spaceAfter=2)
HEADING = ParagraphStyle("heading", STRONG, spaceBefore=10, spaceAfter=3, keepWithNext=True)
SMALL = ParagraphStyle("small", MUTED, fontSize=7.5, leading=10)
SMALL_RIGHT = ParagraphStyle("small_right", SMALL, alignment=TA_RIGHT)

_INVISIBLE_CATEGORIES = {"Cc", "Cf"}
# Emoji and their modifiers, which a business document can lose without losing meaning.
_DECORATIVE_CATEGORIES = {"So", "Sk", "Mn", "Me"}


def center_style(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name}_centered", style, alignment=TA_CENTER)


def create_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Print `text` literally. ReportLab would otherwise read it as markup, which can load files."""
    lines = (escape("".join(map(_make_printable, line))) for line in split_lines(text))
    return Paragraph("<br/>".join(lines), style)


def split_lines(text: str) -> list[str]:
    """Return the lines of `text` that are not blank."""
    lines = unicodedata.normalize("NFC", text).splitlines()
    return [line.strip() for line in lines if line.strip()]


def _make_printable(character: str) -> str:
    category = unicodedata.category(character)
    if category in _INVISIBLE_CATEGORIES:
        return " " if character.isspace() else ""
    if ord(character) in REGULAR_FONT.face.charToGlyph:
        return character
    return "" if category in _DECORATIVE_CATEGORIES else "\N{REPLACEMENT CHARACTER}"
