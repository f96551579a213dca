"""Creates invites and queues their mail. jobs.py delivers it."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.database import acquire_advisory_lock
from roostdesk.models import InviteMail, Membership, MembershipStatus, Property, Role, User
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.memberships import errors, queries
from roostdesk.modules.memberships.jobs import MAIL_RETENTION, send_invite_mail
from roostdesk.modules.memberships.schemas import MembershipCreate, MembershipResponse
from roostdesk.modules.memberships.service import record_membership_event
from roostdesk.resources import JobQueue, add_after_commit_job

MAX_DAILY_MAILS_PER_SENDER = 200
MAX_DAILY_MAILS_PER_RECIPIENT = 10


def invite_member(
    session: Session, *, actor: Actor, payload: MembershipCreate
) -> list[MembershipResponse]:
    if payload.role is Role.OWNER:
        raise errors.OwnerMembershipError(field_name="role")
    _lock_invites(session, email=payload.email)
    _reject_existing_member(session, payload=payload)

    user_id = session.scalar(select(User.id).where(User.email == payload.email))
    memberships = [
        Membership(
            property_id=property_id,
            user_id=user_id,
            invite_email=payload.email,
            role=payload.role,
            status=MembershipStatus.ACTIVE if user_id else MembershipStatus.INVITED,
        )
        for property_id in set(payload.property_ids)
    ]
    session.add_all(memberships)
    session.flush()
    for membership in memberships:
        record_membership_event(
            session, actor=actor, action="membership_created", membership=membership
        )

    invites = queries.get_memberships(session, Membership.id.in_([item.id for item in memberships]))
    _queue_mail(session, actor=actor, invites=invites)
    return invites


def resend_invite(
    session: Session, *, actor: Actor, email: str, property_ids: Sequence[UUID]
) -> None:
    """Send one mail for all the pending invites of `email` to `property_ids`."""
    invites = queries.get_memberships(
        session,
        Membership.invite_email == email,
        Membership.property_id.in_(property_ids),
        Membership.status == MembershipStatus.INVITED,
    )
    if not invites:
        raise errors.InviteAlreadyAcceptedError
    _queue_mail(session, actor=actor, invites=invites)


def activate_invites(session: Session, *, actor: Actor) -> None:
    _lock_invites(session, email=actor.email)
    memberships = session.scalars(
        update(Membership)
        .where(
            Membership.invite_email == actor.email, Membership.status == MembershipStatus.INVITED
        )
        .values(user_id=actor.user_id, status=MembershipStatus.ACTIVE)
        .returning(Membership)
    ).all()
    for membership in memberships:
        record_membership_event(
            session, actor=actor, action="membership_activated", membership=membership
        )


def _lock_invites(session: Session, *, email: str) -> None:
    """Serialize the invites to `email` with its first sign-in, so that none stays inactive."""
    acquire_advisory_lock(session, f"invite_email:{email}")


def _reject_existing_member(session: Session, *, payload: MembershipCreate) -> None:
    property_name = session.scalar(
        select(Property.name)
        .join(Membership, Membership.property_id == Property.id)
        .where(
            Property.id.in_(payload.property_ids),
            Membership.invite_email == payload.email,
            queries.IS_CURRENT,
        )
        .limit(1)
    )
    if property_name is not None:
        raise errors.AlreadyMemberError(property=property_name)


def _queue_mail(session: Session, *, actor: Actor, invites: Sequence[MembershipResponse]) -> None:
    """Queue one mail for `invites`, which share an invite_email."""
    recipient = invites[0].invite_email
    _enforce_rate_limits(session, actor=actor, recipient=recipient)
    sender = f"{actor.name} ({actor.email})" if actor.name else actor.email
    property_lines = "".join(f"- {invite.property_name}, as {invite.role}\n" for invite in invites)
    mail = InviteMail(
        sender_id=actor.user_id,
        recipient=recipient,
        subject=f"{actor.name or actor.email} invited you to Roostdesk",
        body=(
            f"{sender} has added you to the team of:\n\n{property_lines}\n"
            f"Open the Roostdesk app and sign in with {recipient}. You do not need a password.\n\n"
            "If you were not expecting this, you can ignore this e-mail.\n"
        ),
        next_attempt_at=get_now(),
    )
    session.add(mail)
    session.flush()
    add_after_commit_job(session, JobQueue.MAIL, partial(send_invite_mail, mail_id=mail.id))


def _enforce_rate_limits(session: Session, *, actor: Actor, recipient: str) -> None:
    # The lock keeps concurrent requests from passing the same count.
    acquire_advisory_lock(session, f"invite_sender:{actor.user_id}")
    recipients = session.scalars(
        select(InviteMail.recipient).where(
            InviteMail.sender_id == actor.user_id,
            InviteMail.created_at > get_now() - MAIL_RETENTION,
        )
    ).all()
    if (
        len(recipients) >= MAX_DAILY_MAILS_PER_SENDER
        or recipients.count(recipient) >= MAX_DAILY_MAILS_PER_RECIPIENT
    ):
        raise errors.TooManyInvitesError
