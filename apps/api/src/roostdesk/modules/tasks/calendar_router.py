from fastapi import APIRouter

from roostdesk.core.fields import BoundedDate
from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import PropertyIdQuery, SessionDep
from roostdesk.models import TaskModule
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.tasks import calendar
from roostdesk.modules.tasks.filters import TaskFiltersDep
from roostdesk.modules.tasks.schemas import TaskPage, TaskProgressResponse, TaskRepeatPage

PERMISSION = Permission.MANAGE_WORK

router = APIRouter(prefix="/task-calendar", tags=["tasks"])


@router.get("/tasks")
def list_day_tasks(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    filters: TaskFiltersDep,
    day: BoundedDate,
    property_id: PropertyIdQuery = None,
) -> TaskPage:
    """List the tasks due or finished on `day`, open ones first. Today includes overdue tasks."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return calendar.list_day_tasks(
        session, property_ids=property_ids, day=day, filters=filters, page_params=page_params
    )


@router.get("/repeats")
def list_task_repeats(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    filters: TaskFiltersDep,
    day: BoundedDate,
    property_id: PropertyIdQuery = None,
) -> TaskRepeatPage:
    """List the repeats that will fall on a future `day` and do not exist as tasks yet."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return calendar.list_repeats(
        session, property_ids=property_ids, day=day, filters=filters, page_params=page_params
    )


@router.get("/progress")
def get_task_progress(
    actor: ActorDep,
    session: SessionDep,
    day: BoundedDate,
    property_id: PropertyIdQuery = None,
    module: TaskModule | None = None,
) -> TaskProgressResponse:
    """Count the tasks of /task-calendar/tasks by assignee and status."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return calendar.get_progress(session, property_ids=property_ids, day=day, module=module)
