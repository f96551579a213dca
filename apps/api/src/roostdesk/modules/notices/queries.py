from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session, aliased

from roostdesk.core.database import RowSelect
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Bed, Booking, Notice, NoticeStatus, Property, Room, User
from roostdesk.modules.notices.schemas import NoticePage, NoticeResponse

ApprovingUser = aliased(User)
CompletingUser = aliased(User)

NOTICE_SELECT = (
    select(
        Notice.__table__,
        (Notice.exit_date - Notice.notice_date < Notice.notice_days).label("is_short_notice"),
        Booking.tenant_name,
        Booking.tenant_phone,
        Booking.check_in_date,
        case((Notice.status == NoticeStatus.EXITED, Booking.exited_on)).label("exited_on"),
        Property.name.label("property_name"),
        Room.number.label("room_number"),
        Bed.label.label("bed_label"),
        ApprovingUser.display_name.label("approved_by_name"),
        CompletingUser.display_name.label("completed_by_name"),
    )
    .select_from(Notice)
    .join(Booking, Booking.id == Notice.booking_id)
    .join(Property, Property.id == Notice.property_id)
    .join(Bed, Bed.id == Booking.bed_id)
    .join(Room, Room.id == Bed.room_id)
    .outerjoin(ApprovingUser, ApprovingUser.id == Notice.approved_by)
    .outerjoin(CompletingUser, CompletingUser.id == Notice.completed_by)
)


def list_notices(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    booking_id: UUID | None,
    statuses: Sequence[NoticeStatus] | None,
    page_params: PageParams,
) -> NoticePage:
    statement = NOTICE_SELECT.where(Notice.property_id.in_(property_ids))
    if booking_id is not None:
        statement = statement.where(Notice.booking_id == booking_id)
    if statuses:
        statement = statement.where(Notice.status.in_(statuses))
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=[Notice.created_at, Notice.id],
        is_descending=True,
    )
    return NoticePage.model_validate(page)


def get_notice(session: Session, *, notice_id: UUID) -> NoticeResponse:
    row = session.execute(NOTICE_SELECT.where(Notice.id == notice_id)).one()
    return NoticeResponse.model_validate(row._asdict())


def select_pending_notice_count() -> RowSelect:
    return select(func.count().label("pending_notice_count")).where(
        Notice.status == NoticeStatus.SUBMITTED
    )
