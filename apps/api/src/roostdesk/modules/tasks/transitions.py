"""Status changes. The caller locks `task` and its series."""

from datetime import datetime

from sqlalchemy.orm import Session

from roostdesk.core.clock import INDIA_TIMEZONE, get_now, get_today
from roostdesk.models import Task, TaskStatus
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.photos.service import attach_photo
from roostdesk.modules.tasks import errors
from roostdesk.modules.tasks.recurrence import ONE_DAY
from roostdesk.modules.tasks.schemas import TaskCompletion
from roostdesk.modules.tasks.series import create_next_task


def require_open_task(task: Task) -> None:
    if task.status is TaskStatus.DONE:
        raise errors.TaskAlreadyDoneError
    if task.status is TaskStatus.SKIPPED:
        raise errors.TaskAlreadySkippedError


def start_task(task: Task) -> None:
    require_open_task(task)
    task.status = TaskStatus.STARTED


def complete_task(session: Session, *, actor: Actor, task: Task, payload: TaskCompletion) -> None:
    require_open_task(task)
    attach_photo(session, actor=actor, property_id=task.property_id, photo_id=payload.photo_id)
    now = get_now()
    completed_at = min(payload.completed_at or now, now).astimezone(INDIA_TIMEZONE)
    task.note = payload.note or None
    task.photo_id = payload.photo_id
    _finish_task(task, actor=actor, status=TaskStatus.DONE, completed_at=completed_at)
    create_next_task(session, finished_task=task, after=completed_at.date())


def skip_task(session: Session, *, actor: Actor, task: Task, reason: str) -> None:
    require_open_task(task)
    task.skip_reason = reason
    _finish_task(task, actor=actor, status=TaskStatus.SKIPPED, completed_at=get_now())
    # The work was not done, so a repeat that falls today is still needed.
    create_next_task(session, finished_task=task, after=get_today() - ONE_DAY)


def _finish_task(task: Task, *, actor: Actor, status: TaskStatus, completed_at: datetime) -> None:
    task.status = status
    task.completed_at = completed_at
    task.completed_by = actor.user_id
