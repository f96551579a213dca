from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roostdesk.dependencies import SessionDep, get_resources
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import load_actor
from roostdesk.modules.access.tokens import TokenClaims, decode_access_token


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    request: Request,
) -> TokenClaims:
    resources = await get_resources(request)
    return decode_access_token(credentials.credentials, secret=resources.settings.jwt_secret)


TokenClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]


def get_actor(claims: TokenClaimsDep, session: SessionDep) -> Actor:
    return load_actor(session, user_id=claims.user_id, token_id=claims.token_id)


ActorDep = Annotated[Actor, Depends(get_actor)]
