"""Renders the few pages that open in a browser, such as the targets of links in mails."""

from dataclasses import dataclass
from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from gremio.dependencies import AppSettings
from gremio.localization import Language, load_texts
from gremio.settings import Settings

_LAYOUT_PACKAGE = "gremio.pages"
_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    # The URL of a page can hold a token.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


@dataclass(frozen=True)
class PageRenderer:
    settings: Settings
    language: Language
    query: dict[str, str]

    def render_page(
        self, package: str, template_name: str, *, status_code: int = 200, **context: object
    ) -> HTMLResponse:
        """Render `templates/<template_name>` of `package`, with its locale file as `texts`."""
        template = _create_environment(package).get_template(template_name)
        html = template.render(
            settings=self.settings,
            language=self.language,
            query=self.query,
            layout_texts=load_texts(_LAYOUT_PACKAGE, self.language),
            texts=load_texts(package, self.language),
            **context,
        )
        return HTMLResponse(html, status_code, _HEADERS)


@cache
def _create_environment(package: str) -> Environment:
    loader = ChoiceLoader([PackageLoader(package), PackageLoader(_LAYOUT_PACKAGE)])
    return Environment(loader=loader, autoescape=True, undefined=StrictUndefined)


def _choose_language(request: Request) -> Language:
    """The `lang` parameter, else the first supported language of the browser, else German."""
    tags = [
        request.query_params.get("lang", ""),
        *request.headers.get("Accept-Language", "").split(","),
    ]
    codes = (tag.strip()[:2].lower() for tag in tags)
    return next((Language(code) for code in codes if code in list(Language)), Language.GERMAN)


async def get_page_renderer(request: Request, settings: AppSettings) -> PageRenderer:
    return PageRenderer(settings, _choose_language(request), dict(request.query_params))


Pages = Annotated[PageRenderer, Depends(get_page_renderer)]
