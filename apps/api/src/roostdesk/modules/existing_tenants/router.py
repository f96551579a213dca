from fastapi import APIRouter

from roostdesk.dependencies import IdPath, SessionDep
from roostdesk.models import Bed, Booking, Property
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record, get_record
from roostdesk.modules.bookings.queries import get_booking
from roostdesk.modules.bookings.schemas import BookingResponse
from roostdesk.modules.existing_tenants import opening_balances
from roostdesk.modules.existing_tenants.rows import ExistingTenant
from roostdesk.modules.existing_tenants.schemas import (
    ExistingTenantCreate,
    OpeningBalancesResponse,
    OpeningBalancesUpdate,
)
from roostdesk.modules.existing_tenants.service import add_existing_tenants, occupy_beds
from roostdesk.modules.idempotency.route import IdempotentRoute

router = APIRouter(tags=["bookings"], route_class=IdempotentRoute)


@router.post("/bookings/existing", status_code=201)
def add_existing_tenant(
    actor: ActorDep, session: SessionDep, payload: ExistingTenantCreate
) -> BookingResponse:
    """Create an active booking for a tenant who is already staying, with no past rent dues."""
    bed = get_authorized_record(
        session, Bed, payload.bed_id, actor, Permission.MANAGE_BOOKINGS, for_update=True
    )
    tenant = ExistingTenant(
        name=payload.tenant_name,
        phone=payload.tenant_phone,
        check_in_date=payload.check_in_date,
        rent=payload.rent,
        advance_held=payload.advance_held,
        outstanding_amount=payload.outstanding_amount,
    )
    occupy_beds(session, beds=[bed])
    [booking_id] = add_existing_tenants(
        session,
        actor=actor,
        property_=get_record(session, Property, bed.property_id),
        tenant_by_bed={bed: tenant},
        first_billing_period=payload.first_billing_period,
    )
    return get_booking(session, booking_id=booking_id)


@router.get("/bookings/{id}/opening-balances")
def get_opening_balances(
    actor: ActorDep, session: SessionDep, booking_id: IdPath
) -> OpeningBalancesResponse:
    booking = get_authorized_record(session, Booking, booking_id, actor, Permission.MANAGE_BOOKINGS)
    return opening_balances.get_opening_balances(session, booking=booking)


@router.patch("/bookings/{id}/opening-balances")
def correct_opening_balances(
    actor: ActorDep, session: SessionDep, booking_id: IdPath, payload: OpeningBalancesUpdate
) -> OpeningBalancesResponse:
    """Correct the amounts with which an existing tenant was added, until the booking ends."""
    booking = get_authorized_record(
        session, Booking, booking_id, actor, Permission.CORRECT_LEDGER, for_update=True
    )
    opening_balances.correct_opening_balances(
        session, actor=actor, booking=booking, payload=payload
    )
    return opening_balances.get_opening_balances(session, booking=booking)
