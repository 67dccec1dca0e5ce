"""Resizes catalog artwork and stores it under a name derived from its content."""

from hashlib import sha256
from io import BytesIO

from PIL import Image, ImageOps

from sayso.adapters.files import FileStorage

ARTWORK_NAME_PATTERN = r"^[0-9a-f]{32}\.jpg$"
MAX_IMAGE_BYTES = 10 * 1024 * 1024
_MAX_SOURCE_PIXELS = 40_000_000
_MAX_SIZE = (600, 900)
_JPEG_QUALITY = 82


class ArtworkError(Exception):
    """An image cannot be downloaded or decoded."""


def get_artwork_key(name: str) -> str:
    return f"catalog/{name[:2]}/{name}"


async def store_artwork(files: FileStorage, content: bytes) -> str:
    """Store `content` as a resized JPEG and return its name. Raise ArtworkError if invalid."""
    resized = _resize_image(content)
    name = f"{sha256(resized).hexdigest()[:32]}.jpg"
    await files.save(get_artwork_key(name), resized)
    return name


def _resize_image(content: bytes) -> bytes:
    output = BytesIO()
    try:
        with Image.open(BytesIO(content), formats=("JPEG", "PNG", "WEBP", "GIF")) as image:
            if image.width * image.height > _MAX_SOURCE_PIXELS:
                raise ArtworkError(f"the image has more than {_MAX_SOURCE_PIXELS} pixels")
            image.draft("RGB", _MAX_SIZE)
            resized = ImageOps.exif_transpose(image).convert("RGBA")
        resized.thumbnail(_MAX_SIZE)
        opaque = Image.alpha_composite(Image.new("RGBA", resized.size, "white"), resized)
        opaque.convert("RGB").save(output, "JPEG", quality=_JPEG_QUALITY, optimize=True)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        raise ArtworkError("the content is not a JPEG, PNG, WebP or GIF image") from error
    return output.getvalue()
