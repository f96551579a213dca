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


def sign_in_user(session: Session, *, email: str, secret: SecretStr) -> SignInResponse:
    """Issue a token for the verified `email`, and create its account on the first sign-in."""
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    user = session.scalars(select(User).where(User.email == email)).one()
    activate_invites(session, actor=load_actor(session, user_id=user.id))

    roles = load_actor(session, user_id=user.id).role_by_property_id.values()
    highest_role = next((role for role in Role if role in roles), None)
    return SignInResponse(
        access_token=create_access_token(user_id=user.id, role=highest_role, secret=secret),
        user=UserResponse.model_validate(user),
    )


def revoke_token(session: Session, *, claims: TokenClaims) -> None:
    session.execute(
        insert(RevokedToken)
        .values(token_id=claims.token_id, expires_at=claims.expires_at)
        .on_conflict_do_nothing()
    )


def update_user(session: Session, *, actor: Actor, payload: UserUpdate) -> User:
    user = session.get_one(User, actor.user_id)
    for name, value in payload.model_dump(exclude_none=True).items():
        setattr(user, name, value)
    return user
