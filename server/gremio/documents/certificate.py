"""The provider's certificate of attendance."""

from datetime import datetime
from functools import partial

from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, HRFlowable, KeepTogether, Spacer

from gremio.berlin_time import BERLIN
from gremio.documents.facts import (
    TEXTS,
    DocumentFacts,
    describe_schedule,
    describe_speakers,
    format_date,
    join_lines,
    label_rows,
)
from gremio.documents.layout import LEFT_MARGIN, TEXT_WIDTH, build_pdf, create_fact_table, draw_box
from gremio.documents.typography import (
    ACCENT_COLOR,
    MUTED,
    RULE_COLOR,
    SUBTITLE,
    TITLE,
    center_style,
    create_paragraph,
)

_HEADLINE = ParagraphStyle(
    "headline", center_style(TITLE), fontSize=28, leading=36, textColor=ACCENT_COLOR
)


def render_certificate(facts: DocumentFacts) -> bytes:
    texts, seminar, settings = TEXTS["certificate"], facts.seminar, facts.settings
    details = (
        label_rows(code=seminar.code)
        | describe_schedule(seminar)
        | describe_speakers(seminar)
        | label_rows(agenda=seminar.agenda_text.strip())
    )
    issue = label_rows(
        issue_date=format_date(datetime.now(BERLIN).date()),
        issuer=settings.provider_name,
        booking_id=str(facts.booking.id),
    )
    story = [
        create_paragraph(texts["title"], _HEADLINE),
        Spacer(0, 12 * mm),
        create_paragraph(facts.participant_name, center_style(TITLE)),
        create_paragraph(facts.user.employer, center_style(MUTED)),
        Spacer(0, 8 * mm),
        create_paragraph(texts["statement"], center_style(MUTED)),
        Spacer(0, 8 * mm),
        create_paragraph(seminar.title, center_style(SUBTITLE)),
        Spacer(0, 8 * mm),
        _create_divider(),
        create_fact_table(details),
        KeepTogether([_create_divider(), create_fact_table(issue)]),
    ]
    return build_pdf(
        story,
        title=f"{texts['title']} ({seminar.code})",
        author=settings.provider_name,
        footer=texts["footer"].format(phone=settings.provider_phone, email=settings.provider_email),
        first_page_top=62 * mm,
        draw_first_page=partial(_draw_letterhead, facts),
    )


def _draw_letterhead(facts: DocumentFacts, canvas: Canvas) -> None:
    content: list[Flowable] = [
        create_paragraph(facts.settings.provider_name, center_style(SUBTITLE)),
        create_paragraph(join_lines(facts.settings.provider_address), center_style(MUTED)),
        HRFlowable(width=24 * mm, thickness=2, color=ACCENT_COLOR, spaceBefore=6 * mm),
    ]
    draw_box(canvas, content, LEFT_MARGIN, 22 * mm, TEXT_WIDTH, 30 * mm)


def _create_divider() -> Flowable:
    return HRFlowable(
        width=TEXT_WIDTH, thickness=0.5, color=RULE_COLOR, spaceBefore=5 * mm, spaceAfter=5 * mm
    )
