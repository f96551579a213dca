from typing import Annotated

from fastapi import APIRouter, Query

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Bed, Booking, BookingSource, BookingStatus
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.bookings import cancellation, queries, service, transfers
from roostdesk.modules.bookings.schemas import (
    BedSwap,
    BedTransfer,
    BookingCancel,
    BookingCreate,
    BookingPage,
    BookingResponse,
    BookingUpdate,
)
from roostdesk.modules.idempotency.route import IdempotentRoute

PERMISSION = Permission.MANAGE_BOOKINGS

router = APIRouter(tags=["bookings"], route_class=IdempotentRoute)


@router.get("/bookings")
def list_bookings(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    statuses: Annotated[list[BookingStatus] | None, Query(alias="status")] = None,
    sources: Annotated[list[BookingSource] | None, Query(alias="source")] = None,
) -> BookingPage:
    """List bookings, newest first. `status` and `source` can be repeated."""
    return queries.list_bookings(
        session,
        property_ids=actor.require_property_ids(PERMISSION, property_id),
        statuses=statuses,
        sources=sources,
        page_params=page_params,
    )


@router.post("/bookings", status_code=201)
def create_booking(actor: ActorDep, session: SessionDep, payload: BookingCreate) -> BookingResponse:
    """Book a vacant bed, and create the advance due and the first rent due."""
    bed = get_authorized_record(session, Bed, payload.bed_id, actor, PERMISSION, for_update=True)
    booking = service.create_booking(session, actor=actor, bed=bed, payload=payload)
    return queries.get_booking(session, booking_id=booking.id)


@router.get("/bookings/{id}")
def get_booking(actor: ActorDep, session: SessionDep, booking_id: IdPath) -> BookingResponse:
    get_authorized_record(session, Booking, booking_id, actor, PERMISSION)
    return queries.get_booking(session, booking_id=booking_id)


@router.patch("/bookings/{id}")
def update_booking(
    actor: ActorDep, session: SessionDep, booking_id: IdPath, payload: BookingUpdate
) -> BookingResponse:
    booking = get_authorized_record(
        session, Booking, booking_id, actor, PERMISSION, for_update=True
    )
    service.update_booking(session, actor=actor, booking=booking, payload=payload)
    return queries.get_booking(session, booking_id=booking_id)


@router.post("/bookings/{id}/check-in")
def check_in_booking(actor: ActorDep, session: SessionDep, booking_id: IdPath) -> BookingResponse:
    """Activate a reserved booking and mark its bed as occupied."""
    booking = get_authorized_record(
        session, Booking, booking_id, actor, PERMISSION, for_update=True
    )
    service.check_in_booking(session, actor=actor, booking=booking)
    return queries.get_booking(session, booking_id=booking_id)


@router.post("/bookings/{id}/transfer-bed")
def transfer_bed(
    actor: ActorDep, session: SessionDep, booking_id: IdPath, payload: BedTransfer
) -> BookingResponse:
    """Move the tenant to a vacant bed of the same property. Rent and dues do not change."""
    booking = get_authorized_record(
        session, Booking, booking_id, actor, PERMISSION, for_update=True
    )
    transfers.transfer_bed(session, actor=actor, booking=booking, bed_id=payload.bed_id)
    return queries.get_booking(session, booking_id=booking_id)


@router.post("/bookings/{id}/swap-beds")
def swap_beds(
    actor: ActorDep, session: SessionDep, booking_id: IdPath, payload: BedSwap
) -> BookingResponse:
    """Exchange the beds of two current bookings of one property."""
    booking_by_id = {
        id_: get_authorized_record(session, Booking, id_, actor, PERMISSION, for_update=True)
        for id_ in sorted([booking_id, payload.other_booking_id])
    }
    transfers.swap_beds(
        session,
        actor=actor,
        booking=booking_by_id[booking_id],
        other_booking=booking_by_id[payload.other_booking_id],
    )
    return queries.get_booking(session, booking_id=booking_id)


@router.post("/bookings/{id}/cancel")
def cancel_booking(
    actor: ActorDep, session: SessionDep, booking_id: IdPath, payload: BookingCancel
) -> BookingResponse:
    """Free the bed, waive unpaid balances, withdraw any notice and record the refund."""
    booking = get_authorized_record(
        session, Booking, booking_id, actor, PERMISSION, for_update=True
    )
    cancellation.cancel_booking(session, actor=actor, booking=booking, payload=payload)
    return queries.get_booking(session, booking_id=booking_id)
