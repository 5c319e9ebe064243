"""The works council's resolution, as an extract from its minutes."""

from reportlab.lib.units import mm
from reportlab.platypus import KeepTogether, Spacer

from gremio.documents.facts import (
    LONG_BLANK,
    SHORT_BLANK,
    TEXTS,
    DocumentFacts,
    create_reason_block,
    describe_costs,
    describe_seminar,
    label_rows,
)
from gremio.documents.layout import build_pdf, create_captioned_lines, create_fact_table
from gremio.documents.typography import HEADING, MUTED, TITLE, create_paragraph


def render_resolution(facts: DocumentFacts) -> bytes:
    texts, role_texts = TEXTS["resolution"], TEXTS["roles"][facts.user.role]
    meeting = label_rows(
        employer=facts.user.employer, meeting_date=facts.meeting_date, agenda_item=SHORT_BLANK
    )
    participants = label_rows(participant=facts.participant_name, substitute=LONG_BLANK)
    story = [
        create_paragraph(texts["title"], TITLE),
        create_paragraph(texts["subtitle"], MUTED),
        Spacer(0, 5 * mm),
        create_fact_table(meeting),
        create_paragraph(texts["decision_heading"], HEADING),
        create_paragraph(texts["decision"]),
        create_fact_table(participants | describe_seminar(facts) | describe_costs(facts)),
        create_paragraph(texts["reason_heading"], HEADING),
        create_paragraph(role_texts["necessity"]),
        create_reason_block(facts),
        create_paragraph(role_texts["legal_basis"]),
        KeepTogether(
            [
                create_paragraph(texts["timing"]),
                create_paragraph(texts["vote_heading"], HEADING),
                create_paragraph(texts["quorum"]),
                create_captioned_lines(texts["vote_counts"], column_count=5, height=6 * mm),
                create_captioned_lines(texts["signatures"], column_count=3, height=15 * mm),
            ]
        ),
    ]
    return build_pdf(
        story,
        title=f"{texts['title']} ({facts.seminar.code})",
        author=facts.participant_name,
        footer=TEXTS["disclaimer"],
    )
