from datetime import timedelta

from sqlalchemy import delete

from roostdesk.core.clock import get_now
from roostdesk.models import Photo
from roostdesk.resources import Resources

UNATTACHED_PHOTO_RETENTION = timedelta(days=7)


def delete_unattached_photos(resources: Resources) -> None:
    expired_before = get_now() - UNATTACHED_PHOTO_RETENTION
    with resources.session_factory.begin() as session:
        photo_ids = session.scalars(
            delete(Photo)
            .where(Photo.attached_at.is_(None), Photo.created_at < expired_before)
            .returning(Photo.id)
        )
        # The row locks make a repeated upload of one of these ids wait until its file is gone.
        for photo_id in photo_ids:
            resources.photo_storage.delete_file(photo_id)
