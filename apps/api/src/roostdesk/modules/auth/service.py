from dataclasses import replace

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roostdesk.models import RevokedToken, Role, User
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import load_actor
from roostdesk.modules.access.tokens import TokenClaims, create_access_token
from roostdesk.modules.auth.schemas import SignInResponse, UserResponse, UserUpdate
from roostdesk.modules.memberships.invites import activate_invites
from roostdesk.modules.notifications.kinds import NotificationSwitch


def sign_in_user(session: Session, *, email: str, secret: SecretStr) -> SignInResponse:
    """Issue a token for the verified `email`, and create its account on the first sign-in."""
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    user = session.scalars(select(User).where(User.email == email)).one()
    activate_invites(session, actor=load_actor(session, user_id=user.id))

    actor = load_actor(session, user_id=user.id)
    roles = actor.role_by_property_id.values()
    highest_role = next((role for role in Role if role in roles), None)
    return SignInResponse(
        access_token=create_access_token(user_id=user.id, role=highest_role, secret=secret),
        user=build_user_response(actor),
    )


def revoke_token(session: Session, *, claims: TokenClaims) -> None:
    session.execute(
        insert(RevokedToken)
        .values(token_id=claims.token_id, expires_at=claims.expires_at)
        .on_conflict_do_nothing()
    )


def update_user(session: Session, *, actor: Actor, payload: UserUpdate) -> UserResponse:
    # The lock keeps concurrent updates of different switches from overwriting each other.
    user = session.get_one(User, actor.user_id, with_for_update={"key_share": True})
    user.name = payload.name or user.name
    switches = _build_switches(user.disabled_notification_switches)
    switches |= payload.notification_switches or {}
    user.disabled_notification_switches = [
        switch.value for switch, is_on in switches.items() if not is_on
    ]
    return build_user_response(
        replace(
            actor,
            name=user.name,
            disabled_notification_switches=user.disabled_notification_switches,
        )
    )


def build_user_response(actor: Actor) -> UserResponse:
    return UserResponse(
        id=actor.user_id,
        email=actor.email,
        name=actor.name,
        notification_switches=_build_switches(actor.disabled_notification_switches),
        created_at=actor.created_at,
    )


def _build_switches(disabled_switches: list[str]) -> dict[NotificationSwitch, bool]:
    return {switch: switch not in disabled_switches for switch in NotificationSwitch}
