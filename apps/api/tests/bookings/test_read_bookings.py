import pytest

from tests.support.billing import create_charge, record_payment
from tests.support.bookings import create_booking, get_booking, patch_booking
from tests.support.http import assert_fields, list_items


def list_history(client, booking):
    return list_items(client, f"/bookings/{booking['id']}/history", limit=2)


def test_booking_names_its_property_room_and_bed(booking):
    assert_fields(booking, propertyName="Maple House", roomNumber="101", bedLabel="A")


def test_advance_held_is_the_advance_paid(manager_client, booking, advance_due):
    record_payment(manager_client, advance_due, amount="5000")

    assert get_booking(manager_client, booking)["advanceHeld"] == "5000.00"


@pytest.mark.usefixtures("active_booking")
@pytest.mark.parametrize(
    ("filters", "expected_statuses"),
    [
        ({"status": "active"}, ["active"]),
        ({"status": ["active", "reserved"]}, ["reserved", "active"]),
        ({"status": ["exited", "reserved"]}, ["reserved"]),
        ({"source": "offline"}, ["reserved", "active"]),
        ({"source": "online"}, []),
    ],
)
def test_list_applies_filters(manager_client, second_bed, filters, expected_statuses):
    create_booking(manager_client, second_bed)

    bookings = list_items(manager_client, "/bookings", **filters)

    assert [booking["status"] for booking in bookings] == expected_statuses


def test_history_lists_each_change_with_its_actor(manager_client, booking, rent_due):
    manager_client.post(f"/bookings/{booking['id']}/check-in")
    record_payment(manager_client, rent_due)
    create_charge(manager_client, booking)

    history = list_history(manager_client, booking)

    assert [(event["action"], event["actorName"]) for event in history] == [
        ("charge_added", "Meera"),
        ("payment_recorded", "Meera"),
        ("booking_checked_in", "Meera"),
        ("booking_created", "Asha"),
    ]


def test_history_keeps_the_previous_value_of_an_edited_field(manager_client, booking):
    patch_booking(manager_client, booking, rent="9500", advance="9000")

    event = list_history(manager_client, booking)[0]

    assert event["details"] == {"rent": "9500.00", "previousRent": "9000.00"}
