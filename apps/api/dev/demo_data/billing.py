from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import select

from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import DEMO_PROPERTIES
from roostdesk.models import Booking, Due, DueKind, PaymentMode
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.billing.dues import create_charge
from roostdesk.modules.billing.payments import apply_payment, lock_receipt_numbers
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.billing.schemas import ChargeCreate

PAYMENT_MODES = [PaymentMode.UPI, PaymentMode.CASH, PaymentMode.BANK, PaymentMode.CARD]
PAYMENT_MODE_WEIGHTS = [12, 4, 3, 1]

# By a tenant's index in the property: the percentage paid of the latest rent dues, latest first.
PAID_PERCENTAGES_BY_INDEX = {1: [0, 0], 2: [50], 7: [0], 15: [0], 22: [0, 60], 30: [40], 41: [0]}
# By a tenant's index in the property: the description, the amount and the due date's day offset.
CHARGES_BY_INDEX = {
    0: ("Electricity", 640, -20),
    2: ("Electricity", 820, 4),
    5: ("Replacement key", 250, -9),
    18: ("Guest stay, 2 nights", 1000, 2),
}


@dataclass(frozen=True)
class PlannedPayment:
    due: Due
    amount: Decimal
    paid_on: date


def load_billing(context: DemoContext) -> None:
    generate_rent_dues(context.session)
    for demo_property in DEMO_PROPERTIES:
        actor = context.get_actor(demo_property.operator_email)
        bookings = context.session.scalars(
            select(Booking)
            .where(Booking.property_id == context.get_property(demo_property.name).id)
            .order_by(Booking.tenant_phone)
        ).all()
        payments: list[PlannedPayment] = []
        for index, booking in enumerate(bookings):
            if index in CHARGES_BY_INDEX:
                add_charge(context, actor, booking, *CHARGES_BY_INDEX[index])
            payments += plan_payments(context, booking, PAID_PERCENTAGES_BY_INDEX.get(index, []))
        # Date order makes the receipt numbers increase with paid_on.
        for payment in sorted(payments, key=lambda payment: payment.paid_on):
            record_planned_payment(context, actor, payment)


def add_charge(
    context: DemoContext,
    actor: Actor,
    booking: Booking,
    description: str,
    amount: int,
    day_offset: int,
) -> None:
    payload = ChargeCreate(
        booking_id=booking.id,
        description=description,
        amount=Decimal(amount),
        due_date=context.get_date(day_offset),
    )
    with context.set_clock(context.get_date(day_offset - 5)):
        create_charge(context.session, actor=actor, booking=booking, payload=payload)


def plan_payments(
    context: DemoContext, booking: Booking, paid_percentages: list[int]
) -> Iterator[PlannedPayment]:
    dues = context.session.scalars(
        select(Due).where(Due.booking_id == booking.id).order_by(Due.due_date.desc(), Due.kind)
    )
    rent_percentages = iter(paid_percentages)
    for due in dues:
        # A reserved tenant has paid the advance. No other due is paid before its date.
        if due.due_date > context.today and due.kind is not DueKind.ADVANCE:
            continue
        percentage = next(rent_percentages, 100) if due.kind is DueKind.RENT else 100
        delay_days = 0 if due.due_date == booking.check_in_date else context.random.randint(0, 4)
        paid_on = min(due.due_date + timedelta(days=delay_days), context.today)
        if percentage > 0:
            yield PlannedPayment(due, due.amount * percentage / 100, paid_on)


def record_planned_payment(context: DemoContext, actor: Actor, payment: PlannedPayment) -> None:
    [mode] = context.random.choices(PAYMENT_MODES, PAYMENT_MODE_WEIGHTS)
    reference = str(context.random.randrange(10**11, 10**12))
    receipt_numbers = lock_receipt_numbers(context.session, property_id=payment.due.property_id)
    with context.set_clock(payment.paid_on):
        apply_payment(
            context.session,
            actor=actor,
            due=payment.due,
            amount=payment.amount,
            mode=mode,
            paid_on=payment.paid_on,
            reference=None if mode is PaymentMode.CASH else reference,
            receipt_number=next(receipt_numbers),
        )
