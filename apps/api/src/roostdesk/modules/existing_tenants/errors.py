from roostdesk.core.errors import ApiError


class CheckInInFutureError(ApiError):
    code = "check_in_in_future"
    reason = "A tenant who is already staying cannot have a check-in date in the future"
    field_name = "checkInDate"


class InvalidFirstBillingPeriodError(ApiError):
    code = "invalid_first_billing_period"
    reason = "Rent can start this month or next month"
    field_name = "firstBillingPeriod"


class NotExistingTenantError(ApiError):
    code = "not_existing_tenant"
    reason = "Only a tenant who was added as already staying has opening balances"
