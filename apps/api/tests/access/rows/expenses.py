from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.expenses import build_expense_payload

ROWS = [
    AccessRow("list_expenses", Role.MANAGER, build_property_query),
    AccessRow("get_expense_summary", Role.MANAGER, build_property_query),
    AccessRow(
        "create_expense", Role.MANAGER, lambda property_: {"json": build_expense_payload(property_)}
    ),
    AccessRow("get_expense", Role.MANAGER, lambda expense: {"id": expense["id"]}),
    AccessRow(
        "update_expense",
        Role.MANAGER,
        lambda expense: {"id": expense["id"], "json": {"amount": "5"}},
    ),
    AccessRow("delete_expense", Role.MANAGER, lambda expense: {"id": expense["id"]}),
]
