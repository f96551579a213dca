import pytest

from tests.support.billing import list_dues, record_payment
from tests.support.bookings import create_booking
from tests.support.http import assert_fields, get_json
from tests.support.inventory import block_bed, create_room
from tests.support.properties import create_property


def test_beds_are_counted_by_status(manager_client, property_):
    beds = create_room(manager_client, property_, sharing=6)["beds"]
    create_booking(manager_client, beds[0])
    create_booking(manager_client, beds[1], checkInDate="2027-01-03")
    block_bed(manager_client, beds[2])
    manager_client.delete(f"/beds/{beds[3]['id']}")

    assert_fields(
        get_json(manager_client, "/dashboard"),
        bedCount=5,
        vacantBedCount=2,
        reservedBedCount=1,
        occupiedBedCount=1,
        blockedBedCount=1,
    )


def test_overdue_amount_spans_all_months(manager_client, bed):
    booking = create_booking(manager_client, bed, checkInDate="2026-12-10")
    advance_due, _december_due, january_due = list_dues(manager_client, booking)
    record_payment(manager_client, advance_due)
    record_payment(manager_client, january_due)

    assert_fields(
        get_json(manager_client, "/dashboard"),
        overdueAmount="9000.00",
        monthBilledAmount="9000.00",
        monthPaidAmount="9000.00",
    )


@pytest.mark.usefixtures("room")
def test_property_id_narrows_the_totals(owner_client, property_):
    create_room(owner_client, create_property(owner_client, name="Birch Lodge"), sharing=3)

    assert get_json(owner_client, "/dashboard")["vacantBedCount"] == 5
    assert get_json(owner_client, "/dashboard", propertyId=property_["id"])["vacantBedCount"] == 2
