import pytest

from tests.support.bookings import get_booking
from tests.support.http import assert_error, assert_fields, get_json
from tests.support.inventory import block_bed, create_room


def post_bed(client, room, **overrides):
    return client.post("/beds", json={"roomId": room["id"], "monthlyRent": "8000"} | overrides)


def test_added_bed_gets_the_next_letter_and_raises_sharing(manager_client, room):
    assert post_bed(manager_client, room).json()["label"] == "C"
    assert get_json(manager_client, f"/rooms/{room['id']}")["sharing"] == 3


def test_ninth_bed_is_rejected(manager_client, property_):
    room = create_room(manager_client, property_, sharing=8)

    assert_error(post_bed(manager_client, room), "room_full")


def test_duplicate_label_is_rejected(manager_client, room):
    assert_error(post_bed(manager_client, room, label="a"), "duplicate_bed_label")


def test_update_bed_rejects_the_label_of_another_bed(manager_client, bed):
    response = manager_client.patch(f"/beds/{bed['id']}", json={"label": "B"})

    assert_error(response, "duplicate_bed_label", field_name="label")


def test_listed_rent_changes_no_booking(manager_client, bed, booking):
    response = manager_client.patch(
        f"/beds/{bed['id']}", json={"label": "A", "monthlyRent": "9500"}
    )

    assert response.json()["monthlyRent"] == "9500.00"
    assert get_booking(manager_client, booking)["rent"] == "9000.00"


def test_block_stores_the_reason(manager_client, bed):
    assert_fields(block_bed(manager_client, bed), status="blocked", blockReason="Painting")


def test_unblock_makes_the_bed_vacant(manager_client, bed):
    block_bed(manager_client, bed)

    response = manager_client.post(f"/beds/{bed['id']}/unblock")

    assert_fields(response.json(), status="vacant", blockReason=None)


@pytest.mark.usefixtures("booking")
def test_booked_bed_cannot_be_blocked(manager_client, bed):
    response = manager_client.post(f"/beds/{bed['id']}/block", json={"reason": "Painting"})

    assert_error(response, "bed_not_vacant")


@pytest.mark.usefixtures("booking")
def test_booked_bed_cannot_be_unblocked(manager_client, bed):
    assert_error(manager_client.post(f"/beds/{bed['id']}/unblock"), "bed_not_blocked")


@pytest.mark.usefixtures("booking")
def test_booked_bed_cannot_be_removed(manager_client, bed):
    assert_error(manager_client.delete(f"/beds/{bed['id']}"), "bed_in_use")


def test_removed_bed_lowers_sharing(manager_client, room, bed):
    manager_client.delete(f"/beds/{bed['id']}")

    assert get_json(manager_client, f"/rooms/{room['id']}")["sharing"] == 1


def test_removed_bed_cannot_be_unblocked(manager_client, bed):
    manager_client.delete(f"/beds/{bed['id']}")

    assert manager_client.post(f"/beds/{bed['id']}/unblock").status_code == 404


def test_last_bed_cannot_be_removed(manager_client, bed, second_bed):
    manager_client.delete(f"/beds/{bed['id']}")

    assert_error(manager_client.delete(f"/beds/{second_bed['id']}"), "last_bed_in_room")
