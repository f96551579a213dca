from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows
from roostdesk.models import Due, Notice, NoticeStatus, Payment
from roostdesk.modules.billing.queries import (
    DUE_SELECT,
    DUE_SORT_KEYS,
    PAYMENT_SELECT,
    PAYMENT_SORT_KEYS,
)
from roostdesk.modules.billing.schemas import LedgerResponse

DUES_STATEMENT = DUE_SELECT.where(Due.booking_id == bindparam("booking_id")).order_by(
    *(key.desc() for key in DUE_SORT_KEYS)
)
PAYMENTS_STATEMENT = PAYMENT_SELECT.where(Payment.booking_id == bindparam("booking_id")).order_by(
    *(key.desc() for key in PAYMENT_SORT_KEYS)
)
EXIT_NOTICE_ID_STATEMENT = select(Notice.id).where(
    Notice.booking_id == bindparam("booking_id"), Notice.status == NoticeStatus.EXITED
)


def get_ledger(session: Session, *, booking_id: UUID) -> LedgerResponse:
    parameters = {"booking_id": booking_id}
    return LedgerResponse.model_validate(
        {
            "dues": fetch_rows(session, DUES_STATEMENT, parameters),
            "payments": fetch_rows(session, PAYMENTS_STATEMENT, parameters),
            "exit_notice_id": session.scalar(EXIT_NOTICE_ID_STATEMENT, parameters),
        }
    )
