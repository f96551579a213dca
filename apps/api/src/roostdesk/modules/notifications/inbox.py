"""A user's inbox. It holds only the notifications that the user's current roles permit."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, or_, select, update
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Notification
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.notifications.kinds import KIND_DEFINITIONS
from roostdesk.modules.notifications.schemas import NotificationPage


def list_notifications(
    session: Session, *, actor: Actor, page_params: PageParams
) -> NotificationPage:
    page = fetch_page(
        session,
        select(Notification.__table__).where(_build_inbox_filter(actor)),
        page_params=page_params,
        sort_keys=[Notification.created_at, Notification.id],
        is_descending=True,
    )
    return NotificationPage.model_validate(page)


def count_unread(session: Session, *, actor: Actor) -> int:
    statement = (
        select(func.count())
        .select_from(Notification)
        .where(_build_inbox_filter(actor), Notification.read_at.is_(None))
    )
    return session.scalars(statement).one()


def mark_read(session: Session, *, actor: Actor, notification_ids: list[UUID] | None) -> None:
    """Mark `notification_ids`, or the whole inbox if it is None. Other ids are ignored."""
    unread_ids = (
        select(Notification.id)
        .where(_build_inbox_filter(actor), Notification.read_at.is_(None))
        .order_by(Notification.id)
        .with_for_update()
    )
    if notification_ids is not None:
        unread_ids = unread_ids.where(Notification.id.in_(notification_ids))
    session.execute(
        update(Notification).where(Notification.id.in_(unread_ids)).values(read_at=get_now()),
        execution_options={"synchronize_session": False},
    )


def _build_inbox_filter(actor: Actor) -> ColumnElement[bool]:
    property_ids_by_permissions: dict[frozenset[Permission], list[UUID]] = {}
    for property_id, permissions in actor.permissions_by_property_id.items():
        property_ids_by_permissions.setdefault(permissions, []).append(property_id)

    conditions = []
    for permissions, property_ids in property_ids_by_permissions.items():
        kinds = [
            kind
            for kind, definition in KIND_DEFINITIONS.items()
            if definition.permission in permissions
        ]
        conditions.append(Notification.property_id.in_(property_ids) & Notification.kind.in_(kinds))
    return and_(Notification.user_id == actor.user_id, or_(false(), *conditions))
