from tests.support.access import ANY_USER, AccessRow

ROWS = [
    AccessRow("sign_out", ANY_USER),
    AccessRow("get_me", ANY_USER),
    AccessRow("update_me", ANY_USER, lambda: {"json": {"name": "Kavya Rao"}}),
]
