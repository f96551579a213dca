"""Appends to the audit history.

An `action` is a noun and a past participle, such as "payment_recorded". Each value in `details`
is stored as a string under its camelCase name; None values are omitted.
"""

from collections.abc import Mapping
from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from roostdesk.models import AuditEvent, Booking
from roostdesk.models.base import PropertyRecord
from roostdesk.modules.access.actor import Actor

_convert_to_camel = cache(to_camel)


def record_audit_event(
    session: Session,
    *,
    actor: Actor | None,
    action: str,
    subject: PropertyRecord,
    details: Mapping[str, object] | None = None,
) -> None:
    """Record a change to the flushed record `subject`.

    The event appears in a booking's history if `subject` is that booking or has its `booking_id`.
    """
    booking_id = (
        subject.id if isinstance(subject, Booking) else getattr(subject, "booking_id", None)
    )
    session.add(
        AuditEvent(
            property_id=subject.property_id,
            booking_id=booking_id,
            actor_id=actor.user_id if actor else None,
            action=action,
            details={
                _convert_to_camel(name): str(value)
                for name, value in (details or {}).items()
                if value is not None
            },
        )
    )
