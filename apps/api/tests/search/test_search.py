import pytest

from roostdesk.core.clock import get_now
from roostdesk.models import Asset, Booking, BookingStatus, Ticket, Visit
from roostdesk.modules.search.queries import MAX_GROUP_SIZE
from tests.support.bookings import create_booking
from tests.support.database import insert_record, update_record
from tests.support.http import assert_error, assert_fields, parse_response
from tests.support.properties import create_property
from tests.support.tickets import post_status


def search_records(client, query, **fields):
    return parse_response(client.post("/search", json={"query": query, **fields}))


def find_tenant_names(client, query, **fields):
    return [tenant["tenantName"] for tenant in search_records(client, query, **fields)["tenants"]]


def insert_asset(resources, property_, name):
    asset = Asset(
        property_id=property_["id"], name=name, category="lift", location="Lobby", condition="good"
    )
    return insert_record(resources, asset)


def test_tenant_result_identifies_the_booking_and_its_bed(owner_client, booking):
    [tenant] = search_records(owner_client, "Rohan")["tenants"]

    assert_fields(
        tenant, id=booking["id"], propertyName="Maple House", roomNumber="101", bedLabel="A"
    )


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize("query", ["roh", "IYER", "  rohan   iyer ", "iyer rohan", "ohan"])
def test_tenant_is_found_by_any_part_of_the_name(owner_client, query):
    assert find_tenant_names(owner_client, query) == ["Rohan Iyer"]


@pytest.mark.usefixtures("booking")
def test_every_word_must_match(owner_client):
    assert find_tenant_names(owner_client, "Rohan Das") == []


def test_name_in_devanagari_is_found(owner_client, bed):
    create_booking(owner_client, bed, tenantName="रोहन शर्मा")

    assert find_tenant_names(owner_client, "शर्मा") == ["रोहन शर्मा"]


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize(
    "query",
    [
        "9000000001",
        "+91 90000-00001",
        "09000000001",
        "0091 (90000) 00001",
        "\u202a+91 90000 00001\u202c",
        "९००००००००१",
        "+91 9000",
        "0001",
    ],
)
def test_tenant_is_found_by_any_spelling_of_the_phone_number(owner_client, query):
    assert find_tenant_names(owner_client, query) == ["Rohan Iyer"]


def test_room_number_does_not_match_phone_numbers(owner_client, bed):
    create_booking(owner_client, bed, tenantPhone="9000010100")

    assert find_tenant_names(owner_client, "101") == []


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize("character", ["%", "_", "\\", "'"])
def test_sql_metacharacter_matches_only_itself(owner_client, second_bed, character):
    create_booking(owner_client, second_bed, tenantName=f"Dev{character}Patel")

    assert find_tenant_names(owner_client, character) == [f"Dev{character}Patel"]


def test_current_tenants_come_before_former_ones(owner_client, resources, booking, second_bed):
    create_booking(owner_client, second_bed, tenantName="Rohan Verma")
    update_record(resources, Booking, booking["id"], status=BookingStatus.EXITED)

    assert find_tenant_names(owner_client, "Rohan") == ["Rohan Verma", "Rohan Iyer"]


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize("query", ["101", "Room 101", "10"])
def test_room_is_found_by_number(owner_client, room, query):
    [result] = search_records(owner_client, query)["rooms"]

    assert_fields(result, id=room["id"], bedCount=2, vacantBedCount=1)


def test_removed_room_is_not_found(owner_client, room):
    owner_client.delete(f"/rooms/{room['id']}")

    assert search_records(owner_client, "101")["rooms"] == []


@pytest.mark.parametrize("query", ["neha", "+91 91234 56780", "9123456780"])
def test_visit_is_found_by_name_or_phone_number(owner_client, resources, property_, query):
    visit = Visit(
        property_id=property_["id"],
        source="walkin",
        status="accepted",
        visitor_name="Neha Gupta",
        visitor_phone="9123456780",
        scheduled_at=get_now(),
    )
    insert_record(resources, visit)

    assert [item["id"] for item in search_records(owner_client, query)["visits"]] == [str(visit.id)]


def test_ticket_is_found_by_title(owner_client, resources, property_):
    ticket = Ticket(
        property_id=property_["id"],
        kind="tenant",
        category="Plumbing",
        title="Bathroom tap is leaking",
        description="",
        priority="low",
        created_by=owner_client.user.id,
    )
    insert_record(resources, ticket)

    [result] = search_records(owner_client, "leaking tap")["tickets"]

    assert_fields(result, id=str(ticket.id), status="open")


@pytest.mark.parametrize(
    ("status", "query", "expected_count"),
    [
        ("in_progress", "ak", 1),
        ("closed", "ta", 1),
        ("closed", "LE", 1),
        ("closed", "ak", 0),
        ("closed", "aki", 1),
    ],
)
def test_short_text_must_start_a_word_only_in_a_finished_ticket(
    owner_client, ticket, status, query, expected_count
):
    parse_response(post_status(owner_client, ticket, status))

    assert len(search_records(owner_client, query)["tickets"]) == expected_count


@pytest.mark.usefixtures("booking")
def test_tenant_is_found_by_two_characters(owner_client):
    assert find_tenant_names(owner_client, "ro") == ["Rohan Iyer"]


def test_asset_is_found_by_name(owner_client, resources, property_):
    insert_asset(resources, property_, "Lift 1")

    [result] = search_records(owner_client, "lift")["assets"]

    assert_fields(result, name="Lift 1", propertyName="Maple House")


def test_long_group_is_truncated(owner_client, resources, property_):
    for index in range(MAX_GROUP_SIZE + 1):
        insert_asset(resources, property_, f"Lift {index}")

    results = search_records(owner_client, "lift")

    assert len(results["assets"]) == MAX_GROUP_SIZE
    assert results["hasMore"]


@pytest.mark.usefixtures("booking")
def test_property_id_narrows_the_search(owner_client):
    other_property = create_property(owner_client, name="Cedar Court")

    assert find_tenant_names(owner_client, "Rohan", propertyId=other_property["id"]) == []


@pytest.mark.usefixtures("booking")
def test_search_omits_a_property_where_the_caller_is_staff(staff_client):
    create_property(staff_client, name="Cedar Court")

    assert find_tenant_names(staff_client, "Rohan") == []


@pytest.mark.usefixtures("property_")
@pytest.mark.parametrize(
    ("query", "expected_code"),
    [("  ", "required"), ("a" * 81, "text_too_long"), ("a\x00", "invalid_value")],
)
def test_unusable_query_is_rejected(owner_client, query, expected_code):
    assert_error(owner_client.post("/search", json={"query": query}), expected_code)
