from datetime import UTC, datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.source import DemoSource
from gremio.accounts.models import Role, UserAccount, UserPassword
from gremio.accounts.passwords import hash_password
from gremio.localization import Language

FILLER_ACCOUNT_COUNT = 120
FILLER_ROLES = [*[Role.WORKS_COUNCIL] * 3, Role.DISABILITY_REP, Role.ECONOMIC_COMMITTEE]


async def insert_demo_accounts(*, session: AsyncSession, source: DemoSource) -> dict[Role, UUID]:
    now = datetime.now(UTC)
    user_ids = {}
    for account in source.accounts:
        user = UserAccount(
            **account.model_dump(by_alias=False, exclude={"password"}),
            language=Language.ENGLISH,
            email_verified_at=now,
            terms_accepted_at=now,
        )
        session.add(user)
        await session.flush()
        password_hash = await hash_password(account.password)
        session.add(UserPassword(user_id=user.id, password_hash=password_hash))
        user_ids[account.role] = user.id
    return user_ids


async def insert_filler_accounts(*, session: AsyncSession, source: DemoSource) -> list[UUID]:
    """Insert the accounts that occupy seats. They have no password, so they cannot sign in."""
    users = [
        UserAccount(
            email=f"participant-{index}@gremio.example",
            first_name=source.first_names[index % len(source.first_names)],
            last_name=source.last_names[index % len(source.last_names)],
            employer=source.employers[index % len(source.employers)],
            company_postcode=source.venues[index % len(source.venues)].postcode,
            role=FILLER_ROLES[index % len(FILLER_ROLES)],
            profile_unlocked=index % 7 < 4,
            # Their reminders would bury the demo accounts' mails in the mailbox.
            notify_start=False,
            notify_weather=False,
            notify_media=False,
        )
        for index in range(FILLER_ACCOUNT_COUNT)
    ]
    session.add_all(users)
    await session.flush()
    return [user.id for user in users]
