from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Task, TaskSeries, TaskStatus
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record, get_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.tasks import editing, queries, removal, scheduling, transitions
from roostdesk.modules.tasks.filters import TaskFiltersDep
from roostdesk.modules.tasks.schemas import (
    TaskBatchCreate,
    TaskBatchResponse,
    TaskCompletion,
    TaskCreate,
    TaskPage,
    TaskResponse,
    TaskSkip,
    TaskUpdate,
)
from roostdesk.modules.tasks.series import lock_task_series
from roostdesk.modules.work.visibility import build_visibility_condition, get_visible_record

PERMISSION = Permission.MANAGE_WORK

router = APIRouter(tags=["tasks"], route_class=IdempotentRoute)


@router.get("/tasks")
def list_tasks(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    filters: TaskFiltersDep,
    property_id: PropertyIdQuery = None,
    series_id: Annotated[UUID | None, Query(alias="seriesId")] = None,
    statuses: Annotated[list[TaskStatus] | None, Query(alias="status")] = None,
    is_current: Annotated[bool, Query(alias="isCurrent")] = False,
) -> TaskPage:
    """List tasks by due date: latest first, or earliest first if every `status` is an open one.

    `isCurrent` keeps the open tasks and those due or finished today or later, open ones first.
    Staff get only the tasks that they created or are assigned to.
    """
    visibility = build_visibility_condition(Task, actor, property_id)
    if series_id:
        queries.require_visible_series(session, series_id=series_id, visibility=visibility)
    return queries.list_tasks(
        session,
        visibility=visibility,
        filters=filters,
        series_id=series_id,
        statuses=statuses,
        is_current=is_current,
        page_params=page_params,
    )


@router.post("/tasks", status_code=201)
def create_task(actor: ActorDep, session: SessionDep, payload: TaskCreate) -> TaskResponse:
    actor.require_permission(PERMISSION, payload.property_id)
    task = scheduling.create_task(session, actor=actor, payload=payload)
    return queries.get_task(session, task_id=task.id)


@router.post("/tasks/batch", status_code=201)
def create_task_batch(
    actor: ActorDep, session: SessionDep, payload: TaskBatchCreate
) -> TaskBatchResponse:
    """Schedule the same work in several rooms, all or none. Each room gets its own series."""
    actor.require_permission(PERMISSION, payload.property_id)
    tasks = scheduling.create_room_tasks(session, actor=actor, payload=payload)
    return TaskBatchResponse(items=queries.get_tasks(session, task_ids=[task.id for task in tasks]))


@router.get("/tasks/{id}")
def get_task(actor: ActorDep, session: SessionDep, task_id: IdPath) -> TaskResponse:
    get_visible_record(session, Task, task_id, actor)
    return queries.get_task(session, task_id=task_id)


@router.patch("/tasks/{id}")
def update_task(
    actor: ActorDep, session: SessionDep, task_id: IdPath, payload: TaskUpdate
) -> TaskResponse:
    """Change one open task. The later tasks of its series stay as they were scheduled."""
    task = get_authorized_record(session, Task, task_id, actor, PERMISSION)
    editing.validate_update(session, record=task, payload=payload)
    task = _lock_task(session, task_id, actor)
    editing.update_task(session, actor=actor, task=task, payload=payload)
    return queries.get_task(session, task_id=task_id)


@router.delete("/tasks/{id}", status_code=204)
def delete_task(actor: ActorDep, session: SessionDep, task_id: IdPath) -> None:
    """Delete an open task that does not repeat."""
    task = _lock_task(session, task_id, actor)
    actor.require_permission(PERMISSION, task.property_id)
    removal.delete_task(session, task=task)


@router.post("/tasks/{id}/start")
def start_task(actor: ActorDep, session: SessionDep, task_id: IdPath) -> TaskResponse:
    transitions.start_task(_lock_task(session, task_id, actor))
    return queries.get_task(session, task_id=task_id)


@router.post("/tasks/{id}/complete")
def complete_task(
    actor: ActorDep, session: SessionDep, task_id: IdPath, payload: TaskCompletion | None = None
) -> TaskResponse:
    """Mark a task as done, and create the next task of its series."""
    task = _lock_task(session, task_id, actor)
    transitions.complete_task(session, actor=actor, task=task, payload=payload or TaskCompletion())
    return queries.get_task(session, task_id=task_id)


@router.post("/tasks/{id}/skip")
def skip_task(
    actor: ActorDep, session: SessionDep, task_id: IdPath, payload: TaskSkip
) -> TaskResponse:
    """Mark a task as skipped, and create the next task of its series."""
    task = _lock_task(session, task_id, actor)
    transitions.skip_task(session, actor=actor, task=task, reason=payload.reason)
    return queries.get_task(session, task_id=task_id)


@router.patch("/task-series/{id}")
def update_task_series(
    actor: ActorDep, session: SessionDep, series_id: IdPath, payload: TaskUpdate
) -> TaskResponse:
    """Change the open task of a series and all its later tasks. Returns the open task."""
    series = get_authorized_record(session, TaskSeries, series_id, actor, PERMISSION)
    editing.validate_update(session, record=series, payload=payload)
    series = get_record(session, TaskSeries, series_id, for_update=True)
    task = editing.update_series(session, actor=actor, series=series, payload=payload)
    return queries.get_task(session, task_id=task.id)


@router.delete("/task-series/{id}", status_code=204)
def delete_task_series(
    actor: ActorDep, session: SessionDep, series_id: IdPath, scope: Literal["future", "all"]
) -> None:
    """`future` stops the repeats and keeps today's and past tasks. `all` deletes those too."""
    series = get_authorized_record(
        session, TaskSeries, series_id, actor, PERMISSION, for_update=True
    )
    if scope == "future":
        removal.stop_series(session, series=series)
    else:
        removal.delete_series(session, series=series)


def _lock_task(session: Session, task_id: UUID, actor: Actor) -> Task:
    lock_task_series(session, task_id=task_id)
    return get_visible_record(session, Task, task_id, actor, for_update=True)
