import pytest

from tests.support.clock import TODAY
from tests.support.http import get_json, list_items, parse_response


def build_task_payload(property_, **overrides):
    payload = {
        "propertyId": property_["id"],
        "module": "housekeeping",
        "type": "Cleaning",
        "dueDate": TODAY,
        "recurrence": "none",
    }
    return payload | overrides


def post_task(client, property_, **overrides):
    return client.post("/tasks", json=build_task_payload(property_, **overrides))


def create_task(client, property_, **overrides):
    return parse_response(post_task(client, property_, **overrides), 201)


def post_task_batch(client, property_, rooms, **overrides):
    payload = build_task_payload(property_, roomIds=[room["id"] for room in rooms], **overrides)
    return client.post("/tasks/batch", json=payload)


def get_task(client, task):
    return get_json(client, f"/tasks/{task['id']}")


def post_completion(client, task, **payload):
    return client.post(f"/tasks/{task['id']}/complete", json=payload)


def complete_task(client, task, **payload):
    return parse_response(post_completion(client, task, **payload))


def skip_task(client, task):
    return parse_response(client.post(f"/tasks/{task['id']}/skip", json={"reason": "Room locked"}))


def list_series_tasks(client, task):
    """Return the tasks in the series of `task`, latest first."""
    return list_items(client, "/tasks", seriesId=task["seriesId"])


def get_latest_task(client, task):
    return list_series_tasks(client, task)[0]


@pytest.fixture
def daily_task(clock, owner_client, staff_client, property_, room):
    """Daily cleaning of room 101, due today and assigned to the user of `staff_client`."""
    return create_task(
        owner_client,
        property_,
        roomId=room["id"],
        assigneeId=str(staff_client.user.id),
        recurrence="daily",
    )
