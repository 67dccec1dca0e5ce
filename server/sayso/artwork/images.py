"""Turns an uploaded photo into stored artwork."""

import struct
from contextlib import suppress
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
            upright_image = _convert_to_rgba(_rotate_upright(image))
    except Image.DecompressionBombError:
        raise FileTooLargeError(_PIXEL_COUNT_MESSAGE) from None
    except (OSError, SyntaxError, ValueError, RuntimeError) as error:
        # Pillow's decoders raise all four types for damaged files.
        raise InvalidImageError from error
    if 0 in upright_image.size:
        raise InvalidImageError("The image is less than one pixel wide or high after resizing.")
    output = BytesIO()
    # The WebP encoder writes EXIF, XMP and ICC data only when they are passed to it.
    upright_image.save(output, "WEBP", quality=82, method=2)
    return output.getvalue()


def _rotate_upright(image: Image.Image) -> Image.Image:
    # Pillow rotates first and then rewrites the EXIF data, which a damaged tag makes fail.
    with suppress(LookupError, TypeError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)
    return image


def _convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit values to 255 instead of scaling them.
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA")
