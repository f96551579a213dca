from roostdesk.core.errors import ApiError


class MarketplaceTicketStatusError(ApiError):
    code = "marketplace_ticket_status"
    reason = "Only the marketplace can change this ticket’s status"


class TicketClosedError(ApiError):
    code = "ticket_closed"
    reason = "This ticket is already closed"


class TicketResolvedError(ApiError):
    code = "ticket_resolved"
    reason = "This ticket is already resolved. Reopen it first."


class TicketInProgressError(ApiError):
    code = "ticket_in_progress"
    reason = "Work on this ticket has already started"


class AssetConditionNotAllowedError(ApiError):
    code = "asset_condition_not_allowed"
    reason = "A condition can be set only when resolving a maintenance ticket about an asset"
    field_name = "assetCondition"
