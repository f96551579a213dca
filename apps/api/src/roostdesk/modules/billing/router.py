from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roostdesk.core.clock import format_period, get_today
from roostdesk.core.fields import Period
from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Booking, Due, Payment
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record, get_record
from roostdesk.modules.billing import (
    balances,
    corrections,
    dues,
    early_rent,
    ledger,
    payments,
    queries,
    totals,
)
from roostdesk.modules.billing.schemas import (
    BalanceFilter,
    BalancePage,
    ChargeCreate,
    DuePage,
    DueResponse,
    DueSummaryResponse,
    DueWaive,
    LedgerResponse,
    PaymentBatchCreate,
    PaymentBatchResponse,
    PaymentCreate,
    PaymentPage,
    PaymentResponse,
    PaymentVoid,
    RentDueCreate,
)
from roostdesk.modules.idempotency.route import IdempotentRoute

PERMISSION = Permission.MANAGE_PAYMENTS

BookingIdQuery = Annotated[UUID | None, Query(alias="bookingId")]

router = APIRouter(tags=["billing"], route_class=IdempotentRoute)


@router.get("/balances")
def list_balances(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    balance_filter: Annotated[BalanceFilter, Query(alias="filter")] = BalanceFilter.ALL,
) -> BalancePage:
    """List current tenants, and former tenants who still owe money, oldest debt first."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return balances.list_balances(
        session, property_ids=property_ids, balance_filter=balance_filter, page_params=page_params
    )


@router.get("/dues")
def list_dues(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    booking_id: BookingIdQuery = None,
    is_unpaid: Annotated[bool | None, Query(alias="isUnpaid")] = None,
) -> DuePage:
    """List dues, latest due date first."""
    if booking_id is not None:
        get_authorized_record(session, Booking, booking_id, actor, PERMISSION)
    return queries.list_dues(
        session,
        property_ids=actor.require_property_ids(PERMISSION, property_id),
        booking_id=booking_id,
        is_unpaid=is_unpaid,
        page_params=page_params,
    )


@router.post("/dues", status_code=201)
def create_charge(actor: ActorDep, session: SessionDep, payload: ChargeCreate) -> DueResponse:
    """Add a due of kind `other` to a booking."""
    booking = get_authorized_record(
        session, Booking, payload.booking_id, actor, PERMISSION, for_update=True
    )
    due = dues.create_charge(session, actor=actor, booking=booking, payload=payload)
    return queries.get_due(session, due_id=due.id)


@router.get("/dues/summary")
def get_due_summary(
    actor: ActorDep,
    session: SessionDep,
    property_id: PropertyIdQuery = None,
    month: Period | None = None,
) -> DueSummaryResponse:
    """Return the totals of `month`, which defaults to the current month."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    period = month or format_period(get_today())
    return totals.get_due_summary(session, property_ids=property_ids, period=period)


@router.get("/dues/{id}")
def get_due(actor: ActorDep, session: SessionDep, due_id: IdPath) -> DueResponse:
    get_authorized_record(session, Due, due_id, actor, PERMISSION)
    return queries.get_due(session, due_id=due_id)


@router.post("/dues/{id}/waive")
def waive_due(
    actor: ActorDep, session: SessionDep, due_id: IdPath, payload: DueWaive
) -> DueResponse:
    """Waive an amount of at most the due's balance."""
    due = get_authorized_record(
        session, Due, due_id, actor, Permission.CORRECT_LEDGER, for_update=True
    )
    corrections.waive_due(
        session, actor=actor, due=due, amount=payload.amount, reason=payload.reason
    )
    return queries.get_due(session, due_id=due_id)


@router.get("/bookings/{id}/ledger")
def get_booking_ledger(actor: ActorDep, session: SessionDep, booking_id: IdPath) -> LedgerResponse:
    """Return every due and payment of a booking, latest first, voided payments included."""
    get_authorized_record(session, Booking, booking_id, actor, PERMISSION)
    return ledger.get_ledger(session, booking_id=booking_id)


@router.post("/bookings/{id}/rent-dues", status_code=201)
def create_next_rent_due(
    actor: ActorDep, session: SessionDep, booking_id: IdPath, payload: RentDueCreate | None = None
) -> DueResponse:
    """Create the booking's next rent due ahead of its due day."""
    booking = get_authorized_record(
        session, Booking, booking_id, actor, PERMISSION, for_update=True
    )
    due = early_rent.create_next_rent_due(
        session, actor=actor, booking=booking, expected_period=payload.period if payload else None
    )
    return queries.get_due(session, due_id=due.id)


@router.get("/payments")
def list_payments(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    booking_id: BookingIdQuery = None,
    due_id: Annotated[UUID | None, Query(alias="dueId")] = None,
) -> PaymentPage:
    """List payments, voided ones included, latest first."""
    if booking_id is not None:
        get_authorized_record(session, Booking, booking_id, actor, PERMISSION)
    if due_id is not None:
        get_authorized_record(session, Due, due_id, actor, PERMISSION)
    return queries.list_payments(
        session,
        property_ids=actor.require_property_ids(PERMISSION, property_id),
        booking_id=booking_id,
        due_id=due_id,
        page_params=page_params,
    )


@router.post("/payments", status_code=201)
def record_payment(actor: ActorDep, session: SessionDep, payload: PaymentCreate) -> PaymentResponse:
    """Record a payment of at most the due's balance."""
    due = get_authorized_record(session, Due, payload.due_id, actor, PERMISSION, for_update=True)
    [payment_id] = payments.record_payments(session, actor=actor, dues=[due], payloads=[payload])
    return queries.get_payment(session, payment_id=payment_id)


@router.post("/payments/batch", status_code=201)
def record_payment_batch(
    actor: ActorDep, session: SessionDep, payload: PaymentBatchCreate
) -> PaymentBatchResponse:
    """Record payments on dues of one booking: all of them or none."""
    locked_dues = dues.lock_dues_by_id(session, due_ids=[item.due_id for item in payload.payments])
    for due in locked_dues:
        actor.require_permission(PERMISSION, due.property_id)
    payment_ids = payments.record_payments(
        session, actor=actor, dues=locked_dues, payloads=payload.payments
    )
    return PaymentBatchResponse(items=queries.get_payments(session, payment_ids=payment_ids))


@router.get("/payments/{id}")
def get_payment(actor: ActorDep, session: SessionDep, payment_id: IdPath) -> PaymentResponse:
    get_authorized_record(session, Payment, payment_id, actor, PERMISSION)
    return queries.get_payment(session, payment_id=payment_id)


@router.post("/payments/{id}/void")
def void_payment(
    actor: ActorDep, session: SessionDep, payment_id: IdPath, payload: PaymentVoid
) -> PaymentResponse:
    """Mark a payment as void and restore the balance of its due. The record is kept."""
    payment = get_authorized_record(session, Payment, payment_id, actor, Permission.CORRECT_LEDGER)
    booking = get_record(session, Booking, payment.booking_id, for_update=True)
    corrections.void_payment(
        session, actor=actor, booking=booking, payment_id=payment_id, reason=payload.reason
    )
    return queries.get_payment(session, payment_id=payment_id)
