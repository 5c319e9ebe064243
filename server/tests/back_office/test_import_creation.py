from datetime import UTC, datetime

import pytest

from tests.back_office.files import build_csv, build_row, build_table, format_csv
from tests.back_office.manual import SAMPLE_PATH
from tests.catalogue.builders import create_hotel, create_topic, create_venue

ONLINE_CELLS = {"Format": "online", "Hotel": "", "Ort": "Online", "PLZ": "", "Hoteladresse": ""}


async def count_rows(sql, *tables):
    return [await sql.fetchval(f"SELECT count(*) FROM {table}") for table in tables]


async def test_sample_fills_an_empty_database(run_command, client, sql):
    result = await run_command("seminars", "import", SAMPLE_PATH)

    assert "Created seminar BR-3501" in result.stdout
    assert "Writing seminar: 7 of 7" in result.stderr
    assert await count_rows(sql, "topic", "venue", "hotel", "speaker", "seminar") == [5, 4, 4, 4, 7]
    seminar = (await client.get("/seminars/by-code/BR-3501")).json()
    assert datetime.fromisoformat(seminar["startAt"]) == datetime(2035, 1, 22, 13, tzinfo=UTC)
    assert (seminar["priceCents"], seminar["freePlaces"], seminar["city"]) == (
        169000,
        18,
        "Hamburg",
    )
    assert [speaker["name"] for speaker in seminar["speakers"]] == ["Dr. Jana Vogt", "Murat Demir"]
    assert seminar["speakers"][0]["bio"] == "Richterin am Arbeitsgericht."


async def test_dry_run_reports_and_writes_nothing(import_content, sql):
    result = await import_content(build_csv([build_row()]), "--dry-run")

    assert "Would create seminar BR-1042" in result.stdout
    assert await count_rows(sql, "topic", "seminar") == [0, 0]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8-sig"])
async def test_umlaut_and_leading_zero_survive(import_content, sql, encoding):
    text = format_csv(build_table([build_row()]))
    assert "Müller;01067" in text

    await import_content(text.encode(encoding))

    row = await sql.fetchrow("SELECT name, postcode FROM hotel JOIN venue ON venue.id = venue_id")
    assert tuple(row) == ("Müller", "01067")


async def test_new_venue_gets_the_coordinates_of_its_postcode(import_rows, sql):
    await import_rows(build_row())

    coordinates = await sql.fetchrow("SELECT lat, lng FROM venue")
    assert tuple(coordinates) == pytest.approx((51.05, 13.73), abs=0.03)


async def test_coordinates_in_the_file_replace_the_postcode_lookup(import_rows, sql):
    await import_rows(build_row(PLZ="99090", Breitengrad="51,01", Längengrad="10,95"))

    assert tuple(await sql.fetchrow("SELECT lat, lng FROM venue")) == (51.01, 10.95)


async def test_names_match_stored_entries_in_any_spelling(session, import_rows, sql):
    await create_topic(session, name="ARBEITSRECHT.")
    venue = await create_venue(session, city="Dresden", postcode="01067")
    await create_hotel(session, venue=venue, name="Mueller")

    await import_rows(build_row(), build_row(Seminarnummer="BR-1043", Ort="", PLZ=""))

    assert await count_rows(sql, "topic", "venue", "hotel", "speaker", "seminar") == [1, 1, 1, 2, 2]


async def test_equally_named_hotels_in_two_cities_stay_apart(import_rows, sql):
    other_row = build_row(Seminarnummer="BR-1043", Ort="Köln", PLZ="50667", Hoteladresse="Ring 1")

    await import_rows(build_row(), other_row)

    assert await count_rows(sql, "venue", "hotel") == [2, 2]


async def test_online_seminar_needs_no_venue(import_rows, sql):
    await import_rows(build_row(**ONLINE_CELLS))

    assert await count_rows(sql, "venue", "seminar") == [0, 1]


async def test_unknown_column_is_reported(import_rows):
    result = await import_rows(build_row(Preiss="100"))

    assert result.exit_code == 0
    assert 'Ignoring the unknown column "Preiss"' in result.stderr


@pytest.mark.parametrize(
    ("cells", "expected_error"),
    [
        ({"Seminarnummer": ""}, '"Seminarnummer", value blank: is required'),
        ({"Seminarnummer": "br-1042"}, "\"Seminarnummer\", value 'br-1042': is already in row 2"),
        ({"Titel": ""}, '"Titel", value blank: is required for a new seminar'),
        ({"Beginn": "01/02/2087 09:00"}, "\"Beginn\", value '01/02/2087 09:00': is ambiguous"),
        ({"Ende": "25.01.2087 14:00"}, "\"Ende\", value '25.01.2087 14:00': the seminar must end"),
        ({"Hotel": ""}, '"Hotel", value blank: is required'),
        ({"Format": "online"}, "\"Hotel\", value 'Müller': must be blank"),
        ({"Hotel": "Neu", "Hoteladresse": ""}, '"Hoteladresse", value blank: is required'),
        ({"PLZ": "99090"}, "\"PLZ\", value '99090': is unknown"),
        ({"PLZ": "99090", "Breitengrad": "51"}, '"Längengrad", value blank: is required'),
        ({"Hoteladresse": "Ring 1"}, "\"Hoteladresse\", value 'Ring 1': differs from row 2"),
        ({"Referentenprofile": "Jurist"}, "\"Referentenprofile\", value 'Jurist': has 1 bios"),
    ],
)
async def test_one_bad_row_is_named_and_nothing_is_written(import_rows, sql, cells, expected_error):
    result = await import_rows(build_row(), build_row(Seminarnummer="BR-1043") | cells)

    assert result.exit_code == 1
    assert f"Row 3, column {expected_error}" in result.stderr
    assert await count_rows(sql, "topic", "venue", "hotel", "speaker", "seminar") == [0] * 5


async def test_all_errors_are_reported_in_one_run(import_rows):
    result = await import_rows(
        build_row(Titel="", Thema=""), build_row(Seminarnummer="BR-1043", Preis="x", Plätze="y")
    )

    assert "Errors: 4. Nothing was written." in result.stderr


async def test_ambiguous_hotel_is_refused(session, import_rows):
    for postcode in ("01067", "01069"):
        venue = await create_venue(session, city="Dresden", postcode=postcode)
        await create_hotel(session, venue=venue, name="Müller")

    result = await import_rows(build_row(PLZ=""))

    assert "matches 2 entries in the database; add the postcode" in result.stderr


async def test_second_import_at_the_same_time_is_refused(import_rows, other_sql):
    await other_sql.execute("SELECT pg_advisory_lock(hashtext('gremio.import'))")

    assert "Another import is running" in (await import_rows(build_row())).stderr


async def test_new_seminars_are_imported_while_the_booking_lock_is_held(import_rows, other_sql):
    async with other_sql.transaction():
        await other_sql.execute("SELECT lock_bookings()")

        assert (await import_rows(build_row())).exit_code == 0
