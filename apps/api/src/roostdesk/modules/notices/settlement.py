"""The arithmetic of an exit. Nothing here reads the database or changes its arguments."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from roostdesk.core.clock import format_period
from roostdesk.core.errors import NumberTooLargeError
from roostdesk.core.money import MAX_AMOUNT, ZERO_AMOUNT, add_amounts, format_rupees
from roostdesk.models import Due, DueKind
from roostdesk.modules.billing.dues import is_rent_due_after
from roostdesk.modules.notices import errors
from roostdesk.modules.notices.schemas import LastRentResponse, SettlementResponse


def calculate_settlement(
    dues: Sequence[Due], *, exited_on: date, deductions: Decimal, rent_waiver: Decimal
) -> SettlementResponse:
    """Settle all `dues` of one booking against the advance that was received."""
    if deductions > MAX_AMOUNT:
        raise NumberTooLargeError(field_name="deductionItems", maximum=format_rupees(MAX_AMOUNT))
    owed_dues = [due for due in dues if not is_waived_at_exit(due, exited_on)]
    last_rent = next((due for due in dues if is_last_rent(due, exited_on)), None)
    max_rent_waiver = add_amounts(due.balance for due in owed_dues if due is last_rent)
    if rent_waiver > max_rent_waiver:
        raise errors.RentWaiverExceedsBalanceError(balance=format_rupees(max_rent_waiver))

    advance_received = add_amounts(due.paid_amount for due in dues if due.kind is DueKind.ADVANCE)
    unpaid_due_amount = add_amounts(due.balance for due in owed_dues) - rent_waiver
    owed_amount = deductions + unpaid_due_amount
    return SettlementResponse(
        exited_on=exited_on,
        advance_received=advance_received,
        deductions=deductions,
        unpaid_due_amount=unpaid_due_amount,
        refund=max(advance_received - owed_amount, ZERO_AMOUNT),
        outstanding_amount=max(owed_amount - advance_received, ZERO_AMOUNT),
        last_rent=LastRentResponse.model_validate(last_rent) if last_rent else None,
        prepaid_rent_amount=add_amounts(
            due.paid_amount for due in dues if is_rent_due_after(due, exited_on)
        ),
    )


def is_waived_at_exit(due: Due, exited_on: date) -> bool:
    return due.kind is DueKind.ADVANCE or is_rent_due_after(due, exited_on)


def is_last_rent(due: Due, exited_on: date) -> bool:
    return due.kind is DueKind.RENT and due.period == format_period(exited_on)
