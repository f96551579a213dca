from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from roostdesk.core.fields import BoundedDate, NonNegativeAmount
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Booking, Notice, NoticeStatus
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record, get_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.notices import exits, queries, service
from roostdesk.modules.notices.schemas import (
    ExitComplete,
    NoticeCreate,
    NoticePage,
    NoticeReject,
    NoticeResponse,
    NoticeUpdate,
    SettlementResponse,
)

PERMISSION = Permission.MANAGE_NOTICES

router = APIRouter(tags=["notices"], route_class=IdempotentRoute)


@router.get("/notices")
def list_notices(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    booking_id: Annotated[UUID | None, Query(alias="bookingId")] = None,
    statuses: Annotated[list[NoticeStatus] | None, Query(alias="status")] = None,
) -> NoticePage:
    """List notices, newest first. `status` can be repeated."""
    if booking_id is not None:
        get_authorized_record(session, Booking, booking_id, actor, PERMISSION)
    return queries.list_notices(
        session,
        property_ids=actor.require_property_ids(PERMISSION, property_id),
        booking_id=booking_id,
        statuses=statuses,
        page_params=page_params,
    )


@router.post("/notices", status_code=201)
def create_notice(actor: ActorDep, session: SessionDep, payload: NoticeCreate) -> NoticeResponse:
    booking = get_authorized_record(
        session, Booking, payload.booking_id, actor, PERMISSION, for_update=True
    )
    notice = service.create_notice(session, actor=actor, booking=booking, payload=payload)
    return queries.get_notice(session, notice_id=notice.id)


@router.get("/notices/{id}")
def get_notice(actor: ActorDep, session: SessionDep, notice_id: IdPath) -> NoticeResponse:
    get_authorized_record(session, Notice, notice_id, actor, PERMISSION)
    return queries.get_notice(session, notice_id=notice_id)


@router.patch("/notices/{id}")
def update_notice(
    actor: ActorDep, session: SessionDep, notice_id: IdPath, payload: NoticeUpdate
) -> NoticeResponse:
    """Change the dates of a submitted or approved notice."""
    booking, notice = _lock_notice(session, notice_id, actor, PERMISSION)
    service.update_notice(session, actor=actor, booking=booking, notice=notice, payload=payload)
    return queries.get_notice(session, notice_id=notice_id)


@router.post("/notices/{id}/approve")
def approve_notice(actor: ActorDep, session: SessionDep, notice_id: IdPath) -> NoticeResponse:
    """Approve a submitted notice, which sets its booking to on_notice."""
    booking, notice = _lock_notice(session, notice_id, actor, PERMISSION)
    service.approve_notice(session, actor=actor, booking=booking, notice=notice)
    return queries.get_notice(session, notice_id=notice_id)


@router.post("/notices/{id}/reject")
def reject_notice(
    actor: ActorDep, session: SessionDep, notice_id: IdPath, payload: NoticeReject
) -> NoticeResponse:
    _, notice = _lock_notice(session, notice_id, actor, PERMISSION)
    service.reject_notice(session, actor=actor, notice=notice, reason=payload.reason)
    return queries.get_notice(session, notice_id=notice_id)


@router.post("/notices/{id}/withdraw")
def withdraw_notice(actor: ActorDep, session: SessionDep, notice_id: IdPath) -> NoticeResponse:
    """Withdraw a submitted or approved notice, which returns its booking to active."""
    booking, notice = _lock_notice(session, notice_id, actor, PERMISSION)
    service.withdraw_notice(session, actor=actor, booking=booking, notice=notice)
    return queries.get_notice(session, notice_id=notice_id)


@router.get("/notices/{id}/settlement")
def get_settlement(
    actor: ActorDep,
    session: SessionDep,
    notice_id: IdPath,
    deductions: NonNegativeAmount | None = None,
    exited_on: Annotated[BoundedDate | None, Query(alias="exitedOn")] = None,
    rent_waiver: Annotated[NonNegativeAmount | None, Query(alias="rentWaiver")] = None,
) -> SettlementResponse:
    """Calculate what completing the exit with these values would refund or leave owed."""
    booking, notice = _lock_notice(session, notice_id, actor, PERMISSION)
    return exits.preview_settlement(
        session,
        booking=booking,
        notice=notice,
        exited_on=exited_on,
        deductions=deductions or ZERO_AMOUNT,
        rent_waiver=rent_waiver or ZERO_AMOUNT,
    )


@router.post("/notices/{id}/complete-exit")
def complete_exit(
    actor: ActorDep, session: SessionDep, notice_id: IdPath, payload: ExitComplete
) -> NoticeResponse:
    """Settle the advance against the dues, end the booking and free its bed."""
    booking, notice = _lock_notice(session, notice_id, actor, Permission.COMPLETE_EXIT)
    if payload.rent_waiver:
        actor.require_permission(Permission.CORRECT_LEDGER, notice.property_id)
    exits.complete_exit(session, actor=actor, booking=booking, notice=notice, payload=payload)
    return queries.get_notice(session, notice_id=notice_id)


def _lock_notice(
    session: Session, notice_id: UUID, actor: Actor, permission: Permission
) -> tuple[Booking, Notice]:
    """Lock the notice's booking, and reload the notice, which may have changed in the wait."""
    notice = get_authorized_record(session, Notice, notice_id, actor, permission)
    booking = get_record(session, Booking, notice.booking_id, for_update=True)
    session.refresh(notice)
    return booking, notice
