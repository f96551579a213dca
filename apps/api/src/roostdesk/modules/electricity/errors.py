from roostdesk.core.errors import ApiError


class MeterChangedError(ApiError):
    code = "meter_changed"
    reason = "Someone has just billed this meter. Check the previous reading."


class ReadingNotAbovePreviousError(ApiError):
    code = "reading_not_above_previous"
    reason = "Enter a reading above the previous one"
    field_name = "reading"


class SharesDoNotMatchCostError(ApiError):
    code = "shares_do_not_match_cost"
    reason = "The shares must add up to {amount}"
    field_name = "shares"


class TenantNotInRoomError(ApiError):
    code = "tenant_not_in_room"
    reason = "The tenants of this room have changed. Check the shares."
    field_name = "shares"
