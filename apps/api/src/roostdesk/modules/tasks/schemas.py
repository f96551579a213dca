from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import (
    BoundedDate,
    BoundedTimestamp,
    Name,
    Reason,
    Text,
)
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import Recurrence, TaskModule, TaskStatus

MAX_ROOMS_PER_BATCH = 500


class TaskSchedule(Schema):
    property_id: UUID
    module: TaskModule
    type: Name
    asset_id: UUID | None = None
    assignee_id: UUID | None = None
    due_date: BoundedDate
    recurrence: Recurrence


class TaskCreate(TaskSchedule):
    room_id: UUID | None = None


class TaskBatchCreate(TaskSchedule):
    room_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_ROOMS_PER_BATCH)]


class TaskUpdate(Schema):
    """An omitted field keeps its value. Null clears roomId, assetId or assigneeId."""

    type: Name | None = None
    room_id: UUID | None = None
    asset_id: UUID | None = None
    assignee_id: UUID | None = None
    due_date: BoundedDate | None = None
    recurrence: Recurrence | None = None


class TaskCompletion(Schema):
    """completedAt is the phone's time for work done offline. It is capped at the server's time."""

    note: Annotated[Text, Field(max_length=1000)] | None = None
    photo_id: UUID | None = None
    completed_at: BoundedTimestamp | None = None


class TaskSkip(Schema):
    reason: Reason


class TaskSummary(Schema):
    property_id: UUID
    property_name: str
    series_id: UUID | None
    module: TaskModule
    type: str
    room_id: UUID | None
    room_number: str | None
    asset_id: UUID | None
    asset_name: str | None
    assignee_id: UUID | None
    assignee_name: str | None
    due_date: date
    recurrence: Recurrence


class TaskResponse(TaskSummary):
    """completedAt and completedByName are set once the task is done or skipped."""

    id: UUID
    status: TaskStatus
    is_overdue: bool
    note: str | None
    photo_id: UUID | None
    photo_url: str | None
    skip_reason: str | None
    completed_at: datetime | None
    completed_by_name: str | None
    created_by: UUID
    created_at: datetime


class TaskPage(Page[TaskResponse]):
    pass


class TaskBatchResponse(Schema):
    items: list[TaskResponse]


class TaskRepeatResponse(TaskSummary):
    """A task that its series has yet to create. openTaskId is the one that comes before it."""

    open_task_id: UUID


class TaskRepeatPage(Page[TaskRepeatResponse]):
    pass


class AssigneeProgress(Schema):
    """One assignee's tasks on a day. The row of the unassigned tasks has no assigneeId."""

    assignee_id: UUID | None
    assignee_name: str | None
    open_count: int
    done_count: int
    skipped_count: int


class TaskProgressResponse(Schema):
    items: list[AssigneeProgress]


class TaskCounts(Schema):
    """Open tasks that are due today or earlier."""

    housekeeping_task_count: int
    overdue_housekeeping_task_count: int
    maintenance_task_count: int
    overdue_maintenance_task_count: int
