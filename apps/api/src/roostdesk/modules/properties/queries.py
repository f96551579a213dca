from typing import Any
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows
from roostdesk.core.errors import ForbiddenError
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Bed, Membership, MembershipStatus, Property
from roostdesk.modules.access.permissions import get_permissions
from roostdesk.modules.inventory.queries import BED_COUNTS_SELECT
from roostdesk.modules.properties.schemas import PropertyPage, PropertyResponse
from roostdesk.modules.tasks.counts import select_open_task_count

BED_COUNTS = BED_COUNTS_SELECT.where(Bed.property_id == Property.id).lateral("bed_counts")
PROPERTY_SELECT = (
    select(Property.__table__, Membership.role, BED_COUNTS, select_open_task_count())
    .select_from(Property)
    .join(Membership, Membership.property_id == Property.id)
    .join(BED_COUNTS, true())
    .where(Membership.status == MembershipStatus.ACTIVE, Property.archived_at.is_(None))
)


def list_properties(session: Session, *, user_id: UUID, page_params: PageParams) -> PropertyPage:
    page = fetch_page(
        session,
        PROPERTY_SELECT.where(Membership.user_id == user_id),
        page_params=page_params,
        sort_keys=[func.lower(Property.name, type_=Property.name.type), Property.id],
    )
    items = [_build_property_response(row) for row in page.items]
    return PropertyPage(items=items, next_cursor=page.next_cursor)


def get_property(session: Session, *, user_id: UUID, property_id: UUID) -> PropertyResponse:
    """Raises ForbiddenError unless `user_id` is an active member of the property."""
    rows = fetch_rows(
        session, PROPERTY_SELECT.where(Membership.user_id == user_id, Property.id == property_id)
    )
    if not rows:
        raise ForbiddenError
    return _build_property_response(rows[0])


def _build_property_response(row: dict[str, Any]) -> PropertyResponse:
    permissions = get_permissions(
        row["role"], manager_can_complete_exit=row["manager_can_complete_exit"]
    )
    return PropertyResponse.model_validate({**row, "permissions": sorted(permissions)})
