from functools import partial
from uuid import uuid4

from roostdesk.models import Notification, Visit
from tests.support.database import count_records
from tests.support.http import assert_error, assert_fields, call_concurrently, list_items
from tests.support.visits import post_visit_request, request_visit


def test_visit_request_starts_requested(visit):
    assert_fields(visit, status="requested", source="online", propertyName="Maple House")


def test_visit_request_notifies_the_managers(manager_client, visit):
    [notification] = list_items(manager_client, "/notifications")

    assert_fields(notification, kind="visit_requested", recordId=visit["id"])


def test_delayed_request_for_a_past_time_is_kept(marketplace_client, property_):
    response = post_visit_request(marketplace_client, property_, scheduledAt="2027-01-19T11:00:00Z")

    assert response.status_code == 201


def test_repeated_external_id_returns_the_first_visit(marketplace_client, property_, visit):
    repeated_visit = request_visit(
        marketplace_client, property_, externalId=visit["externalId"], visitorName="Faisal"
    )

    assert repeated_visit == visit


def test_simultaneous_repeats_save_and_notify_once(marketplace_client, resources, property_):
    send_request = partial(request_visit, marketplace_client, property_, externalId="visit-1")

    call_concurrently([send_request] * 3)

    assert count_records(resources, Visit) == 1
    assert count_records(resources, Notification) == 1


def test_request_for_an_unknown_property_is_not_found(marketplace_client):
    response = post_visit_request(marketplace_client, {"id": str(uuid4())})

    assert_error(response, "not_found", status=404)
