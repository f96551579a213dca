from roostdesk.core.errors import ApiError


class RoomNotInPropertyError(ApiError):
    code = "room_not_in_property"
    reason = "This room is not in this property. Choose another."
    field_name = "roomId"


class AssetNotInPropertyError(ApiError):
    code = "asset_not_in_property"
    reason = "This asset is not in this property. Choose another."
    field_name = "assetId"


class AssigneeNotMemberError(ApiError):
    code = "assignee_not_member"
    reason = "This person is not on this property’s team. Choose another."
    field_name = "assigneeId"
