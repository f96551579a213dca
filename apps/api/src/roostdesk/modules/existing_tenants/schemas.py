from uuid import UUID

from roostdesk.core.fields import (
    Amount,
    BoundedDate,
    Name,
    NonNegativeAmount,
    Period,
    PhoneNumber,
    PositiveAmount,
)
from roostdesk.core.schemas import Schema


class ExistingTenantCreate(Schema):
    """firstBillingPeriod is this month, or the next if outstandingAmount covers this month."""

    bed_id: UUID
    tenant_name: Name
    tenant_phone: PhoneNumber
    check_in_date: BoundedDate
    rent: PositiveAmount
    advance_held: NonNegativeAmount
    outstanding_amount: NonNegativeAmount
    first_billing_period: Period


class OpeningBalancesUpdate(Schema):
    """An omitted or null field keeps its value."""

    advance_held: NonNegativeAmount | None = None
    outstanding_amount: NonNegativeAmount | None = None


class OpeningBalancesResponse(Schema):
    """The amounts as of the day that the tenant was added. Later payments do not change them."""

    advance_held: Amount
    outstanding_amount: Amount
