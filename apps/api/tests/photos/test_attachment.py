from datetime import timedelta
from uuid import UUID

from roostdesk.modules.photos.jobs import delete_unattached_photos
from tests.support.assets import create_asset
from tests.support.http import assert_error
from tests.support.photos import upload_photo
from tests.support.properties import create_property
from tests.support.tickets import create_ticket, post_ticket


def run_cleanup_after(resources, clock, *, days):
    clock.shift(timedelta(days=days))
    delete_unattached_photos(resources)


def has_file(resources, photo):
    return resources.photo_storage.get_path(UUID(photo["id"])).exists()


def test_record_carries_the_url_of_its_photo(owner_client, property_):
    photo = upload_photo(owner_client, property_)

    ticket = create_ticket(owner_client, property_, photoId=photo["id"])

    assert ticket["photoUrl"] == photo["photoUrl"]


def test_unattached_photo_is_private_to_its_uploader(owner_client, staff_client, property_):
    photo = upload_photo(staff_client, property_)

    assert_error(owner_client.get(photo["photoUrl"]), "forbidden", status=403)


def test_another_users_photo_cannot_be_attached(owner_client, staff_client, property_):
    photo = upload_photo(owner_client, property_)

    assert_error(post_ticket(staff_client, property_, photoId=photo["id"]), "photo_not_available")


def test_photo_of_another_property_cannot_be_attached(owner_client, property_):
    photo = upload_photo(owner_client, create_property(owner_client, name="Cedar Court"))

    assert_error(post_ticket(owner_client, property_, photoId=photo["id"]), "photo_not_available")


def test_photo_cannot_be_attached_twice(owner_client, property_):
    photo = upload_photo(owner_client, property_)
    create_asset(owner_client, property_, photoId=photo["id"])

    assert_error(post_ticket(owner_client, property_, photoId=photo["id"]), "photo_not_available")


def test_cleanup_deletes_an_old_unattached_photo(owner_client, resources, clock, property_):
    photo = upload_photo(owner_client, property_)

    run_cleanup_after(resources, clock, days=8)

    assert not has_file(resources, photo)
    assert owner_client.get(photo["photoUrl"]).status_code == 404


def test_cleanup_keeps_a_recent_unattached_photo(owner_client, resources, clock, property_):
    photo = upload_photo(owner_client, property_)

    run_cleanup_after(resources, clock, days=6)

    assert has_file(resources, photo)


def test_cleanup_deletes_only_the_replaced_photo(owner_client, resources, clock, property_):
    old_photo, new_photo = (upload_photo(owner_client, property_) for _ in range(2))
    asset = create_asset(owner_client, property_, photoId=old_photo["id"])
    owner_client.patch(f"/assets/{asset['id']}", json={"photoId": new_photo["id"]})

    run_cleanup_after(resources, clock, days=8)

    assert not has_file(resources, old_photo)
    assert has_file(resources, new_photo)
