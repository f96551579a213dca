from roostdesk.core.errors import InvalidValueError


class PurchaseDateInFutureError(InvalidValueError):
    code = "purchase_date_in_future"
    reason = "The purchase date cannot be in the future"
