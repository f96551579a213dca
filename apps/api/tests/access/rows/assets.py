from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.assets import ASSET_PAYLOAD


def select_asset(json=None):
    return lambda asset: {"id": asset["id"], "json": json}


ROWS = [
    AccessRow("list_assets", Role.MANAGER, build_property_query),
    AccessRow(
        "create_asset",
        Role.MANAGER,
        lambda property_: {"json": {"propertyId": property_["id"], **ASSET_PAYLOAD}},
    ),
    AccessRow("get_asset", Role.MANAGER, select_asset()),
    AccessRow("update_asset", Role.MANAGER, select_asset({"condition": "fair"})),
    AccessRow("delete_asset", Role.MANAGER, select_asset()),
    AccessRow("list_asset_history", Role.MANAGER, select_asset()),
]
