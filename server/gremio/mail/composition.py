"""Turns an outbox entry into a mail, from the data as it is at the time of sending."""

from datetime import UTC, datetime, timedelta

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from gremio.accounts.models import TokenPurpose, UserAccount
from gremio.accounts.one_time_tokens import TOKEN_LIFETIMES, build_token_url, create_token
from gremio.bookings.models import ACTIVE_STATUSES, Booking, BookingStatus
from gremio.catalogue.models import Hotel, Seminar
from gremio.mail.booking_content import BookingFacts, build_owner_content, build_provider_content
from gremio.mail.models import MailKind, OutboxEntry
from gremio.mail.rendering import MailContent, load_mail_texts, render_mail
from gremio.mail.sender import Mail
from gremio.settings import Settings

# A mail of one of these kinds is true only while its booking has one of the statuses.
_REQUIRED_STATUSES = {
    MailKind.BOOKING_RECEIVED: {BookingStatus.PENDING_CONFIRMATION},
    MailKind.BOOKING_CONFIRMED: {BookingStatus.BOOKED, BookingStatus.COMPLETED},
    MailKind.BOOKING_PROMOTED: {BookingStatus.RESERVED},
    MailKind.BOOKING_WAITLISTED: {BookingStatus.WAITLISTED},
    MailKind.BOOKING_CANCELLED: {BookingStatus.CANCELLED},
    MailKind.SEMINAR_MOVED: set(ACTIVE_STATUSES),
    MailKind.STARTS_TOMORROW: {BookingStatus.BOOKED},
    MailKind.STARTS_SOON: {BookingStatus.BOOKED},
    MailKind.MEDIA: {BookingStatus.COMPLETED},
}


async def compose_mail(
    *, session: AsyncSession, settings: Settings, entry: OutboxEntry
) -> Mail | None:
    """Return None if what the mail would say is no longer true, or another mail will say it."""
    compose_content = _compose_booking_content if entry.booking_id else _compose_link_content
    content = await compose_content(session, settings, entry)
    return render_mail(settings=settings, entry_id=entry.id, content=content) if content else None


async def _compose_link_content(
    session: AsyncSession, settings: Settings, entry: OutboxEntry
) -> MailContent | None:
    purpose = TokenPurpose(entry.kind)
    user = await session.get(UserAccount, entry.user_id)
    if user is None or (purpose is TokenPurpose.EMAIL_VERIFICATION and user.email_verified):
        return None
    token = create_token(session=session, user_id=user.id, purpose=purpose)
    lifetime = TOKEN_LIFETIMES[purpose]
    # No name: anyone can register any address, and must not get to choose text for its owner.
    return MailContent(
        to=user.email,
        language=user.language,
        wording=load_mail_texts(user.language)[entry.kind],
        placeholders={"days": lifetime.days, "hours": lifetime // timedelta(hours=1)},
        action_url=build_token_url(
            settings=settings, purpose=purpose, token=token, language=user.language
        ),
    )


async def _compose_booking_content(
    session: AsyncSession, settings: Settings, entry: OutboxEntry
) -> MailContent | None:
    result = await session.exec(
        select(Booking, Seminar, Hotel, UserAccount)
        .join_from(Booking, Seminar)
        .outerjoin_from(Seminar, Hotel)
        .outerjoin_from(Booking, UserAccount)
        .where(Booking.id == entry.booking_id)
    )
    row = result.first()
    if row is None or await _has_later_duplicate(session, entry):
        return None
    facts = BookingFacts(*row)
    if entry.user_id is None:
        return build_provider_content(settings=settings, kind=entry.kind, facts=facts)
    if facts.user is None or not _is_current(entry, facts, facts.user):
        return None
    return build_owner_content(settings=settings, kind=entry.kind, facts=facts, user=facts.user)


async def _has_later_duplicate(session: AsyncSession, entry: OutboxEntry) -> bool:
    """Several changes in a row queue one entry each, and all would render the same mail."""
    duplicates = select(OutboxEntry.id).filter_by(
        kind=entry.kind,
        user_id=entry.user_id,
        booking_id=entry.booking_id,
        expected_start_at=entry.expected_start_at,
    )
    return bool(await session.scalar(duplicates.where(OutboxEntry.created_at > entry.created_at)))


def _is_current(entry: OutboxEntry, facts: BookingFacts, user: UserAccount) -> bool:
    if facts.booking.status not in _REQUIRED_STATUSES[entry.kind]:
        return False
    if entry.expected_start_at not in (None, facts.seminar.start_at):
        return False
    if entry.kind in (MailKind.STARTS_TOMORROW, MailKind.STARTS_SOON):
        return user.notify_start and facts.seminar.start_at > datetime.now(UTC)
    return user.notify_media if entry.kind is MailKind.MEDIA else True
