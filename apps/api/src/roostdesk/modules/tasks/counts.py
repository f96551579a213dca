"""Selects that other modules embed in their own statements."""

from sqlalchemy import Label, func, or_, select

from roostdesk.core.database import RowSelect
from roostdesk.models import Membership, Task, TaskModule
from roostdesk.modules.access.permissions import (
    Permission,
    list_roles_with_permission,
)
from roostdesk.modules.tasks.filters import TODAY, build_pending_condition

MANAGING_ROLES = list_roles_with_permission(Permission.MANAGE_WORK)


def select_task_counts() -> RowSelect:
    """Select the fields of TaskCounts."""
    columns = []
    for module in TaskModule:
        is_in_module = Task.module == module
        is_overdue = Task.due_date < TODAY
        columns += [
            func.count().filter(is_in_module).label(f"{module}_task_count"),
            func.count().filter(is_in_module, is_overdue).label(f"overdue_{module}_task_count"),
        ]
    return select(*columns).where(build_pending_condition())


def select_open_task_count() -> Label[int]:
    """Count the pending tasks that the Membership of the enclosing statement may see."""
    return (
        select(func.count())
        .select_from(Task)
        .where(
            Task.property_id == Membership.property_id,
            build_pending_condition(),
            or_(
                Membership.role.in_(MANAGING_ROLES),
                Membership.user_id.in_([Task.assignee_id, Task.created_by]),
            ),
        )
        .correlate(Membership)
        .label("open_task_count")
    )
