from fastapi import APIRouter

from roostdesk.dependencies import SessionDep
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.search import queries
from roostdesk.modules.search.schemas import SearchRequest, SearchResponse

router = APIRouter(tags=["search"])


@router.post("/search")
def search_records(actor: ActorDep, session: SessionDep, payload: SearchRequest) -> SearchResponse:
    """Find tenants, rooms, visits, tickets and assets.

    It is a POST because the query can be a name or a phone number, which a URL would put in logs.
    """
    property_ids = actor.require_property_ids(Permission.MANAGE_BOOKINGS, payload.property_id)
    return queries.search_records(
        session, actor=actor, property_ids=property_ids, query=payload.query
    )
