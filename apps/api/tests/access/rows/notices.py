from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.clock import TODAY
from tests.support.notices import build_exit_payload


def build_notice_creation(active_booking):
    return {"json": {"bookingId": active_booking["id"], "noticeDate": TODAY, "exitDate": TODAY}}


def select_notice(json=None):
    return lambda notice: {"id": notice["id"], "json": json}


ROWS = [
    AccessRow("list_notices", Role.MANAGER, build_property_query),
    AccessRow(
        "list_notices", Role.MANAGER, lambda booking: {"params": {"bookingId": booking["id"]}}
    ),
    AccessRow("create_notice", Role.MANAGER, build_notice_creation),
    AccessRow("get_notice", Role.MANAGER, select_notice()),
    AccessRow("update_notice", Role.MANAGER, select_notice({"exitDate": TODAY})),
    AccessRow("approve_notice", Role.MANAGER, select_notice()),
    AccessRow("reject_notice", Role.MANAGER, select_notice({"reason": "Lock-in period"})),
    AccessRow("withdraw_notice", Role.MANAGER, select_notice()),
    AccessRow("get_settlement", Role.MANAGER, select_notice()),
    AccessRow(
        "complete_exit",
        Role.HEAD,
        lambda approved_notice: {"id": approved_notice["id"], "json": build_exit_payload()},
    ),
]
