import pytest

from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    get_json,
    list_items,
    parse_response,
)
from tests.support.inventory import create_room
from tests.support.tasks import (
    complete_task,
    create_task,
    get_latest_task,
    get_task,
    list_series_tasks,
    post_completion,
)
from tests.support.tickets import create_ticket


def delete_series(client, task, scope):
    response = client.delete(f"/task-series/{task['seriesId']}", params={"scope": scope})
    assert response.status_code == 204, response.text


def list_series_statuses(client, task):
    return [item["status"] for item in list_series_tasks(client, task)]


def remove_member(owner_client, member_client):
    memberships = list_items(owner_client, "/memberships")
    (membership,) = [item for item in memberships if item["userId"] == str(member_client.user.id)]
    assert owner_client.delete(f"/memberships/{membership['id']}").is_success


def test_deleting_future_tasks_keeps_the_finished_ones(owner_client, daily_task):
    complete_task(owner_client, daily_task)

    delete_series(owner_client, daily_task, "future")

    assert list_series_statuses(owner_client, daily_task) == ["done"]


def test_deleting_future_tasks_makes_the_task_of_today_the_last(owner_client, daily_task):
    delete_series(owner_client, daily_task, "future")

    complete_task(owner_client, daily_task)

    assert list_series_statuses(owner_client, daily_task) == ["done"]


def test_deleting_the_whole_series_removes_finished_tasks_too(owner_client, daily_task):
    complete_task(owner_client, daily_task)

    delete_series(owner_client, daily_task, "all")

    assert list_series_tasks(owner_client, daily_task) == []


def test_completion_during_deletion_leaves_no_future_task(owner_client, staff_client, daily_task):
    call_concurrently(
        [
            lambda: post_completion(staff_client, daily_task),
            lambda: delete_series(owner_client, daily_task, "future"),
        ]
    )

    assert list_series_statuses(owner_client, daily_task) == ["done"]


def test_single_task_can_be_deleted(owner_client, property_):
    task = create_task(owner_client, property_)

    owner_client.delete(f"/tasks/{task['id']}")

    assert list_items(owner_client, "/tasks") == []


def test_repeating_task_cannot_be_deleted_alone(owner_client, daily_task):
    assert_error(owner_client.delete(f"/tasks/{daily_task['id']}"), "task_repeats")


def test_removing_a_room_cancels_its_open_tasks(owner_client, room, daily_task):
    complete_task(owner_client, daily_task)

    owner_client.delete(f"/rooms/{room['id']}")

    assert list_series_statuses(owner_client, daily_task) == ["done"]


@pytest.fixture
def moved_task(owner_client, property_, daily_task):
    """`daily_task` moved to room 102, while its series stays in room 101."""
    payload = {"roomId": create_room(owner_client, property_, number="102")["id"]}
    return parse_response(owner_client.patch(f"/tasks/{daily_task['id']}", json=payload))


def test_removing_the_room_of_a_series_makes_its_moved_task_the_last(
    owner_client, room, moved_task
):
    owner_client.delete(f"/rooms/{room['id']}")

    complete_task(owner_client, moved_task)

    assert list_series_statuses(owner_client, moved_task) == ["done"]


def test_removing_the_room_of_a_moved_task_returns_it_to_its_series(owner_client, moved_task):
    owner_client.delete(f"/rooms/{moved_task['roomId']}")

    assert_fields(get_task(owner_client, moved_task), roomNumber="101", recurrence="daily")


def test_removing_an_asset_cancels_its_open_tasks(owner_client, property_, asset):
    create_task(owner_client, property_, assetId=asset["id"], recurrence="monthly")

    owner_client.delete(f"/assets/{asset['id']}")

    assert list_items(owner_client, "/tasks") == []


def test_removing_a_member_unassigns_only_open_tasks(owner_client, staff_client, daily_task):
    complete_task(staff_client, daily_task)

    remove_member(owner_client, staff_client)

    names = [task["assigneeName"] for task in list_series_tasks(owner_client, daily_task)]
    assert names == [None, "Suresh"]


def test_removing_a_member_unassigns_their_open_tickets(owner_client, staff_client, property_):
    ticket = create_ticket(owner_client, property_, assigneeId=str(staff_client.user.id))

    remove_member(owner_client, staff_client)

    assert get_json(owner_client, f"/tickets/{ticket['id']}")["assigneeId"] is None


def test_repeats_do_not_return_to_a_removed_member(owner_client, staff_client, daily_task):
    remove_member(owner_client, staff_client)

    complete_task(owner_client, daily_task)

    assert get_latest_task(owner_client, daily_task)["assigneeId"] is None


def test_completion_during_member_removal_leaves_the_next_task_unassigned(
    owner_client, manager_client, staff_client, daily_task
):
    call_concurrently(
        [
            lambda: complete_task(manager_client, daily_task),
            lambda: remove_member(owner_client, staff_client),
        ]
    )

    assert get_latest_task(owner_client, daily_task)["assigneeId"] is None
