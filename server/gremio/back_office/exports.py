"""The spreadsheets that the back office exports, in German like the provider's mails."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import UserAccount
from gremio.accounts.names import build_name_sort_key
from gremio.back_office.bookings import BookingEntry
from gremio.back_office.workbooks import CellValue, build_workbook
from gremio.bookings.models import BookingStatus
from gremio.bookings.stay import calculate_stay, needs_room
from gremio.feedback.models import Feedback
from gremio.localization import Language
from gremio.mail.rendering import load_mail_texts

_TEXTS = load_mail_texts(Language.GERMAN)
_FIRM_STATUSES = (BookingStatus.PENDING_CONFIRMATION, BookingStatus.BOOKED, BookingStatus.COMPLETED)

_NAME_WIDTHS = {"Nachname": 22, "Vorname": 18}
_STAY_WIDTHS = {
    "Anreise": 12,
    "Abreise": 12,
    "Nächte": 10,
    "Zimmer": 15,
    "Raucher": 11,
    "Hotelwünsche": 40,
}
_BOOKING_WIDTHS = {
    **_NAME_WIDTHS,
    "Status": 23,
    "Hotel": 9,
    **_STAY_WIDTHS,
    "Anmerkung": 40,
    "Arbeitgeber": 32,
    "PLZ": 8,
    "Funktion": 29,
    "E-Mail": 34,
    "Telefon": 20,
    "Buchungsnummer": 39,
}
_FEEDBACK_WIDTHS = {"Eingang": 17, "Bewertung": 13, "Text": 80, "App-Version": 15, "E-Mail": 34}


def build_booking_list(*, code: str, entries: list[BookingEntry]) -> bytes:
    return build_workbook(title=code, column_widths=_BOOKING_WIDTHS, rows=_build_rows(entries))


def build_rooming_list(*, code: str, entries: list[BookingEntry]) -> bytes:
    """Only firm bookings with a room, and nothing about a guest's employer or office."""
    guests = [
        entry
        for entry in entries
        if needs_room(entry.booking, entry.seminar) and entry.booking.status in _FIRM_STATUSES
    ]
    return build_workbook(
        title=code, column_widths=_NAME_WIDTHS | _STAY_WIDTHS, rows=_build_rows(guests)
    )


async def list_feedback(*, session: AsyncSession) -> list[tuple[Feedback, str]]:
    """Return the feedback, newest first, each with its author's email address if it has one."""
    statement = select(Feedback, UserAccount.email).outerjoin(UserAccount)
    return list(await session.exec(statement.order_by(col(Feedback.created_at).desc())))


def build_feedback_list(entries: list[tuple[Feedback, str]]) -> bytes:
    rows: list[dict[str, CellValue]] = [
        {
            "Eingang": feedback.created_at,
            "Bewertung": feedback.rating,
            "Text": feedback.text,
            "App-Version": feedback.app_version,
            "E-Mail": email,
        }
        for feedback, email in entries
    ]
    return build_workbook(title="Feedback", column_widths=_FEEDBACK_WIDTHS, rows=rows)


def _build_rows(entries: list[BookingEntry]) -> list[dict[str, CellValue]]:
    entries = sorted(
        entries, key=lambda entry: build_name_sort_key(entry.user) if entry.user else ""
    )
    return [_build_row(entry) for entry in entries]


def _build_row(entry: BookingEntry) -> dict[str, CellValue]:
    booking, seminar, user = entry
    row: dict[str, CellValue] = {
        "Nachname": _TEXTS["deleted_account"],
        "Status": _TEXTS["statuses"][booking.status],
        "Hotel": _format_flag(needs_room(booking, seminar)),
        "Anmerkung": booking.note,
        "Buchungsnummer": str(booking.id),
    }
    if user is None:
        return row
    row |= {
        "Nachname": user.last_name,
        "Vorname": user.first_name,
        "Arbeitgeber": user.employer,
        "PLZ": user.company_postcode,
        "Funktion": _TEXTS["roles"][user.role],
        "E-Mail": user.email,
        "Telefon": user.phone,
    }
    if needs_room(booking, seminar):
        stay = calculate_stay(
            start_at=seminar.start_at,
            end_at=seminar.end_at,
            arrive_prev_day=booking.arrive_prev_day,
        )
        row |= {
            "Anreise": stay.arrival_date,
            "Abreise": stay.departure_date,
            "Nächte": stay.night_count,
            "Zimmer": _TEXTS["rooms"][user.hotel_room],
            "Raucher": _format_flag(user.hotel_smoking),
            "Hotelwünsche": user.hotel_notes,
        }
    return row


def _format_flag(value: bool) -> str:
    return "ja" if value else "nein"
