from datetime import date

import pytest
from dateutil.relativedelta import relativedelta
from hypothesis import given, strategies

from roostdesk.models import Recurrence
from roostdesk.modules.tasks.recurrence import calculate_next_date
from tests.support.clock import set_today
from tests.support.http import assert_fields, call_concurrently
from tests.support.tasks import (
    complete_task,
    create_task,
    get_latest_task,
    list_series_tasks,
    post_completion,
    skip_task,
)

STEP_BY_RECURRENCE = {
    Recurrence.DAILY: relativedelta(days=1),
    Recurrence.WEEKLY: relativedelta(weeks=1),
    Recurrence.MONTHLY: relativedelta(months=1),
}


@given(
    start_date=strategies.dates(date(2020, 1, 1), date(2040, 1, 1)),
    recurrence=strategies.sampled_from(list(STEP_BY_RECURRENCE)),
    index=strategies.integers(0, 100),
    data=strategies.data(),
)
def test_every_day_between_two_series_dates_leads_to_the_later_one(
    start_date, recurrence, index, data
):
    step = STEP_BY_RECURRENCE[recurrence]
    expected_date = start_date + step * (index + 1)
    after = data.draw(
        strategies.dates(start_date + step * index, expected_date - relativedelta(days=1))
    )

    assert calculate_next_date(start_date, recurrence, after=after) == expected_date


def test_completing_daily_task_creates_the_same_task_for_tomorrow(staff_client, daily_task):
    complete_task(staff_client, daily_task, note="Fan cleaned too")

    assert_fields(
        get_latest_task(staff_client, daily_task),
        dueDate="2027-01-21",
        status="scheduled",
        type="Cleaning",
        roomNumber="101",
        assigneeName="Suresh",
        note=None,
    )


@pytest.mark.parametrize(
    ("finish_task", "recurrence", "due_date", "today", "expected_date"),
    [
        (complete_task, "weekly", "2027-01-04", "2027-01-07", "2027-01-11"),
        (complete_task, "weekly", "2027-01-04", "2027-01-11", "2027-01-18"),
        (complete_task, "weekly", "2027-01-04", "2027-01-02", "2027-01-11"),
        (complete_task, "daily", "2027-01-04", "2027-01-07", "2027-01-08"),
        (skip_task, "daily", "2027-01-04", "2027-01-07", "2027-01-07"),
        (skip_task, "daily", "2027-01-07", "2027-01-07", "2027-01-08"),
        (skip_task, "weekly", "2027-01-04", "2027-01-12", "2027-01-18"),
    ],
)
def test_next_due_date(
    clock, owner_client, property_, finish_task, recurrence, due_date, today, expected_date
):
    set_today(clock, today)
    task = create_task(owner_client, property_, recurrence=recurrence, dueDate=due_date)

    finish_task(owner_client, task)

    assert get_latest_task(owner_client, task)["dueDate"] == expected_date


def test_monthly_series_returns_to_its_day_after_a_short_month(clock, owner_client, property_):
    task = create_task(owner_client, property_, recurrence="monthly", dueDate="2027-01-31")

    complete_task(owner_client, task)
    complete_task(owner_client, get_latest_task(owner_client, task))

    due_dates = [item["dueDate"] for item in list_series_tasks(owner_client, task)]
    assert due_dates == ["2027-03-31", "2027-02-28", "2027-01-31"]


def test_offline_completion_counts_from_its_own_day_in_india(clock, staff_client, daily_task):
    set_today(clock, "2027-01-23")

    complete_task(staff_client, daily_task, completedAt="2027-01-20T19:00:00Z")

    assert get_latest_task(staff_client, daily_task)["dueDate"] == "2027-01-22"


def test_simultaneous_completions_create_one_next_task(staff_client, manager_client, daily_task):
    responses = call_concurrently(
        [
            lambda: post_completion(staff_client, daily_task),
            lambda: post_completion(manager_client, daily_task),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
    statuses = [task["status"] for task in list_series_tasks(manager_client, daily_task)]
    assert statuses == ["scheduled", "done"]
