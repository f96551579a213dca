import pytest

from tests.support.http import assert_error, list_items, parse_response


def post_batch(client, property_, numbers):
    rooms = [{"number": number, "floor": 1} for number in numbers]
    payload = {"propertyId": property_["id"], "rooms": rooms, "sharing": 3, "monthlyRent": "8000"}
    return client.post("/rooms/batch", json=payload)


def test_batch_creates_each_room_with_its_beds(owner_client, property_):
    rooms = parse_response(post_batch(owner_client, property_, ["102", "101"]), 201)["items"]

    assert [room["number"] for room in rooms] == ["102", "101"]
    assert [bed["label"] for bed in rooms[1]["beds"]] == ["A", "B", "C"]


def test_batch_syncs_every_bed(owner_client, property_):
    post_batch(owner_client, property_, ["101", "102"])

    rooms = list_items(owner_client, "/rooms")
    assert [bed["syncState"] for room in rooms for bed in room["beds"]] == ["synced"] * 6


@pytest.mark.usefixtures("room")
@pytest.mark.parametrize("numbers", [["102", "101"], ["g1", "G1"]])
def test_duplicate_number_saves_no_room(owner_client, property_, numbers):
    assert_error(post_batch(owner_client, property_, numbers), "duplicate_room_number")
    assert len(list_items(owner_client, "/rooms")) == 1


def test_batch_above_500_rooms_is_refused(owner_client, property_):
    response = post_batch(owner_client, property_, [str(number) for number in range(501)])

    assert parse_response(response, 422)["fieldName"] == "rooms"
