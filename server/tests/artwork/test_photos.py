import errno
import os
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import aiofiles
import pytest
from PIL import ExifTags, Image

from sayso.artwork.images import MAX_SIDE_PIXELS
from sayso.artwork.keys import get_photo_key
from sayso.artwork.router import MAX_PHOTO_BYTES
from sayso.artwork.tasks import delete_unreferenced_photos
from sayso.library import erasure
from tests.support.sync_client import SyncClient, build_change


def encode_image(size=(40, 60), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload(account, content, photo_id=None):
    return account.client.put(f"/artwork/{photo_id or uuid4()}", files={"file": ("a.jpg", content)})


def upload_and_download(account, content):
    response = upload(account, content)
    assert response.status_code == 204, response.text
    return account.client.get(response.url).content


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("PNG", "RGBA"),
        ("PNG", "P"),
        ("WEBP", "RGB"),
        ("AVIF", "RGB"),
        ("GIF", "P"),
    ],
)
def test_uploaded_photo_can_be_downloaded(account, image_format, mode):
    content = upload_and_download(account, encode_image((40, 60), image_format, mode))

    assert Image.open(BytesIO(content)).size == (40, 60)


def test_large_photo_is_resized(account):
    content = upload_and_download(account, encode_image((4000, 3000)))

    assert Image.open(BytesIO(content)).size == (MAX_SIDE_PIXELS, 900)


def test_photo_is_rotated_upright(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = upload_and_download(account, encode_image((60, 40), exif=exif))

    assert Image.open(BytesIO(content)).size == (40, 60)


def test_photo_with_a_damaged_exif_tag_is_rotated_upright(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Gives the text of Make (0x010F, type 2) the tag of XResolution, which must be a number.
    damaged_exif = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    content = upload_and_download(account, encode_image((40, 60), exif=damaged_exif))

    assert Image.open(BytesIO(content)).size == (60, 40)


def test_16_bit_grayscale_photo_keeps_its_brightness(account):
    output = BytesIO()
    Image.new("I;16", (40, 60), 128 * 256).save(output, "PNG")

    image = Image.open(BytesIO(upload_and_download(account, output.getvalue())))

    assert image.convert("L").getpixel((0, 0)) == pytest.approx(128, abs=3)


def test_image_too_thin_to_resize_is_refused(account):
    assert get_error(upload(account, encode_image((3000, 1)))) == (422, "invalid_image")


def test_metadata_is_removed(account):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"home address"
    original = encode_image(exif=exif, xmp=b"home address", comment=b"home address")

    content = upload_and_download(account, original)

    assert original.count(b"home address") == 3
    assert b"home address" not in content


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image((400, 400))[:1000], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_file_that_is_not_a_supported_image_is_refused(account, content):
    assert get_error(upload(account, content)) == (422, "invalid_image")


def test_file_over_the_byte_limit_is_refused(account):
    content = encode_image().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    assert get_error(upload(account, content)) == (413, "file_too_large")


@pytest.mark.parametrize("side", [8000, 14000])
def test_image_over_the_pixel_limit_is_refused(account, side):
    content = encode_image((side, side), "PNG", "1")

    assert get_error(upload(account, content)) == (413, "file_too_large")


def test_another_account_cannot_download_the_photo(account, create_account):
    url = upload(account, encode_image()).url

    assert create_account().client.get(url).status_code == 404


def test_another_account_cannot_replace_the_photo(account, create_account):
    photo_id = uuid4()
    url = upload(account, encode_image((40, 60)), photo_id).url

    upload(create_account(), encode_image((10, 10)), photo_id)

    assert Image.open(BytesIO(account.client.get(url).content)).size == (40, 60)


def test_full_disk_is_reported_as_storage_full(account, monkeypatch):
    def raise_no_space(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(aiofiles, "open", raise_no_space)

    assert get_error(upload(account, encode_image())) == (507, "storage_full")


@pytest.fixture
def old_photo_path(runtime, account):
    photo_id = uuid4()
    upload(account, encode_image(), photo_id)
    path = runtime.adapters.files.get_path(get_photo_key(account.id, photo_id))
    os.utime(path, (0, 0))
    return path


def test_cleanup_deletes_an_old_unreferenced_photo(runtime, old_photo_path):
    delete_unreferenced_photos(runtime)

    assert not old_photo_path.exists()


def test_cleanup_keeps_a_recent_upload(runtime, old_photo_path):
    old_photo_path.touch()

    delete_unreferenced_photos(runtime)

    assert old_photo_path.exists()


def test_cleanup_keeps_a_referenced_photo(runtime, account, old_photo_path):
    SyncClient(account).save_item(photoId=old_photo_path.stem)

    delete_unreferenced_photos(runtime)

    assert old_photo_path.exists()


def test_cleanup_keeps_the_photo_of_a_deleted_item(runtime, device, old_photo_path):
    device.apply(build_change("item", device.save_item(photoId=old_photo_path.stem), deleted=True))

    delete_unreferenced_photos(runtime)

    assert old_photo_path.exists()


def test_cleanup_deletes_the_photo_of_an_erased_item(runtime, device, old_photo_path, monkeypatch):
    device.apply(build_change("item", device.save_item(photoId=old_photo_path.stem), deleted=True))
    monkeypatch.setattr(erasure, "RETENTION_PERIOD", timedelta(0))
    erasure.erase_expired_tombstones(runtime)

    delete_unreferenced_photos(runtime)

    assert not old_photo_path.exists()


def test_cleanup_ignores_a_file_that_is_not_a_user_directory(runtime, old_photo_path):
    runtime.adapters.files.get_path("users/.DS_Store").touch()

    delete_unreferenced_photos(runtime)

    assert not old_photo_path.exists()
