from roostdesk.core.errors import ApiError, InvalidValueError


class InvalidUpiIdError(InvalidValueError):
    code = "invalid_upi_id"
    reason = "Enter a UPI ID like name@bank"


class PropertyInUseError(ApiError):
    code = "property_in_use"
    reason = "This property still has bookings. Complete the exits or cancel them first."
