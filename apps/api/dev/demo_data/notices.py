"""Open notices, former tenants and a cancelled booking, all in one property."""

from datetime import date
from decimal import Decimal

from sqlalchemy import select

from dev.demo_data.billing import PlannedPayment, record_planned_payment
from dev.demo_data.bookings import book_bed
from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import MANAGER_EMAIL, MAPLE_HOUSE, OWNER_EMAIL
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.models import Bed, BedStatus, Booking, Due, DueKind, Notice
from roostdesk.modules.billing.dues import lock_dues
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.billing.schemas import ReceivedPaymentMode
from roostdesk.modules.bookings.cancellation import cancel_booking
from roostdesk.modules.bookings.schemas import BookingCancel
from roostdesk.modules.notices.exits import complete_exit
from roostdesk.modules.notices.schemas import (
    DeductionItem,
    ExitChecklist,
    ExitComplete,
    NoticeCreate,
)
from roostdesk.modules.notices.service import approve_notice, create_notice

# By the index of an occupied bed: the day offsets of the notice and the exit, and its approval.
NOTICES_BY_BED_INDEX = {
    8: (-30, 0, True),
    12: (-8, 22, True),
    20: (-1, 12, False),
    33: (0, 30, False),
}


def load_notices(context: DemoContext) -> None:
    beds = context.list_beds(MAPLE_HOUSE)
    occupied_beds = [bed for bed in beds if bed.status is BedStatus.OCCUPIED]
    vacant_beds = [bed for bed in beds if bed.status is BedStatus.VACANT]
    for index, (notice_offset, exit_offset, is_approved) in NOTICES_BY_BED_INDEX.items():
        statement = select(Booking).where(Booking.bed_id == occupied_beds[index].id)
        submit_notice(
            context,
            context.session.scalars(statement).one(),
            notice_date=context.get_date(notice_offset),
            exit_date=context.get_date(exit_offset),
            is_approved=is_approved,
        )
    cupboard_lock = DeductionItem(description="Cupboard lock", amount=Decimal(1000))
    broken_window = DeductionItem(description="Window and repainting", amount=Decimal(11500))
    add_former_tenant(context, vacant_beds[0], "Pranav Kulkarni", cupboard_lock)
    add_former_tenant(context, vacant_beds[1], "Zubair Ahmed", broken_window)
    add_cancelled_booking(context, vacant_beds[2])


def submit_notice(
    context: DemoContext, booking: Booking, *, notice_date: date, exit_date: date, is_approved: bool
) -> Notice:
    manager = context.get_actor(MANAGER_EMAIL)
    payload = NoticeCreate(booking_id=booking.id, notice_date=notice_date, exit_date=exit_date)
    with context.set_clock(notice_date):
        notice = create_notice(context.session, actor=manager, booking=booking, payload=payload)
        if is_approved:
            approve_notice(context.session, actor=manager, booking=booking, notice=notice)
    return notice


def add_former_tenant(
    context: DemoContext, bed: Bed, tenant_name: str, deduction: DeductionItem
) -> None:
    owner = context.get_actor(OWNER_EMAIL)
    notice_date, exit_date = context.get_date(-42), context.get_date(-12)
    booking = book_bed(
        context, actor=owner, bed=bed, tenant_name=tenant_name, check_in_date=context.get_date(-110)
    )
    pay_dues_until(context, booking, notice_date)
    notice = submit_notice(
        context, booking, notice_date=notice_date, exit_date=exit_date, is_approved=True
    )
    payload = ExitComplete(
        checklist=ExitChecklist(keys_returned=True, room_inspected=True, belongings_removed=True),
        deduction_items=[deduction],
        expected_refund=max(booking.advance - deduction.amount, ZERO_AMOUNT),
        refund_mode=ReceivedPaymentMode.UPI,
    )
    pay_dues_until(context, booking, exit_date)
    with context.set_clock(exit_date):
        complete_exit(context.session, actor=owner, booking=booking, notice=notice, payload=payload)


def pay_dues_until(context: DemoContext, booking: Booking, day: date) -> None:
    manager = context.get_actor(MANAGER_EMAIL)
    with context.set_clock(day):
        generate_rent_dues(context.session, booking_ids=[booking.id])
    dues = lock_dues(context.session, Due.booking_id == booking.id, Due.paid_amount == 0)
    for due in sorted(dues, key=lambda due: (due.due_date, due.kind)):
        record_planned_payment(context, manager, PlannedPayment(due, due.amount, due.due_date))


def add_cancelled_booking(context: DemoContext, bed: Bed) -> None:
    manager = context.get_actor(MANAGER_EMAIL)
    booking = book_bed(
        context,
        actor=manager,
        bed=bed,
        tenant_name="Lalit Verma",
        check_in_date=context.get_date(5),
    )
    [advance_due] = lock_dues(
        context.session, Due.booking_id == booking.id, Due.kind == DueKind.ADVANCE
    )
    record_planned_payment(
        context, manager, PlannedPayment(advance_due, Decimal(3000), context.today)
    )
    payload = BookingCancel(reason="Job moved to Chennai", refund=Decimal(2000))
    cancel_booking(context.session, actor=manager, booking=booking, payload=payload)
