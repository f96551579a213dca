from fastapi import APIRouter

from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Property
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.marketplace import queries, service
from roostdesk.modules.marketplace.schemas import SyncStatusResponse

router = APIRouter(tags=["marketplace"], route_class=IdempotentRoute)


@router.get("/sync-status")
def get_sync_status(
    actor: ActorDep, session: SessionDep, property_id: PropertyIdQuery = None
) -> SyncStatusResponse:
    """Count the beds, removed ones included, whose latest state the marketplace lacks."""
    property_ids = actor.require_property_ids(Permission.MANAGE_INVENTORY, property_id)
    return queries.get_sync_status(session, property_ids=property_ids)


@router.post("/properties/{id}/retry-sync")
def retry_sync(actor: ActorDep, session: SessionDep, property_id: IdPath) -> SyncStatusResponse:
    """Send the property's failed beds again now."""
    get_record(session, Property, property_id)
    actor.require_permission(Permission.MANAGE_INVENTORY, property_id)
    service.retry_failed_syncs(session, property_id=property_id)
    return queries.get_sync_status(session, property_ids=[property_id])
