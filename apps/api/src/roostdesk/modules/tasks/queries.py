from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Text,
    and_,
    cast,
    func,
    select,
)
from sqlalchemy.orm import Session

from roostdesk.core.database import RowSelect, fetch_rows
from roostdesk.core.errors import ForbiddenError
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Asset, Property, Room, Task, TaskStatus
from roostdesk.models.task import TaskTemplate
from roostdesk.modules.photos.queries import select_photo_url
from roostdesk.modules.tasks.filters import TODAY, TaskFilters, build_current_condition
from roostdesk.modules.tasks.schemas import TaskPage, TaskResponse
from roostdesk.modules.work.queries import select_user_name

OPEN_STATUSES = frozenset({TaskStatus.SCHEDULED, TaskStatus.STARTED})

LOCATION_SORT_KEYS: list[SQLColumnExpression[Any]] = [
    Property.name,
    func.coalesce(Room.floor, 0, type_=Integer),
    # A shorter number comes first, so that room 9 precedes room 10.
    func.coalesce(func.length(Room.number), 0, type_=Integer),
    func.coalesce(Room.number, Asset.name, "", type_=Text),
    Task.id,
]
WORK_ORDER_SORT_KEYS: list[SQLColumnExpression[Any]] = [
    cast(~Task.is_open, Integer),
    Task.due_date,
    *LOCATION_SORT_KEYS,
]


def select_related_names(model: type[TaskTemplate]) -> RowSelect:
    """Select the names of the property, room, asset and assignee of each row of `model`."""
    return (
        select(
            Property.name.label("property_name"),
            Room.number.label("room_number"),
            Asset.name.label("asset_name"),
            select_user_name(model.assignee_id).label("assignee_name"),
        )
        .select_from(model)
        .join(Property, Property.id == model.property_id)
        .outerjoin(Room, Room.id == model.room_id)
        .outerjoin(Asset, Asset.id == model.asset_id)
    )


TASK_SELECT = select_related_names(Task).add_columns(
    Task.__table__,
    select_user_name(Task.completed_by).label("completed_by_name"),
    and_(Task.is_open, Task.due_date < TODAY).label("is_overdue"),
    select_photo_url(Task.photo_id),
)


def require_visible_series(
    session: Session, *, series_id: UUID, visibility: ColumnElement[bool]
) -> None:
    """Raise ForbiddenError if the series has tasks and none of them matches `visibility`."""
    statement = select(func.bool_or(visibility.is_(True))).where(Task.series_id == series_id)
    if session.scalar(statement) is False:
        raise ForbiddenError


def list_tasks(
    session: Session,
    *,
    visibility: ColumnElement[bool],
    filters: TaskFilters,
    series_id: UUID | None,
    statuses: Sequence[TaskStatus] | None,
    is_current: bool,
    page_params: PageParams,
) -> TaskPage:
    statement = TASK_SELECT.where(visibility, *filters.build_conditions(Task))
    is_open_only = bool(statuses and OPEN_STATUSES.issuperset(statuses))
    if series_id:
        statement = statement.where(Task.series_id == series_id)
    if statuses:
        statement = statement.where(Task.status.in_(statuses))
    if is_open_only:
        # Implied by statuses, but the planner needs it to choose the partial index.
        statement = statement.where(Task.is_open)
    if is_current:
        statement = statement.where(build_current_condition())
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=WORK_ORDER_SORT_KEYS if is_current else [Task.due_date, Task.id],
        is_descending=not (is_current or is_open_only),
    )
    return TaskPage.model_validate(page)


def get_tasks(session: Session, *, task_ids: Sequence[UUID]) -> list[TaskResponse]:
    statement = TASK_SELECT.where(Task.id.in_(task_ids)).order_by(*LOCATION_SORT_KEYS)
    return [TaskResponse.model_validate(row) for row in fetch_rows(session, statement)]


def get_task(session: Session, *, task_id: UUID) -> TaskResponse:
    (row,) = fetch_rows(session, TASK_SELECT.where(Task.id == task_id))
    return TaskResponse.model_validate(row)
