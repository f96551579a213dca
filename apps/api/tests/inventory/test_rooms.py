from datetime import date

import pytest

from roostdesk.models import Booking, BookingStatus
from tests.support.database import update_record
from tests.support.http import assert_error, assert_fields, list_items
from tests.support.inventory import create_room, post_room


def test_create_room_adds_lettered_vacant_beds(manager_client, property_):
    room = create_room(manager_client, property_, sharing=3)

    assert [(bed["label"], bed["status"]) for bed in room["beds"]] == [
        ("A", "vacant"),
        ("B", "vacant"),
        ("C", "vacant"),
    ]


def test_duplicate_number_is_rejected_ignoring_case(manager_client, property_):
    create_room(manager_client, property_, number="G1")

    response = post_room(manager_client, property_, number=" g1 ")

    assert_error(response, "duplicate_room_number", field_name="number")


def test_rooms_are_sorted_by_floor_and_number(manager_client, property_):
    for floor, number in [(1, "10"), (1, "9"), (0, "G12")]:
        create_room(manager_client, property_, floor=floor, number=number)

    assert [room["number"] for room in list_items(manager_client, "/rooms")] == ["G12", "9", "10"]


def test_bed_carries_its_current_booking(manager_client, resources, active_booking):
    update_record(
        resources,
        Booking,
        active_booking["id"],
        status=BookingStatus.ON_NOTICE,
        expected_exit_date=date(2027, 2, 28),
    )

    bed = list_items(manager_client, "/rooms")[0]["beds"][0]

    assert_fields(
        bed, bookingId=active_booking["id"], tenantName="Rohan Iyer", freeFrom="2027-02-28"
    )


def test_update_room_accepts_its_own_number(manager_client, room):
    response = manager_client.patch(f"/rooms/{room['id']}", json={"number": "101", "floor": 0})

    assert_fields(response.json(), number="101", floor=0)


@pytest.mark.parametrize("changes", [{"number": "111"}, {"floor": 0}])
def test_update_room_keeps_omitted_fields(manager_client, room, changes):
    expected_fields = {"number": room["number"], "floor": room["floor"]} | changes

    response = manager_client.patch(f"/rooms/{room['id']}", json=changes)

    assert_fields(response.json(), **expected_fields)


def test_update_room_rejects_the_number_of_another_room(manager_client, property_, room):
    create_room(manager_client, property_, number="102")

    response = manager_client.patch(f"/rooms/{room['id']}", json={"number": "102"})

    assert_error(response, "duplicate_room_number")


def test_removed_room_is_not_listed(manager_client, room):
    assert manager_client.delete(f"/rooms/{room['id']}").status_code == 204
    assert list_items(manager_client, "/rooms") == []


def test_number_of_a_removed_room_can_be_reused(manager_client, property_, room):
    manager_client.delete(f"/rooms/{room['id']}")

    assert post_room(manager_client, property_, number=room["number"]).status_code == 201


@pytest.mark.usefixtures("booking")
def test_room_with_a_booking_cannot_be_removed(manager_client, room):
    assert_error(manager_client.delete(f"/rooms/{room['id']}"), "room_in_use")
