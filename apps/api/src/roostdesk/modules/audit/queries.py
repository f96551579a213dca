from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import AuditEvent, User
from roostdesk.modules.audit.schemas import AuditEventPage


def list_booking_history(
    session: Session, *, booking_id: UUID, page_params: PageParams
) -> AuditEventPage:
    statement = (
        select(
            AuditEvent.id,
            AuditEvent.action,
            AuditEvent.details,
            AuditEvent.created_at,
            User.display_name.label("actor_name"),
        )
        .outerjoin(User, User.id == AuditEvent.actor_id)
        .where(AuditEvent.booking_id == booking_id)
    )
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=[AuditEvent.sequence_number],
        is_descending=True,
    )
    return AuditEventPage.model_validate(page)
