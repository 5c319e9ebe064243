import pytest
from PIL import ExifTags, Image, ImageCms

from gremio.media.errors import MediaTooLargeError, UnsupportedMediaError
from gremio.media.processing import MAX_FILE_BYTES, process_file
from tests.media.files import PDF_CONTENT, build_image, open_image


def process_content(content):
    return process_file(filename="scan.dat", content=content)


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_scales_a_photo_and_its_thumbnail_down():
    file = process_content(build_image(size=(4000, 3000)))

    assert open_image(file.content).size == (2560, 1920)
    assert open_image(file.thumbnail).size == (640, 480)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_removes_metadata(image_format):
    content = build_image(
        image_format=image_format,
        exif=build_exif(ExifTags.Base.Artist, "private"),
        xmp=b"private",
        comment="private",
    )

    file = process_content(content)

    assert b"private" in content
    assert b"private" not in file.content + file.thumbnail


def test_applies_the_exif_orientation():
    content = build_image(size=(40, 30), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert open_image(process_content(content).content).size == (30, 40)


def test_keeps_the_colour_profile():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    file = process_content(build_image(icc_profile=profile))

    assert open_image(file.content).info["icc_profile"] == profile


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "P", (255, 0, 0), (255, 0, 0)),
        ("PNG", "I;16", 0x8000, (128, 128, 128)),
        ("JPEG", "L", 128, (128, 128, 128)),
        ("JPEG", "CMYK", (0, 255, 255, 0), (255, 0, 0)),
    ],
)
def test_converts_each_colour_mode(image_format, mode, color, expected):
    file = process_content(build_image(image_format=image_format, mode=mode, color=color))

    assert open_image(file.content).getpixel((0, 0)) == pytest.approx(expected, abs=3)


def test_stores_a_pdf_unchanged_as_a_flipchart():
    file = process_content(PDF_CONTENT)

    assert (file.kind, file.content, file.thumbnail) == ("flipchart", PDF_CONTENT, None)


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "is not a JPEG, PNG, WebP or PDF file"),
        (b"<svg xmlns='http://www.w3.org/2000/svg'/>", "is not a JPEG, PNG, WebP or PDF file"),
        (build_image(image_format="TIFF"), "is not a JPEG, PNG, WebP or PDF file"),
        (build_image(size=(800, 600))[:2000], "is a corrupt image"),
        (PDF_CONTENT[:30], "is a truncated PDF"),
    ],
    ids=["empty", "SVG", "TIFF", "truncated JPEG", "truncated PDF"],
)
def test_names_the_file_and_the_cause_of_a_refusal(content, cause):
    with pytest.raises(UnsupportedMediaError, match=f"scan.dat {cause}"):
        process_content(content)


def test_refuses_too_many_bytes():
    with pytest.raises(MediaTooLargeError, match="larger than 25 MB"):
        process_content(PDF_CONTENT.ljust(MAX_FILE_BYTES + 1))


def test_refuses_too_many_pixels():
    content = build_image(size=(9000, 8000), mode="1", color=0, image_format="PNG")

    with pytest.raises(MediaTooLargeError, match="more than 65 megapixels"):
        process_content(content)
