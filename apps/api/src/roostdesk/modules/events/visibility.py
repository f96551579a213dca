"""Decides which database events a user receives."""

from collections.abc import Iterable

from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.events.schemas import DatabaseEvent, EventMessage, Topic, TopicChange

# The permission that admits every event of a topic. Notifications go only to their recipient.
PERMISSION_BY_TOPIC = {
    Topic.PROPERTIES: Permission.DO_OWN_WORK,
    # Managers read the members as assignees.
    Topic.TEAM: Permission.MANAGE_WORK,
    Topic.TENANCY: Permission.MANAGE_BOOKINGS,
    Topic.LEDGER: Permission.MANAGE_PAYMENTS,
    Topic.EXPENSES: Permission.MANAGE_PAYMENTS,
    Topic.VISITS: Permission.MANAGE_VISITS,
    Topic.TASKS: Permission.MANAGE_WORK,
    Topic.TICKETS: Permission.MANAGE_WORK,
    Topic.ASSETS: Permission.MANAGE_INVENTORY,
}


def is_event_visible(actor: Actor, event: DatabaseEvent) -> bool:
    is_own_record = event.user_id == actor.user_id
    permission = Permission.DO_OWN_WORK if is_own_record else PERMISSION_BY_TOPIC.get(event.topic)
    return permission is not None and actor.has_permission(permission, event.property_id)


def build_update(
    events: Iterable[DatabaseEvent], *, actor: Actor, previous_actor: Actor
) -> EventMessage:
    """Merge the `events` that `actor` may see, and report a change of the user's own access."""
    visible_events = [event for event in events if is_event_visible(actor, event)]
    changes = {
        TopicChange(topic=event.topic, property_id=event.property_id) for event in visible_events
    }
    if actor.permissions_by_property_id != previous_actor.permissions_by_property_id:
        changes.add(TopicChange(topic=Topic.PROPERTIES, property_id=None))
    return EventMessage(
        type="update",
        changes=list(changes),
        notifications=[event.notification for event in visible_events if event.notification],
    )
