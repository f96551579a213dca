from uuid import UUID

from roostdesk.core.schemas import Schema


class PhotoResponse(Schema):
    """photoUrl is relative to the API's base URL."""

    id: UUID
    property_id: UUID
    photo_url: str
