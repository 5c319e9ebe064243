from io import BytesIO

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

FLIPCHART_TITLE = "Checking an employment contract"
CHECKLIST = [
    ("Does a collective agreement apply?", "#E6F5E7"),
    ("Are the tasks and the workplace named?", "#E3EEFC"),
    ("How many hours, and who pays overtime?", "#FFF1D6"),
    ("Is there a probation period or a fixed term?", "#F0E9FB"),
    ("When do claims expire?", "#FDE8E8"),
]


def draw_flipchart() -> bytes:
    """Return a one-page PDF that stands in for a scanned flipchart."""
    output = BytesIO()
    page_width, page_height = A4
    canvas = Canvas(output, pagesize=A4, invariant=True)
    canvas.setTitle(FLIPCHART_TITLE)
    canvas.setFont("Helvetica-Bold", 28)
    canvas.setFillColor(HexColor("#1B7230"))
    canvas.drawCentredString(page_width / 2, page_height - 110, FLIPCHART_TITLE)
    canvas.setFont("Helvetica", 19)
    for number, (question, color) in enumerate(CHECKLIST, start=1):
        bottom = page_height - 140 - number * 115
        canvas.setFillColor(HexColor(color))
        canvas.roundRect(60, bottom, page_width - 120, 90, 16, stroke=0, fill=1)
        canvas.setFillColor(HexColor("#101311"))
        canvas.drawString(85, bottom + 38, f"{number}.  {question}")
    canvas.save()
    return output.getvalue()
