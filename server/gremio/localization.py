"""The languages of the product, and the texts that the server words itself."""

import tomllib
from enum import StrEnum
from functools import cache
from importlib.resources import files
from typing import Any


class Language(StrEnum):
    GERMAN = "de"
    ENGLISH = "en"


@cache
def load_texts(package: str, language: Language) -> dict[str, Any]:
    """Read `locales/<language>.toml` of `package`."""
    return tomllib.loads((files(package) / "locales" / f"{language}.toml").read_text("utf-8"))
