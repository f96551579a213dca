from datetime import datetime

import pytest

from roostdesk.core.clock import get_now
from roostdesk.models import Role, User
from tests.support.clock import set_today
from tests.support.database import update_record
from tests.support.http import assert_error, assert_fields, list_items, parse_response
from tests.support.photos import upload_photo
from tests.support.tasks import complete_task, create_task, get_task, post_completion, skip_task


def test_starting_a_started_task_succeeds(staff_client, daily_task):
    path = f"/tasks/{daily_task['id']}/start"
    staff_client.post(path)

    assert parse_response(staff_client.post(path))["status"] == "started"


def test_scheduled_task_can_go_straight_to_done(staff_client, daily_task):
    task = complete_task(staff_client, daily_task, note=" Fan cleaned too ")

    assert_fields(task, status="done", note="Fan cleaned too", completedByName="Suresh")


def test_completing_a_single_task_creates_no_other(owner_client, property_):
    complete_task(owner_client, create_task(owner_client, property_))

    assert [task["status"] for task in list_items(owner_client, "/tasks")] == ["done"]


def test_skip_records_its_reason(staff_client, daily_task):
    assert_fields(skip_task(staff_client, daily_task), status="skipped", skipReason="Room locked")


def test_skip_requires_a_reason(staff_client, daily_task):
    response = staff_client.post(f"/tasks/{daily_task['id']}/skip", json={"reason": " "})

    assert_error(response, "required", field_name="reason")


@pytest.mark.parametrize("action", ["start", "complete", "skip"])
@pytest.mark.parametrize(
    ("finish_task", "expected_code"),
    [(complete_task, "task_already_done"), (skip_task, "task_already_skipped")],
)
def test_finished_task_rejects_status_change(
    staff_client, daily_task, action, finish_task, expected_code
):
    finish_task(staff_client, daily_task)

    response = staff_client.post(f"/tasks/{daily_task['id']}/{action}", json={"reason": "Locked"})

    assert_error(response, expected_code)


def test_completion_keeps_the_time_of_the_phone(staff_client, daily_task):
    completed_at = "2027-01-20T09:12:00+05:30"

    task = complete_task(staff_client, daily_task, completedAt=completed_at)

    assert datetime.fromisoformat(task["completedAt"]) == datetime.fromisoformat(completed_at)


def test_completion_time_is_capped_at_the_time_of_the_server(staff_client, daily_task):
    task = complete_task(staff_client, daily_task, completedAt="2027-03-01T09:00:00+05:30")

    assert datetime.fromisoformat(task["completedAt"]) <= get_now()


@pytest.mark.parametrize(
    ("payload", "expected_code"),
    [
        ({"completedAt": "0001-01-01T00:00:00+23:00"}, "invalid_date"),
        ({"note": "x" * 1001}, "text_too_long"),
    ],
)
def test_completion_rejects_bad_input(staff_client, daily_task, payload, expected_code):
    assert_error(post_completion(staff_client, daily_task, **payload), expected_code)


@pytest.mark.parametrize(("today", "expected"), [("2027-01-20", False), ("2027-01-21", True)])
def test_open_task_is_overdue_after_its_day(clock, staff_client, daily_task, today, expected):
    set_today(clock, today)

    assert get_task(staff_client, daily_task)["isOverdue"] is expected


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("POST", "/start"), ("POST", "/complete"), ("POST", "/skip")],
)
def test_staff_cannot_access_the_task_of_a_colleague(
    create_member_client, daily_task, method, suffix
):
    colleague_client = create_member_client("Ramesh", Role.STAFF)

    response = colleague_client.request(
        method, f"/tasks/{daily_task['id']}{suffix}", json={"reason": "Locked"}
    )

    assert_error(response, "forbidden", status=403)


def test_photo_is_served_only_to_those_who_see_its_task(
    manager_client, staff_client, create_member_client, property_, daily_task
):
    photo = upload_photo(manager_client, property_)

    photo_url = complete_task(manager_client, daily_task, photoId=photo["id"])["photoUrl"]

    assert staff_client.get(photo_url).status_code == 200
    assert create_member_client("Ramesh", Role.STAFF).get(photo_url).status_code == 403


def test_completion_by_a_user_without_a_name_shows_their_email(staff_client, resources, daily_task):
    update_record(resources, User, staff_client.user.id, name=None)

    assert complete_task(staff_client, daily_task)["completedByName"] == "suresh@example.com"
