from typing import Annotated

from fastapi import APIRouter, Query

from roostdesk.core.fields import BoundedDate
from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Visit, VisitStatus
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.visits import queries, service
from roostdesk.modules.visits.schemas import (
    VisitClose,
    VisitCreate,
    VisitPage,
    VisitReschedule,
    VisitResponse,
)

PERMISSION = Permission.MANAGE_VISITS

router = APIRouter(tags=["visits"], route_class=IdempotentRoute)


@router.get("/visits")
def list_visits(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    statuses: Annotated[list[VisitStatus] | None, Query(alias="status")] = None,
    scheduled_on: Annotated[BoundedDate | None, Query(alias="scheduledOn")] = None,
) -> VisitPage:
    """List visits: earliest first if `status` selects only open ones, otherwise latest first.

    `status` can be repeated. `scheduledOn` is a date in India.
    """
    return queries.list_visits(
        session,
        property_ids=actor.require_property_ids(PERMISSION, property_id),
        statuses=statuses,
        scheduled_on=scheduled_on,
        page_params=page_params,
    )


@router.post("/visits", status_code=201)
def create_visit(actor: ActorDep, session: SessionDep, payload: VisitCreate) -> VisitResponse:
    """Create a walk-in visit, which starts as accepted."""
    actor.require_permission(PERMISSION, payload.property_id)
    visit = service.create_walk_in_visit(session, payload=payload)
    return queries.get_visit(session, visit_id=visit.id)


@router.get("/visits/{id}")
def get_visit(actor: ActorDep, session: SessionDep, visit_id: IdPath) -> VisitResponse:
    get_authorized_record(session, Visit, visit_id, actor, PERMISSION)
    return queries.get_visit(session, visit_id=visit_id)


@router.post("/visits/{id}/accept")
def accept_visit(actor: ActorDep, session: SessionDep, visit_id: IdPath) -> VisitResponse:
    visit = get_authorized_record(session, Visit, visit_id, actor, PERMISSION, for_update=True)
    service.accept_visit(visit)
    return queries.get_visit(session, visit_id=visit_id)


@router.post("/visits/{id}/reschedule")
def reschedule_visit(
    actor: ActorDep, session: SessionDep, visit_id: IdPath, payload: VisitReschedule
) -> VisitResponse:
    """Move an open visit to a future time. Its status stays as it is."""
    visit = get_authorized_record(session, Visit, visit_id, actor, PERMISSION, for_update=True)
    service.reschedule_visit(visit, scheduled_at=payload.scheduled_at)
    return queries.get_visit(session, visit_id=visit_id)


@router.post("/visits/{id}/close")
def close_visit(
    actor: ActorDep, session: SessionDep, visit_id: IdPath, payload: VisitClose
) -> VisitResponse:
    visit = get_authorized_record(session, Visit, visit_id, actor, PERMISSION, for_update=True)
    service.close_visit(visit, outcome=payload.outcome)
    return queries.get_visit(session, visit_id=visit_id)


@router.post("/visits/{id}/cancel")
def cancel_visit(actor: ActorDep, session: SessionDep, visit_id: IdPath) -> VisitResponse:
    visit = get_authorized_record(session, Visit, visit_id, actor, PERMISSION, for_update=True)
    service.cancel_visit(visit)
    return queries.get_visit(session, visit_id=visit_id)
