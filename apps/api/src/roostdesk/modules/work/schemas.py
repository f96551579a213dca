from uuid import UUID

from roostdesk.core.schemas import Schema
from roostdesk.models import AssetCategory, Role


class RoomOption(Schema):
    id: UUID
    number: str
    floor: int


class AssetOption(Schema):
    id: UUID
    name: str
    category: AssetCategory


class AssigneeOption(Schema):
    """id is the user's id. name is the e-mail address until the user enters a name."""

    id: UUID
    name: str
    role: Role


class WorkOptionsResponse(Schema):
    rooms: list[RoomOption]
    assets: list[AssetOption]
    assignees: list[AssigneeOption]
