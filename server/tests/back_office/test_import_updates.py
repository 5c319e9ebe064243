import pytest

from gremio.back_office.importer import service, write
from tests.back_office.files import build_row
from tests.back_office.manual import SAMPLE_PATH
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar, create_seminar

CODE = {"Seminarnummer": "BR-1042"}
NEW_DATES = {"Beginn": "01.02.2087 09:00", "Ende": "02.02.2087 16:00"}
TABLES = [
    *("topic", "venue", "hotel", "speaker", "seminar", "seminar_speaker"),
    *("booking", "notification", "mail_outbox"),
]


@pytest.fixture
async def seminar(session):
    return await create_seminar(session, code="BR-1042", capacity=1)


async def read_row_versions(sql):
    """xmin changes with every write, even with one that stores the same values."""
    return [await sql.fetch(f"SELECT xmin::text, * FROM {table} ORDER BY 2") for table in TABLES]


async def fetch_seminar(client):
    return (await client.get("/seminars/by-code/BR-1042")).json()


async def test_second_import_changes_nothing_and_notifies_nobody(run_command, sql, user):
    await run_command("seminars", "import", SAMPLE_PATH)
    await sql.execute(
        "INSERT INTO booking (user_id, seminar_id) SELECT $1, id FROM seminar", user.id
    )
    versions = await read_row_versions(sql)

    result = await run_command("seminars", "import", SAMPLE_PATH)

    assert result.stdout == "Seminars: 0 new, 0 changed, 7 unchanged.\n"
    assert await read_row_versions(sql) == versions


async def test_blank_cells_keep_the_stored_values(import_rows, client):
    await import_rows(build_row())
    before = await fetch_seminar(client)

    result = await import_rows(dict.fromkeys(build_row(), "") | CODE | {"Preis": "1.790 €"})

    after = await fetch_seminar(client)
    assert after == before | {"priceCents": 179000, "updatedAt": after["updatedAt"]}
    assert "Changed seminar BR-1042: price_cents 169000 -> 179000" in result.stdout


async def test_only_changed_rows_are_written(session, seminar, import_rows, sql):
    other = await create_seminar(session)

    await import_rows(CODE | {"Plätze": "5"}, {"Seminarnummer": other.code, "Plätze": "18"})

    query = "SELECT updated_at FROM seminar WHERE id = $1"
    assert await sql.fetchval(query, other.id) == other.updated_at
    assert await sql.fetchval(query, seminar.id) > seminar.updated_at


async def test_price_on_request_removes_the_price(seminar, import_rows, client):
    await import_rows(CODE | {"Preis": "auf Anfrage"})

    assert (await fetch_seminar(client))["priceCents"] is None


async def test_changed_text_is_found_by_search(seminar, import_rows, client):
    await import_rows(CODE | {"Titel": "Kündigungsschutz"})

    assert (await client.get("/seminars", params={"q": "kuendigung"})).json()["totalCount"] == 1


async def test_speakers_are_replaced(import_rows, client):
    await import_rows(build_row())

    await import_rows(CODE | {"Referenten": "Murat Demir"})

    assert [row["name"] for row in (await fetch_seminar(client))["speakers"]] == ["Murat Demir"]


async def test_other_seminars_keep_their_speakers(import_rows, client):
    await import_rows(build_row(), build_row(Seminarnummer="BR-1043"))

    await import_rows({"Seminarnummer": "BR-1043", "Referenten": "Murat Demir"})

    assert len((await fetch_seminar(client))["speakers"]) == 2


async def test_hotel_details_update_the_seminars_present_hotel(seminar, import_rows, client):
    await import_rows(CODE | {"Hoteltelefon": "040 1234567"})

    hotel = (await fetch_seminar(client))["hotel"]
    assert (hotel["id"], hotel["phone"]) == (str(seminar.hotel_id), "040 1234567")


async def test_change_to_online_removes_the_hotel(seminar, import_rows, client):
    await import_rows(CODE | {"Format": "online"})

    assert (await fetch_seminar(client))["hotel"] is None


async def test_change_to_in_person_removes_the_link(session, import_rows, sql):
    await create_seminar(session, code="BR-1042", format="online", online_link="https://a.example")

    await import_rows(build_row())

    assert await sql.fetchval("SELECT online_link FROM seminar") is None


async def test_move_notifies_a_participant_once(session, seminar, import_rows, sql):
    await create_booking(session, seminar=seminar)

    await import_rows(CODE | NEW_DATES)

    assert await sql.fetchval("SELECT array_agg(kind) FROM notification") == ["seminarMoved"]


async def test_higher_capacity_promotes_the_waitlist(session, seminar, import_rows, sql):
    await create_booking(session, seminar=seminar)
    await create_booking(session, seminar=seminar)

    await import_rows(CODE | {"Plätze": "2"})

    assert await sql.fetchval("SELECT array_agg(status) FROM booking") == ["reserved", "reserved"]


async def test_capacity_below_the_occupied_seats_is_refused(session, seminar, import_rows):
    await create_booking(session, seminar=seminar)

    assert "is below the 1 occupied seats" in (await import_rows(CODE | {"Plätze": "0"})).stderr


@pytest.mark.parametrize(
    "cells",
    [NEW_DATES, {"Format": "online"}, {"Hotel": "Neu", "Ort": "Hamburg", "Adresse": "Weg 1"}],
)
async def test_past_seminar_cannot_move(session, import_rows, cells):
    await create_past_seminar(session, code="BR-1042")

    assert "would move a past seminar" in (await import_rows(CODE | cells)).stderr


async def test_past_seminar_can_be_corrected(session, import_rows, client):
    await create_past_seminar(session, code="BR-1042")

    await import_rows(CODE | {"Titel": "Korrigiert"})

    assert (await fetch_seminar(client))["title"] == "Korrigiert"


async def test_cancelled_seminar_cannot_move(session, import_rows):
    await create_seminar(session, code="BR-1042", state="cancelled")

    assert "would move a cancelled seminar" in (await import_rows(CODE | NEW_DATES)).stderr


async def test_upcoming_seminar_cannot_move_into_the_past(seminar, import_rows):
    assert "into the past" in (await import_rows(CODE | {"Beginn": "01.02.2007 09:00"})).stderr


async def test_another_city_needs_a_hotel(seminar, import_rows):
    result = await import_rows(CODE | {"Ort": "Köln"})

    assert 'column "Hotel", value blank: is required' in result.stderr


@pytest.fixture
def run_before_writing(monkeypatch):
    """Run a statement after the comparison, as another writer might."""

    def run_before_writing(statement):
        async def write_catalogue(*, connection, **options):
            await connection.exec_driver_sql(statement)
            await write.write_catalogue(connection=connection, **options)

        monkeypatch.setattr(service, "write_catalogue", write_catalogue)

    return run_before_writing


async def test_edit_after_the_comparison_survives(seminar, run_before_writing, import_rows, sql):
    run_before_writing("UPDATE seminar SET title = 'Edited'")

    await import_rows(CODE | {"Plätze": "5"})

    assert tuple(await sql.fetchrow("SELECT title, capacity FROM seminar")) == ("Edited", 5)


async def test_constraint_violation_rolls_everything_back(
    seminar, run_before_writing, import_rows, sql
):
    run_before_writing("INSERT INTO booking (seminar_id) SELECT id FROM seminar")
    versions = await read_row_versions(sql)

    result = await import_rows(build_row(Seminarnummer="BR-1043"), CODE | {"Plätze": "0"})

    assert "seminar_within_capacity" in result.stderr
    assert await read_row_versions(sql) == versions


async def test_update_beyond_the_time_limit_is_rolled_back(
    seminar, import_rows, sql, other_sql, monkeypatch
):
    monkeypatch.setattr(write, "MAX_UPDATE_MILLISECONDS", 200)
    versions = await read_row_versions(sql)

    async with other_sql.transaction():
        await other_sql.execute("SELECT FROM seminar FOR UPDATE")
        result = await import_rows(build_row(Seminarnummer="BR-1043"), CODE | {"Plätze": "5"})

    assert "would block bookings" in result.stderr
    assert await read_row_versions(sql) == versions
