"""Draws the info field that a printed catalogue shows beside a seminar."""

from io import BytesIO
from pathlib import Path

import segno
from PIL import Image, ImageDraw, ImageFont

from gremio.documents.font_paths import BOLD_FONT_PATH, REGULAR_FONT_PATH

# Line art: one bit per pixel prints in the black plate alone, with no raster at the edges.
DOTS_PER_INCH = 1200
WIDTH_MM, HEIGHT_MM = 36, 45

_BLACK, _WHITE = 0, 1
_QR_CODE_SIZE_MM = 33
# The QR standard requires this many blank modules on each side.
_QUIET_ZONE_MODULES = 4


def draw_info_field(*, code: str, url: str) -> bytes:
    """Return a PNG with the QR code of `url` above the printed `code`."""
    width, height = _convert_to_dots(WIDTH_MM), _convert_to_dots(HEIGHT_MM)
    image = Image.new("1", (width, height), _WHITE)
    qr_image = _draw_qr_code(url)
    margin = (width - qr_image.width) // 2
    image.paste(qr_image, (margin, margin))

    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle(
        (0, 0, width - 1, height - 1),
        radius=_convert_to_dots(2.5),
        outline=_BLACK,
        width=_convert_to_dots(0.35),
    )
    _draw_line(canvas, code, BOLD_FONT_PATH, size_mm=4.4, baseline_mm=38)
    _draw_line(
        canvas, "Mit der Gremio-App scannen", REGULAR_FONT_PATH, size_mm=2.15, baseline_mm=42
    )
    output = BytesIO()
    image.save(output, "PNG", dpi=(DOTS_PER_INCH, DOTS_PER_INCH))
    return output.getvalue()


def _draw_qr_code(url: str) -> Image.Image:
    qr_code = segno.make_qr(url, error="Q")
    module_count, _ = qr_code.symbol_size(border=_QUIET_ZONE_MODULES)
    output = BytesIO()
    qr_code.save(
        output,
        kind="png",
        border=_QUIET_ZONE_MODULES,
        scale=_convert_to_dots(_QR_CODE_SIZE_MM) // module_count,
        compresslevel=0,
    )
    return Image.open(output)


def _draw_line(
    canvas: ImageDraw.ImageDraw, text: str, font_path: Path, *, size_mm: float, baseline_mm: float
) -> None:
    position = (_convert_to_dots(WIDTH_MM / 2), _convert_to_dots(baseline_mm))
    font = ImageFont.truetype(font_path, _convert_to_dots(size_mm))
    canvas.text(position, text, fill=_BLACK, font=font, anchor="ms")


def _convert_to_dots(millimetres: float) -> int:
    return round(millimetres / 25.4 * DOTS_PER_INCH)
