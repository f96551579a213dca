from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check


class TaskModule(StrEnum):
    HOUSEKEEPING = auto()
    MAINTENANCE = auto()


class Recurrence(StrEnum):
    NONE = auto()
    DAILY = auto()
    WEEKLY = auto()
    MONTHLY = auto()


class TaskStatus(StrEnum):
    SCHEDULED = auto()
    STARTED = auto()
    DONE = auto()
    SKIPPED = auto()


class TaskTemplate(PropertyRecord):
    """The columns that a series passes on to each of its tasks."""

    __abstract__ = True

    module: Mapped[TaskModule]
    type: Mapped[str]
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id"))
    asset_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    recurrence: Mapped[Recurrence]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class TaskSeries(TaskTemplate):
    """A series has one open task until it is stopped, which sets `recurrence` to none."""

    __tablename__ = "task_series"
    __table_args__ = (
        build_enum_check("module", TaskModule),
        build_enum_check("recurrence", Recurrence),
        Index(None, "property_id"),
    )

    # Series dates are counted from this date.
    start_date: Mapped[date]
    # The series date of the newest task. Moving only that task does not change it.
    latest_date: Mapped[date]


class Task(TaskTemplate):
    __tablename__ = "tasks"
    __table_args__ = (
        build_enum_check("module", TaskModule),
        build_enum_check("recurrence", Recurrence),
        build_enum_check("status", TaskStatus),
        CheckConstraint("recurrence = 'none' OR series_id IS NOT NULL", name="repeat_has_series"),
        CheckConstraint("is_open = (completed_at IS NULL)", name="completed_at"),
        UniqueConstraint("series_id", "due_date"),
        Index("uq_tasks_open_series", "series_id", unique=True, postgresql_where="is_open"),
        Index("ix_tasks_open", "property_id", "due_date", "id", postgresql_where="is_open"),
        Index("ix_tasks_open_due_date", "due_date", "id", postgresql_where="is_open"),
        Index(None, "property_id", "due_date", "id"),
        Index(None, "due_date", "id"),
        Index(None, "property_id", "completed_at"),
        Index(
            "ix_tasks_asset_history",
            "asset_id",
            text("coalesce(completed_at, created_at)"),
            postgresql_where="asset_id IS NOT NULL",
        ),
        Index(None, "photo_id", postgresql_where="photo_id IS NOT NULL"),
    )

    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("task_series.id"))
    due_date: Mapped[date]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.SCHEDULED)
    # Filter on it to use the partial indexes.
    is_open: Mapped[bool] = mapped_column(
        Computed("status IN ('scheduled', 'started')", persisted=True)
    )
    note: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"))
    skip_reason: Mapped[str | None]
    # When and by whom the task was done or skipped.
    completed_at: Mapped[datetime | None]
    completed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
