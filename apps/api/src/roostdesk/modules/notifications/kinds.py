"""Who may receive each kind of notification, which switch mutes it and what it carries."""

from dataclasses import dataclass
from enum import StrEnum, auto

from roostdesk.models import NotificationKind
from roostdesk.modules.access.permissions import Permission


class NotificationSwitch(StrEnum):
    VISITS = auto()
    BOOKINGS = auto()
    NOTICES = auto()
    TASKS = auto()
    TICKETS = auto()
    COMMENTS = auto()
    # Mutes only the mail. The inbox entry is still stored.
    EMAIL = auto()


@dataclass(frozen=True)
class KindDefinition:
    permission: Permission
    switch: NotificationSwitch
    param_names: tuple[str, ...]
    is_mailed: bool = False


KIND_DEFINITIONS = {
    NotificationKind.VISIT_REQUESTED: KindDefinition(
        Permission.MANAGE_VISITS,
        NotificationSwitch.VISITS,
        ("visitor_name", "scheduled_at"),
        is_mailed=True,
    ),
    NotificationKind.BOOKING_RECEIVED: KindDefinition(
        Permission.MANAGE_BOOKINGS,
        NotificationSwitch.BOOKINGS,
        ("tenant_name", "room_number", "bed_label", "check_in_date"),
        is_mailed=True,
    ),
    NotificationKind.BOOKING_CONFLICTED: KindDefinition(
        Permission.MANAGE_BOOKINGS,
        NotificationSwitch.BOOKINGS,
        ("tenant_name", "room_number", "bed_label"),
        is_mailed=True,
    ),
    NotificationKind.TASK_ASSIGNED: KindDefinition(
        Permission.DO_OWN_WORK, NotificationSwitch.TASKS, ("task_type", "due_date")
    ),
    NotificationKind.TICKET_ASSIGNED: KindDefinition(
        Permission.DO_OWN_WORK, NotificationSwitch.TICKETS, ("title",)
    ),
    NotificationKind.TICKET_COMMENTED: KindDefinition(
        Permission.DO_OWN_WORK, NotificationSwitch.COMMENTS, ("title", "author_name")
    ),
    NotificationKind.MARKETPLACE_REPLIED: KindDefinition(
        Permission.MANAGE_WORK, NotificationSwitch.COMMENTS, ("title",)
    ),
    NotificationKind.NOTICE_SUBMITTED: KindDefinition(
        Permission.MANAGE_NOTICES, NotificationSwitch.NOTICES, ("tenant_name", "exit_date")
    ),
}
