from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.http import parse_response
from tests.support.tickets import TICKET_PAYLOAD, create_ticket, post_comment


def build_creation(**overrides):
    return lambda property_: {"json": {"propertyId": property_["id"]} | TICKET_PAYLOAD | overrides}


def select_unassigned_ticket(json=None):
    return lambda ticket: {"id": ticket["id"], "json": json}


def select_assigned_ticket(json=None):
    def build_arguments(owner_client, staff_client, property_):
        ticket = create_ticket(owner_client, property_, assigneeId=str(staff_client.user.id))
        return {"id": ticket["id"], "json": json}

    return build_arguments


def select_unassigned_ticket_comment(owner_client, ticket):
    return {"id": parse_response(post_comment(owner_client, ticket), 201)["id"]}


def select_assigned_ticket_comment(owner_client, staff_client, property_):
    ticket = create_ticket(owner_client, property_, assigneeId=str(staff_client.user.id))
    return {"id": parse_response(post_comment(owner_client, ticket), 201)["id"]}


ROWS = [
    AccessRow("list_tickets", Role.STAFF, build_property_query),
    AccessRow("create_ticket", Role.STAFF, build_creation(kind="tenant")),
    AccessRow("create_ticket", Role.STAFF, build_creation(kind="reactive")),
    AccessRow("create_ticket", Role.MANAGER, build_creation(kind="to_marketplace")),
    AccessRow("update_ticket", Role.MANAGER, select_assigned_ticket({"assigneeId": None})),
    AccessRow("get_ticket", Role.STAFF, select_assigned_ticket()),
    AccessRow("get_ticket", Role.MANAGER, select_unassigned_ticket()),
    AccessRow("change_ticket_status", Role.STAFF, select_assigned_ticket({"status": "closed"})),
    AccessRow("change_ticket_status", Role.MANAGER, select_unassigned_ticket({"status": "closed"})),
    AccessRow("list_comments", Role.STAFF, select_assigned_ticket()),
    AccessRow("list_comments", Role.MANAGER, select_unassigned_ticket()),
    AccessRow("get_comment", Role.STAFF, select_assigned_ticket_comment),
    AccessRow("get_comment", Role.MANAGER, select_unassigned_ticket_comment),
    AccessRow("create_comment", Role.STAFF, select_assigned_ticket({"body": "On my way"})),
    AccessRow("create_comment", Role.MANAGER, select_unassigned_ticket({"body": "On my way"})),
]
