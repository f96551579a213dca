from anyio import to_thread
from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from roostdesk.core.errors import MailUnavailableError
from roostdesk.dependencies import ResourcesDep, SessionDep
from roostdesk.modules.access.dependencies import ActorDep, TokenClaimsDep
from roostdesk.modules.auth import codes, service
from roostdesk.modules.auth.errors import InvalidCodeError
from roostdesk.modules.auth.schemas import (
    SignInCodeCreate,
    SignInCodeResponse,
    SignInCodeVerify,
    SignInResponse,
    UserResponse,
    UserUpdate,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/code")
async def request_code(
    request: Request, resources: ResourcesDep, payload: SignInCodeCreate
) -> SignInCodeResponse:
    """Mail a one-time sign-in code."""
    code = codes.generate_code()
    # The transaction ends before the SMTP call, so a slow mail server holds no connection.
    async with resources.begin_transaction() as session:
        record = await run_in_threadpool(
            codes.store_code,
            session,
            email=payload.email,
            code=code,
            client_ip=request.client.host if request.client else "",
            secret=resources.settings.jwt_secret,
        )
    try:
        await to_thread.run_sync(
            codes.send_code,
            resources.mailer,
            payload.email,
            code,
            limiter=resources.sign_in_mail_limiter,
        )
    except MailUnavailableError:
        # An unsent code must not replace the previous one or count toward the rate limits.
        async with resources.begin_transaction() as session:
            await run_in_threadpool(codes.delete_code, session, code_id=record.id)
        raise
    return SignInCodeResponse(
        email=record.email, expires_at=record.created_at + codes.CODE_LIFETIME
    )


@router.post("/auth/verify")
def verify_code(
    session: SessionDep, resources: ResourcesDep, payload: SignInCodeVerify
) -> SignInResponse:
    """Exchange a sign-in code for an access token."""
    secret = resources.settings.jwt_secret
    try:
        codes.consume_code(session, email=payload.email, code=payload.code, secret=secret)
    except InvalidCodeError:
        # attempt_count must persist although the request fails.
        session.commit()
        raise
    return service.sign_in_user(session, email=payload.email, secret=secret)


@router.post("/auth/logout")
def sign_out(actor: ActorDep, session: SessionDep, claims: TokenClaimsDep) -> UserResponse:
    """Revoke the token of this request."""
    service.revoke_token(session, claims=claims)
    return service.build_user_response(actor)


@router.get("/me")
async def get_me(actor: ActorDep) -> UserResponse:
    return service.build_user_response(actor)


@router.patch("/me")
def update_me(actor: ActorDep, session: SessionDep, payload: UserUpdate) -> UserResponse:
    return service.update_user(session, actor=actor, payload=payload)
