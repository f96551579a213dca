import pytest

from tests.support.clock import TODAY
from tests.support.http import assert_error, assert_fields, parse_response
from tests.support.tasks import complete_task, create_task, get_latest_task, get_task

pytestmark = pytest.mark.usefixtures("clock")


def patch_task(client, task, **changes):
    return client.patch(f"/tasks/{task['id']}", json=changes)


def patch_series(client, task, **changes):
    return client.patch(f"/task-series/{task['seriesId']}", json=changes)


def advance_series(client, task):
    """Complete the open task in the series of `task`, and return the next one."""
    complete_task(client, get_latest_task(client, task))
    return get_latest_task(client, task)


def test_omitted_fields_keep_their_values(owner_client, daily_task):
    task = parse_response(patch_task(owner_client, daily_task, type="Mopping"))

    assert_fields(task, type="Mopping", assigneeName="Suresh", roomNumber="101", dueDate=TODAY)


def test_null_clears_the_assignee(owner_client, daily_task):
    task = parse_response(patch_task(owner_client, daily_task, assigneeId=None))

    assert task["assigneeId"] is None


@pytest.mark.parametrize(
    ("send_patch", "expected_next_name"), [(patch_task, "Suresh"), (patch_series, "Meera")]
)
def test_new_assignee_reaches_later_tasks_only_through_the_series(
    manager_client, daily_task, send_patch, expected_next_name
):
    response = send_patch(manager_client, daily_task, assigneeId=str(manager_client.user.id))

    assert parse_response(response)["assigneeName"] == "Meera"
    assert advance_series(manager_client, daily_task)["assigneeName"] == expected_next_name


@pytest.mark.parametrize(
    ("send_patch", "due_date", "expected_next_date"),
    [
        (patch_task, "2027-01-25", "2027-02-03"),
        (patch_task, "2027-01-29", "2027-02-03"),
        (patch_series, "2027-01-25", "2027-02-01"),
    ],
)
def test_new_date_shifts_later_tasks_only_through_the_series(
    owner_client, property_, send_patch, due_date, expected_next_date
):
    task = create_task(owner_client, property_, recurrence="weekly", dueDate="2027-01-27")

    parse_response(send_patch(owner_client, task, dueDate=due_date))

    assert advance_series(owner_client, task)["dueDate"] == expected_next_date


def test_editing_monthly_series_in_february_keeps_its_day(owner_client, property_):
    task = create_task(owner_client, property_, recurrence="monthly", dueDate="2027-01-31")
    advance_series(owner_client, task)

    patch_series(owner_client, task, type="Audit", dueDate="2027-02-28", recurrence="monthly")

    assert_fields(advance_series(owner_client, task), type="Audit", dueDate="2027-03-31")


def test_editing_a_series_leaves_finished_tasks_unchanged(owner_client, daily_task):
    complete_task(owner_client, daily_task)

    parse_response(patch_series(owner_client, daily_task, type="Mopping"))

    assert get_task(owner_client, daily_task)["type"] == "Cleaning"


def test_series_takes_a_new_recurrence(owner_client, daily_task):
    patch_series(owner_client, daily_task, recurrence="weekly")

    assert advance_series(owner_client, daily_task)["dueDate"] == "2027-01-27"


def test_single_task_can_start_repeating(owner_client, property_):
    single_task = create_task(owner_client, property_)

    task = parse_response(patch_task(owner_client, single_task, recurrence="weekly"))

    assert advance_series(owner_client, task)["dueDate"] == "2027-01-27"


def test_one_task_cannot_change_the_recurrence_of_its_series(owner_client, daily_task):
    response = patch_task(owner_client, daily_task, recurrence="weekly")

    assert_error(response, "recurrence_belongs_to_series")


@pytest.mark.parametrize("send_patch", [patch_task, patch_series])
def test_task_cannot_move_onto_a_date_that_its_series_has_used(
    owner_client, daily_task, send_patch
):
    next_task = advance_series(owner_client, daily_task)

    response = send_patch(owner_client, next_task, dueDate=TODAY)

    assert_error(response, "task_date_too_early", field_name="dueDate")


@pytest.mark.parametrize("send_patch", [patch_task, patch_series])
def test_new_assignee_must_be_a_member(owner_client, other_owner_client, daily_task, send_patch):
    response = send_patch(owner_client, daily_task, assigneeId=str(other_owner_client.user.id))

    assert parse_response(response, 422)["fieldName"] == "assigneeId"


def test_finished_task_cannot_be_edited(owner_client, daily_task):
    complete_task(owner_client, daily_task)

    assert_error(patch_task(owner_client, daily_task, type="Mopping"), "task_already_done")


def test_ended_series_cannot_be_edited(owner_client, daily_task):
    patch_series(owner_client, daily_task, recurrence="none")
    complete_task(owner_client, daily_task)

    assert_error(patch_series(owner_client, daily_task, type="Mopping"), "task_series_ended")
