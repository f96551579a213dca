"""Deleting tasks and series, and cancelling the work on a removed room or asset."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.models import Photo, Recurrence, Task, TaskSeries
from roostdesk.modules.tasks import errors
from roostdesk.modules.tasks.transitions import require_open_task


def delete_task(session: Session, *, task: Task) -> None:
    """Delete a locked, open `task` that does not repeat."""
    require_open_task(task)
    if task.recurrence is not Recurrence.NONE:
        raise errors.TaskRepeatsError
    session.delete(task)


def stop_series(session: Session, *, series: TaskSeries) -> None:
    """End the repeats of a locked `series`. Its open task stays only if it is already due."""
    series.recurrence = Recurrence.NONE
    is_open_task = (Task.series_id == series.id) & Task.is_open
    session.execute(delete(Task).where(is_open_task, Task.due_date > get_today()))
    session.execute(update(Task).where(is_open_task).values(recurrence=Recurrence.NONE))


def delete_series(session: Session, *, series: TaskSeries) -> None:
    """Delete a locked `series` with all its tasks, the finished ones included."""
    photo_ids = select(Task.photo_id).where(Task.series_id == series.id)
    # A periodic job deletes unattached photos.
    session.execute(update(Photo).where(Photo.id.in_(photo_ids)).values(attached_at=None))
    session.execute(delete(Task).where(Task.series_id == series.id))
    session.delete(series)


def cancel_room_tasks(session: Session, *, property_id: UUID, room_id: UUID) -> None:
    _cancel_tasks(session, property_id=property_id, column_name="room_id", record_id=room_id)


def cancel_asset_tasks(session: Session, *, property_id: UUID, asset_id: UUID) -> None:
    _cancel_tasks(session, property_id=property_id, column_name="asset_id", record_id=asset_id)


def _cancel_tasks(
    session: Session, *, property_id: UUID, column_name: str, record_id: UUID
) -> None:
    """Stop the series, and delete the open tasks, whose `column_name` is `record_id`.

    An open task that was edited alone can differ from its series in that column. If only the
    series matches, the task becomes its last. If only the task matches, it takes the series' value.
    """
    criteria = {"property_id": property_id, column_name: record_id}
    stopped_series_ids = session.scalars(
        update(TaskSeries)
        .filter_by(**criteria)
        .values({"recurrence": Recurrence.NONE, column_name: None})
        .returning(TaskSeries.id)
    ).all()
    repeating_task_update = update(Task).where(Task.is_open, Task.recurrence != Recurrence.NONE)
    session.execute(
        repeating_task_update.where(Task.series_id.in_(stopped_series_ids)).values(
            recurrence=Recurrence.NONE
        )
    )
    series_value = select(getattr(TaskSeries, column_name)).where(TaskSeries.id == Task.series_id)
    session.execute(
        repeating_task_update.filter_by(**criteria).values(
            {column_name: series_value.scalar_subquery()}
        )
    )
    session.execute(delete(Task).filter_by(**criteria).where(Task.is_open))
