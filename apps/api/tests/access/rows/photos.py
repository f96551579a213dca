from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.assets import create_asset
from tests.support.photos import build_upload, upload_photo
from tests.support.tickets import create_ticket


def select_assigned_ticket_photo(owner_client, staff_client, property_):
    photo_id = upload_photo(owner_client, property_)["id"]
    create_ticket(owner_client, property_, photoId=photo_id, assigneeId=str(staff_client.user.id))
    return {"id": photo_id}


def select_unassigned_ticket_photo(owner_client, property_):
    photo_id = upload_photo(owner_client, property_)["id"]
    create_ticket(owner_client, property_, photoId=photo_id)
    return {"id": photo_id}


def select_asset_photo(owner_client, property_):
    photo_id = upload_photo(owner_client, property_)["id"]
    create_asset(owner_client, property_, photoId=photo_id)
    return {"id": photo_id}


ROWS = [
    AccessRow("get_work_options", Role.STAFF, build_property_query),
    AccessRow("upload_photo", Role.STAFF, lambda property_: build_upload(property_)),
    AccessRow("download_photo", Role.STAFF, select_assigned_ticket_photo),
    AccessRow("download_photo", Role.MANAGER, select_unassigned_ticket_photo),
    AccessRow("download_photo", Role.MANAGER, select_asset_photo),
]
