from datetime import UTC, datetime

import pytest
from openpyxl import load_workbook

from gremio.feedback.models import Feedback
from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar, create_seminar
from tests.support.rows import save_row


@pytest.fixture
async def seminar(session):
    # In Berlin it starts on 25 January, shortly after midnight.
    start_at = datetime(2087, 1, 24, 23, 30, tzinfo=UTC)
    return await create_seminar(session, code="BR-1042", start_at=start_at)


def read_rows(path):
    headers, *rows = load_workbook(path).active.values
    return [dict(zip(headers, row, strict=True)) for row in rows]


async def test_booking_export_has_the_stay_and_the_preferences(session, seminar, run_command):
    user = await create_user(
        session, hotel_room="double", hotel_notes="Barrierefrei", company_postcode="01067"
    )
    await create_booking(
        session, user=user, seminar=seminar, needs_hotel=True, arrive_prev_day=True
    )
    await create_booking(session, seminar=seminar, status="cancelled")
    await create_booking(session)

    await run_command("bookings", "export", "BR-1042")

    [row] = read_rows("BR-1042.xlsx")
    assert (row["Anreise"].day, row["Abreise"].day, row["Nächte"]) == (24, 27, 3)
    assert (row["Zimmer"], row["Raucher"]) == ("Doppelzimmer", "nein")
    assert (row["Hotelwünsche"], row["PLZ"]) == ("Barrierefrei", "01067")


async def test_hotel_export_has_only_firm_guests_and_their_stay(session, seminar, run_command):
    await create_booking(session, seminar=seminar, status="booked", needs_hotel=True)
    await create_booking(session, seminar=seminar, status="booked", needs_hotel=False)
    await create_booking(session, seminar=seminar, status="reserved", needs_hotel=True)

    await run_command("bookings", "export", "BR-1042", "--hotel")

    [row] = read_rows("BR-1042-hotel.xlsx")
    assert row["Nachname"] == "Becker"
    assert row.keys().isdisjoint({"Arbeitgeber", "Funktion", "E-Mail", "Telefon", "Anmerkung"})


async def test_seminar_that_went_online_has_no_guests(session, seminar, run_command, sql):
    await create_booking(session, seminar=seminar, status="booked", needs_hotel=True)
    await sql.execute("UPDATE seminar SET format = 'online', hotel_id = NULL")

    for options in ([], ["--hotel"]):
        await run_command("bookings", "export", "BR-1042", *options)

    assert [(row["Hotel"], row["Nächte"]) for row in read_rows("BR-1042.xlsx")] == [("nein", None)]
    assert read_rows("BR-1042-hotel.xlsx") == []


async def test_export_is_in_alphabetical_order(session, seminar, run_command):
    names = [("Özdemir", "Ben"), ("Ozolins", "Ben"), ("Weber", "Anna"), ("Weber", "Jana")]
    for last_name, first_name in reversed(names):
        user = await create_user(session, last_name=last_name, first_name=first_name)
        await create_booking(session, user=user, seminar=seminar)

    await run_command("bookings", "export", "BR-1042")

    assert [(row["Nachname"], row["Vorname"]) for row in read_rows("BR-1042.xlsx")] == names


async def test_booking_of_a_deleted_account_is_exported_without_a_name(session, run_command, sql):
    seminar = await create_past_seminar(session)
    await create_booking(session, seminar=seminar, status="completed", needs_hotel=True)
    await sql.execute("DELETE FROM user_account")

    await run_command("bookings", "export", seminar.code, "-o", "list.xlsx")

    [row] = read_rows("list.xlsx")
    assert (row["Status"], row["Vorname"]) == ("Abgeschlossen", None)


async def test_feedback_export_has_berlin_time_and_anonymous_entries(session, run_command, sql):
    await sql.execute(
        "INSERT INTO feedback (rating, text, app_version, created_at)"
        " VALUES (4, 'Gut', '1.10', '2027-07-01 07:00Z')"
    )

    await run_command("feedback", "export")

    [row] = read_rows("feedback.xlsx")
    assert (row["Eingang"].hour, row["Bewertung"], row["App-Version"]) == (9, 4, "1.10")
    assert row["E-Mail"] is None


@pytest.mark.parametrize("text", ['=HYPERLINK("a";"b")', "+1", "@A1", "#N/A", "007", "a\x07b"])
async def test_users_text_stays_text(session, run_command, text):
    await save_row(session, Feedback(rating=1, text=text, app_version="1.0"))

    await run_command("feedback", "export")

    cell = load_workbook("feedback.xlsx").active["C2"]
    assert (cell.value, cell.data_type, cell.quotePrefix) == (text.replace("\x07", " "), "s", True)


@pytest.mark.parametrize(("options", "is_kept"), [([], True), (["--overwrite"], False)])
async def test_existing_file_is_replaced_only_on_request(run_command, tmp_path, options, is_kept):
    path = tmp_path / "feedback.xlsx"
    path.write_bytes(b"Notes")

    await run_command("feedback", "export", *options)

    assert (path.read_bytes() == b"Notes") is is_kept
