"""What the mails about a booking say, to its owner and to the provider."""

from typing import Any, NamedTuple

from gremio.accounts.models import UserAccount
from gremio.bookings.models import Booking, BookingStatus
from gremio.bookings.stay import needs_room
from gremio.catalogue.models import Hotel, Seminar
from gremio.formatting import format_price, format_time
from gremio.localization import Language
from gremio.mail.models import MailKind
from gremio.mail.rendering import FactTable, MailContent, load_mail_texts
from gremio.settings import Settings

_PROVIDER_LANGUAGE = Language.GERMAN
_KINDS_WITH_TERMS = (MailKind.BOOKING_RECEIVED, MailKind.BOOKING_CONFIRMED)


class BookingFacts(NamedTuple):
    booking: Booking
    seminar: Seminar
    hotel: Hotel | None
    user: UserAccount | None


def build_owner_content(
    *, settings: Settings, kind: MailKind, facts: BookingFacts, user: UserAccount
) -> MailContent:
    booking, seminar, _, _ = facts
    texts = load_mail_texts(user.language)
    rows = _describe_seminar(facts, user.language)
    if booking.status is BookingStatus.BOOKED:
        rows["online_link"] = seminar.online_link
    if kind in _KINDS_WITH_TERMS:
        rows |= _describe_order(facts, user.language)
    is_german = user.language is Language.GERMAN
    return MailContent(
        to=user.email,
        language=user.language,
        wording=texts[kind] | texts["cancellations"].get(booking.cancellation_reason, {}),
        placeholders={
            "title": seminar.title,
            "start": rows["start"],
            "cancellation_terms": settings.provider_cancellation_terms_de
            if is_german
            else settings.provider_cancellation_terms_en,
        },
        recipient_name=f"{user.first_name} {user.last_name}",
        tables=[FactTable(seminar.title, rows)],
        action_url=f"{settings.public_base_url}/s/{seminar.code}",
    )


def build_provider_content(
    *, settings: Settings, kind: MailKind, facts: BookingFacts
) -> MailContent:
    booking, seminar, _, user = facts
    texts = load_mail_texts(_PROVIDER_LANGUAGE)
    name = f"{user.first_name} {user.last_name}" if user else texts["deleted_account"]
    booking_rows = {
        "status": texts["statuses"][booking.status],
        "cancellation_reason": texts["cancellation_reasons"].get(booking.cancellation_reason),
        "booking_id": str(booking.id),
    }
    seminar_rows = (
        _describe_seminar(facts, _PROVIDER_LANGUAGE)
        | _describe_order(facts, _PROVIDER_LANGUAGE)
        | booking_rows
    )
    tables = [FactTable(seminar.title, seminar_rows)]
    if user is not None:
        tables.append(FactTable(name, _describe_participant(user, facts, texts)))
    return MailContent(
        to=settings.provider_email,
        language=_PROVIDER_LANGUAGE,
        wording=texts[kind],
        placeholders={"code": seminar.code, "name": name},
        tables=tables,
    )


def _describe_seminar(facts: BookingFacts, language: Language) -> dict[str, str | None]:
    _, seminar, hotel, _ = facts
    return {
        "code": seminar.code,
        "start": format_time(seminar.start_at, language),
        "end": format_time(seminar.end_at, language),
        "location": f"{hotel.name}\n{hotel.address}"
        if hotel
        else load_mail_texts(language)["online"],
    }


def _describe_order(facts: BookingFacts, language: Language) -> dict[str, str | None]:
    booking, seminar, hotel, _ = facts
    texts = load_mail_texts(language)
    stay = "early" if booking.arrive_prev_day else "regular"
    return {
        "price": format_price(seminar.price_cents, language),
        "stay": texts["stays"][stay if booking.needs_hotel else "none"] if hotel else None,
        "note": booking.note,
    }


def _describe_participant(
    user: UserAccount, facts: BookingFacts, texts: dict[str, Any]
) -> dict[str, str | None]:
    rows = {
        "email": user.email if user.email_verified else f"{user.email} {texts['unverified']}",
        "phone": user.phone,
        "employer": f"{user.employer} ({user.company_postcode})",
        "role": texts["roles"][user.role],
    }
    if needs_room(facts.booking, facts.seminar):
        smoking = texts["smoking" if user.hotel_smoking else "non_smoking"]
        rows["room"] = f"{texts['rooms'][user.hotel_room]}, {smoking}"
        rows["hotel_notes"] = user.hotel_notes
    return rows
