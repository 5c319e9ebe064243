from datetime import date, datetime
from pathlib import Path

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.accounts import insert_demo_accounts, insert_filler_accounts
from dev.seed.bookings import insert_bookings
from dev.seed.catalogue import derive_id, insert_catalogue
from dev.seed.flipchart import FLIPCHART_TITLE, draw_flipchart
from dev.seed.pictures import draw_group_photo, draw_harbour_evening, draw_seminar_room
from dev.seed.schedule import generate_dates
from dev.seed.source import load_source
from gremio.accounts.models import UserAccount
from gremio.berlin_time import BERLIN
from gremio.catalogue.models import Topic
from gremio.database import begin_session, create_engine
from gremio.mail.models import OutboxEntry
from gremio.media.service import publish_media
from gremio.settings import Settings

MEDIA_DRAWINGS = {
    "In the seminar room": draw_seminar_room,
    "The group": draw_group_photo,
    "An evening at the harbour": draw_harbour_evening,
    FLIPCHART_TITLE: draw_flipchart,
}


async def seed_if_empty(settings: Settings) -> None:
    async with begin_session(create_engine(settings.database_url)) as session:
        if (await session.exec(select(Topic.id).limit(1))).first():
            return
        if (await session.exec(select(UserAccount.id).limit(1))).first():
            return
        today = datetime.now(BERLIN).date()
        await _insert_demo_data(session, media_directory=settings.media_directory, today=today)


async def _insert_demo_data(session: AsyncSession, *, media_directory: Path, today: date) -> None:
    source = load_source()
    dates = source.dates + generate_dates(source, today=today)
    await insert_catalogue(session=session, source=source, dates=dates, today=today)
    await insert_bookings(
        session=session,
        dates=dates,
        demo_user_ids=await insert_demo_accounts(session=session, source=source),
        filler_user_ids=await insert_filler_accounts(session=session, source=source),
    )
    for code in (demo_date.code for demo_date in dates if demo_date.has_media):
        for title, draw_file in MEDIA_DRAWINGS.items():
            await publish_media(
                session=session,
                media_directory=media_directory,
                seminar_id=derive_id(code),
                filename=title,
                content=draw_file(),
                title=title,
            )
    # Triggers queued mails for the seeded bookings, which count as history.
    await session.exec(delete(OutboxEntry))
