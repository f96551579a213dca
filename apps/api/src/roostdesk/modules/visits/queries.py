from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_day_bounds
from roostdesk.core.database import RowSelect
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Property, Visit, VisitStatus
from roostdesk.modules.visits.schemas import VisitPage, VisitResponse

OPEN_STATUSES = frozenset({VisitStatus.REQUESTED, VisitStatus.ACCEPTED})

VISIT_SELECT = (
    select(Visit.__table__, Property.name.label("property_name"))
    .select_from(Visit)
    .join(Property, Property.id == Visit.property_id)
)


def list_visits(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    statuses: Sequence[VisitStatus] | None,
    scheduled_on: date | None,
    page_params: PageParams,
) -> VisitPage:
    is_open_only = OPEN_STATUSES.issuperset(statuses or VisitStatus)
    statement = VISIT_SELECT.where(Visit.property_id.in_(property_ids))
    if statuses:
        statement = statement.where(Visit.status.in_(statuses))
    if is_open_only:
        # Implied by statuses, but the planner needs it to choose the partial index.
        statement = statement.where(Visit.is_open)
    if scheduled_on:
        statement = statement.where(_is_scheduled_on(scheduled_on))
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=[Visit.scheduled_at, Visit.id],
        is_descending=not is_open_only,
    )
    return VisitPage.model_validate(page)


def get_visit(session: Session, *, visit_id: UUID) -> VisitResponse:
    row = session.execute(VISIT_SELECT.where(Visit.id == visit_id)).one()
    return VisitResponse.model_validate(row._asdict())


def select_visit_counts(today: date) -> RowSelect:
    return select(
        func.count().filter(_is_scheduled_on(today)).label("today_visit_count"),
        func.count().filter(Visit.status == VisitStatus.REQUESTED).label("requested_visit_count"),
    ).where(Visit.is_open)


def _is_scheduled_on(day: date) -> ColumnElement[bool]:
    return Visit.scheduled_at.between(*get_day_bounds(day))
