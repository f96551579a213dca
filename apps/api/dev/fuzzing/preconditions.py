"""Edits a generated request so that its operation can accept it.

Each function creates a record in the required state, and sets the fields that must agree with that
record or with each other. The other fields keep their generated values.
"""

from collections.abc import Callable
from decimal import Decimal
from typing import Any
from uuid import uuid4

from dev.fuzzing.realistic_values import AMOUNTS, METER_VALUES, POSITIVE_AMOUNTS
from dev.fuzzing.records import RecordFactory, clamp_amount, clamp_to_today
from roostdesk.core.clock import format_period, get_today
from roostdesk.core.fields import parse_amount
from roostdesk.core.money import MAX_AMOUNT, add_amounts
from roostdesk.modules.electricity.service import calculate_cost

# A schemathesis.Case, whose declared body type cannot be indexed.
Case = Any
Precondition = Callable[[RecordFactory, Case], None]

MIN_SHARE = Decimal("0.01")


def set_path_id(create_record: Callable[[RecordFactory], Any]) -> Precondition:
    return lambda factory, case: case.path_parameters.update(id=create_record(factory)["id"])


def set_body_id(field_name: str, create_record: Callable[[RecordFactory], Any]) -> Precondition:
    return lambda factory, case: case.body.update({field_name: create_record(factory)["id"]})


def prepare_payment(factory: RecordFactory, case: Case) -> None:
    _match_payment_to_due(case.body, factory.create_due())


def prepare_payment_batch(factory: RecordFactory, case: Case) -> None:
    dues, payments = factory.create_dues(), case.body["payments"]
    del payments[len(dues) :]
    for payment in payments:
        _match_payment_to_due(payment, factory.random.choice(dues))


def _match_payment_to_due(payment: dict[str, Any], due: dict[str, Any]) -> None:
    payment.update(
        id=str(uuid4()),
        dueId=due["id"],
        amount=clamp_amount(payment["amount"], due["balance"]),
        paidOn=clamp_to_today(payment["paidOn"]),
    )


def prepare_waiver(factory: RecordFactory, case: Case) -> None:
    due = factory.create_due()
    case.path_parameters["id"] = due["id"]
    case.body["amount"] = clamp_amount(case.body["amount"], due["balance"])


def prepare_cancellation(factory: RecordFactory, case: Case) -> None:
    payment = factory.create_payment()
    case.path_parameters["id"] = payment["bookingId"]
    if refund := case.body.get("refund"):
        case.body["refund"] = clamp_amount(refund, payment["amount"])


def prepare_exit(factory: RecordFactory, case: Case) -> None:
    notice, body = factory.create_approved_notice(), case.body
    case.path_parameters["id"] = notice["id"]
    if exited_on := body.get("exitedOn"):
        body["exitedOn"] = exited_on = clamp_to_today(max(exited_on, notice["noticeDate"]))
    items = body["deductionItems"]
    while (deductions := add_amounts(parse_amount(item["amount"]) for item in items)) > MAX_AMOUNT:
        items.pop()

    path = f"/notices/{notice['id']}/settlement"
    last_rent = factory.get_json(path, exitedOn=exited_on)["lastRent"]
    if waiver := body.get("rentWaiver"):
        body["rentWaiver"] = clamp_amount(waiver, last_rent["balance"] if last_rent else "0")
    settlement = factory.get_json(
        path, exitedOn=exited_on, deductions=deductions, rentWaiver=body.get("rentWaiver")
    )
    body.update(expectedRefund=settlement["refund"], refundMode=body.get("refundMode") or "cash")


def prepare_meter_reading(factory: RecordFactory, case: Case) -> None:
    body, shares = case.body, case.body["shares"]
    room = factory.create_room(sharing=len(shares))
    previous, current = sorted(factory.random.sample(METER_VALUES, 2), key=Decimal)
    body.update(roomId=room["id"], lastReadingId=None, previousReading=previous, reading=current)

    for share, bed in zip(shares, room["beds"], strict=True):
        share.update(bookingId=factory.create_existing_tenant(bed)["id"], amount=str(MIN_SHARE))
    unit_count = Decimal(current) - Decimal(previous)
    cost = calculate_cost(unit_count=unit_count, rate=parse_amount(body["rate"]))
    shares[0]["amount"] = str(cost - MIN_SHARE * (len(shares) - 1))


def prepare_existing_tenant(factory: RecordFactory, case: Case) -> None:
    case.body.update(
        bedId=factory.create_bed()["id"],
        checkInDate=clamp_to_today(case.body["checkInDate"]),
        firstBillingPeriod=format_period(get_today()),
    )


def prepare_booking(factory: RecordFactory, case: Case) -> None:
    case.body.update(bedId=factory.create_bed()["id"], checkInDate=factory.pick_date())


def prepare_online_booking(factory: RecordFactory, case: Case) -> None:
    prepare_booking(factory, case)
    case.body["externalId"] = str(uuid4())


def prepare_import(factory: RecordFactory, case: Case) -> None:
    rent = factory.random.choice(POSITIVE_AMOUNTS)
    advance_held, outstanding_amount = factory.random.choices(AMOUNTS, k=2)
    register = (
        "Room;Tenant name;Phone;Check-in date;Rent;Advance held;Outstanding\n"
        f"101;Rohan Iyer;9000000001;{get_today()};{rent};{advance_held};{outstanding_amount}"
    )
    case.body.update(
        file=register.encode(),
        propertyId=factory.create_property()["id"],
        firstBillingPeriod=format_period(get_today()),
    )


def prepare_notice(factory: RecordFactory, case: Case) -> None:
    notice_date, exit_date = sorted([case.body["noticeDate"], case.body["exitDate"]])
    booking = factory.create_existing_tenant()
    exit_date = max(exit_date, booking["checkInDate"])
    case.body.update(bookingId=booking["id"], noticeDate=notice_date, exitDate=exit_date)


def prepare_ownership_transfer(factory: RecordFactory, case: Case) -> None:
    memberships = factory.get_json("/memberships", propertyId=factory.property_id)["items"]
    user_ids = [item["userId"] for item in memberships if item["status"] == "active"]
    case.body["userId"] = factory.random.choice(user_ids)


MONEY_PRECONDITIONS: dict[str, Precondition] = {
    "POST /payments": prepare_payment,
    "POST /payments/batch": prepare_payment_batch,
    "POST /payments/{id}/void": set_path_id(RecordFactory.create_payment),
    "POST /dues/{id}/waive": prepare_waiver,
    "POST /meter-readings": prepare_meter_reading,
    "POST /bookings": prepare_booking,
    "PATCH /bookings/{id}": set_path_id(RecordFactory.create_reserved_booking),
    "POST /bookings/{id}/cancel": prepare_cancellation,
    "POST /bookings/existing": prepare_existing_tenant,
    "PATCH /bookings/{id}/opening-balances": set_path_id(RecordFactory.create_existing_tenant),
    "POST /imports/tenants": prepare_import,
    "POST /marketplace/bookings": prepare_online_booking,
    "POST /notices/{id}/complete-exit": prepare_exit,
}
PRECONDITIONS: dict[str, Precondition] = {
    **MONEY_PRECONDITIONS,
    "POST /bookings/{id}/check-in": set_path_id(RecordFactory.create_reserved_booking),
    "POST /bookings/{id}/transfer-bed": set_body_id("bedId", RecordFactory.create_bed),
    "GET /bookings/{id}/opening-balances": set_path_id(RecordFactory.create_existing_tenant),
    "POST /marketplace/ticket-replies": set_body_id(
        "ticketId", RecordFactory.create_marketplace_ticket
    ),
    "POST /notices": prepare_notice,
    "PATCH /notices/{id}": set_path_id(RecordFactory.create_notice),
    "POST /notices/{id}/approve": set_path_id(RecordFactory.create_notice),
    "POST /notices/{id}/withdraw": set_path_id(RecordFactory.create_approved_notice),
    "GET /notices/{id}/settlement": set_path_id(RecordFactory.create_approved_notice),
    "POST /notices/{id}/reject": set_path_id(RecordFactory.create_notice),
    "POST /rooms/batch": set_body_id("propertyId", RecordFactory.create_property),
    "DELETE /rooms/{id}": set_path_id(RecordFactory.create_room),
    "DELETE /beds/{id}": set_path_id(RecordFactory.create_bed),
    "POST /beds/{id}/block": set_path_id(RecordFactory.create_bed),
    "POST /beds/{id}/unblock": set_path_id(RecordFactory.create_blocked_bed),
    "DELETE /properties/{id}": set_path_id(RecordFactory.create_property),
    "POST /properties/{id}/transfer-ownership": prepare_ownership_transfer,
    "PATCH /tasks/{id}": set_path_id(RecordFactory.create_task),
    "DELETE /tasks/{id}": set_path_id(RecordFactory.create_task),
    "POST /tasks/{id}/start": set_path_id(RecordFactory.create_task),
    "POST /tasks/{id}/complete": set_path_id(RecordFactory.create_recurring_task),
    "POST /tasks/{id}/skip": set_path_id(RecordFactory.create_recurring_task),
    "POST /visits/{id}/cancel": set_path_id(RecordFactory.create_visit),
    "POST /visits/{id}/reschedule": set_path_id(RecordFactory.create_visit),
    "POST /visits/{id}/close": set_path_id(RecordFactory.create_visit),
}
