from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.inventory import block_bed


def build_room_creation(property_):
    room = {"number": "201", "floor": 2, "sharing": 2, "monthlyRent": "9000.00"}
    return {"json": {"propertyId": property_["id"], **room}}


ROWS = [
    AccessRow("list_rooms", Role.MANAGER, build_property_query),
    AccessRow("create_room", Role.MANAGER, build_room_creation),
    AccessRow("get_room", Role.MANAGER, lambda room: {"id": room["id"]}),
    AccessRow("update_room", Role.MANAGER, lambda room: {"id": room["id"], "json": {"floor": 2}}),
    AccessRow("delete_room", Role.MANAGER, lambda room: {"id": room["id"]}),
    AccessRow(
        "create_bed",
        Role.MANAGER,
        lambda room: {"json": {"roomId": room["id"], "monthlyRent": "9000.00"}},
    ),
    AccessRow("get_bed", Role.MANAGER, lambda bed: {"id": bed["id"]}),
    AccessRow("update_bed", Role.MANAGER, lambda bed: {"id": bed["id"], "json": {"label": "C"}}),
    AccessRow("delete_bed", Role.MANAGER, lambda bed: {"id": bed["id"]}),
    AccessRow(
        "block_bed", Role.MANAGER, lambda bed: {"id": bed["id"], "json": {"reason": "Painting"}}
    ),
    AccessRow(
        "unblock_bed",
        Role.MANAGER,
        lambda owner_client, bed: {"id": block_bed(owner_client, bed)["id"]},
    ),
    AccessRow("get_sync_status", Role.MANAGER, build_property_query),
    AccessRow("retry_sync", Role.MANAGER, lambda property_: {"id": property_["id"]}),
]
