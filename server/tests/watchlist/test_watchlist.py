import asyncio
from uuid import uuid4

import pytest

from gremio.watchlist.models import WatchItem
from gremio.watchlist.schemas import MAX_WATCH_ITEM_COUNT
from tests.accounts.builders import create_user
from tests.catalogue.builders import create_past_seminar, create_seminar
from tests.support.rows import save_row


async def get_watched_codes(client):
    return [item["seminar"]["code"] for item in (await client.get("/watchlist")).json()]


async def post_ids(client, path, ids):
    return await client.post(path, json={"seminarIds": [str(seminar_id) for seminar_id in ids]})


@pytest.fixture
async def full_watchlist_seminar_id(session, sql, user):
    """Fills the watchlist of `user`, and returns the id of one watched seminar."""
    template = await create_seminar(session)
    await sql.execute(
        "INSERT INTO seminar (code, title, topic_id, format, start_at, end_at, capacity)"
        " SELECT 'WL-' || 1000 + n, title, topic_id, 'online', start_at, end_at, capacity"
        " FROM seminar, generate_series(2, $1) n",
        MAX_WATCH_ITEM_COUNT,
    )
    await sql.execute("INSERT INTO watch_item SELECT $1, id FROM seminar", user.id)
    return template.id


async def test_lists_the_latest_addition_first(user_client, session):
    first, second = await create_seminar(session), await create_seminar(session)

    await user_client.put(f"/watchlist/{first.id}")
    await user_client.put(f"/watchlist/{second.id}")

    assert await get_watched_codes(user_client) == [second.code, first.code]


async def test_keeps_past_and_cancelled_seminars(user_client, session):
    past = await create_past_seminar(session)
    cancelled = await create_seminar(session, state="cancelled")

    await post_ids(user_client, "/watchlist/merge", [past.id, cancelled.id])

    assert await get_watched_codes(user_client) == [past.code, cancelled.code]


async def test_adding_twice_changes_nothing(user_client, session):
    seminar = await create_seminar(session)
    await user_client.put(f"/watchlist/{seminar.id}")
    original = (await user_client.get("/watchlist")).json()

    response = await user_client.put(f"/watchlist/{seminar.id}")

    assert response.status_code == 204
    assert (await user_client.get("/watchlist")).json() == original


async def test_adding_an_unknown_seminar_is_404(user_client):
    response = await user_client.put(f"/watchlist/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "seminar_not_found")


async def test_removing_is_idempotent(user_client, session):
    removed, kept = await create_seminar(session), await create_seminar(session)
    await post_ids(user_client, "/watchlist/merge", [removed.id, kept.id])

    responses = [await user_client.delete(f"/watchlist/{removed.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await get_watched_codes(user_client) == [kept.code]


async def test_hides_the_items_of_other_users(user_client, session):
    other_user, seminar = await create_user(session), await create_seminar(session)
    await save_row(session, WatchItem(user_id=other_user.id, seminar_id=seminar.id))

    assert await get_watched_codes(user_client) == []


async def test_removing_keeps_the_items_of_other_users(user_client, session, sql):
    other_user, seminar = await create_user(session), await create_seminar(session)
    await save_row(session, WatchItem(user_id=other_user.id, seminar_id=seminar.id))

    await user_client.delete(f"/watchlist/{seminar.id}")

    assert await sql.fetchval("SELECT user_id FROM watch_item") == other_user.id


async def test_merge_skips_duplicate_and_unknown_ids(user_client, session):
    watched, new = await create_seminar(session), await create_seminar(session)
    await user_client.put(f"/watchlist/{watched.id}")

    response = await post_ids(
        user_client, "/watchlist/merge", [watched.id, new.id, new.id, uuid4()]
    )

    assert [item["seminar"]["code"] for item in response.json()] == [new.code, watched.code]


async def test_concurrent_merges_store_each_seminar_once(user_client, session):
    ids = [(await create_seminar(session)).id for _ in range(5)]

    responses = await asyncio.gather(
        *(post_ids(user_client, "/watchlist/merge", order) for order in (ids, ids[::-1]))
    )

    assert [len(response.json()) for response in responses] == [5, 5]


@pytest.mark.usefixtures("full_watchlist_seminar_id")
async def test_a_full_watchlist_refuses_another_seminar(user_client, session):
    seminar = await create_seminar(session)

    response = await user_client.put(f"/watchlist/{seminar.id}")

    assert (response.status_code, response.json()["code"]) == (409, "watchlist_full")
    assert len(await get_watched_codes(user_client)) == MAX_WATCH_ITEM_COUNT


async def test_a_full_watchlist_accepts_a_watched_seminar(user_client, full_watchlist_seminar_id):
    response = await user_client.put(f"/watchlist/{full_watchlist_seminar_id}")

    assert response.status_code == 204


async def test_lookup_returns_known_seminars_without_a_token(client, session):
    cancelled = await create_seminar(session, state="cancelled")
    await create_seminar(session)

    response = await post_ids(client, "/watchlist/lookup", [cancelled.id, uuid4()])

    assert [(row["code"], row["state"]) for row in response.json()] == [
        (cancelled.code, "cancelled")
    ]


async def test_lookup_refuses_more_ids_than_a_watchlist_holds(client):
    ids = [uuid4() for _ in range(MAX_WATCH_ITEM_COUNT + 1)]

    response = await post_ids(client, "/watchlist/lookup", ids)

    assert response.json()["fieldErrors"][0]["code"] == "too_long"
