"""Lays out the content of a mail as HTML and as text."""

from dataclasses import dataclass, field
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from gremio.localization import Language, load_texts
from gremio.mail.sender import Mail
from gremio.settings import Settings

_environment = Environment(
    loader=PackageLoader("gremio.mail"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class FactTable:
    title: str
    rows: dict[str, str | None]
    """The keys are those of `labels` in the locale files. A row without a value is left out."""


@dataclass(frozen=True)
class MailContent:
    to: str
    language: Language
    wording: dict[str, str]
    """`subject`, `heading` and `body`, and optionally `action` and `note`, from a locale file."""
    placeholders: dict[str, object] = field(default_factory=dict)
    recipient_name: str | None = None
    tables: list[FactTable] = field(default_factory=list)
    action_url: str | None = None


def load_mail_texts(language: Language) -> dict[str, Any]:
    return load_texts("gremio.mail", language)


def render_mail(*, settings: Settings, entry_id: UUID, content: MailContent) -> Mail:
    wording = {key: text.format_map(content.placeholders) for key, text in content.wording.items()}
    context = {
        "settings": settings,
        "content": content,
        "wording": wording,
        "texts": load_mail_texts(content.language),
    }
    return Mail(
        # The same in every attempt, so that mail programs recognise a duplicate.
        message_id=f"<{entry_id}@{urlsplit(settings.public_base_url).hostname}>",
        to=content.to,
        # A line break in a seminar title must not reach the header.
        subject=" ".join(wording["subject"].split()),
        text=_environment.get_template("mail.txt.jinja").render(context),
        html=_environment.get_template("mail.html.jinja").render(context),
    )
