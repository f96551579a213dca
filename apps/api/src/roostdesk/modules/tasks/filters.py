"""SQL conditions that the task lists and counts share."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, Date, and_, bindparam, or_

from roostdesk.core.clock import get_day_bounds, get_today
from roostdesk.models import Task, TaskModule
from roostdesk.models.task import TaskTemplate

# Evaluated on each execution, so a statement that is built once can use it.
TODAY = bindparam("task_today", callable_=get_today, type_=Date)


@dataclass(frozen=True)
class TaskFilters:
    module: TaskModule | None
    assignee_id: UUID | None
    is_unassigned: bool

    def build_conditions(self, model: type[TaskTemplate]) -> list[ColumnElement[bool]]:
        conditions = []
        if self.module:
            conditions.append(model.module == self.module)
        if self.assignee_id:
            conditions.append(model.assignee_id == self.assignee_id)
        if self.is_unassigned:
            conditions.append(model.assignee_id.is_(None))
        return conditions


async def get_task_filters(
    module: TaskModule | None = None,
    assignee_id: Annotated[UUID | None, Query(alias="assigneeId")] = None,
    is_unassigned: Annotated[bool, Query(alias="isUnassigned")] = False,
) -> TaskFilters:
    return TaskFilters(module=module, assignee_id=assignee_id, is_unassigned=is_unassigned)


TaskFiltersDep = Annotated[TaskFilters, Depends(get_task_filters)]


def build_pending_condition() -> ColumnElement[bool]:
    """Match the open tasks that are due today or overdue."""
    return and_(Task.is_open, Task.due_date <= TODAY)


def build_day_condition(day: date) -> ColumnElement[bool]:
    """Match the tasks that are due or were finished on `day`. Today also has the overdue ones."""
    condition = or_(Task.due_date == day, Task.completed_at.between(*get_day_bounds(day)))
    return or_(condition, build_pending_condition()) if day == get_today() else condition


def build_current_condition() -> ColumnElement[bool]:
    """Match the tasks of today and of every later day."""
    today = get_today()
    start_of_today, _ = get_day_bounds(today)
    return or_(Task.is_open, Task.due_date >= today, Task.completed_at >= start_of_today)
