from roostdesk.core.errors import ApiError


class BedNotAvailableError(ApiError):
    code = "bed_not_available"
    reason = "Bed not available"
    field_name = "bedId"


class CheckInTooLateError(ApiError):
    code = "check_in_too_late"
    reason = "Check-in can be at most {days} days from today"
    field_name = "checkInDate"


class CheckInTooEarlyError(ApiError):
    code = "check_in_too_early"
    reason = "Check-in can be at most {days} days in the past"
    field_name = "checkInDate"


class BookingNotReservedError(ApiError):
    code = "booking_not_reserved"
    reason = "Only a reserved booking can be checked in"


class ReadOnlyAfterCheckInError(ApiError):
    code = "read_only_after_check_in"
    reason = "This cannot be changed after check-in"


class BookingEndedError(ApiError):
    code = "booking_ended"
    reason = "This booking has ended, so this cannot be changed"


class BedInOtherPropertyError(ApiError):
    code = "bed_in_other_property"
    reason = "A tenant can move only to a bed in the same property"
    field_name = "bedId"


class SwapWithSameBookingError(ApiError):
    code = "swap_with_same_booking"
    reason = "Choose another tenant to swap with"
