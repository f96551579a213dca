from roostdesk.models import Role
from tests.support.access import ANY_USER, AccessRow, build_property_query
from tests.support.properties import PROPERTY_PAYLOAD


def build_transfer(property_, head_client):
    return {"id": property_["id"], "json": {"userId": str(head_client.user.id)}}


ROWS = [
    AccessRow("list_properties", ANY_USER),
    AccessRow("create_property", ANY_USER, lambda: {"json": PROPERTY_PAYLOAD}),
    AccessRow("get_property", Role.STAFF, lambda property_: {"id": property_["id"]}),
    AccessRow(
        "update_property",
        Role.HEAD,
        lambda property_: {"id": property_["id"], "json": {"city": "Mumbai"}},
    ),
    AccessRow(
        "update_property",
        Role.OWNER,
        lambda property_: {"id": property_["id"], "json": {"managerCanCompleteExit": True}},
    ),
    AccessRow("delete_property", Role.OWNER, lambda property_: {"id": property_["id"]}),
    AccessRow("transfer_ownership", Role.OWNER, build_transfer),
    AccessRow("get_dashboard", Role.MANAGER, build_property_query),
]
