import pytest

from tests.support.billing import list_dues
from tests.support.bookings import create_booking, post_booking
from tests.support.corrections import cancel_booking, post_swap, post_transfer
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    list_items,
    parse_response,
)
from tests.support.inventory import block_bed, create_room, get_bed
from tests.support.properties import create_property


@pytest.fixture
def second_booking(owner_client, second_bed):
    return create_booking(owner_client, second_bed, tenantName="Dev Patel")


@pytest.fixture
def other_property_bed(owner_client):
    return create_room(owner_client, create_property(owner_client, name="Birch Lodge"))["beds"][0]


def test_transfer_frees_one_bed_and_takes_the_other(
    manager_client, active_booking, bed, second_bed
):
    parse_response(post_transfer(manager_client, active_booking, second_bed))

    assert_fields(get_bed(manager_client, bed), status="vacant", bookingId=None)
    assert_fields(
        get_bed(manager_client, second_bed), status="occupied", bookingId=active_booking["id"]
    )


def test_transfer_changes_no_due(manager_client, active_booking, second_bed):
    expected_dues = list_dues(manager_client, active_booking)

    parse_response(post_transfer(manager_client, active_booking, second_bed))

    assert list_dues(manager_client, active_booking) == expected_dues


def test_history_names_both_beds_of_a_transfer(manager_client, booking, second_bed):
    post_transfer(manager_client, booking, second_bed)

    event = list_items(manager_client, f"/bookings/{booking['id']}/history")[0]

    assert_fields(event["details"], roomNumber="101", previousBedLabel="A", bedLabel="B")


def test_transfer_rejects_a_bed_that_is_not_vacant(manager_client, booking, second_bed):
    block_bed(manager_client, second_bed)

    assert_error(post_transfer(manager_client, booking, second_bed), "bed_not_available")


def test_transfer_rejects_a_bed_of_another_property(owner_client, booking, other_property_bed):
    assert_error(post_transfer(owner_client, booking, other_property_bed), "bed_in_other_property")


def test_transfer_rejects_an_ended_booking(owner_client, booking, second_bed):
    cancel_booking(owner_client, booking)

    assert_error(post_transfer(owner_client, booking, second_bed), "booking_ended")


def test_simultaneous_transfer_and_booking_take_a_bed_once(owner_client, booking, second_bed):
    responses = call_concurrently(
        [
            lambda: post_transfer(owner_client, booking, second_bed),
            lambda: post_booking(owner_client, second_bed),
        ]
    )

    [refusal] = [response for response in responses if response.is_error]
    assert_error(refusal, "bed_not_available")


def test_swap_exchanges_tenants_and_bed_statuses(
    manager_client, active_booking, second_booking, bed, second_bed
):
    parse_response(post_swap(manager_client, active_booking, second_booking))

    assert_fields(get_bed(manager_client, bed), status="reserved", tenantName="Dev Patel")
    assert_fields(get_bed(manager_client, second_bed), status="occupied", tenantName="Rohan Iyer")


def test_simultaneous_opposite_swaps_do_not_deadlock(owner_client, booking, second_booking):
    responses = call_concurrently(
        [
            lambda: post_swap(owner_client, booking, second_booking),
            lambda: post_swap(owner_client, second_booking, booking),
        ]
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_swap_rejects_the_same_booking(owner_client, booking):
    assert_error(post_swap(owner_client, booking, booking), "swap_with_same_booking")


def test_swap_rejects_a_booking_of_another_property(owner_client, booking, other_property_bed):
    other_booking = create_booking(owner_client, other_property_bed)

    assert_error(post_swap(owner_client, booking, other_booking), "bed_in_other_property")
