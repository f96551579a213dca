from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import (
    Amount,
    BoundedDate,
    Period,
    PositiveAmount,
    Reason,
    RequiredText,
    Text,
)
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import BookingStatus, DueKind, DueStatus, PaymentMode


class ReceivedPaymentMode(StrEnum):
    """The payment modes that a user can record."""

    CASH = auto()
    BANK = auto()
    UPI = auto()
    CARD = auto()


class BalanceFilter(StrEnum):
    UNPAID = auto()
    OVERDUE = auto()
    PAID = auto()
    ALL = auto()


class ChargeCreate(Schema):
    booking_id: UUID
    description: Annotated[RequiredText, Field(max_length=200)]
    amount: PositiveAmount
    due_date: BoundedDate


class RentDueCreate(Schema):
    """period is the month that the caller expects, so that a repeat bills no further month."""

    period: Period | None = None


class DueWaive(Schema):
    amount: PositiveAmount
    reason: Reason


class DueResponse(Schema):
    id: UUID
    property_id: UUID
    booking_id: UUID
    kind: DueKind
    period: str | None
    description: str | None
    due_date: date
    amount: Amount
    paid_amount: Amount
    waived_amount: Amount
    balance: Amount
    status: DueStatus
    is_overdue: bool
    created_at: datetime


class DuePage(Page[DueResponse]):
    pass


class DueSummaryResponse(Schema):
    """Totals of one month.

    billedAmount, paidAmount and outstandingAmount cover the rent and other dues dated in the
    month, less waivers. receivedAmount is the money received in the month for such dues of any
    date, and advanceReceivedAmount is the money received for advances.
    """

    month: str
    billed_amount: Amount
    paid_amount: Amount
    outstanding_amount: Amount
    received_amount: Amount
    advance_received_amount: Amount


class PaymentCreate(Schema):
    """A repeat with the same client-generated id returns the payment that is already recorded."""

    id: UUID | None = None
    due_id: UUID
    amount: PositiveAmount
    mode: ReceivedPaymentMode
    paid_on: BoundedDate
    reference: Annotated[Text, Field(max_length=100)] | None = None


class PaymentBatchCreate(Schema):
    payments: Annotated[list[PaymentCreate], Field(min_length=1, max_length=100)]


class PaymentVoid(Schema):
    reason: Reason


class PreviousBed(Schema):
    room_number: str
    bed_label: str


class PaymentResponse(Schema):
    """previousBed is the tenant's bed when the payment was recorded, if they have moved since."""

    id: UUID
    property_id: UUID
    booking_id: UUID
    due_id: UUID
    due_kind: DueKind
    due_period: str | None
    due_description: str | None
    amount: Amount
    mode: PaymentMode
    paid_on: date
    reference: str | None
    receipt_number: int | None
    recorded_by: UUID | None
    recorded_by_name: str | None
    voided_at: datetime | None
    voided_by_name: str | None
    void_reason: str | None
    previous_bed: PreviousBed | None
    created_at: datetime


class PaymentPage(Page[PaymentResponse]):
    pass


class PaymentBatchResponse(Schema):
    items: list[PaymentResponse]


class LedgerResponse(Schema):
    """exitNoticeId is the notice that holds the exit statement, once the exit is completed."""

    dues: list[DueResponse]
    payments: list[PaymentResponse]
    exit_notice_id: UUID | None


class UnpaidDueResponse(Schema):
    id: UUID
    kind: DueKind
    period: str | None
    description: str | None
    due_date: date
    balance: Amount


class BalanceResponse(Schema):
    booking_id: UUID
    property_id: UUID
    property_name: str
    tenant_name: str
    tenant_phone: str
    room_number: str
    bed_label: str
    booking_status: BookingStatus
    outstanding_amount: Amount
    overdue_amount: Amount
    oldest_due_date: date | None
    reminder_opened_at: datetime | None
    unpaid_dues: list[UnpaidDueResponse]


class BalancePage(Page[BalanceResponse]):
    pass
