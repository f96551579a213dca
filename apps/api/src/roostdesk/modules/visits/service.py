"""Rules for visits. The caller locks each `visit` that it passes."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.clock import INDIA_TIMEZONE, get_now, get_today
from roostdesk.core.database import acquire_advisory_lock
from roostdesk.models import (
    NotificationKind,
    Property,
    Visit,
    VisitOutcome,
    VisitSource,
    VisitStatus,
)
from roostdesk.modules.access.service import get_record
from roostdesk.modules.notifications.service import notify_members
from roostdesk.modules.visits import errors
from roostdesk.modules.visits.schemas import OnlineVisitCreate, VisitCreate


def create_walk_in_visit(session: Session, *, payload: VisitCreate) -> Visit:
    if payload.scheduled_at.astimezone(INDIA_TIMEZONE).date() < get_today():
        raise errors.WalkInBeforeTodayError
    visit = Visit(source=VisitSource.WALKIN, status=VisitStatus.ACCEPTED, **payload.model_dump())
    session.add(visit)
    session.flush()
    return visit


def receive_visit_request(session: Session, *, payload: OnlineVisitCreate) -> Visit:
    """Create a requested visit, or return the one that `payload.external_id` already created."""
    acquire_advisory_lock(session, f"visit:{payload.external_id}")
    existing_visit = session.scalar(select(Visit).where(Visit.external_id == payload.external_id))
    if existing_visit is not None:
        return existing_visit

    get_record(session, Property, payload.property_id)
    # A past scheduled_at is accepted, so that a delayed message loses no lead.
    visit = Visit(source=VisitSource.ONLINE, status=VisitStatus.REQUESTED, **payload.model_dump())
    session.add(visit)
    session.flush()
    notify_members(
        session,
        actor=None,
        kind=NotificationKind.VISIT_REQUESTED,
        subject=visit,
        params={"visitor_name": visit.visitor_name, "scheduled_at": visit.scheduled_at},
    )
    return visit


def accept_visit(visit: Visit) -> None:
    _require_open_visit(visit)
    visit.status = VisitStatus.ACCEPTED


def reschedule_visit(visit: Visit, *, scheduled_at: datetime) -> None:
    _require_open_visit(visit)
    if scheduled_at <= get_now():
        raise errors.VisitTimeNotFutureError
    visit.scheduled_at = scheduled_at


def close_visit(visit: Visit, *, outcome: VisitOutcome) -> None:
    _require_open_visit(visit)
    visit.status = VisitStatus.CLOSED
    visit.outcome = outcome


def cancel_visit(visit: Visit) -> None:
    _require_open_visit(visit)
    visit.status = VisitStatus.CANCELLED


def _require_open_visit(visit: Visit) -> None:
    if not visit.is_open:
        raise errors.VisitEndedError
