from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.money import ZERO_AMOUNT, format_rupees
from roostdesk.models import Bed, Booking, BookingStatus, MeterReading, Room
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.billing.dues import create_charge
from roostdesk.modules.billing.schemas import ChargeCreate
from roostdesk.modules.electricity import errors
from roostdesk.modules.electricity.queries import get_last_readings
from roostdesk.modules.electricity.schemas import MeterReadingCreate


def calculate_cost(*, unit_count: Decimal, rate: Decimal) -> Decimal:
    return (unit_count * rate).quantize(ZERO_AMOUNT, rounding=ROUND_HALF_UP)


def create_meter_reading(
    session: Session, *, actor: Actor, room: Room, payload: MeterReadingCreate
) -> MeterReading:
    """Save a reading and charge each share. The caller locks `room`."""
    # Comparing last_reading_id stops two users from billing the same units.
    last_reading = get_last_readings(session, room_ids=[room.id]).get(room.id)
    if payload.last_reading_id != (last_reading.id if last_reading else None):
        raise errors.MeterChangedError
    if payload.reading <= payload.previous_reading:
        raise errors.ReadingNotAbovePreviousError
    cost = calculate_cost(unit_count=payload.reading - payload.previous_reading, rate=payload.rate)
    if sum(share.amount for share in payload.shares) != cost:
        raise errors.SharesDoNotMatchCostError(amount=format_rupees(cost))

    _charge_shares(session, actor=actor, room=room, payload=payload)
    reading = MeterReading(
        property_id=room.property_id,
        room_id=room.id,
        previous_reading=payload.previous_reading,
        reading=payload.reading,
        rate=payload.rate,
        amount=cost,
        recorded_by=actor.user_id,
    )
    session.add(reading)
    session.flush()
    return reading


def _charge_shares(
    session: Session, *, actor: Actor, room: Room, payload: MeterReadingCreate
) -> None:
    booking_by_id = _lock_resident_bookings(session, room=room)
    for share in payload.shares:
        # pop() also refuses a second share for one booking.
        booking = booking_by_id.pop(share.booking_id, None)
        if booking is None:
            raise errors.TenantNotInRoomError
        charge = ChargeCreate(
            booking_id=booking.id,
            description=payload.description,
            amount=share.amount,
            due_date=payload.due_date,
        )
        create_charge(session, actor=actor, booking=booking, payload=charge)


def _lock_resident_bookings(session: Session, *, room: Room) -> dict[UUID, Booking]:
    bookings = session.scalars(
        select(Booking)
        .where(
            Booking.bed_id.in_(select(Bed.id).where(Bed.room_id == room.id)),
            Booking.is_current,
            Booking.status != BookingStatus.RESERVED,
        )
        .order_by(Booking.id)
        .with_for_update(key_share=True)
    )
    return {booking.id: booking for booking in bookings}
