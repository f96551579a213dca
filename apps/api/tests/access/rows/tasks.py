from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.clock import TODAY
from tests.support.tasks import build_task_payload, create_task


def build_day_query(property_):
    return {"params": {"propertyId": property_["id"], "day": TODAY}}


def build_task_path(daily_task):
    return {"id": daily_task["id"]}


ROWS = [
    AccessRow("list_tasks", Role.STAFF, build_property_query),
    AccessRow("list_day_tasks", Role.MANAGER, build_day_query),
    AccessRow("list_task_repeats", Role.MANAGER, build_day_query),
    AccessRow("get_task_progress", Role.MANAGER, build_day_query),
    AccessRow(
        "create_task", Role.MANAGER, lambda property_: {"json": build_task_payload(property_)}
    ),
    AccessRow(
        "create_task_batch",
        Role.MANAGER,
        lambda property_, room: {"json": build_task_payload(property_, roomIds=[room["id"]])},
    ),
    AccessRow("get_task", Role.STAFF, build_task_path),
    AccessRow("start_task", Role.STAFF, build_task_path),
    AccessRow("complete_task", Role.STAFF, build_task_path),
    AccessRow(
        "skip_task",
        Role.STAFF,
        lambda daily_task: {"id": daily_task["id"], "json": {"reason": "Room locked"}},
    ),
    AccessRow(
        "update_task",
        Role.MANAGER,
        lambda daily_task: {"id": daily_task["id"], "json": {"type": "Mopping"}},
    ),
    AccessRow(
        "delete_task",
        Role.MANAGER,
        lambda owner_client, staff_client, property_: {
            "id": create_task(owner_client, property_, assigneeId=str(staff_client.user.id))["id"]
        },
    ),
    AccessRow(
        "update_task_series",
        Role.MANAGER,
        lambda daily_task: {"id": daily_task["seriesId"], "json": {"type": "Mopping"}},
    ),
    AccessRow(
        "delete_task_series",
        Role.MANAGER,
        lambda daily_task: {"id": daily_task["seriesId"], "params": {"scope": "all"}},
    ),
]
