from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.memberships import build_invite_payload

ROWS = [
    AccessRow("list_memberships", Role.HEAD, build_property_query),
    AccessRow(
        "invite_member", Role.HEAD, lambda property_: {"json": build_invite_payload(property_)}
    ),
    AccessRow("get_membership", Role.HEAD, lambda invite: {"id": invite["id"]}),
    AccessRow(
        "update_membership",
        Role.HEAD,
        lambda invite: {"id": invite["id"], "json": {"role": "staff"}},
    ),
    AccessRow("delete_membership", Role.HEAD, lambda invite: {"id": invite["id"]}),
    AccessRow("resend_invite", Role.HEAD, lambda invite: {"id": invite["id"]}),
]
