from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_period_bounds
from roostdesk.core.fields import Period
from roostdesk.core.workbooks import WORKBOOK_RESPONSES, build_workbook_response
from roostdesk.dependencies import PropertyIdQuery, SessionDep
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.exports import queries
from roostdesk.modules.exports.errors import ReversedMonthRangeError
from roostdesk.modules.exports.queries import ExportScope
from roostdesk.modules.exports.workbook import Export, build_workbook

router = APIRouter(tags=["exports"], default_response_class=Response, responses=WORKBOOK_RESPONSES)


async def get_export_scope(
    actor: ActorDep,
    property_id: PropertyIdQuery = None,
    from_month: Annotated[Period | None, Query(alias="fromMonth")] = None,
    to_month: Annotated[Period | None, Query(alias="toMonth")] = None,
) -> ExportScope:
    """Both months are included. An omitted one leaves that end of the range open."""
    property_ids = actor.require_property_ids(Permission.VIEW_REPORTS, property_id)
    first_day = get_period_bounds(from_month)[0] if from_month else date.min
    last_day = get_period_bounds(to_month)[1] if to_month else date.max
    if last_day < first_day:
        raise ReversedMonthRangeError
    return ExportScope(property_ids, first_day, last_day)


ExportScopeDep = Annotated[ExportScope, Depends(get_export_scope)]


@router.get("/exports/dues")
def export_dues(session: SessionDep, scope: ExportScopeDep) -> Response:
    """Return the dues dated in the month range as an .xlsx file."""
    return _build_response(session, queries.build_due_export(scope))


@router.get("/exports/payments")
def export_payments(session: SessionDep, scope: ExportScopeDep) -> Response:
    """Return the payments made in the month range, voided ones included, as an .xlsx file."""
    return _build_response(session, queries.build_payment_export(scope))


@router.get("/exports/tenants")
def export_tenants(session: SessionDep, scope: ExportScopeDep) -> Response:
    """Return the bookings whose stay overlaps the month range as an .xlsx file."""
    return _build_response(session, queries.build_tenant_export(scope))


def _build_response(session: Session, export: Export) -> Response:
    return build_workbook_response(build_workbook(session, export), file_stem=export.title.lower())
