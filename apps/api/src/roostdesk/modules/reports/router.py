from typing import Annotated

from fastapi import APIRouter, Query

from roostdesk.core.clock import format_period, get_today
from roostdesk.core.fields import BoundedDate, Period
from roostdesk.dependencies import PropertyIdQuery, SessionDep
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.reports import collections, month, overview
from roostdesk.modules.reports.schemas import (
    CollectionReportResponse,
    MonthReportResponse,
    OverviewReportResponse,
)

PERMISSION = Permission.VIEW_REPORTS

router = APIRouter(tags=["reports"])


@router.get("/reports/overview")
def get_overview_report(
    actor: ActorDep, session: SessionDep, property_id: PropertyIdQuery = None
) -> OverviewReportResponse:
    """Return the dues of the last six months, overdue balances by age, and occupancy."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return overview.get_overview_report(session, property_ids=property_ids)


@router.get("/reports/month")
def get_month_report(
    actor: ActorDep,
    session: SessionDep,
    property_id: PropertyIdQuery = None,
    period: Annotated[Period | None, Query(alias="month")] = None,
) -> MonthReportResponse:
    """Return the income, visit outcomes and task results of `month`, by default the current one."""
    return month.get_month_report(
        session,
        property_ids=actor.require_property_ids(PERMISSION, property_id),
        period=period or format_period(get_today()),
    )


@router.get("/reports/collections")
def get_collection_report(
    actor: ActorDep,
    session: SessionDep,
    property_id: PropertyIdQuery = None,
    start_date: Annotated[BoundedDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[BoundedDate | None, Query(alias="endDate")] = None,
) -> CollectionReportResponse:
    """Return the money received in at most 31 days. Both dates are inclusive, and default today."""
    today = get_today()
    return collections.get_collection_report(
        session,
        property_ids=actor.require_property_ids(PERMISSION, property_id),
        start_date=start_date or today,
        end_date=end_date or today,
    )
