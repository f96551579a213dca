from tests.support.assets import create_asset, post_asset
from tests.support.http import assert_error, assert_fields, get_json, list_items, parse_response
from tests.support.photos import upload_photo
from tests.support.tasks import complete_task, create_task
from tests.support.tickets import create_ticket, post_status


def patch_asset(client, asset, **changes):
    return parse_response(client.patch(f"/assets/{asset['id']}", json=changes))


def list_history(client, asset):
    entries = list_items(client, f"/assets/{asset['id']}/history", limit=2)
    return [(entry["kind"], entry["status"]) for entry in entries]


def test_list_is_ordered_by_category_and_name(owner_client, property_):
    for name, category in [("Fridge", "appliance"), ("cooler", "appliance"), ("Lift 1", "lift")]:
        create_asset(owner_client, property_, name=name, category=category)

    assets = list_items(owner_client, "/assets", limit=1)

    assert [asset["name"] for asset in assets] == ["Lift 1", "cooler", "Fridge"]


def test_future_purchase_date_is_refused(owner_client, property_):
    response = post_asset(owner_client, property_, purchaseDate="2027-01-21")

    assert_error(response, "purchase_date_in_future", field_name="purchaseDate")


def test_update_keeps_omitted_fields(owner_client, property_):
    photo_id = upload_photo(owner_client, property_)["id"]
    asset = create_asset(owner_client, property_, purchaseDate="2025-03-01", photoId=photo_id)

    assert patch_asset(owner_client, asset, name="Lift A") == asset | {"name": "Lift A"}


def test_update_clears_optional_fields_with_null(owner_client, property_):
    photo_id = upload_photo(owner_client, property_)["id"]
    asset = create_asset(owner_client, property_, purchaseDate="2025-03-01", photoId=photo_id)

    updated_asset = patch_asset(owner_client, asset, purchaseDate=None, photoId=None)

    assert_fields(updated_asset, purchaseDate=None, photoUrl=None)


def test_unchanged_condition_adds_no_history(owner_client, asset):
    patch_asset(owner_client, asset, condition="good")

    assert list_history(owner_client, asset) == []


def test_history_merges_tasks_tickets_and_condition_changes(owner_client, property_, asset):
    task = create_task(owner_client, property_, module="maintenance", assetId=asset["id"])
    complete_task(owner_client, task)
    ticket = create_ticket(owner_client, property_, kind="reactive", assetId=asset["id"])
    post_status(owner_client, ticket, "resolved", assetCondition="out_of_service")

    assert list_history(owner_client, asset) == [
        ("condition_change", "out_of_service"),
        ("ticket", "resolved"),
        ("task", "done"),
    ]


def test_removed_asset_leaves_the_list(owner_client, asset):
    owner_client.delete(f"/assets/{asset['id']}")

    assert list_items(owner_client, "/assets") == []


def test_removal_cancels_open_tasks(owner_client, property_, asset):
    create_task(owner_client, property_, module="maintenance", assetId=asset["id"])

    owner_client.delete(f"/assets/{asset['id']}")

    assert list_items(owner_client, "/tasks") == []


def test_ticket_keeps_the_name_of_a_removed_asset(owner_client, property_, asset):
    ticket = create_ticket(owner_client, property_, assetId=asset["id"])

    owner_client.delete(f"/assets/{asset['id']}")

    assert get_json(owner_client, f"/tickets/{ticket['id']}")["assetName"] == "Lift 1"


def test_dashboard_counts_current_assets(owner_client, property_, asset):
    create_asset(owner_client, property_, condition="out_of_service")
    create_asset(owner_client, property_)
    owner_client.delete(f"/assets/{asset['id']}")

    assert_fields(get_json(owner_client, "/dashboard"), assetCount=2, outOfServiceAssetCount=1)
