"""Checks an uploaded file and derives what is stored. Decoding blocks, so call it in a thread."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from gremio.media.errors import MediaTooLargeError, UnsupportedMediaError
from gremio.media.models import MediaKind

MAX_FILE_BYTES = 25 * 1024 * 1024
MAX_PIXEL_COUNT = 65_000_000
PHOTO_MAX_EDGE = 2560
THUMBNAIL_MAX_EDGE = 640
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")


@dataclass(frozen=True)
class ProcessedFile:
    kind: MediaKind
    suffix: str
    content: bytes
    thumbnail: bytes | None


def process_file(*, filename: str, content: bytes) -> ProcessedFile:
    """The type follows from `content` alone; `filename` only appears in error messages."""
    if len(content) > MAX_FILE_BYTES:
        raise MediaTooLargeError(f"{filename} is larger than {MAX_FILE_BYTES // 1024**2} MB.")
    if content.startswith(b"%PDF-"):
        if b"%%EOF" not in content:
            raise UnsupportedMediaError(f"{filename} is a truncated PDF.")
        return ProcessedFile(MediaKind.FLIPCHART, ".pdf", content, thumbnail=None)

    photo, icc_profile = _decode_photo(filename=filename, content=content)
    photo_content = _encode_jpeg(photo, icc_profile)
    photo.thumbnail((THUMBNAIL_MAX_EDGE, THUMBNAIL_MAX_EDGE))
    return ProcessedFile(MediaKind.PHOTO, ".jpg", photo_content, _encode_jpeg(photo, icc_profile))


def _decode_photo(*, filename: str, content: bytes) -> tuple[Image.Image, bytes | None]:
    """Return the upright, downscaled pixels without metadata, and their colour profile."""
    try:
        with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # A CMYK or greyscale profile does not describe the converted pixels.
            icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
            pixels = _reduce_bit_depth(image)
            pixels.thumbnail((PHOTO_MAX_EDGE, PHOTO_MAX_EDGE))
            upright = ImageOps.exif_transpose(pixels).convert("RGBA")
    except Image.DecompressionBombError:
        raise MediaTooLargeError(
            f"{filename} has more than {MAX_PIXEL_COUNT // 10**6} megapixels."
        ) from None
    except UnidentifiedImageError:
        raise UnsupportedMediaError(f"{filename} is not a JPEG, PNG, WebP or PDF file.") from None
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaError(f"{filename} is a corrupt image: {error}") from None

    # A new image inherits no EXIF, XMP or comment, and JPEG has no transparency.
    photo = Image.new("RGB", upright.size, "white")
    photo.paste(upright, mask=upright)
    return photo, icc_profile


def _reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale a 16-bit greyscale scan to 8 bits. `convert` alone would clip it to white."""
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image


def _encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85, icc_profile=icc_profile)
    return output.getvalue()
