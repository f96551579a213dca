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
