from uuid import uuid4

from gremio.accounts.login_sessions import start_login_session
from gremio.accounts.models import Role, UserAccount, UserPassword
from gremio.accounts.passwords import hash_password
from tests.support.rows import save_row

PASSWORD = "correct horse 42"


async def create_user(session, *, password=None, **overrides):
    """Only a user with a `password` can log in through the API; hashing one takes 30 ms."""
    values = {
        "email": f"user-{uuid4().hex[:12]}@example.org",
        "first_name": "Anna",
        "last_name": "Becker",
        "employer": "Beispiel Logistik GmbH",
        "company_postcode": "50667",
        "role": Role.WORKS_COUNCIL,
    }
    user = await save_row(session, UserAccount(**values | overrides))
    if password is not None:
        password_hash = await hash_password(password)
        await save_row(session, UserPassword(user_id=user.id, password_hash=password_hash))
    return user


async def create_tokens(session, settings, user):
    tokens = await start_login_session(session=session, settings=settings, user_id=user.id)
    await session.commit()
    return tokens


async def sign_in(session, settings, user):
    """Start a login session for `user` and return its request headers."""
    return build_auth_headers((await create_tokens(session, settings, user)).access_token)


def build_auth_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}
