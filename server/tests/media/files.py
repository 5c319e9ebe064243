from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def build_image(*, size=(40, 30), mode="RGB", color="green", image_format="JPEG", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))
