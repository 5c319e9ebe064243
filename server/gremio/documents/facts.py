"""What a document is filled in from, worded in German."""

from dataclasses import dataclass
from datetime import date

from reportlab.platypus import Flowable

from gremio.accounts.models import Role, UserAccount
from gremio.bookings.schemas import BookingPublic
from gremio.bookings.stay import calculate_stay
from gremio.catalogue.schemas import HotelPublic, SeminarDetail
from gremio.documents.layout import create_writing_lines
from gremio.documents.typography import create_paragraph, split_lines
from gremio.formatting import format_price, format_time
from gremio.localization import Language, load_texts
from gremio.settings import Settings

TEXTS = load_texts("gremio.documents", Language.GERMAN)
# The roles whose training the works council resolves on.
COUNCIL_ROLES = (Role.WORKS_COUNCIL, Role.ECONOMIC_COMMITTEE)
SHORT_BLANK = "_" * 18
LONG_BLANK = "_" * 40


@dataclass(frozen=True)
class DocumentFacts:
    settings: Settings
    user: UserAccount
    booking: BookingPublic
    seminar: SeminarDetail

    @property
    def participant_name(self) -> str:
        return f"{self.user.first_name} {self.user.last_name}"

    @property
    def meeting_date(self) -> str:
        return format_date(self.booking.meeting_date) if self.booking.meeting_date else SHORT_BLANK


def format_date(day: date) -> str:
    return f"{day:%d.%m.%Y}"


def label_rows(**values: str) -> dict[str, str]:
    """Replace each key by its printed label, and leave out empty values."""
    return {TEXTS["labels"][key]: value for key, value in values.items() if value}


def describe_seminar(facts: DocumentFacts) -> dict[str, str]:
    settings, seminar = facts.settings, facts.seminar
    return label_rows(
        seminar=f"{seminar.title} ({seminar.code})",
        provider=join_lines(settings.provider_name, settings.provider_address),
    ) | describe_schedule(seminar)


def describe_schedule(seminar: SeminarDetail) -> dict[str, str]:
    hotel = seminar.hotel
    return label_rows(
        start=format_time(seminar.start_at, Language.GERMAN),
        end=format_time(seminar.end_at, Language.GERMAN),
        location=join_lines(hotel.name, hotel.address) if hotel else TEXTS["online"],
    )


def describe_costs(facts: DocumentFacts) -> dict[str, str]:
    hotel = facts.seminar.hotel
    return label_rows(
        fee=format_price(facts.seminar.price_cents, Language.GERMAN),
        lodging=_describe_lodging(facts, hotel) if hotel else "",
        travel=TEXTS["travel"] if hotel else "",
    )


def describe_speakers(seminar: SeminarDetail) -> dict[str, str]:
    return label_rows(speakers=", ".join(speaker.name for speaker in seminar.speakers))


def create_reason_block(facts: DocumentFacts) -> Flowable:
    reason = facts.booking.necessity_reason
    return create_paragraph(reason) if reason else create_writing_lines(3)


def join_lines(*texts: str) -> str:
    return ", ".join(line.rstrip(",") for text in texts for line in split_lines(text))


def _describe_lodging(facts: DocumentFacts, hotel: HotelPublic) -> str:
    booking, seminar, texts = facts.booking, facts.seminar, TEXTS["lodging"]
    if not booking.needs_hotel:
        return str(texts["none"])
    night_count = calculate_stay(
        start_at=seminar.start_at, end_at=seminar.end_at, arrive_prev_day=booking.arrive_prev_day
    ).night_count
    parts = [texts["rate"].format(rate=format_price(hotel.nightly_rate_cents, Language.GERMAN))]
    if night_count:
        parts.append(texts["night" if night_count == 1 else "nights"].format(count=night_count))
    if booking.arrive_prev_day:
        parts.append(texts["early_arrival"])
    return ", ".join(parts)
