"""Rules for bookings. The caller locks each `bed` and `booking` that it passes.

`actor` is None for a change made by a job or by the marketplace.
"""

from datetime import date
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from roostdesk.core.clock import format_period, get_today
from roostdesk.models import Bed, BedStatus, Booking, BookingSource, BookingStatus
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing.dues import create_check_in_dues, update_check_in_dues
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.bookings import errors, queries
from roostdesk.modules.bookings.schemas import BookingCreate, BookingUpdate
from roostdesk.modules.inventory.beds import set_bed_status

MAX_CHECK_IN_OFFSET_DAYS = 90
CONTACT_FIELDS = ("tenant_name", "tenant_phone")


def create_booking(
    session: Session,
    *,
    actor: Actor | None,
    bed: Bed,
    payload: BookingCreate,
    source: BookingSource = BookingSource.OFFLINE,
    external_id: str | None = None,
) -> Booking:
    if bed.status is not BedStatus.VACANT:
        raise errors.BedNotAvailableError
    _validate_check_in_date(payload.check_in_date)

    is_checked_in = payload.check_in_date < get_today()
    booking = Booking(
        property_id=bed.property_id,
        bed_id=bed.id,
        source=source,
        external_id=external_id,
        status=BookingStatus.ACTIVE if is_checked_in else BookingStatus.RESERVED,
        tenant_name=payload.tenant_name,
        tenant_phone=payload.tenant_phone,
        check_in_date=payload.check_in_date,
        rent=payload.rent,
        advance=payload.advance,
        first_billing_period=format_period(payload.check_in_date),
    )
    session.add(booking)
    session.flush()

    bed_status = BedStatus.OCCUPIED if is_checked_in else BedStatus.RESERVED
    set_bed_status(session, bed=bed, status=bed_status)
    create_check_in_dues(
        session, booking=booking, first_rent_amount=payload.first_rent_amount or payload.rent
    )
    if is_checked_in:
        generate_rent_dues(session, booking_ids=[booking.id])
    record_audit_event(
        session,
        actor=actor,
        action="booking_created",
        subject=booking,
        details={
            "source": source,
            "check_in_date": booking.check_in_date,
            "rent": booking.rent,
            "advance": booking.advance,
        },
    )
    return booking


def update_booking(
    session: Session, *, actor: Actor, booking: Booking, payload: BookingUpdate
) -> None:
    previous_values = queries.get_booking(session, booking_id=booking.id).model_dump()
    changes = {
        name: value
        for name, value in payload.model_dump(exclude_none=True).items()
        if value != previous_values[name]
    }
    if not changes:
        return
    _validate_changes(booking, changes)

    if booking.status is BookingStatus.RESERVED:
        booking.check_in_date = changes.get("check_in_date", booking.check_in_date)
        booking.advance = changes.get("advance", booking.advance)
        first_rent_amount = payload.first_rent_amount or changes.get("rent")
        update_check_in_dues(session, booking=booking, first_rent_amount=first_rent_amount)
    elif "rent" in changes:
        # Months whose due day has passed are billed at the previous rent.
        generate_rent_dues(session, booking_ids=[booking.id])
    booking.rent = changes.get("rent", booking.rent)
    booking.tenant_name = changes.get("tenant_name", booking.tenant_name)
    booking.tenant_phone = changes.get("tenant_phone", booking.tenant_phone)

    details = changes | {f"previous_{name}": previous_values[name] for name in changes}
    record_audit_event(
        session, actor=actor, action="booking_updated", subject=booking, details=details
    )


def check_in_booking(session: Session, *, actor: Actor | None, booking: Booking) -> None:
    if booking.status is not BookingStatus.RESERVED:
        raise errors.BookingNotReservedError
    bed = get_record(session, Bed, booking.bed_id, for_update=True)
    booking.status = BookingStatus.ACTIVE
    set_bed_status(session, bed=bed, status=BedStatus.OCCUPIED)
    generate_rent_dues(session, booking_ids=[booking.id])
    record_audit_event(session, actor=actor, action="booking_checked_in", subject=booking)


def _validate_check_in_date(check_in_date: date) -> None:
    offset_days = (check_in_date - get_today()).days
    if offset_days > MAX_CHECK_IN_OFFSET_DAYS:
        raise errors.CheckInTooLateError(days=MAX_CHECK_IN_OFFSET_DAYS)
    if offset_days < -MAX_CHECK_IN_OFFSET_DAYS:
        raise errors.CheckInTooEarlyError(days=MAX_CHECK_IN_OFFSET_DAYS)


def _validate_changes(booking: Booking, changes: dict[str, Any]) -> None:
    """Contact fields can always change, rent until the booking ends, the rest until check-in."""
    for name in changes:
        if name in CONTACT_FIELDS:
            continue
        if not booking.is_current:
            raise errors.BookingEndedError(field_name=to_camel(name))
        if name != "rent" and booking.status is not BookingStatus.RESERVED:
            raise errors.ReadOnlyAfterCheckInError(field_name=to_camel(name))
    if "check_in_date" in changes:
        _validate_check_in_date(changes["check_in_date"])
