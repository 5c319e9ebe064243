from datetime import UTC, date, datetime

import pytest

from gremio.accounts.models import Role
from gremio.documents.service import DocumentKind
from tests.catalogue.builders import create_hotel, create_seminar, create_speaker
from tests.support.pdf import read_pdf

LETTER_KINDS = [DocumentKind.RESOLUTION, DocumentKind.EMPLOYER_NOTICE]
MARKUP = '<b>fett</b> & <img src="missing.png"/> &amp; {name} <para'


@pytest.mark.parametrize("kind", DocumentKind)
async def test_document_names_participant_seminar_and_provider(session, fetch_text, kind):
    seminar = await create_seminar(session, code="BR-1042")

    text = await fetch_text(kind, seminar=seminar)

    assert "Anna Becker" in text
    assert "Beispiel Logistik GmbH" in text
    assert seminar.title in text
    assert "BR-1042" in text
    assert "Hotel am Alsterkanal, Kanalweg 12, 22297 Hamburg" in text
    assert "Akademie Beispiel GmbH" in text


@pytest.mark.parametrize(
    ("kind", "role", "expected_phrases", "absent_phrases"),
    [
        (
            "resolution",
            Role.WORKS_COUNCIL,
            ["§ 37 Abs. 6", "§ 40 Abs. 1", "Ja-Stimmen", "Weiteres Betriebsratsmitglied"],
            ["Wirtschaftsausschuss"],
        ),
        ("resolution", Role.ECONOMIC_COMMITTEE, ["zugleich dem Betriebsrat angehört"], []),
        (
            "employerNotice",
            Role.WORKS_COUNCIL,
            ["§ 37 Abs. 6", "§ 40 Abs. 1", "betrieblichen Notwendigkeiten", "Vorsitzende/r"],
            ["Stimmen", "Abstimmung"],
        ),
        ("employerNotice", Role.ECONOMIC_COMMITTEE, ["zugleich dem Betriebsrat angehört"], []),
        (
            "employerNotice",
            Role.DISABILITY_REP,
            ["§ 179 Abs. 4 Satz 3 SGB IX", "§ 179 Abs. 8 SGB IX"],
            ["BetrVG", "Betriebsrat", "Sitzung"],
        ),
        ("employerNotice", Role.OTHER, ["Ich bitte Sie"], ["§", "Betriebsrat", "erforderlich"]),
    ],
)
async def test_wording_follows_the_role(fetch_text, kind, role, expected_phrases, absent_phrases):
    text = await fetch_text(kind, user={"role": role, "language": "en"})

    assert [phrase for phrase in expected_phrases if phrase not in text] == []
    assert [phrase for phrase in absent_phrases if phrase in text] == []
    assert "keine Rechtsberatung" in text


@pytest.mark.parametrize("role", Role)
async def test_notice_is_one_page_with_the_agenda_enclosed(request_document, role):
    response = await request_document("employerNotice", user={"role": role}, needs_hotel=True)

    letter, enclosure = (page.extract_text() for page in read_pdf(response.content).pages)
    assert "Mit freundlichen Grüßen" in letter
    assert "Day 1: contracts\nDay 2: pay" in enclosure


@pytest.mark.parametrize("role", Role)
async def test_certificate_confirms_attendance_for_every_role(session, fetch_text, role):
    seminar = await create_seminar(session)
    await create_speaker(session, seminar=seminar)

    text = await fetch_text("certificate", user={"role": role}, seminar=seminar)

    assert "hat an folgendem Seminar teilgenommen" in text
    assert "Dr. Jana Vogt" in text


@pytest.mark.parametrize("kind", LETTER_KINDS)
async def test_meeting_date_and_reason_are_filled_in(fetch_text, kind):
    text = await fetch_text(kind, meeting_date=date(2031, 2, 3), necessity_reason="Neu gewählt.")

    assert "Sitzung am 03.02.2031" in text
    assert "Neu gewählt." in text


@pytest.mark.parametrize("kind", LETTER_KINDS)
async def test_unknown_meeting_date_is_a_line_to_fill_in(fetch_text, kind):
    assert "Sitzung am ______" in await fetch_text(kind)


@pytest.mark.parametrize("kind", LETTER_KINDS)
async def test_missing_prices_are_on_request(session, fetch_text, kind):
    seminar = await create_seminar(session, price_cents=None)

    text = await fetch_text(kind, seminar=seminar, needs_hotel=True)

    assert "Seminargebühr auf Anfrage" in text
    assert "je Nacht auf Anfrage" in text
    assert "€" not in text


async def test_costs_count_the_night_before(session, fetch_text):
    hotel = await create_hotel(session, nightly_rate_cents=12950)
    start_at = datetime(2087, 1, 27, 13, tzinfo=UTC)
    seminar = await create_seminar(session, hotel=hotel, start_at=start_at)

    text = await fetch_text("resolution", seminar=seminar, needs_hotel=True, arrive_prev_day=True)

    assert "1.690,00 € zzgl. MwSt." in text
    assert "je Nacht 129,50 € zzgl. MwSt., 3 Nächte, Anreise am Vortag" in text


async def test_online_seminar_shows_no_link_lodging_or_travel(session, fetch_text):
    seminar = await create_seminar(session, format="online", online_link="https://meet.example/1")

    text = await fetch_text("employerNotice", seminar=seminar, status="booked")

    assert "Ort Online-Seminar" in text
    assert [word for word in ("meet.example", "Übernachtung", "Reisekosten") if word in text] == []


@pytest.mark.parametrize("kind", DocumentKind)
async def test_times_are_in_berlin_on_both_sides_of_the_clock_change(session, fetch_text, kind):
    seminar = await create_seminar(
        session,
        start_at=datetime(2047, 3, 29, 8, tzinfo=UTC),
        end_at=datetime(2047, 4, 1, 14, tzinfo=UTC),
    )

    text = await fetch_text(kind, seminar=seminar)

    assert "29. März 2047, 09:00 Uhr" in text
    assert "1. April 2047, 16:00 Uhr" in text


@pytest.mark.parametrize("kind", DocumentKind)
async def test_name_outside_latin_1_and_long_title_print_in_full(session, fetch_text, kind):
    title = ("Arbeitszeit und Mitbestimmung " * 7)[:199] + "!"
    seminar = await create_seminar(session, title=title)

    text = await fetch_text(kind, user={"last_name": "Şahin-Łukasiewicz"}, seminar=seminar)

    assert "Anna Şahin-Łukasiewicz" in text
    assert title in text


@pytest.mark.parametrize("kind", DocumentKind)
async def test_markup_prints_literally(session, fetch_text, kind):
    seminar = await create_seminar(session, title=f"Title {MARKUP}", agenda_text=MARKUP)

    text = await fetch_text(
        kind, user={"last_name": MARKUP}, seminar=seminar, necessity_reason=MARKUP
    )

    assert f"Title {MARKUP}" in text
    assert f"Anna {MARKUP}" in text


async def test_emoji_is_dropped_and_a_letter_without_glyph_is_marked(fetch_text):
    assert "Wichtig: � Ende" in await fetch_text(
        "resolution", necessity_reason="Wichtig👍🏽: 中 Ende"
    )


@pytest.mark.parametrize("kind", DocumentKind)
async def test_text_longer_than_a_page_continues(session, fetch_text, kind):
    agenda = "\n".join(f"Punkt {number}" for number in range(200))
    seminar = await create_seminar(session, title="W" * 300, agenda_text=agenda)
    reason = "x\n" * 495 + "Schluss"

    text = await fetch_text(
        kind, user={"employer": "W" * 200}, seminar=seminar, necessity_reason=reason
    )

    assert ("Schluss" if kind == "resolution" else "Punkt 199") in text


@pytest.mark.parametrize("kind", DocumentKind)
async def test_pages_are_a4_with_embedded_fonts(request_document, kind):
    for page in read_pdf((await request_document(kind)).content).pages:
        assert (round(page.mediabox.width), round(page.mediabox.height)) == (595, 842)
        for font in page["/Resources"]["/Font"].values():
            assert "/FontFile2" in font["/FontDescriptor"]
