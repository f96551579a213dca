from functools import partial

import pytest

from roostdesk.models import Bed, BedStatus, Booking, BookingStatus, Payment
from tests.support.billing import record_payment
from tests.support.bookings import post_booking
from tests.support.database import count_records, update_record
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    get_json,
    list_items,
    parse_response,
)


def post_transfer(client, property_, new_owner_client):
    payload = {"userId": str(new_owner_client.user.id)}
    return client.post(f"/properties/{property_['id']}/transfer-ownership", json=payload)


def delete_property(client, property_):
    return client.delete(f"/properties/{property_['id']}")


def test_transfer_makes_the_member_the_owner(owner_client, manager_client, property_):
    post_transfer(owner_client, property_, manager_client)

    transferred_property = get_json(manager_client, f"/properties/{property_['id']}")
    assert_fields(transferred_property, role="owner", ownerId=str(manager_client.user.id))


def test_transfer_makes_the_previous_owner_a_head(owner_client, manager_client, property_):
    assert parse_response(post_transfer(owner_client, property_, manager_client))["role"] == "head"


@pytest.mark.parametrize("client_name", ["owner_client", "other_owner_client"])
def test_new_owner_must_be_another_member(request, owner_client, property_, client_name):
    response = post_transfer(owner_client, property_, request.getfixturevalue(client_name))

    assert_error(response, "new_owner_not_member", field_name="userId")


def test_one_of_two_simultaneous_transfers_is_forbidden(
    owner_client, head_client, manager_client, property_
):
    transfer_to = partial(post_transfer, owner_client, property_)

    responses = call_concurrently(
        [partial(transfer_to, head_client), partial(transfer_to, manager_client)]
    )

    assert {response.status_code for response in responses} == {200, 403}


def test_deleted_property_leaves_every_members_list(owner_client, manager_client, property_):
    delete_property(owner_client, property_)

    assert list_items(manager_client, "/properties") == []


def test_deletion_sends_the_beds_as_blocked(owner_client, marketplace, property_, room):
    delete_property(owner_client, property_)

    assert {marketplace.get_bed(bed["id"]).status for bed in room["beds"]} == {"blocked"}


@pytest.mark.parametrize("booking_name", ["booking", "active_booking"])
def test_current_booking_prevents_deletion(request, owner_client, property_, booking_name):
    request.getfixturevalue(booking_name)

    assert_error(delete_property(owner_client, property_), "property_in_use")


def test_deletion_keeps_the_payments(owner_client, resources, property_, booking, rent_due):
    record_payment(owner_client, rent_due)
    update_record(resources, Booking, booking["id"], status=BookingStatus.EXITED)
    update_record(resources, Bed, booking["bedId"], status=BedStatus.VACANT)

    assert delete_property(owner_client, property_).status_code == 204
    assert count_records(resources, Payment) == 1


def test_deletion_and_a_simultaneous_booking_do_not_both_succeed(owner_client, property_, bed):
    responses = call_concurrently(
        [
            partial(delete_property, owner_client, property_),
            partial(post_booking, owner_client, bed),
        ]
    )

    assert [response.status_code for response in responses] in ([204, 404], [422, 201])
