import pytest

from tests.support.billing import list_dues
from tests.support.bookings import create_booking
from tests.support.electricity import build_reading_payload
from tests.support.http import assert_error, call_concurrently, list_items, parse_response
from tests.support.inventory import create_room

EQUAL_SHARES = ["333.34", "333.33", "333.33"]


@pytest.fixture
def shared_room(owner_client, property_):
    return create_room(owner_client, property_, number="201", sharing=4)


@pytest.fixture
def residents(owner_client, shared_room):
    """Active bookings of beds A, B and C of `shared_room`."""
    return [
        create_booking(owner_client, bed, checkInDate="2027-01-03")
        for bed in shared_room["beds"][:3]
    ]


def post_reading(client, bookings, amounts=EQUAL_SHARES, **overrides):
    return client.post(
        "/meter-readings", json=build_reading_payload(bookings, amounts, **overrides)
    )


def list_charged_amounts(client, bookings):
    return [
        due["amount"] for booking in bookings for due in list_dues(client, booking, kind="other")
    ]


def test_reading_charges_each_share_to_its_tenant(owner_client, residents):
    reading = parse_response(post_reading(owner_client, residents), 201)

    assert reading["amount"] == "1000.00"
    assert list_charged_amounts(owner_client, residents) == EQUAL_SHARES


def test_cost_rounds_half_paisa_up(owner_client, residents):
    response = post_reading(owner_client, residents[:1], ["4.13"], reading="1000.5", rate="8.25")

    assert parse_response(response, 201)["amount"] == "4.13"


def test_reading_rejects_shares_one_paisa_short(owner_client, residents):
    response = post_reading(owner_client, residents, ["333.33"] * 3)

    assert_error(response, "shares_do_not_match_cost")


@pytest.mark.parametrize("reading", ["1000", "999.99"])
def test_reading_must_exceed_previous_reading(owner_client, residents, reading):
    response = post_reading(owner_client, residents, reading=reading)

    assert_error(response, "reading_not_above_previous", field_name="reading")


@pytest.mark.parametrize("reading", ["abc", "NaN", "-1", "1e30", "1125.001"])
def test_reading_rejects_malformed_value(owner_client, residents, reading):
    error = parse_response(post_reading(owner_client, residents, reading=reading), 422)

    assert error["fieldName"] == "reading"


def test_share_of_tenant_in_other_room_saves_no_charge(owner_client, residents, active_booking):
    response = post_reading(owner_client, [*residents[:2], active_booking])

    assert_error(response, "tenant_not_in_room")
    assert list_charged_amounts(owner_client, residents) == []


def test_reading_rejects_share_of_reserved_booking(owner_client, booking):
    assert_error(post_reading(owner_client, [booking], ["1000"]), "tenant_not_in_room")


def test_reading_rejects_two_shares_of_one_booking(owner_client, active_booking):
    response = post_reading(owner_client, [active_booking] * 2, ["500", "500"])

    assert_error(response, "tenant_not_in_room")


def test_concurrent_readings_bill_the_units_once(owner_client, residents):
    responses = call_concurrently([lambda: post_reading(owner_client, residents)] * 2)

    assert_error(max(responses, key=lambda response: response.status_code), "meter_changed")
    assert list_charged_amounts(owner_client, residents) == EQUAL_SHARES


def test_meter_remembers_latest_reading_after_meter_replacement(owner_client, residents):
    first_reading = parse_response(post_reading(owner_client, residents), 201)
    post_reading(
        owner_client,
        residents,
        lastReadingId=first_reading["id"],
        previousReading="0",
        reading="125",
    )

    [meter] = list_items(owner_client, "/meters")

    assert meter["lastReading"]["reading"] == "125.00"


def test_meter_lists_only_checked_in_tenants(owner_client, shared_room, residents):
    create_booking(owner_client, shared_room["beds"][3])

    [meter] = list_items(owner_client, "/meters")

    assert [tenant["bedLabel"] for tenant in meter["tenants"]] == ["A", "B", "C"]
