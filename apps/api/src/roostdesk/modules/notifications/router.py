from fastapi import APIRouter

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import SessionDep
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.notifications import inbox
from roostdesk.modules.notifications.schemas import (
    NotificationPage,
    NotificationsRead,
    NotificationSummaryResponse,
)

router = APIRouter(tags=["notifications"], route_class=IdempotentRoute)


@router.get("/notifications")
def list_notifications(
    actor: ActorDep, session: SessionDep, page_params: PageParamsDep
) -> NotificationPage:
    """List the caller's inbox for all properties, newest first."""
    return inbox.list_notifications(session, actor=actor, page_params=page_params)


@router.get("/notifications/summary")
def get_notification_summary(actor: ActorDep, session: SessionDep) -> NotificationSummaryResponse:
    return NotificationSummaryResponse(unread_count=inbox.count_unread(session, actor=actor))


@router.post("/notifications/read")
def mark_notifications_read(
    actor: ActorDep, session: SessionDep, payload: NotificationsRead
) -> NotificationSummaryResponse:
    inbox.mark_read(session, actor=actor, notification_ids=payload.ids)
    return get_notification_summary(actor, session)
