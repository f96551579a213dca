from roostdesk.core.errors import ApiError


class DuplicateRoomNumberError(ApiError):
    code = "duplicate_room_number"
    reason = "Room {number} already exists"
    field_name = "number"


class DuplicateBedLabelError(ApiError):
    code = "duplicate_bed_label"
    reason = "This room already has a bed {label}"
    field_name = "label"


class RoomFullError(ApiError):
    code = "room_full"
    reason = "A room can have at most {maximum} beds"


class RoomInUseError(ApiError):
    code = "room_in_use"
    reason = "This room has a booking, so it cannot be removed"


class BedInUseError(ApiError):
    code = "bed_in_use"
    reason = "This bed has a booking, so it cannot be removed"


class LastBedError(ApiError):
    code = "last_bed_in_room"
    reason = "This is the only bed in the room. Remove the room instead."


class BedNotVacantError(ApiError):
    code = "bed_not_vacant"
    reason = "Only a vacant bed can be blocked"


class BedNotBlockedError(ApiError):
    code = "bed_not_blocked"
    reason = "This bed is not blocked"
