from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roostdesk.models import IdempotencyKey
from roostdesk.modules.idempotency.errors import IdempotencyKeyReusedError

IS_CLAIMED_ROW = and_(
    IdempotencyKey.user_id == bindparam("claimed_by"),
    IdempotencyKey.key == bindparam("claimed_key"),
)
# ON CONFLICT waits until a concurrent transaction with the same key commits or rolls back.
CLAIM_STATEMENT = (
    insert(IdempotencyKey).on_conflict_do_nothing().execution_options(preserve_rowcount=True)
)
SELECT_STATEMENT = select(IdempotencyKey.__table__).where(IS_CLAIMED_ROW)
UPDATE_STATEMENT = update(IdempotencyKey).where(IS_CLAIMED_ROW)


@dataclass(frozen=True)
class RequestKey:
    key: str
    request_hash: str


@dataclass(frozen=True)
class StoredResponse:
    status_code: int
    body: bytes


def claim_key(session: Session, *, user_id: UUID, request_key: RequestKey) -> StoredResponse | None:
    """Insert the row for a new key, or return the response to an identical earlier request."""
    connection = session.connection()
    values = {"user_id": user_id, "key": request_key.key, "request_hash": request_key.request_hash}
    if connection.execute(CLAIM_STATEMENT, values).rowcount == 1:
        return None
    parameters = {"claimed_by": user_id, "claimed_key": request_key.key}
    row = connection.execute(SELECT_STATEMENT, parameters).one()
    if row.request_hash != request_key.request_hash:
        raise IdempotencyKeyReusedError
    return StoredResponse(row.response_status_code, row.response_body)


def store_response(session: Session, *, user_id: UUID, key: str, response: StoredResponse) -> None:
    parameters = {
        "claimed_by": user_id,
        "claimed_key": key,
        "response_status_code": response.status_code,
        "response_body": response.body,
    }
    session.connection().execute(UPDATE_STATEMENT, parameters)
