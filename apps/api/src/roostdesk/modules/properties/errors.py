from roostdesk.core.errors import InvalidValueError


class InvalidUpiIdError(InvalidValueError):
    code = "invalid_upi_id"
    reason = "Enter a UPI ID like name@bank"
