from uuid import UUID

from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.database import acquire_advisory_lock
from roostdesk.core.errors import DuplicateRecordError
from roostdesk.integrations.photo_storage import PhotoStorage
from roostdesk.models import Photo
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.photos.errors import PhotoNotAvailableError
from roostdesk.modules.photos.images import convert_to_jpeg


def store_photo(
    session: Session,
    storage: PhotoStorage,
    *,
    actor: Actor,
    photo_id: UUID,
    property_id: UUID,
    content: bytes,
) -> Photo:
    """Store an upload. A repeat of `photo_id` adds no photo, and never alters an attached one."""
    acquire_advisory_lock(session, f"photo:{photo_id}")
    photo = session.get(Photo, photo_id, with_for_update={"key_share": True})
    if photo is None:
        photo = Photo(id=photo_id, property_id=property_id, uploaded_by=actor.user_id)
        session.add(photo)
    elif (photo.property_id, photo.uploaded_by) != (property_id, actor.user_id):
        raise DuplicateRecordError(field_name="id")
    if photo.attached_at is None:
        storage.write_file(photo_id, convert_to_jpeg(content))
        # A repeat restarts the retention period of an unattached photo.
        photo.created_at = get_now()
    session.flush()
    return photo


def attach_photo(
    session: Session, *, actor: Actor, property_id: UUID, photo_id: UUID | None
) -> None:
    """Claim an unattached photo that `actor` uploaded to `property_id`. None is a no-op."""
    if photo_id is None:
        return
    photo = session.get(Photo, photo_id, with_for_update={"key_share": True})
    if (
        photo is None
        or photo.attached_at is not None
        or (photo.property_id, photo.uploaded_by) != (property_id, actor.user_id)
    ):
        raise PhotoNotAvailableError
    photo.attached_at = get_now()


def detach_photo(session: Session, *, photo_id: UUID | None) -> None:
    """Release a photo for deletion. The caller clears its record's reference to it."""
    if photo_id is not None:
        session.get_one(Photo, photo_id).attached_at = None
