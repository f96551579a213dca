"""Editing an open task or its series. The caller locks the record that it passes."""

from datetime import date
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roostdesk.models import Recurrence, Task, TaskSeries
from roostdesk.models.task import TaskTemplate
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.tasks import errors
from roostdesk.modules.tasks.scheduling import notify_assignee
from roostdesk.modules.tasks.schemas import TaskUpdate
from roostdesk.modules.tasks.series import start_series
from roostdesk.modules.tasks.transitions import require_open_task
from roostdesk.modules.work.references import validate_references


def validate_update(session: Session, *, record: TaskTemplate, payload: TaskUpdate) -> None:
    """Check and lock the rows that `payload` refers to. Call it before locking `record`."""
    validate_references(session, property_id=record.property_id, **_get_references(payload))


def update_task(session: Session, *, actor: Actor, task: Task, payload: TaskUpdate) -> None:
    """Change `task` alone. A task that does not repeat can be given a recurrence."""
    require_open_task(task)
    recurrence = payload.recurrence or task.recurrence
    if task.recurrence not in (recurrence, Recurrence.NONE):
        raise errors.RecurrenceBelongsToSeriesError
    _apply_to_task(session, actor=actor, task=task, payload=payload)
    if recurrence is not task.recurrence:
        start_series(session, tasks=[task], recurrence=recurrence)


def update_series(
    session: Session, *, actor: Actor, series: TaskSeries, payload: TaskUpdate
) -> Task:
    """Change `series` and its open task, and return that task."""
    task = session.scalar(
        select(Task)
        .where(Task.series_id == series.id, Task.is_open)
        .with_for_update(key_share=True)
    )
    if task is None:
        raise errors.TaskSeriesEndedError

    due_date = payload.due_date or task.due_date
    recurrence = payload.recurrence or series.recurrence
    # An unchanged date keeps start_date, so a series on the 31st survives an edit in February.
    if (due_date, recurrence) != (task.due_date, series.recurrence):
        series.start_date = series.latest_date = due_date
    series.recurrence = task.recurrence = recurrence
    _apply_template_fields(series, payload)
    _apply_to_task(session, actor=actor, task=task, payload=payload)
    return task


def _apply_to_task(session: Session, *, actor: Actor, task: Task, payload: TaskUpdate) -> None:
    previous_assignee_id = task.assignee_id
    if payload.due_date and payload.due_date != task.due_date:
        _require_latest_in_series(session, task=task, due_date=payload.due_date)
        task.due_date = payload.due_date
    _apply_template_fields(task, payload)
    if task.assignee_id != previous_assignee_id:
        notify_assignee(session, actor=actor, task=task)


def _apply_template_fields(record: TaskTemplate, payload: TaskUpdate) -> None:
    record.type = payload.type or record.type
    for name, value in _get_references(payload).items():
        setattr(record, name, value)


def _get_references(payload: TaskUpdate) -> dict[str, Any]:
    return payload.model_dump(include={"room_id", "asset_id", "assignee_id"}, exclude_unset=True)


def _require_latest_in_series(session: Session, *, task: Task, due_date: date) -> None:
    """Keep the due dates of a series increasing, so that a new task never meets an old one."""
    if task.series_id is None:
        return
    previous_date = session.scalar(
        select(func.max(Task.due_date)).where(Task.series_id == task.series_id, Task.id != task.id)
    )
    if previous_date and due_date <= previous_date:
        raise errors.TaskDateTooEarlyError(date=f"{previous_date:%d/%m/%Y}")
