"""Creating tasks."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from roostdesk.models import NotificationKind, Recurrence, Task
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.notifications.service import notify_members
from roostdesk.modules.tasks.schemas import TaskBatchCreate, TaskCreate, TaskSchedule
from roostdesk.modules.tasks.series import start_series
from roostdesk.modules.work.references import validate_references, validate_room_ids


def create_task(session: Session, *, actor: Actor, payload: TaskCreate) -> Task:
    validate_references(
        session,
        property_id=payload.property_id,
        room_id=payload.room_id,
        asset_id=payload.asset_id,
        assignee_id=payload.assignee_id,
    )
    (task,) = _insert_tasks(session, actor=actor, schedule=payload, room_ids=[payload.room_id])
    return task


def create_room_tasks(session: Session, *, actor: Actor, payload: TaskBatchCreate) -> list[Task]:
    """Create one task for each distinct room, with a series of its own if it repeats."""
    room_ids = set(payload.room_ids)
    validate_references(
        session,
        property_id=payload.property_id,
        asset_id=payload.asset_id,
        assignee_id=payload.assignee_id,
    )
    validate_room_ids(session, property_id=payload.property_id, room_ids=room_ids)
    return _insert_tasks(session, actor=actor, schedule=payload, room_ids=room_ids)


def notify_assignee(session: Session, *, actor: Actor, task: Task) -> None:
    if task.assignee_id is not None:
        notify_members(
            session,
            actor=actor,
            kind=NotificationKind.TASK_ASSIGNED,
            subject=task,
            params={"task_type": task.type, "due_date": task.due_date},
            user_ids=[task.assignee_id],
        )


def _insert_tasks(
    session: Session, *, actor: Actor, schedule: TaskSchedule, room_ids: Iterable[UUID | None]
) -> list[Task]:
    fields = schedule.model_dump(include=set(TaskSchedule.model_fields))
    tasks = [Task(**fields, room_id=room_id, created_by=actor.user_id) for room_id in room_ids]
    if schedule.recurrence is not Recurrence.NONE:
        start_series(session, tasks=tasks, recurrence=schedule.recurrence)
    session.add_all(tasks)
    session.flush()
    # One notification covers the whole batch.
    notify_assignee(session, actor=actor, task=tasks[0])
    return tasks
