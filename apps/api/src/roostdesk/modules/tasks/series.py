"""Rules for series. A series is locked before any of its tasks."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.models import Recurrence, Task, TaskSeries
from roostdesk.models.task import TaskTemplate
from roostdesk.modules.tasks.recurrence import calculate_next_date

TEMPLATE_FIELD_NAMES = (
    "property_id",
    "module",
    "type",
    "room_id",
    "asset_id",
    "assignee_id",
    "recurrence",
    "created_by",
)


def lock_task_series(session: Session, *, task_id: UUID) -> None:
    """Lock the series of `task_id`, if it has one."""
    series_id = select(Task.series_id).where(Task.id == task_id).scalar_subquery()
    session.execute(
        select(TaskSeries.id).where(TaskSeries.id == series_id).with_for_update(key_share=True)
    )


def start_series(session: Session, *, tasks: Sequence[Task], recurrence: Recurrence) -> None:
    """Make each of `tasks` the first task of a new series."""
    series_by_task = {
        task: TaskSeries(
            start_date=task.due_date,
            latest_date=task.due_date,
            **_copy_template(task) | {"recurrence": recurrence},
        )
        for task in tasks
    }
    session.add_all(series_by_task.values())
    session.flush()
    for task, series in series_by_task.items():
        task.series_id = series.id
        task.recurrence = recurrence


def create_next_task(session: Session, *, finished_task: Task, after: date) -> None:
    """Add the first series date that is later than both `finished_task` and `after`."""
    if finished_task.recurrence is Recurrence.NONE:
        return
    series = session.get_one(TaskSeries, finished_task.series_id)
    series.latest_date = calculate_next_date(
        series.start_date,
        series.recurrence,
        after=max(after, finished_task.due_date, series.latest_date),
    )
    # finished_task must leave the unique index on open tasks before the next task enters it.
    session.flush()
    session.add(Task(series_id=series.id, due_date=series.latest_date, **_copy_template(series)))


def _copy_template(template: TaskTemplate) -> dict[str, Any]:
    return {name: getattr(template, name) for name in TEMPLATE_FIELD_NAMES}
