import re
import unicodedata

_SEMINAR_CODE = re.compile(r"([A-Z]{2,4})[-\u2010-\u2015\u2212]?([0-9]{3,5})")


def parse_seminar_code(text: str) -> str | None:
    """Return the stored form of a code typed in any case, with spaces or a typographic dash."""
    compact_text = "".join(unicodedata.normalize("NFKC", text).split()).upper()
    match = _SEMINAR_CODE.fullmatch(compact_text)
    return f"{match[1]}-{match[2]}" if match else None
