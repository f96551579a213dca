from fastapi import APIRouter

from roostdesk.dependencies import SessionDep
from roostdesk.modules.marketplace.inbound import SignedRoute
from roostdesk.modules.visits import queries, service
from roostdesk.modules.visits.schemas import OnlineVisitCreate, VisitResponse

router = APIRouter(tags=["marketplace"], route_class=SignedRoute)


@router.post("/marketplace/visits", status_code=201)
def receive_visit_request(session: SessionDep, payload: OnlineVisitCreate) -> VisitResponse:
    """Called by the marketplace. A repeated `externalId` returns the same visit."""
    visit = service.receive_visit_request(session, payload=payload)
    return queries.get_visit(session, visit_id=visit.id)
