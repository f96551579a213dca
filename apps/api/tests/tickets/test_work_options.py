import pytest

from tests.support.http import get_json


def get_options(client, property_):
    return get_json(client, "/work-options", propertyId=property_["id"])


def test_staff_get_room_numbers_asset_names_and_themselves(staff_client, property_, room, asset):
    assert get_options(staff_client, property_) == {
        "rooms": [{"id": room["id"], "number": "101", "floor": 1}],
        "assets": [{"id": asset["id"], "name": "Lift 1", "category": "lift"}],
        "assignees": [{"id": str(staff_client.user.id), "name": "Suresh", "role": "staff"}],
    }


@pytest.mark.usefixtures("staff_client")
def test_manager_gets_every_member_with_staff_first(manager_client, property_):
    assignees = get_options(manager_client, property_)["assignees"]

    assert [assignee["name"] for assignee in assignees] == ["Suresh", "Asha", "Meera"]


def test_removed_rooms_and_assets_are_left_out(owner_client, property_, room, asset):
    owner_client.delete(f"/rooms/{room['id']}")
    owner_client.delete(f"/assets/{asset['id']}")

    options = get_options(owner_client, property_)

    assert options["rooms"] == options["assets"] == []
