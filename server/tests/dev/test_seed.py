import pytest

from dev.app import create_dev_app
from dev.seed.demo import seed_if_empty
from dev.seed.source import load_source
from dev.settings import DevelopmentSettings
from gremio.bookings.models import BookingStatus
from tests.accounts.builders import build_auth_headers
from tests.support.databases import create_temporary_database
from tests.support.servers import create_http_client, serve_app

ACCOUNTS = load_source().accounts


@pytest.fixture(scope="module")
async def demo_settings(tmp_path_factory):
    async with create_temporary_database() as database_url:
        settings = DevelopmentSettings(
            database_url=database_url,
            media_directory=tmp_path_factory.mktemp("media"),
            public_base_url="http://127.0.0.1",
        )
        await seed_if_empty(settings)
        yield settings


@pytest.fixture(scope="module")
async def demo_client(demo_settings):
    app = create_dev_app(settings=demo_settings, auto_confirm=True)
    async with serve_app(app) as url, create_http_client(url) as client:
        yield client


@pytest.fixture(scope="module")
async def headers(demo_client):
    """Those of the works council account."""
    return await log_in(demo_client, ACCOUNTS[0])


async def log_in(client, account):
    credentials = {"email": account.email, "password": account.password}
    response = await client.post("/auth/login", json=credentials)
    return build_auth_headers(response.json()["accessToken"])


async def get_seminar(client, code):
    return (await client.get(f"/seminars/by-code/{code}")).json()


@pytest.mark.parametrize("account", ACCOUNTS, ids=lambda account: account.role)
async def test_each_demo_account_can_sign_in(demo_client, account):
    response = await demo_client.get("/me", headers=await log_in(demo_client, account))

    assert response.json()["role"] == account.role


async def test_one_account_has_a_booking_in_every_status(demo_client, headers):
    bookings = (await demo_client.get("/bookings/mine", headers=headers)).json()

    assert {booking["status"] for booking in bookings} == set(BookingStatus)


async def test_each_listed_date_has_its_seat_count(demo_client):
    dates = load_source().dates

    seminars = [await get_seminar(demo_client, demo_date.code) for demo_date in dates]

    assert [seminar["capacity"] - seminar["freePlaces"] for seminar in seminars] == [
        demo_date.occupied_seat_count for demo_date in dates
    ]


async def test_the_completed_seminar_has_media(demo_client, headers):
    seminar = await get_seminar(demo_client, "BR-1038")

    response = await demo_client.get(f"/seminars/{seminar['id']}/media", headers=headers)

    assert [media["kind"] for media in response.json()] == ["photo", "photo", "photo", "flipchart"]


async def test_seeding_again_changes_nothing(demo_client, demo_settings):
    original = (await demo_client.get("/seminars")).json()

    await seed_if_empty(demo_settings)

    assert (await demo_client.get("/seminars")).json() == original
