from functools import partial
from uuid import uuid4

import pytest

from roostdesk.models import Booking, Notification
from tests.support.billing import list_dues
from tests.support.bookings import post_booking
from tests.support.database import count_records
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    list_items,
    parse_response,
)
from tests.support.inventory import block_bed
from tests.support.marketplace import post_online_booking


@pytest.fixture
def online_booking(marketplace_client, bed):
    return parse_response(post_online_booking(marketplace_client, bed), 201)


@pytest.fixture
def blocked_bed(owner_client, bed):
    return block_bed(owner_client, bed)


def test_online_booking_reserves_its_bed(marketplace, bed, online_booking):
    assert_fields(online_booking, source="online", status="reserved")
    assert marketplace.get_bed(bed["id"]).status == "reserved"


def test_online_booking_opens_the_advance_and_rent_dues(owner_client, online_booking):
    dues = list_dues(owner_client, online_booking)

    assert [(due["kind"], due["balance"]) for due in dues] == [
        ("advance", "5000.00"),
        ("rent", "9000.00"),
    ]


def test_online_booking_notifies_the_managers(manager_client, online_booking):
    [notification] = list_items(manager_client, "/notifications")

    assert_fields(notification, kind="booking_received", recordId=online_booking["id"])


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"checkInDate": "2027-06-01"}, "check_in_too_late"),
        ({"tenantPhone": "12345"}, "invalid_phone_number"),
        ({"advance": "0"}, "amount_not_positive"),
    ],
)
def test_online_booking_follows_the_booking_rules(
    marketplace_client, bed, overrides, expected_code
):
    assert_error(post_online_booking(marketplace_client, bed, **overrides), expected_code)


def test_unknown_bed_is_not_found(marketplace_client):
    response = post_online_booking(marketplace_client, {"id": str(uuid4())})

    assert_error(response, "not_found", status=404)


def test_repeated_external_id_returns_the_first_booking(
    marketplace_client, second_bed, online_booking
):
    response = post_online_booking(marketplace_client, second_bed)

    assert parse_response(response, 201) == online_booking


def test_simultaneous_repeats_all_succeed_with_one_booking(marketplace_client, resources, bed):
    responses = call_concurrently([partial(post_online_booking, marketplace_client, bed)] * 3)

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert count_records(resources, Booking) == 1


def test_simultaneous_online_and_offline_bookings_save_one(
    marketplace_client, manager_client, resources, bed
):
    responses = call_concurrently(
        [
            partial(post_online_booking, marketplace_client, bed),
            partial(post_booking, manager_client, bed),
        ]
    )

    [refusal] = [response for response in responses if response.status_code != 201]
    assert_error(refusal, "bed_not_available")
    assert count_records(resources, Booking) == 1


def test_conflict_sends_the_bed_state_again(marketplace_client, marketplace, blocked_bed):
    marketplace.reset()

    response = post_online_booking(marketplace_client, blocked_bed)

    assert_error(response, "bed_not_available")
    assert marketplace.get_bed(blocked_bed["id"]).status == "blocked"


def test_removed_bed_is_a_conflict(marketplace_client, owner_client, bed):
    owner_client.delete(f"/beds/{bed['id']}")

    assert_error(post_online_booking(marketplace_client, bed), "bed_not_available")


def test_conflict_notifies_the_managers(marketplace_client, manager_client, blocked_bed):
    post_online_booking(marketplace_client, blocked_bed)

    [notification] = list_items(manager_client, "/notifications")
    assert_fields(notification, kind="booking_conflicted", recordId=blocked_bed["id"])


def test_repeated_conflict_notifies_once(marketplace_client, resources, blocked_bed):
    post_online_booking(marketplace_client, blocked_bed)
    post_online_booking(marketplace_client, blocked_bed)

    assert count_records(resources, Notification) == 1


def test_repeated_conflict_is_refused_after_the_bed_is_freed(
    marketplace_client, owner_client, blocked_bed
):
    post_online_booking(marketplace_client, blocked_bed)
    owner_client.post(f"/beds/{blocked_bed['id']}/unblock")

    assert_error(post_online_booking(marketplace_client, blocked_bed), "bed_not_available")
