from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, exists, select
from sqlalchemy.orm import Session

from roostdesk.core.errors import NotFoundError, UnauthorizedError
from roostdesk.models import Membership, MembershipStatus, Property, RevokedToken, User
from roostdesk.models.base import PropertyRecord, Record
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission, get_permissions

RecordT = TypeVar("RecordT", bound=Record)
PropertyRecordT = TypeVar("PropertyRecordT", bound=PropertyRecord)

# Built once because every request runs it. It yields one row per active membership.
ACTOR_STATEMENT = (
    select(
        User.email,
        User.name,
        User.created_at,
        User.disabled_notification_switches,
        Membership.role,
        Property.id.label("property_id"),
        Property.manager_can_complete_exit,
    )
    .select_from(User)
    .outerjoin(
        Membership,
        and_(Membership.user_id == User.id, Membership.status == MembershipStatus.ACTIVE),
    )
    .outerjoin(
        Property, and_(Property.id == Membership.property_id, Property.archived_at.is_(None))
    )
    .where(
        User.id == bindparam("user_id"),
        ~exists().where(RevokedToken.token_id == bindparam("token_id")),
    )
)


def load_actor(session: Session, *, user_id: UUID, token_id: UUID | None = None) -> Actor:
    """Raises UnauthorizedError if `user_id` is unknown or `token_id` is revoked."""
    parameters = {"user_id": user_id, "token_id": token_id}
    rows = session.connection().execute(ACTOR_STATEMENT, parameters).all()
    if not rows:
        raise UnauthorizedError
    membership_rows = [row for row in rows if row.property_id is not None]
    return Actor(
        user_id=user_id,
        email=rows[0].email,
        name=rows[0].name,
        created_at=rows[0].created_at,
        disabled_notification_switches=rows[0].disabled_notification_switches,
        role_by_property_id={row.property_id: row.role for row in membership_rows},
        permissions_by_property_id={
            row.property_id: get_permissions(
                row.role, manager_can_complete_exit=row.manager_can_complete_exit
            )
            for row in membership_rows
        },
    )


@cache
def _build_record_statement(model: type[Record], for_update: bool) -> Select[Any]:
    statement = select(model).where(model.id == bindparam("record_id"))
    if not for_update:
        return statement
    # FOR NO KEY UPDATE does not block inserts of rows that refer to this one.
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


def get_record(
    session: Session, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Load a record with no permission check. An unknown or archived one is a NotFoundError.

    `for_update` locks the row until the transaction ends and reloads its attributes.
    """
    statement = _build_record_statement(model, for_update)
    record: RecordT | None = session.scalar(statement, {"record_id": record_id})
    if record is None or getattr(record, "archived_at", None) is not None:
        raise NotFoundError
    return record


def get_authorized_record(
    session: Session,
    model: type[PropertyRecordT],
    record_id: UUID,
    actor: Actor,
    permission: Permission,
    *,
    for_update: bool = False,
) -> PropertyRecordT:
    """Load a record as get_record does, and require `permission` in its property."""
    record = get_record(session, model, record_id, for_update=for_update)
    actor.require_permission(permission, record.property_id)
    return record
