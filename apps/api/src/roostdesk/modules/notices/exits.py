"""Completes exits. The caller locks `booking` first and then loads its `notice`."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.core.errors import RequiredValueError
from roostdesk.core.money import ZERO_AMOUNT, add_amounts, format_rupees
from roostdesk.models import (
    Bed,
    BedStatus,
    Booking,
    BookingStatus,
    Due,
    Notice,
    NoticeStatus,
    PaymentMode,
)
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.billing.corrections import WaiverCause, waive_balance, waive_due
from roostdesk.modules.billing.dues import create_charge, lock_dues
from roostdesk.modules.billing.payments import apply_payment
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.billing.schemas import ChargeCreate
from roostdesk.modules.inventory.beds import set_bed_status
from roostdesk.modules.notices import errors, service
from roostdesk.modules.notices.schemas import DeductionItem, ExitComplete, SettlementResponse
from roostdesk.modules.notices.settlement import (
    calculate_settlement,
    is_last_rent,
    is_waived_at_exit,
)


def preview_settlement(
    session: Session,
    *,
    booking: Booking,
    notice: Notice,
    exited_on: date | None,
    deductions: Decimal,
    rent_waiver: Decimal,
) -> SettlementResponse:
    service.require_open_notice(notice)
    exited_on = _resolve_exit_date(booking, notice, exited_on)
    dues = _bill_and_lock_dues(session, booking)
    return calculate_settlement(
        dues, exited_on=exited_on, deductions=deductions, rent_waiver=rent_waiver
    )


def complete_exit(
    session: Session, *, actor: Actor, booking: Booking, notice: Notice, payload: ExitComplete
) -> None:
    service.require_open_notice(notice)
    if notice.status is not NoticeStatus.APPROVED:
        raise errors.NoticeNotApprovedError
    exited_on = _resolve_exit_date(booking, notice, payload.exited_on)
    rent_waiver = payload.rent_waiver or ZERO_AMOUNT
    deductions = add_amounts(item.amount for item in payload.deduction_items)

    bed = get_record(session, Bed, booking.bed_id, for_update=True)
    dues = _bill_and_lock_dues(session, booking)
    settlement = calculate_settlement(
        dues, exited_on=exited_on, deductions=deductions, rent_waiver=rent_waiver
    )
    if settlement.refund != payload.expected_refund:
        raise errors.RefundChangedError(refund=format_rupees(settlement.refund))
    if settlement.refund > 0 and payload.refund_mode is None:
        raise RequiredValueError(field_name="refundMode")

    _waive_dues(session, actor=actor, dues=dues, exited_on=exited_on, rent_waiver=rent_waiver)
    dues += [
        _charge_deduction(session, actor=actor, booking=booking, item=item, exited_on=exited_on)
        for item in payload.deduction_items
    ]
    _pay_dues_from_advance(session, actor=actor, dues=dues, settlement=settlement)
    _store_statement(notice, actor=actor, settlement=settlement, payload=payload)

    booking.status = BookingStatus.EXITED
    booking.exited_on = exited_on
    set_bed_status(session, bed=bed, status=BedStatus.VACANT)
    service.record_notice_event(
        session,
        actor=actor,
        action="exit_completed",
        notice=notice,
        exited_on=exited_on,
        refund=settlement.refund,
        outstanding_amount=settlement.outstanding_amount,
    )


def _resolve_exit_date(booking: Booking, notice: Notice, exited_on: date | None) -> date:
    today = get_today()
    if exited_on is None:
        return min(today, notice.exit_date)
    if exited_on > today:
        raise errors.ExitInFutureError
    if exited_on != notice.exit_date:
        service.validate_exit_date(booking, exited_on, field_name="exitedOn")
    return exited_on


def _bill_and_lock_dues(session: Session, booking: Booking) -> list[Due]:
    # Billing here makes the settlement independent of when the rent job last ran.
    generate_rent_dues(session, booking_ids=[booking.id])
    return lock_dues(session, Due.booking_id == booking.id)


def _waive_dues(
    session: Session, *, actor: Actor, dues: Sequence[Due], exited_on: date, rent_waiver: Decimal
) -> None:
    for due in dues:
        if is_waived_at_exit(due, exited_on):
            waive_balance(session, actor=actor, due=due, cause=WaiverCause.EXIT)
        elif is_last_rent(due, exited_on) and rent_waiver > 0:
            cause = WaiverCause.DAYS_NOT_STAYED
            waive_due(session, actor=actor, due=due, amount=rent_waiver, reason=cause)


def _charge_deduction(
    session: Session, *, actor: Actor, booking: Booking, item: DeductionItem, exited_on: date
) -> Due:
    charge = ChargeCreate(
        booking_id=booking.id, description=item.description, amount=item.amount, due_date=exited_on
    )
    return create_charge(session, actor=actor, booking=booking, payload=charge)


def _pay_dues_from_advance(
    session: Session, *, actor: Actor, dues: Sequence[Due], settlement: SettlementResponse
) -> None:
    """Pay the balances of `dues`, oldest first, until the advance received is used up."""
    remaining_advance = settlement.advance_received
    for due in sorted(dues, key=lambda due: (due.due_date, due.created_at)):
        amount = min(due.balance, remaining_advance)
        if amount > 0:
            apply_payment(
                session,
                actor=actor,
                due=due,
                amount=amount,
                mode=PaymentMode.ADVANCE_ADJUSTMENT,
                paid_on=settlement.exited_on,
            )
            remaining_advance -= amount


def _store_statement(
    notice: Notice, *, actor: Actor, settlement: SettlementResponse, payload: ExitComplete
) -> None:
    notice.status = NoticeStatus.EXITED
    notice.completed_by = actor.user_id
    notice.checklist = payload.checklist.model_dump()
    notice.deduction_items = [item.model_dump(mode="json") for item in payload.deduction_items]
    notice.advance_received = settlement.advance_received
    notice.deductions = settlement.deductions
    notice.unpaid_due_amount = settlement.unpaid_due_amount
    notice.outstanding_amount = settlement.outstanding_amount
    notice.refund = settlement.refund
    if settlement.refund > 0 and payload.refund_mode is not None:
        notice.refund_mode = PaymentMode(payload.refund_mode)
