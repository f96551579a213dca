from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Date, and_, bindparam, func, literal_column, select
from sqlalchemy.orm import Session, aliased

from roostdesk.core.clock import get_today
from roostdesk.core.database import fetch_rows
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import AuditEvent, Due, Payment, User
from roostdesk.modules.billing.schemas import DuePage, DueResponse, PaymentPage, PaymentResponse

# callable_ reads the clock at each execution.
IS_OVERDUE = and_(
    Due.is_unpaid, Due.due_date < bindparam("overdue_before", callable_=get_today, type_=Date)
)

DUE_SELECT = select(Due.__table__, Due.balance.label("balance"), IS_OVERDUE.label("is_overdue"))
DUE_SORT_KEYS = (Due.due_date, Due.id)

VoidingUser = aliased(User)

# The first transfer after a payment starts from the bed that the tenant had at that payment.
PREVIOUS_BED = (
    select(
        func.jsonb_build_object(
            "room_number",
            AuditEvent.details["previousRoomNumber"],
            "bed_label",
            AuditEvent.details["previousBedLabel"],
        )
    )
    .where(
        AuditEvent.booking_id == Payment.booking_id,
        # Not a parameter, so that a prepared plan can use the partial index.
        AuditEvent.action == literal_column("'bed_transferred'"),
        AuditEvent.created_at > Payment.created_at,
    )
    .order_by(AuditEvent.sequence_number)
    .limit(1)
    .scalar_subquery()
)

PAYMENT_SELECT = (
    select(
        Payment.__table__,
        Due.period.label("due_period"),
        Due.description.label("due_description"),
        User.display_name.label("recorded_by_name"),
        VoidingUser.display_name.label("voided_by_name"),
        PREVIOUS_BED.label("previous_bed"),
    )
    .select_from(Payment)
    .join(Due, Due.id == Payment.due_id)
    .outerjoin(User, User.id == Payment.recorded_by)
    .outerjoin(VoidingUser, VoidingUser.id == Payment.voided_by)
)
PAYMENT_SORT_KEYS = (Payment.paid_on, Payment.created_at, Payment.id)
PAYMENTS_BY_ID_STATEMENT = PAYMENT_SELECT.where(Payment.id.in_(bindparam("payment_ids")))


def list_dues(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    booking_id: UUID | None,
    is_unpaid: bool | None,
    page_params: PageParams,
) -> DuePage:
    statement = DUE_SELECT.where(Due.property_id.in_(property_ids))
    if booking_id is not None:
        statement = statement.where(Due.booking_id == booking_id)
    if is_unpaid is not None:
        statement = statement.where(Due.is_unpaid == is_unpaid)
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=DUE_SORT_KEYS,
        is_descending=True,
    )
    return DuePage.model_validate(page)


def get_due(session: Session, *, due_id: UUID) -> DueResponse:
    row = session.execute(DUE_SELECT.where(Due.id == due_id)).one()
    return DueResponse.model_validate(row._asdict())


def list_payments(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    booking_id: UUID | None,
    due_id: UUID | None,
    page_params: PageParams,
) -> PaymentPage:
    statement = PAYMENT_SELECT.where(Payment.property_id.in_(property_ids))
    if booking_id is not None:
        statement = statement.where(Payment.booking_id == booking_id)
    if due_id is not None:
        statement = statement.where(Payment.due_id == due_id)
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=PAYMENT_SORT_KEYS,
        is_descending=True,
    )
    return PaymentPage.model_validate(page)


def get_payments(session: Session, *, payment_ids: Sequence[UUID]) -> list[PaymentResponse]:
    """Return the payments in the order of `payment_ids`."""
    rows = fetch_rows(session, PAYMENTS_BY_ID_STATEMENT, {"payment_ids": payment_ids})
    row_by_id = {row["id"]: row for row in rows}
    return [PaymentResponse.model_validate(row_by_id[payment_id]) for payment_id in payment_ids]


def get_payment(session: Session, *, payment_id: UUID) -> PaymentResponse:
    return get_payments(session, payment_ids=[payment_id])[0]
