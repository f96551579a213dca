from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, Text, cast

PHOTO_URL_PREFIX = "/photos/"


def select_photo_url(photo_id: SQLColumnExpression[UUID | None]) -> Label[str]:
    """Return the `photo_url` column of a record. It is null where `photo_id` is."""
    return (PHOTO_URL_PREFIX + cast(photo_id, Text)).label("photo_url")
