from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows
from roostdesk.core.errors import NotFoundError
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Membership, MembershipStatus, Property, User
from roostdesk.modules.memberships.schemas import MembershipPage, MembershipResponse

IS_CURRENT = Membership.status != MembershipStatus.REMOVED
MEMBERSHIP_SELECT = (
    select(Membership.__table__, Property.name.label("property_name"), User.name.label("user_name"))
    .select_from(Membership)
    .join(Property, Property.id == Membership.property_id)
    .outerjoin(User, User.id == Membership.user_id)
    .where(IS_CURRENT)
)


def list_memberships(
    session: Session, *, property_ids: Sequence[UUID], page_params: PageParams
) -> MembershipPage:
    page = fetch_page(
        session,
        MEMBERSHIP_SELECT.where(Membership.property_id.in_(property_ids)),
        page_params=page_params,
        sort_keys=[Membership.invite_email, Property.name, Membership.id],
    )
    return MembershipPage.model_validate(page)


def get_memberships(session: Session, *conditions: ColumnElement[bool]) -> list[MembershipResponse]:
    statement = MEMBERSHIP_SELECT.where(*conditions).order_by(Property.name)
    return [MembershipResponse.model_validate(row) for row in fetch_rows(session, statement)]


def get_membership(session: Session, *, membership_id: UUID) -> MembershipResponse:
    """Raises NotFoundError if the membership is unknown or removed."""
    memberships = get_memberships(session, Membership.id == membership_id)
    if not memberships:
        raise NotFoundError
    return memberships[0]
