from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Computed, Index
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check


class VisitSource(StrEnum):
    ONLINE = auto()
    WALKIN = auto()


class VisitStatus(StrEnum):
    REQUESTED = auto()
    ACCEPTED = auto()
    CLOSED = auto()
    CANCELLED = auto()


class VisitOutcome(StrEnum):
    CONVERTED = auto()
    NOT_INTERESTED = auto()
    NO_SHOW = auto()


class Visit(PropertyRecord):
    __tablename__ = "visits"
    __table_args__ = (
        build_enum_check("source", VisitSource),
        build_enum_check("status", VisitStatus),
        build_enum_check("outcome", VisitOutcome),
        CheckConstraint("(status = 'closed') = (outcome IS NOT NULL)", name="closed_has_outcome"),
        Index("ix_visits_open", "property_id", "scheduled_at", "id", postgresql_where="is_open"),
        Index(None, "property_id", "scheduled_at", "id"),
        Index(None, "scheduled_at", "id"),
    )

    external_id: Mapped[str | None] = mapped_column(unique=True)
    source: Mapped[VisitSource]
    status: Mapped[VisitStatus]
    # Filter on it to use the partial index.
    is_open: Mapped[bool] = mapped_column(
        Computed("status IN ('requested', 'accepted')", persisted=True)
    )
    outcome: Mapped[VisitOutcome | None]
    visitor_name: Mapped[str]
    visitor_phone: Mapped[str]
    scheduled_at: Mapped[datetime]
