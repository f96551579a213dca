from sqlalchemy.orm import Session

from roostdesk.models import Membership, MembershipStatus, Property, Role
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.properties.schemas import PropertyCreate, PropertyUpdate


def create_property(session: Session, *, actor: Actor, payload: PropertyCreate) -> Property:
    property_ = Property(owner_id=actor.user_id, **payload.model_dump())
    session.add(property_)
    session.flush()

    membership = Membership(
        property_id=property_.id,
        user_id=actor.user_id,
        invite_email=actor.email,
        role=Role.OWNER,
        status=MembershipStatus.ACTIVE,
    )
    session.add(membership)
    session.flush()
    record_audit_event(
        session,
        actor=actor,
        action="membership_created",
        subject=membership,
        details={"membership_id": membership.id, "role": membership.role},
    )
    return property_


def update_property(property_: Property, *, payload: PropertyUpdate) -> None:
    for name, value in payload.model_dump(exclude_unset=True).items():
        if value is not None or name == "upi_id":
            setattr(property_, name, value)
