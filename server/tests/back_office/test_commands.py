import os
import sys
from uuid import uuid4

import pytest
import segno
from PIL import Image

from tests.accounts.builders import create_user
from tests.bookings.builders import create_booking
from tests.catalogue.builders import create_past_seminar, create_seminar

BASE_URL = "https://app.akademie.example"


async def read_status(sql, booking):
    query = "SELECT status, cancellation_reason FROM booking WHERE id = $1"
    return tuple(await sql.fetchrow(query, booking.id))


async def test_list_filters_by_status(session, run_command):
    pending = await create_booking(session, status="pendingConfirmation")
    await create_booking(session, status="reserved")

    result = await run_command("bookings", "list", "--status", "pendingConfirmation")

    _, line = result.stdout.splitlines()
    assert line.startswith(str(pending.id))
    assert "Anna Becker" in line


async def test_list_filters_by_seminar(session, run_command):
    seminar = await create_seminar(session, code="BR-1042")
    booking = await create_booking(session, seminar=seminar)
    await create_booking(session)

    result = await run_command("bookings", "list", "--seminar", "br-1042")

    assert [line.split()[0] for line in result.stdout.splitlines()] == ["Id", str(booking.id)]


async def test_list_prints_no_control_characters_from_users(session, run_command):
    await create_booking(session, user=await create_user(session, last_name="Be\x1b[2J\ncker"))

    assert "Anna Be [2J cker" in (await run_command("bookings", "list")).stdout


async def test_confirming_twice_notifies_once(session, run_command, sql):
    booking = await create_booking(session, status="pendingConfirmation")

    results = [await run_command("bookings", "confirm", booking.id) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    assert await read_status(sql, booking) == ("booked", None)
    assert await sql.fetchval("SELECT array_agg(kind) FROM notification") == ["bookingConfirmed"]


async def test_one_unconfirmable_booking_stops_the_others(session, run_command, sql):
    pending = await create_booking(session, status="pendingConfirmation")
    cancelled = await create_booking(session, status="cancelled")

    result = await run_command("bookings", "confirm", pending.id, cancelled.id)

    assert f"{cancelled.id} is cancelled and cannot be confirmed" in result.stderr
    assert await read_status(sql, pending) == ("pendingConfirmation", None)


@pytest.mark.parametrize("action", ["confirm", "cancel"])
async def test_unknown_booking_is_named(run_command, action):
    booking_id = uuid4()

    result = await run_command("bookings", action, booking_id)

    assert (result.exit_code, result.stderr) == (1, f"No booking has the id {booking_id}.\n")


async def test_cancelling_a_booking_promotes_the_waitlist(session, run_command, sql):
    seminar = await create_seminar(session, capacity=1)
    booking, waiter = [await create_booking(session, seminar=seminar) for _ in range(2)]

    await run_command("bookings", "cancel", booking.id)

    assert await read_status(sql, booking) == ("cancelled", "provider")
    assert await read_status(sql, waiter) == ("reserved", None)


@pytest.mark.parametrize(("status", "options"), [("completed", []), ("booked", ["--no-show"])])
async def test_no_show_is_recorded(session, run_command, sql, status, options):
    seminar = await create_past_seminar(session)
    booking = await create_booking(session, seminar=seminar, status=status)

    await run_command("bookings", "cancel", booking.id, *options)

    assert await read_status(sql, booking) == ("cancelled", "noShow")


async def test_no_show_before_the_start_is_refused(session, run_command, sql):
    booking = await create_booking(session, status="booked")

    result = await run_command("bookings", "cancel", booking.id, "--no-show")

    assert result.exit_code == 1
    assert await read_status(sql, booking) == ("booked", None)


@pytest.mark.parametrize(
    ("options", "answer", "expected_status"),
    [
        (["--yes"], None, ("cancelled", "seminarCancelled")),
        ([], "y\n", ("cancelled", "seminarCancelled")),
        ([], "n\n", ("reserved", None)),
    ],
)
async def test_seminar_is_cancelled_only_with_consent(
    session, run_command, sql, options, answer, expected_status
):
    booking = await create_booking(session, seminar=await create_seminar(session, code="BR-1042"))

    result = await run_command("seminars", "cancel", "BR-1042", *options, answer=answer)

    assert "Active bookings: 1" in result.stdout
    assert await read_status(sql, booking) == expected_status


async def test_held_seminar_cannot_be_cancelled(session, run_command):
    seminar = await create_past_seminar(session, state="held")

    result = await run_command("seminars", "cancel", seminar.code, "--yes")

    assert "has taken place" in result.stderr


async def test_info_fields_are_written_for_upcoming_seminars(session, run_command, tmp_path):
    await create_seminar(session, code="BR-1042")
    await create_seminar(session, state="cancelled")
    await create_past_seminar(session)

    await run_command("seminars", "generate-qr-codes", PUBLIC_BASE_URL=BASE_URL)

    assert [path.name for path in (tmp_path / "qr-codes").iterdir()] == ["BR-1042.png"]


async def test_info_field_is_line_art_that_encodes_the_link(session, run_command, tmp_path):
    await create_past_seminar(session, code="BR-1042")
    expected_matrix = segno.make_qr(f"{BASE_URL}/s/BR-1042", error="Q").matrix

    await run_command(
        "seminars", "generate-qr-codes", "br1042", "-o", "print", PUBLIC_BASE_URL=f"{BASE_URL}/"
    )

    with Image.open(tmp_path / "print/BR-1042.png") as image:
        assert (image.mode, round(image.info["dpi"][0])) == ("1", 1200)
        inside_frame = image.crop((100, 100, image.width - 100, image.width - 100))
    dark_area = inside_frame.convert("L").point(lambda value: int(value == 0))
    modules = dark_area.crop(dark_area.getbbox()).resize(
        [len(expected_matrix)] * 2, Image.Resampling.NEAREST
    )
    assert modules.tobytes() == b"".join(expected_matrix)


async def test_media_is_published_despite_a_refused_file(session, run_command, sql, tmp_path):
    seminar = await create_past_seminar(session)
    Image.new("RGB", (40, 30)).save(tmp_path / "group.png")
    (tmp_path / "notes.txt").write_text("Notes")
    (tmp_path / "day-1.pdf").write_bytes(b"%PDF-1.4\n%%EOF")
    arguments = ["media", "publish", seminar.code, "group.png", "notes.txt", "day-1.pdf"]

    result = await run_command(*arguments, MEDIA_DIRECTORY="media")

    assert result.exit_code == 1
    assert "notes.txt is not a JPEG" in result.stderr
    rows = await sql.fetch("SELECT kind, url FROM media ORDER BY published_at")
    assert [kind for kind, url in rows if (tmp_path / "media" / url).exists()] == [
        "photo",
        "flipchart",
    ]


@pytest.mark.skipif(sys.platform != "linux", reason="Other systems cannot store such a name.")
async def test_file_name_in_another_encoding_is_named(session, run_command, tmp_path):
    seminar = await create_past_seminar(session)
    file_name = os.fsdecode("Kündigung.pdf".encode("cp1252"))
    (tmp_path / file_name).write_bytes(b"%PDF-1.4\n%%EOF")

    result = await run_command("media", "publish", seminar.code, file_name, MEDIA_DIRECTORY="media")

    assert "ndigung.pdf is not UTF-8. Rename the file." in result.stderr


@pytest.mark.parametrize(
    ("arguments", "environment", "expected_message"),
    [
        (["bookings", "list"], {"DATABASE_URL": None}, "Setting DATABASE_URL: Field required"),
        (["bookings", "list"], {"DATABASE_URL": "gremio"}, "expected postgresql://"),
        (["bookings", "list"], {"DATABASE_URL": "postgresql://?host=/nonexistent"}, "unreachable"),
        (["seminars", "generate-qr-codes"], {}, "Setting PUBLIC_BASE_URL: Field required"),
        (["seminars", "import", "missing.csv"], {}, "missing.csv: No such file"),
        (["bookings", "export", "BR-9999"], {}, "No seminar has the code BR-9999."),
    ],
)
async def test_failure_names_its_cause(run_command, arguments, environment, expected_message):
    result = await run_command(*arguments, **environment)

    assert result.exit_code == 1
    assert expected_message in result.stderr
