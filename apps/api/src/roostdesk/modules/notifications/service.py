"""Stores notifications in the transaction of the change that causes them."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, case, func, insert, literal, null, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.models import Membership, MembershipStatus, Notification, NotificationKind, User
from roostdesk.models.base import PropertyRecord
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import list_roles_with_permission
from roostdesk.modules.notifications.kinds import KIND_DEFINITIONS, NotificationSwitch


def notify_members(
    session: Session,
    *,
    actor: Actor | None,
    kind: NotificationKind,
    subject: PropertyRecord,
    params: Mapping[str, object],
    user_ids: Iterable[UUID | None] | None = None,
) -> None:
    """Notify the members of the property of `subject` who have the permission of `kind`.

    `user_ids` narrows the recipients, and may contain None or duplicates. `actor` and the users
    who turned off the switch of `kind` are skipped. `subject` must be flushed.
    """
    definition = KIND_DEFINITIONS[kind]
    if set(params) != set(definition.param_names):
        raise ValueError(f"params of {kind} must be {definition.param_names}, got {tuple(params)}")

    now = get_now()
    json_params = {to_camel(name): str(to_jsonable_python(value)) for name, value in params.items()}
    mail_at = case((_is_switch_on(NotificationSwitch.EMAIL), now))
    rows = (
        select(
            func.gen_random_uuid().label("id"),
            Membership.property_id,
            Membership.user_id,
            literal(kind.value).label("kind"),
            literal(subject.id).label("record_id"),
            literal(json_params, JSONB).label("params"),
            (mail_at if definition.is_mailed else null()).label("next_mail_attempt_at"),
            literal(now).label("created_at"),
        )
        .join(User, User.id == Membership.user_id)
        .where(
            Membership.property_id == subject.property_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role.in_(list_roles_with_permission(definition.permission)),
            _is_switch_on(definition.switch),
        )
    )
    if actor is not None:
        rows = rows.where(User.id != actor.user_id)
    if user_ids is not None:
        rows = rows.where(User.id.in_([user_id for user_id in user_ids if user_id]))
    session.execute(insert(Notification).from_select(rows.selected_columns.keys(), rows))


def _is_switch_on(switch: NotificationSwitch) -> ColumnElement[bool]:
    return ~User.disabled_notification_switches.contains([switch.value])
