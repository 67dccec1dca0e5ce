"""Turns an uploaded photo into stored artwork."""

from io import BytesIO

from PIL import Image, ImageOps

from sayso.artwork.errors import FileTooLargeError, InvalidImageError

MEDIA_TYPE = "image/webp"
MAX_PIXEL_COUNT = 52_000_000
MAX_SIDE_PIXELS = 1200

_ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
_PIXEL_COUNT_MESSAGE = f"The image exceeds {MAX_PIXEL_COUNT} pixels."


def convert_photo(content: bytes) -> bytes:
    """Return the photo upright, within `MAX_SIDE_PIXELS`, as WebP without metadata."""
    try:
        with Image.open(BytesIO(content), formats=_ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise FileTooLargeError(_PIXEL_COUNT_MESSAGE)
            image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise FileTooLargeError(_PIXEL_COUNT_MESSAGE) from None
    except (OSError, SyntaxError, ValueError, RuntimeError) as error:
        # Pillow's decoders raise all four types for damaged files.
        raise InvalidImageError from error
    output = BytesIO()
    # The WebP encoder writes EXIF, XMP and ICC data only when they are passed to it.
    upright_image.save(output, "WEBP", quality=82, method=2)
    return output.getvalue()
