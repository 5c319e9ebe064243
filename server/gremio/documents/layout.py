"""The A4 page and the blocks that the documents share."""

from collections.abc import Callable, Sequence
from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    KeepInFrame,
    PageTemplate,
    Table,
)

from gremio.documents.typography import (
    LINE,
    MUTED,
    REGULAR_FONT,
    RULE_COLOR,
    SMALL,
    SMALL_RIGHT,
    create_paragraph,
)

_, PAGE_HEIGHT = A4
# The margins of DIN 5008.
LEFT_MARGIN = 25 * mm
TEXT_WIDTH = 165 * mm
_TOP_MARGIN = 20 * mm
_LATER_TOP_MARGIN = 26 * mm
_BOTTOM_MARGIN = 22 * mm
_LABEL_WIDTH = 40 * mm
_FIELD_GAP = 10 * mm
_NO_SIDE_PADDING = [("LEFTPADDING", (0, 0), (-1, -1), 0), ("RIGHTPADDING", (0, 0), (-1, -1), 0)]


def build_pdf(
    story: Sequence[Flowable],
    *,
    title: str,
    author: str,
    footer: str,
    first_page_top: float = _TOP_MARGIN,
    draw_first_page: Callable[[Canvas], None] | None = None,
) -> bytes:
    """Lay out `story`, which starts `first_page_top` below the upper edge of the first page."""

    def decorate_page(canvas: Canvas, _: BaseDocTemplate) -> None:
        page_number = canvas.getPageNumber()
        if page_number > 1:
            # Ties a loose sheet, above all one with signatures, to its document.
            header = create_paragraph(f"{title} · {author}", SMALL)
            draw_box(canvas, [header], LEFT_MARGIN, 13 * mm, TEXT_WIDTH, 8 * mm)
        elif draw_first_page:
            draw_first_page(canvas)
        top, height = PAGE_HEIGHT - 17 * mm, 10 * mm
        draw_box(canvas, [create_paragraph(footer, SMALL)], LEFT_MARGIN, top, 150 * mm, height)
        page_label = create_paragraph(f"Seite {page_number}", SMALL_RIGHT)
        draw_box(canvas, [page_label], LEFT_MARGIN, top, TEXT_WIDTH, height)

    def create_template(name: str, top: float) -> PageTemplate:
        frame = _create_frame(LEFT_MARGIN, top, TEXT_WIDTH, PAGE_HEIGHT - top - _BOTTOM_MARGIN)
        return PageTemplate(name, [frame], onPage=decorate_page, autoNextPageTemplate="later")

    output = BytesIO()
    BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[
            create_template("first", first_page_top),
            create_template("later", _LATER_TOP_MARGIN),
        ],
        title=title,
        author=author,
        subject="",
        creator="Gremio",
        lang="de-DE",
        initialFontName=REGULAR_FONT.fontName,
    ).build(list(story))
    return output.getvalue()


def draw_box(
    canvas: Canvas, content: list[Flowable], left: float, top: float, width: float, height: float
) -> None:
    """Draw `content` at a fixed position, `top` below the upper edge, and shrink it to fit."""
    fitted_content = KeepInFrame(width, height, content, mode="shrink")
    _create_frame(left, top, width, height).addFromList([fitted_content], canvas)


def create_fact_table(rows: dict[str, str]) -> Table:
    return Table(
        [
            [create_paragraph(label, MUTED), create_paragraph(value, LINE)]
            for label, value in rows.items()
        ],
        colWidths=[_LABEL_WIDTH, TEXT_WIDTH - _LABEL_WIDTH],
        style=[
            *_NO_SIDE_PADDING,
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT.fontName),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 1.5),
        ],
        splitInRow=1,
        spaceAfter=8,
    )


def create_writing_lines(line_count: int) -> Table:
    """Ruled lines for text that is filled in by hand."""
    return Table(
        [[""]] * line_count,
        colWidths=[TEXT_WIDTH],
        rowHeights=7 * mm,
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT.fontName),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, RULE_COLOR),
        ],
        spaceAfter=9,
    )


def create_captioned_lines(captions: Sequence[str], *, column_count: int, height: float) -> Table:
    """Lines side by side, for signatures or numbers, each with `height` of room above it."""
    line_width = (TEXT_WIDTH - _FIELD_GAP * (column_count - 1)) / column_count
    # Every second column is the gap between two lines.
    cells = [cell for caption in captions for cell in (create_paragraph(caption, SMALL), "")][:-1]
    return Table(
        [[""] * len(cells), cells],
        colWidths=([line_width, _FIELD_GAP] * len(captions))[:-1],
        rowHeights=[height, None],
        style=[
            *_NO_SIDE_PADDING,
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT.fontName),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("NOSPLIT", (0, 0), (-1, -1)),
            *[
                ("LINEABOVE", (index, 1), (index, 1), 0.5, RULE_COLOR)
                for index in range(0, len(cells), 2)
            ],
        ],
        hAlign="LEFT",
    )


def _create_frame(left: float, top: float, width: float, height: float) -> Frame:
    return Frame(left, PAGE_HEIGHT - top - height, width, height, 0, 0, 0, 0)
