"""Queries for one day of the calendar."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import and_, func, literal, select, tuple_
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.core.database import fetch_rows
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Recurrence, Task, TaskModule, TaskSeries, TaskStatus, User
from roostdesk.modules.tasks import queries
from roostdesk.modules.tasks.filters import TaskFilters, build_day_condition
from roostdesk.modules.tasks.recurrence import is_series_date
from roostdesk.modules.tasks.schemas import TaskPage, TaskProgressResponse, TaskRepeatPage

OPEN_TASK_JOIN = and_(Task.series_id == TaskSeries.id, Task.is_open)
REPEAT_SELECT = (
    queries.select_related_names(TaskSeries)
    .add_columns(TaskSeries.__table__, Task.series_id, Task.id.label("open_task_id"))
    .join(Task, OPEN_TASK_JOIN)
)
PROGRESS_SELECT = (
    select(
        User.id.label("assignee_id"),
        User.display_name.label("assignee_name"),
        func.count().filter(Task.is_open).label("open_count"),
        func.count().filter(Task.status == TaskStatus.DONE).label("done_count"),
        func.count().filter(Task.status == TaskStatus.SKIPPED).label("skipped_count"),
    )
    .select_from(Task)
    .outerjoin(User, User.id == Task.assignee_id)
    .group_by(User.id)
    .order_by("assignee_name", User.id)
)


def list_day_tasks(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    day: date,
    filters: TaskFilters,
    page_params: PageParams,
) -> TaskPage:
    statement = queries.TASK_SELECT.where(
        Task.property_id.in_(property_ids),
        build_day_condition(day),
        *filters.build_conditions(Task),
    )
    page = fetch_page(
        session, statement, page_params=page_params, sort_keys=queries.WORK_ORDER_SORT_KEYS
    )
    return TaskPage.model_validate(page)


def list_repeats(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    day: date,
    filters: TaskFilters,
    page_params: PageParams,
) -> TaskRepeatPage:
    if day <= get_today():
        return TaskRepeatPage(items=[], next_cursor=None)

    conditions = [
        Task.property_id.in_(property_ids),
        Task.due_date < day,
        TaskSeries.latest_date < day,
        TaskSeries.recurrence != Recurrence.NONE,
        *filters.build_conditions(TaskSeries),
    ]
    # Many series share one schedule, so Python tests the few schedules and SQL pages the series.
    schedule_columns = (TaskSeries.start_date, TaskSeries.recurrence)
    schedules = session.execute(
        select(*schedule_columns).distinct().join(Task, OPEN_TASK_JOIN).where(*conditions)
    )
    matching_schedules = [
        (start_date, recurrence)
        for start_date, recurrence in schedules
        if is_series_date(start_date, recurrence, day=day)
    ]
    statement = REPEAT_SELECT.add_columns(literal(day).label("due_date")).where(
        *conditions, tuple_(*schedule_columns).in_(matching_schedules)
    )
    page = fetch_page(
        session, statement, page_params=page_params, sort_keys=queries.LOCATION_SORT_KEYS
    )
    return TaskRepeatPage.model_validate(page)


def get_progress(
    session: Session, *, property_ids: Sequence[UUID], day: date, module: TaskModule | None
) -> TaskProgressResponse:
    statement = PROGRESS_SELECT.where(Task.property_id.in_(property_ids), build_day_condition(day))
    if module:
        statement = statement.where(Task.module == module)
    return TaskProgressResponse.model_validate({"items": fetch_rows(session, statement)})
