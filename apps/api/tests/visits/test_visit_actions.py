from datetime import datetime
from functools import partial

import pytest

from tests.support.http import assert_error, assert_fields, call_concurrently
from tests.support.inventory import get_bed
from tests.support.visits import (
    TOMORROW_AT_11,
    create_walk_in,
    get_visit,
    post_visit_action,
    post_walk_in,
)

BODY_BY_ACTION = {
    "accept": {},
    "reschedule": {"scheduledAt": TOMORROW_AT_11},
    "close": {"outcome": "no_show"},
    "cancel": {},
}


def test_walk_in_starts_accepted_with_a_normalized_phone_number(manager_client, property_):
    visit = create_walk_in(manager_client, property_, visitorPhone="+91 90000-00001")

    assert_fields(visit, status="accepted", source="walkin", visitorPhone="9000000001")


def test_walk_in_may_be_timed_at_the_start_of_today_in_india(manager_client, property_):
    response = post_walk_in(manager_client, property_, scheduledAt="2027-01-19T18:30:00Z")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("scheduled_at", "expected_code"),
    [
        ("2027-01-19T18:29:00Z", "walk_in_before_today"),
        ("2027-01-21T11:00:00", "invalid_date"),
        ("9999-12-31T23:59:59-23:00", "invalid_date"),
    ],
)
def test_walk_in_rejects_an_invalid_time(manager_client, property_, scheduled_at, expected_code):
    response = post_walk_in(manager_client, property_, scheduledAt=scheduled_at)

    assert_error(response, expected_code, field_name="scheduledAt")


def test_accepted_visit_is_rescheduled_to_tomorrow(manager_client, visit):
    post_visit_action(manager_client, visit, "accept")

    result = post_visit_action(
        manager_client, visit, "reschedule", scheduledAt=TOMORROW_AT_11
    ).json()

    assert result["status"] == "accepted"
    assert datetime.fromisoformat(result["scheduledAt"]) == datetime.fromisoformat(TOMORROW_AT_11)


def test_accepting_twice_succeeds(manager_client, owner_client, visit):
    post_visit_action(manager_client, visit, "accept")

    assert post_visit_action(owner_client, visit, "accept").json()["status"] == "accepted"


def test_rescheduling_keeps_a_visit_requested(manager_client, visit):
    response = post_visit_action(manager_client, visit, "reschedule", scheduledAt=TOMORROW_AT_11)

    assert response.json()["status"] == "requested"


@pytest.mark.parametrize("scheduled_at", ["2027-01-19T11:00:00+05:30", "2027-01-20T11:59:00+05:30"])
def test_rescheduling_to_the_past_is_refused(manager_client, visit, scheduled_at):
    response = post_visit_action(manager_client, visit, "reschedule", scheduledAt=scheduled_at)

    assert_error(response, "visit_time_not_future", field_name="scheduledAt")
    assert get_visit(manager_client, visit) == visit


def test_closing_requires_an_outcome(manager_client, visit):
    response = post_visit_action(manager_client, visit, "close")

    assert_error(response, "required", field_name="outcome")


def test_converting_closes_the_visit_and_reserves_nothing(manager_client, visit, bed):
    response = post_visit_action(manager_client, visit, "close", outcome="converted")

    assert_fields(response.json(), status="closed", outcome="converted")
    assert get_bed(manager_client, bed)["status"] == "vacant"


def test_cancelled_visit_has_no_outcome(manager_client, visit):
    response = post_visit_action(manager_client, visit, "cancel")

    assert_fields(response.json(), status="cancelled", outcome=None)


@pytest.mark.parametrize("ending_action", ["close", "cancel"])
@pytest.mark.parametrize("action", BODY_BY_ACTION)
def test_ended_visit_refuses_every_action(manager_client, visit, ending_action, action):
    post_visit_action(manager_client, visit, ending_action, **BODY_BY_ACTION[ending_action])

    response = post_visit_action(manager_client, visit, action, **BODY_BY_ACTION[action])

    assert_error(response, "visit_ended")


def test_simultaneous_close_and_cancel_apply_one(manager_client, owner_client, visit):
    responses = call_concurrently(
        [
            partial(post_visit_action, manager_client, visit, "close", outcome="converted"),
            partial(post_visit_action, owner_client, visit, "cancel"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
