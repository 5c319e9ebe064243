"""The letter to the employer, laid out by DIN 5008 (form A), with the agenda as an enclosure."""

from functools import partial

from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, KeepTogether, PageBreak, Spacer

from gremio.documents.facts import (
    COUNCIL_ROLES,
    LONG_BLANK,
    SHORT_BLANK,
    TEXTS,
    DocumentFacts,
    create_reason_block,
    describe_costs,
    describe_seminar,
    describe_speakers,
    label_rows,
)
from gremio.documents.layout import (
    LEFT_MARGIN,
    PAGE_HEIGHT,
    TEXT_WIDTH,
    build_pdf,
    create_captioned_lines,
    create_fact_table,
    draw_box,
)
from gremio.documents.typography import (
    HEADING,
    LINE,
    MUTED,
    RULE_COLOR,
    SMALL,
    STRONG,
    SUBTITLE,
    create_paragraph,
    split_lines,
)

_TEXTS = TEXTS["employer_notice"]
# The two fold marks and the punch mark, from the upper edge.
_MARK_POSITIONS = (87 * mm, 148.5 * mm, 192 * mm)


def render_employer_notice(facts: DocumentFacts) -> bytes:
    role_texts = TEXTS["roles"][facts.user.role]
    participants = label_rows(
        participant=facts.participant_name,
        substitute=LONG_BLANK if facts.user.role in COUNCIL_ROLES else "",
    )
    story = [
        create_paragraph(role_texts["subject"], STRONG),
        Spacer(0, 5 * mm),
        create_paragraph(_TEXTS["salutation"]),
        create_paragraph(role_texts["opening"].format(meeting_date=facts.meeting_date)),
        create_fact_table(participants | describe_seminar(facts) | describe_costs(facts)),
        create_paragraph(role_texts["necessity"]),
        create_reason_block(facts),
        # A signature must not stand on a page without text.
        KeepTogether(
            [
                create_paragraph(f"{role_texts['legal_basis']} {role_texts['request']}"),
                create_paragraph(_TEXTS["closing"], LINE),
                create_captioned_lines(
                    [role_texts["signatory"].format(name=facts.participant_name)],
                    column_count=2,
                    height=12 * mm,
                ),
                Spacer(0, 4 * mm),
                create_paragraph(_TEXTS["enclosure"], LINE),
            ]
        ),
        PageBreak(),
        *_create_enclosure(facts),
    ]
    return build_pdf(
        story,
        title=f"{role_texts['subject']} ({facts.seminar.code})",
        author=facts.participant_name,
        footer=TEXTS["disclaimer"],
        first_page_top=80 * mm,
        draw_first_page=partial(_draw_letterhead, facts),
    )


def _draw_letterhead(facts: DocumentFacts, canvas: Canvas) -> None:
    user = facts.user
    sender = TEXTS["roles"][user.role]["sender"].format(name=facts.participant_name)
    header: list[Flowable] = [
        create_paragraph(sender, SUBTITLE),
        create_paragraph(user.employer, MUTED),
    ]
    draw_box(canvas, header, LEFT_MARGIN, 13 * mm, TEXT_WIDTH, 14 * mm)

    return_address = create_paragraph(f"{sender} · {user.employer}", SMALL)
    draw_box(canvas, [return_address], LEFT_MARGIN, 37 * mm, 80 * mm, 7.5 * mm)
    # The profile has the employer's postcode, but neither the street nor the city.
    recipient = _TEXTS["recipient"].format(employer=user.employer, postcode=user.company_postcode)
    draw_box(canvas, [create_paragraph(recipient, LINE)], LEFT_MARGIN, 45 * mm, 80 * mm, 27 * mm)

    # The date is that of the signature, which may have to wait for the meeting.
    information: list[Flowable] = [
        create_paragraph(TEXTS["labels"]["contact"], SMALL),
        create_paragraph(f"{facts.participant_name}\n{user.phone or ''}\n{user.email}", LINE),
        Spacer(0, 4 * mm),
        create_paragraph(f"{TEXTS['labels']['date']} {SHORT_BLANK}", LINE),
    ]
    draw_box(canvas, information, 125 * mm, 41.5 * mm, 75 * mm, 31 * mm)

    canvas.setStrokeColor(RULE_COLOR)
    canvas.setLineWidth(0.5)
    for top in _MARK_POSITIONS:
        canvas.line(5 * mm, PAGE_HEIGHT - top, 9 * mm, PAGE_HEIGHT - top)


def _create_enclosure(facts: DocumentFacts) -> list[Flowable]:
    seminar, settings = facts.seminar, facts.settings
    contact = label_rows(contact=f"{settings.provider_phone}, {settings.provider_email}")
    story: list[Flowable] = [
        create_paragraph(_TEXTS["enclosure"], SUBTITLE),
        Spacer(0, 4 * mm),
        create_fact_table(describe_seminar(facts) | describe_speakers(seminar) | contact),
    ]
    sections = {
        _TEXTS["content_heading"]: seminar.content_text,
        _TEXTS["agenda_heading"]: seminar.agenda_text.strip() or _TEXTS["agenda_missing"],
        _TEXTS["terms_heading"]: settings.provider_cancellation_terms_de,
    }
    for heading, text in sections.items():
        if lines := split_lines(text):
            story += [create_paragraph(heading, HEADING), *map(create_paragraph, lines)]
    return story
