"""Separate from `typography`, whose import loads ReportLab and parses both fonts."""

from pathlib import Path

REGULAR_FONT_PATH = Path(__file__).parent / "fonts" / "NotoSans-Regular.ttf"
BOLD_FONT_PATH = REGULAR_FONT_PATH.with_name("NotoSans-SemiBold.ttf")
