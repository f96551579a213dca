from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from roostdesk.models import Photo
from roostdesk.modules.photos.images import MAX_PHOTO_BYTES
from roostdesk.modules.photos.router import MAX_UPLOAD_BODY_BYTES
from tests.support.database import count_records
from tests.support.http import assert_error, call_concurrently
from tests.support.photos import build_image, post_photo, upload_photo
from tests.support.tickets import create_ticket


def download_image(client, photo):
    return Image.open(BytesIO(client.get(photo["photoUrl"]).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_served_as_jpeg(staff_client, property_, image_format):
    photo = upload_photo(staff_client, property_, build_image(image_format=image_format))

    assert download_image(staff_client, photo).format == "JPEG"


def test_download_forbids_caching(staff_client, property_):
    photo = upload_photo(staff_client, property_)

    assert staff_client.get(photo["photoUrl"]).headers["cache-control"] == "no-store"


def test_large_image_is_scaled_down(staff_client, property_):
    photo = upload_photo(staff_client, property_, build_image((4000, 3000)))

    assert download_image(staff_client, photo).size == (1600, 1200)


def test_exif_orientation_is_applied(staff_client, property_):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_photo(staff_client, property_, build_image((64, 48), exif=exif))

    assert download_image(staff_client, photo).size == (48, 64)


def test_location_metadata_is_removed(staff_client, property_):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"Koramangala"}
    content = build_image(exif=exif, xmp=b"Koramangala", comment="Koramangala")
    assert content.count(b"Koramangala") == 3

    photo = upload_photo(staff_client, property_, content)

    assert b"Koramangala" not in staff_client.get(photo["photoUrl"]).content


@pytest.mark.parametrize("content", [b"Rent list for January", b"", b"<svg></svg>"])
def test_non_image_is_refused(staff_client, property_, content):
    assert_error(post_photo(staff_client, property_, content), "unsupported_photo_format")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_image_is_refused(staff_client, property_, image_format):
    content = build_image((640, 480), image_format)

    response = post_photo(staff_client, property_, content[: len(content) // 2])

    assert_error(response, "corrupt_photo")


def test_truncated_large_image_is_refused(staff_client, property_):
    content = build_image((4000, 3000))

    response = post_photo(staff_client, property_, content[: len(content) // 2])

    assert_error(response, "corrupt_photo")


def test_file_at_the_byte_limit_is_accepted(staff_client, property_):
    content = build_image().ljust(MAX_PHOTO_BYTES, b"\0")

    assert post_photo(staff_client, property_, content).status_code == 201


@pytest.mark.parametrize(
    ("byte_count", "expected_code"),
    [(MAX_PHOTO_BYTES + 1, "photo_too_large"), (MAX_UPLOAD_BODY_BYTES, "request_too_large")],
)
def test_file_above_the_byte_limit_is_refused(staff_client, property_, byte_count, expected_code):
    response = post_photo(staff_client, property_, build_image().ljust(byte_count, b"\0"))

    assert_error(response, expected_code, status=413)


def test_image_above_the_pixel_limit_is_refused(staff_client, property_):
    content = BytesIO()
    Image.new("1", (10_000, 5_001)).save(content, "PNG")

    response = post_photo(staff_client, property_, content.getvalue())

    assert_error(response, "photo_too_large", status=413)


def test_concurrent_repeats_store_one_photo(staff_client, resources, property_):
    call_concurrently([partial(upload_photo, staff_client, property_, id=str(uuid4()))] * 2)

    assert count_records(resources, Photo) == 1


def test_repeat_does_not_alter_an_attached_photo(staff_client, property_):
    photo = upload_photo(staff_client, property_, build_image((64, 48)))
    create_ticket(staff_client, property_, photoId=photo["id"])

    upload_photo(staff_client, property_, build_image((10, 10)), id=photo["id"])

    assert download_image(staff_client, photo).size == (64, 48)


def test_id_of_another_users_photo_is_refused(owner_client, staff_client, property_):
    photo = upload_photo(owner_client, property_)

    assert_error(post_photo(staff_client, property_, id=photo["id"]), "duplicate_record")
