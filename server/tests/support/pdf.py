from io import BytesIO

from pypdf import PdfReader


def read_pdf(content):
    return PdfReader(BytesIO(content), strict=True)


def read_pdf_text(content):
    """Return the text of all pages, with single spaces in place of line breaks."""
    return " ".join(
        word for page in read_pdf(content).pages for word in page.extract_text().split()
    )
