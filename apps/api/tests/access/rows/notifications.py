from tests.support.access import ANY_USER, AccessRow

ROWS = [
    AccessRow("list_notifications", ANY_USER),
    AccessRow("get_notification_summary", ANY_USER),
    AccessRow("mark_notifications_read", ANY_USER, lambda: {"json": {"ids": None}}),
]
