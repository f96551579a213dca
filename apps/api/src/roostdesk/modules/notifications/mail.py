"""The text of the notifications that are also mailed."""

from datetime import date, datetime

from roostdesk.core.clock import INDIA_TIMEZONE
from roostdesk.models import Notification, NotificationKind

FOOTER = "To stop these e-mails, open More > Settings in the Roostdesk app."


def build_mail(notification: Notification, *, property_name: str) -> tuple[str, str]:
    """Return the subject and the body."""
    params = notification.params
    match notification.kind:
        case NotificationKind.VISIT_REQUESTED:
            scheduled_at = datetime.fromisoformat(params["scheduledAt"]).astimezone(INDIA_TIMEZONE)
            subject = f"New visit request at {property_name}"
            text = (
                f"{params['visitorName']} would like to visit {property_name} on "
                f"{_format_date(scheduled_at)} at {_format_time(scheduled_at)}.\n"
                "Open Roostdesk to accept or reschedule the visit."
            )
        case NotificationKind.BOOKING_RECEIVED:
            subject = f"New online booking at {property_name}"
            text = (
                f"{params['tenantName']} booked {_format_bed(params)} at {property_name}, "
                f"with check-in on {_format_date(date.fromisoformat(params['checkInDate']))}.\n"
                "Open Roostdesk to see the booking."
            )
        case NotificationKind.BOOKING_CONFLICTED:
            subject = f"Online booking refused at {property_name}"
            text = (
                f"{params['tenantName']} tried to book {_format_bed(params)} at {property_name}, "
                "but that bed is not available. No booking was saved."
            )
        case _:
            raise ValueError(f"kind={notification.kind} has no mail text")
    return subject, f"{text}\n\n{FOOTER}\n"


def _format_bed(params: dict[str, str]) -> str:
    return f"room {params['roomNumber']}, bed {params['bedLabel']}"


def _format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def _format_time(moment: datetime) -> str:
    return f"{moment:%I:%M %p}".lstrip("0").lower()
