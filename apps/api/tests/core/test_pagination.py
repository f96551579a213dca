import base64
import json

import pytest

from tests.support.billing import list_dues, record_payment
from tests.support.bookings import create_booking
from tests.support.http import assert_error, list_items
from tests.support.inventory import create_room
from tests.support.properties import create_property

RECORD_ID = "00000000-0000-4000-8000-000000000000"


def encode_cursor(values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


@pytest.fixture
def portfolio(owner_client):
    """Two properties, each with one tenant who has paid and one who has not."""
    for name in ["Maple House", "Birch Lodge"]:
        first_bed, second_bed = create_room(owner_client, create_property(owner_client, name=name))[
            "beds"
        ]
        create_booking(owner_client, first_bed)
        for due in list_dues(owner_client, create_booking(owner_client, second_bed)):
            record_payment(owner_client, due)


@pytest.mark.usefixtures("portfolio")
@pytest.mark.parametrize(
    "path", ["/properties", "/rooms", "/bookings", "/dues", "/payments", "/balances"]
)
def test_pages_of_one_item_add_up_to_the_whole_list(owner_client, path):
    expected_items = list_items(owner_client, path)

    assert len(expected_items) > 1
    assert list_items(owner_client, path, limit=1) == expected_items


@pytest.mark.parametrize(
    ("path", "cursor"),
    [
        ("/rooms", "not a cursor é"),
        ("/rooms", encode_cursor(7)),
        ("/rooms", encode_cursor(["too few values"])),
        ("/rooms", encode_cursor(["\x00", RECORD_ID, 1, 3, "101"])),
        ("/rooms", encode_cursor(["Maple", RECORD_ID, 10**30, 3, "101"])),
        ("/bookings", encode_cursor(["0001-01-01T00:00:00+23:00", RECORD_ID])),
    ],
)
def test_invalid_cursor_is_rejected(manager_client, path, cursor):
    assert_error(manager_client.get(path, params={"cursor": cursor}), "invalid_cursor")


def test_limit_above_maximum_is_rejected(manager_client):
    response = manager_client.get("/rooms", params={"limit": 201})

    assert_error(response, "number_too_large", field_name="limit")
