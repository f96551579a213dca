from datetime import timedelta

from dev.faults.client import RetryingClient
from dev.faults.scenarios.inventory import SharedProperty
from dev.faults.write_log import WriteKind
from roostdesk.core.clock import get_now, get_today


def host_visit(client: RetryingClient, property_: SharedProperty) -> None:
    key = client.generate_key()
    body = {
        "externalId": key,
        "propertyId": property_.id,
        "visitorName": key,
        "visitorPhone": "9000000002",
        "scheduledAt": (get_now() + timedelta(days=1)).isoformat(),
    }
    path = client.random.choice(["/visits", "/marketplace/visits"])
    visit_id = client.post_write(WriteKind.VISIT, key, path, body)["id"]
    closure = {"outcome": "converted"}
    client.post_write(WriteKind.VISIT_CLOSURE, visit_id, f"/visits/{visit_id}/close", closure)


def complete_task(client: RetryingClient, property_: SharedProperty) -> None:
    key = client.generate_key()
    body = {
        "propertyId": property_.id,
        "module": "housekeeping",
        "type": key,
        "dueDate": str(get_today() + timedelta(days=1)),
        "recurrence": "daily",
    }
    task_id = client.post_write(WriteKind.TASK_SERIES, key, "/tasks", body)["id"]
    client.post_write(WriteKind.TASK_COMPLETION, key, f"/tasks/{task_id}/complete", {"note": key})


def discuss_ticket(client: RetryingClient, property_: SharedProperty) -> None:
    key = client.generate_key()
    body = {
        "propertyId": property_.id,
        "kind": "to_marketplace",
        "category": "listing",
        "title": key,
        "description": "",
        "priority": "medium",
    }
    ticket_id = client.post_write(WriteKind.TICKET, key, "/tickets", body)["id"]

    key = client.generate_key()
    client.post_write(WriteKind.COMMENT, key, f"/tickets/{ticket_id}/comments", {"body": key})

    key = client.generate_key()
    reply = {"externalId": key, "ticketId": ticket_id, "status": "resolved", "message": key}
    client.post_write(WriteKind.COMMENT, key, "/marketplace/ticket-replies", reply)
