import pytest

from tests.support.clock import TODAY, set_today
from tests.support.http import assert_fields, get_json, list_items
from tests.support.tasks import complete_task, create_task, skip_task

pytestmark = pytest.mark.usefixtures("clock")


def list_types(client, path, **params):
    """Read one row per page, so that every call also exercises the cursor."""
    return [task["type"] for task in list_items(client, path, limit=1, **params)]


@pytest.fixture
def mixed_tasks(clock, owner_client, staff_client, property_):
    """One task in each relation to today. Each `type` names that relation."""

    def add_task(type_, due_date, **overrides):
        return create_task(owner_client, property_, type=type_, dueDate=due_date, **overrides)

    set_today(clock, "2027-01-17")
    complete_task(owner_client, add_task("done earlier", "2027-01-17"))
    set_today(clock, TODAY)
    complete_task(owner_client, add_task("done late", "2027-01-18"))
    add_task("overdue", "2027-01-19", module="maintenance")
    add_task("due", TODAY, assigneeId=str(staff_client.user.id))
    add_task("upcoming", "2027-01-21")


@pytest.mark.parametrize(
    ("params", "expected_types"),
    [
        ({}, ["upcoming", "due", "overdue", "done late", "done earlier"]),
        ({"isCurrent": True}, ["overdue", "due", "upcoming", "done late"]),
        ({"status": ["scheduled", "started"]}, ["overdue", "due", "upcoming"]),
        ({"status": ["done", "skipped"]}, ["done late", "done earlier"]),
        ({"module": "maintenance"}, ["overdue"]),
        ({"status": "scheduled", "isUnassigned": True}, ["overdue", "upcoming"]),
    ],
)
def test_list_filters_and_orders_tasks(owner_client, mixed_tasks, params, expected_types):
    assert list_types(owner_client, "/tasks", **params) == expected_types


def test_list_filters_by_assignee(owner_client, staff_client, mixed_tasks):
    assert list_types(owner_client, "/tasks", assigneeId=str(staff_client.user.id)) == ["due"]


def test_staff_list_only_their_own_tasks(staff_client, mixed_tasks):
    assert list_types(staff_client, "/tasks") == ["due"]


@pytest.mark.parametrize(
    ("day", "expected_types"),
    [
        ("2027-01-17", ["done earlier"]),
        (TODAY, ["overdue", "due", "done late"]),
        ("2027-01-21", ["upcoming"]),
    ],
)
def test_calendar_lists_the_tasks_of_a_day(owner_client, mixed_tasks, day, expected_types):
    assert list_types(owner_client, "/task-calendar/tasks", day=day) == expected_types


@pytest.mark.parametrize(
    ("day", "expected_types"),
    [
        (TODAY, []),
        ("2027-01-21", ["daily"]),
        ("2027-01-27", ["daily", "weekly"]),
        ("2027-02-20", ["daily", "monthly"]),
    ],
)
def test_future_day_lists_the_repeats_that_fall_on_it(owner_client, property_, day, expected_types):
    for recurrence in ("none", "daily", "weekly", "monthly"):
        create_task(owner_client, property_, type=recurrence, recurrence=recurrence)

    assert sorted(list_types(owner_client, "/task-calendar/repeats", day=day)) == expected_types


def test_existing_task_is_not_listed_as_a_repeat(owner_client, daily_task):
    complete_task(owner_client, daily_task)

    assert list_types(owner_client, "/task-calendar/repeats", day="2027-01-21") == []


def test_repeat_refers_to_the_open_task_of_its_series(owner_client, daily_task):
    (repeat,) = list_items(owner_client, "/task-calendar/repeats", day="2027-01-25")

    assert_fields(repeat, openTaskId=daily_task["id"], dueDate="2027-01-25", roomNumber="101")


def test_progress_counts_a_day_by_assignee(owner_client, mixed_tasks, daily_task):
    skip_task(owner_client, daily_task)

    assigned, unassigned = get_json(owner_client, "/task-calendar/progress", day=TODAY)["items"]

    assert_fields(assigned, assigneeName="Suresh", openCount=1, doneCount=0, skippedCount=1)
    assert_fields(unassigned, assigneeName=None, openCount=1, doneCount=1, skippedCount=0)


def test_dashboard_counts_the_open_tasks_in_the_calendar_of_today(owner_client, mixed_tasks):
    assert_fields(
        get_json(owner_client, "/dashboard"),
        housekeepingTaskCount=1,
        overdueHousekeepingTaskCount=0,
        maintenanceTaskCount=1,
        overdueMaintenanceTaskCount=1,
    )


@pytest.mark.parametrize(
    ("client_name", "expected_count"), [("owner_client", 2), ("staff_client", 1)]
)
def test_property_counts_the_pending_tasks_that_the_caller_sees(
    request, mixed_tasks, client_name, expected_count
):
    (property_,) = list_items(request.getfixturevalue(client_name), "/properties")

    assert property_["openTaskCount"] == expected_count


def test_staff_cannot_list_a_series_without_a_task_of_theirs(
    clock, owner_client, staff_client, property_
):
    task = create_task(owner_client, property_, recurrence="daily")

    response = staff_client.get("/tasks", params={"seriesId": task["seriesId"]})

    assert response.status_code == 403
