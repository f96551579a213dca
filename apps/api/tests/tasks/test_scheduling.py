import pytest
from sqlalchemy import func, select

from roostdesk.models import Notification
from tests.support.http import assert_error, assert_fields, list_items, parse_response
from tests.support.inventory import create_room
from tests.support.properties import create_property
from tests.support.tasks import complete_task, create_task, post_task, post_task_batch


def count_notifications(resources, client):
    with resources.session_factory() as session:
        return session.scalar(select(func.count()).where(Notification.user_id == client.user.id))


@pytest.fixture
def foreign_room(owner_client):
    return create_room(owner_client, create_property(owner_client, name="Lakeview"))


def test_single_task_has_no_series(owner_client, property_, room):
    task = create_task(owner_client, property_, roomId=room["id"])

    assert_fields(task, status="scheduled", roomNumber="101", seriesId=None, assigneeId=None)


def test_batch_creates_one_series_for_each_of_50_rooms(owner_client, property_):
    rooms = [create_room(owner_client, property_, number=str(number)) for number in range(1, 51)]

    response = post_task_batch(owner_client, property_, rooms, recurrence="daily")

    tasks = parse_response(response, 201)["items"]
    assert [task["roomId"] for task in tasks] == [room["id"] for room in rooms]
    assert len({task["seriesId"] for task in tasks}) == 50


def test_batch_ignores_a_repeated_room(owner_client, property_, room):
    response = post_task_batch(owner_client, property_, [room, room])

    assert len(parse_response(response, 201)["items"]) == 1


def test_batch_with_a_foreign_room_saves_nothing(owner_client, property_, room, foreign_room):
    response = post_task_batch(owner_client, property_, [room, foreign_room])

    assert parse_response(response, 422)["fieldName"] == "roomIds"
    assert list_items(owner_client, "/tasks") == []


def test_room_must_belong_to_the_property(owner_client, property_, foreign_room):
    response = post_task(owner_client, property_, roomId=foreign_room["id"])

    assert parse_response(response, 422)["fieldName"] == "roomId"


def test_assignee_must_be_a_member(owner_client, other_owner_client, property_):
    response = post_task(owner_client, property_, assigneeId=str(other_owner_client.user.id))

    assert parse_response(response, 422)["fieldName"] == "assigneeId"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("type", " ", "required"),
        ("type", "x" * 81, "text_too_long"),
        ("dueDate", "9999-12-31", "invalid_date"),
        ("recurrence", "yearly", "invalid_value"),
    ],
)
def test_create_rejects_bad_input(owner_client, property_, field_name, value, expected_code):
    response = post_task(owner_client, property_, **{field_name: value})

    assert_error(response, expected_code, field_name=field_name)


def test_batch_notifies_the_assignee_once(resources, owner_client, staff_client, property_, room):
    rooms = [room, create_room(owner_client, property_, number="102")]

    post_task_batch(owner_client, property_, rooms, assigneeId=str(staff_client.user.id))

    assert count_notifications(resources, staff_client) == 1


def test_automatic_repeat_adds_no_notification(resources, owner_client, staff_client, daily_task):
    initial_count = count_notifications(resources, staff_client)

    complete_task(owner_client, daily_task)

    assert count_notifications(resources, staff_client) == initial_count


def test_reassigning_notifies_the_new_assignee(resources, owner_client, manager_client, daily_task):
    payload = {"assigneeId": str(manager_client.user.id)}

    owner_client.patch(f"/tasks/{daily_task['id']}", json=payload)

    assert count_notifications(resources, manager_client) == 1
