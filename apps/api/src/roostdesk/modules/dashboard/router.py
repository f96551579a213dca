from fastapi import APIRouter

from roostdesk.dependencies import PropertyIdQuery, SessionDep
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.dashboard import queries
from roostdesk.modules.dashboard.schemas import DashboardResponse

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(
    actor: ActorDep, session: SessionDep, property_id: PropertyIdQuery = None
) -> DashboardResponse:
    property_ids = actor.require_property_ids(Permission.VIEW_REPORTS, property_id)
    return queries.get_dashboard(session, property_ids=property_ids)
