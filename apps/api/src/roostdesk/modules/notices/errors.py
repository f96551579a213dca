from roostdesk.core.errors import ApiError


class BookingNotActiveError(ApiError):
    code = "booking_not_active"
    reason = "Only a tenant who is staying here can give notice"
    field_name = "bookingId"


class NoticeAlreadyOpenError(ApiError):
    code = "notice_already_open"
    reason = "This tenant has already given notice"
    field_name = "bookingId"


class ExitBeforeNoticeError(ApiError):
    code = "exit_before_notice"
    reason = "The exit date cannot be before the notice date"
    field_name = "exitDate"


class ExitBeforeCheckInError(ApiError):
    code = "exit_before_check_in"
    reason = "The exit date cannot be before check-in"


class ExitInFutureError(ApiError):
    code = "exit_in_future"
    reason = "An exit can be completed only for today or an earlier day"
    field_name = "exitedOn"


class NoticeNotSubmittedError(ApiError):
    code = "notice_not_submitted"
    reason = "This notice is no longer waiting for approval"


class NoticeNotApprovedError(ApiError):
    code = "notice_not_approved"
    reason = "Approve the notice before completing the exit"


class NoticeClosedError(ApiError):
    code = "notice_closed"
    reason = "This notice is already closed"


class RefundChangedError(ApiError):
    code = "refund_changed"
    reason = "The refund is now {refund}. Check the settlement and confirm again."


class RentWaiverExceedsBalanceError(ApiError):
    code = "rent_waiver_exceeds_balance"
    reason = "Only {balance} of the last month’s rent is unpaid and can be waived"
    field_name = "rentWaiver"
