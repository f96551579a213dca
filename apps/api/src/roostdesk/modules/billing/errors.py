from roostdesk.core.errors import ApiError


class PaymentExceedsBalanceError(ApiError):
    code = "payment_exceeds_balance"
    reason = "This is more than the balance of {balance}"
    field_name = "amount"


class PaymentDateInFutureError(ApiError):
    code = "payment_date_in_future"
    reason = "The payment date cannot be in the future"
    field_name = "paidOn"


class PaymentIdReusedError(ApiError):
    code = "payment_id_reused"
    reason = "This payment was already recorded with different details"


class MultipleBookingsInBatchError(ApiError):
    code = "multiple_bookings_in_batch"
    reason = "These payments must all be for the same tenant"


class AmountBelowPaidError(ApiError):
    code = "amount_below_paid"
    reason = "This cannot be less than the {amount} already paid or waived"


class BookingCancelledError(ApiError):
    code = "booking_cancelled"
    reason = "This booking was cancelled"


class WaiverExceedsBalanceError(ApiError):
    code = "waiver_exceeds_balance"
    reason = "This is more than the balance of {balance}"
    field_name = "amount"


class PaymentAlreadyVoidedError(ApiError):
    code = "payment_already_voided"
    reason = "This payment is already void"


class AdvanceAlreadySettledError(ApiError):
    code = "advance_already_settled"
    reason = "The advance was settled at the exit, so its payments cannot be voided"


class PaymentAlreadyReturnedError(ApiError):
    code = "payment_already_returned"
    reason = "This money was returned when the booking was cancelled, so it cannot be voided"


class RefundExceedsReceivedError(ApiError):
    code = "refund_exceeds_received"
    reason = "This is more than the {amount} received"
    field_name = "refund"


class BookingNotBillableError(ApiError):
    code = "booking_not_billable"
    reason = "Rent can be added only for a tenant who is staying here"


class EarlierRentNotBilledError(ApiError):
    code = "earlier_rent_not_billed"
    reason = "This is not the next month to bill. Refresh and try again."


class RentTooFarAheadError(ApiError):
    code = "rent_too_far_ahead"
    reason = "Rent can be added at most {months} months ahead"
