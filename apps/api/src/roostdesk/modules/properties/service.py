from sqlalchemy import select, update
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.models import Bed, Booking, Membership, MembershipStatus, Property, Role, Room
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.inventory.beds import archive_bed, is_bed_in_use, lock_beds
from roostdesk.modules.memberships.service import record_membership_event
from roostdesk.modules.properties.errors import PropertyInUseError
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
    record_membership_event(
        session, actor=actor, action="membership_created", membership=membership
    )
    return property_


def update_property(session: Session, *, property_: Property, payload: PropertyUpdate) -> None:
    if payload.rent_due_day not in (None, property_.rent_due_day):
        # Months whose previous rent_due_day has passed are billed at that day.
        booking_ids = session.scalars(
            select(Booking.id).where(Booking.property_id == property_.id, Booking.is_current)
        ).all()
        generate_rent_dues(session, booking_ids=booking_ids)
    for name, value in payload.model_dump(exclude_unset=True).items():
        if value is not None or name == "upi_id":
            setattr(property_, name, value)


def archive_property(session: Session, *, property_: Property) -> None:
    """Hide the locked `property_` and block its beds. Its money records stay in the database."""
    # The room locks exclude new beds, and the bed locks exclude new bookings.
    session.execute(
        select(Room.id)
        .where(Room.property_id == property_.id)
        .order_by(Room.id)
        .with_for_update(key_share=True)
    )
    beds = lock_beds(session, Bed.property_id == property_.id)
    if any(is_bed_in_use(bed) for bed in beds):
        raise PropertyInUseError

    for bed in beds:
        archive_bed(session, bed=bed)
    property_.archived_at = get_now()
    session.execute(
        update(Room)
        .where(Room.property_id == property_.id, Room.archived_at.is_(None))
        .values(archived_at=property_.archived_at)
    )
