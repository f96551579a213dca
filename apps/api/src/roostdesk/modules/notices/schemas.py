from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import (
    Amount,
    BoundedDate,
    NonNegativeAmount,
    PositiveAmount,
    Reason,
    RequiredText,
)
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import NoticeStatus
from roostdesk.modules.billing.schemas import ReceivedPaymentMode


class NoticeCreate(Schema):
    booking_id: UUID
    notice_date: BoundedDate
    exit_date: BoundedDate


class NoticeUpdate(Schema):
    """An omitted or null field keeps its value."""

    notice_date: BoundedDate | None = None
    exit_date: BoundedDate | None = None


class NoticeReject(Schema):
    reason: Reason


class ExitChecklist(Schema):
    keys_returned: bool
    room_inspected: bool
    belongings_removed: bool


class DeductionItem(Schema):
    description: Annotated[RequiredText, Field(max_length=200)]
    amount: PositiveAmount


class ExitComplete(Schema):
    """exitedOn defaults to the earlier of today and the notice's exit date.

    rentWaiver is waived from the unpaid rent of exitedOn's month, for days not stayed.
    refundMode is required if the refund is above 0.
    """

    checklist: ExitChecklist
    deduction_items: Annotated[list[DeductionItem], Field(max_length=20)]
    expected_refund: NonNegativeAmount
    refund_mode: ReceivedPaymentMode | None = None
    exited_on: BoundedDate | None = None
    rent_waiver: NonNegativeAmount | None = None


class LastRentResponse(Schema):
    due_date: date
    amount: Amount
    paid_amount: Amount
    balance: Amount


class SettlementResponse(Schema):
    """lastRent is the rent due of exitedOn's month, if it has one, as it is before the exit.

    prepaidRentAmount was paid on rent dues dated after exitedOn, and is not part of the refund.
    """

    exited_on: date
    advance_received: Amount
    deductions: Amount
    unpaid_due_amount: Amount
    refund: Amount
    outstanding_amount: Amount
    last_rent: LastRentResponse | None
    prepaid_rent_amount: Amount


class NoticeResponse(Schema):
    """The fields from exitedOn onward are the exit statement: null, empty or 0 until the exit.

    outstandingAmount is what the advance did not cover at the exit. refund includes
    refundCorrection, the sum of the advance_adjustment payments that were voided since.
    """

    id: UUID
    property_id: UUID
    property_name: str
    booking_id: UUID
    tenant_name: str
    tenant_phone: str
    room_number: str
    bed_label: str
    check_in_date: date
    status: NoticeStatus
    notice_date: date
    exit_date: date
    notice_days: int
    is_short_notice: bool
    approved_by: UUID | None
    approved_by_name: str | None
    rejection_reason: str | None
    created_at: datetime

    exited_on: date | None
    completed_by_name: str | None
    checklist: ExitChecklist | None
    deduction_items: list[DeductionItem]
    advance_received: Amount
    deductions: Amount
    unpaid_due_amount: Amount
    outstanding_amount: Amount
    refund: Amount
    refund_correction: Amount
    refund_mode: ReceivedPaymentMode | None


class NoticePage(Page[NoticeResponse]):
    pass
