from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from roostdesk.models import Photo, Task, Ticket
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission

# The records that their assignee and their creator can read without MANAGE_WORK.
WORK_MODELS = (Task, Ticket)


def can_read_photo(session: Session, *, actor: Actor, photo: Photo) -> bool:
    """Whether `actor`, a member of the photo's property, can read the record that has `photo`."""
    if photo.attached_at is None:
        return photo.uploaded_by == actor.user_id
    if actor.has_permission(Permission.MANAGE_WORK, photo.property_id):
        return True
    conditions = [
        exists().where(
            model.photo_id == photo.id,
            or_(model.assignee_id == actor.user_id, model.created_by == actor.user_id),
        )
        for model in WORK_MODELS
    ]
    return bool(session.scalar(select(or_(*conditions))))
