from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roostdesk.dependencies import SessionDep
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.work import queries
from roostdesk.modules.work.schemas import WorkOptionsResponse

router = APIRouter(tags=["work"])


@router.get("/work-options")
def get_work_options(
    actor: ActorDep, session: SessionDep, property_id: Annotated[UUID, Query(alias="propertyId")]
) -> WorkOptionsResponse:
    """List what a task or a ticket can refer to. For staff, the only assignee is the caller."""
    actor.require_permission(Permission.DO_OWN_WORK, property_id)
    return queries.get_work_options(session, actor=actor, property_id=property_id)
