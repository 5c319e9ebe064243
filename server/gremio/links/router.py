"""Shared links: the files that make a phone open them in the app, and the page for elsewhere."""

from datetime import UTC, datetime

from fastapi import APIRouter, HTTPException
from fastapi.responses import HTMLResponse, JSONResponse

from gremio.catalogue.errors import SeminarNotFoundError
from gremio.catalogue.models import SeminarState
from gremio.catalogue.schemas import SeminarDetail
from gremio.catalogue.service import get_seminar_detail, get_seminar_id
from gremio.dependencies import AppSettings, DatabaseSession
from gremio.formatting import format_price, format_time
from gremio.pages.rendering import Pages

APP_ID = "app.gremio"
_PACKAGE = "gremio.links"

router = APIRouter(include_in_schema=False)


# Some messengers send HEAD before they fetch a link preview.
@router.api_route("/s/{code}", methods=["GET", "HEAD"])
async def show_landing_page(session: DatabaseSession, pages: Pages, code: str) -> HTMLResponse:
    try:
        seminar_id = await get_seminar_id(session=session, code=code)
    except SeminarNotFoundError:
        return pages.render_page(_PACKAGE, "not_found.html.jinja", status_code=404)
    seminar = await get_seminar_detail(session=session, seminar_id=seminar_id)
    return pages.render_page(
        _PACKAGE,
        "seminar.html.jinja",
        seminar=seminar,
        availability=_get_availability(seminar),
        format_time=format_time,
        format_price=format_price,
    )


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> JSONResponse:
    if settings.apple_team_id is None:
        raise HTTPException(404, "APPLE_TEAM_ID is not set.")
    details = {"appIDs": [f"{settings.apple_team_id}.{APP_ID}"], "components": [{"/": "/s/*"}]}
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/.well-known/assetlinks.json")
async def get_android_association(settings: AppSettings) -> JSONResponse:
    if not settings.android_certificate_fingerprints:
        raise HTTPException(404, "ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    target = {
        "namespace": "android_app",
        "package_name": APP_ID,
        # The upper-case form that keytool and the Play Console print.
        "sha256_cert_fingerprints": [
            fingerprint.upper() for fingerprint in settings.android_certificate_fingerprints
        ],
    }
    return JSONResponse(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )


def _get_availability(seminar: SeminarDetail) -> str:
    """Return a key of the `availability` table in the locale files."""
    if seminar.state is SeminarState.CANCELLED:
        return "cancelled"
    if seminar.start_at <= datetime.now(UTC):
        return "past"
    return {0: "full", 1: "last_seat"}.get(seminar.free_places, "open")
