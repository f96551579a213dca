from io import BytesIO

import pytest
from openpyxl import load_workbook

from roostdesk.models import Bed, Booking, Room
from roostdesk.modules.billing.rent import generate_rent_dues
from tests.support.clock import set_today
from tests.support.corrections import cancel_booking
from tests.support.database import count_records
from tests.support.http import (
    assert_fields,
    call_concurrently,
    get_json,
    list_items,
    parse_response,
)
from tests.support.imports import (
    build_row,
    build_tenant_rows,
    build_vacant_row,
    import_rows,
    post_import,
)
from tests.support.notices import complete_exit, create_approved_notice

ROWS = [
    build_row(),
    build_vacant_row(bed="B"),
    build_row(room="G1", floor="0", phone="9000000002", advance="", outstanding="250.50"),
]


def summarize_beds(client):
    rooms = list_items(client, "/rooms")
    return [
        f"{room['number']} {bed['label']} {bed['status']}" for room in rooms for bed in room["beds"]
    ]


@pytest.fixture
def imported_booking(owner_client, property_):
    import_rows(owner_client, property_, [build_row(outstanding="0")])
    return list_items(owner_client, "/bookings")[0]


def test_import_creates_missing_rooms_and_beds(owner_client, property_):
    import_rows(owner_client, property_, ROWS)

    assert summarize_beds(owner_client) == ["G1 A occupied", "101 A occupied", "101 B vacant"]


def test_import_without_tenants_creates_vacant_beds(owner_client, property_):
    import_rows(owner_client, property_, [build_vacant_row()])

    assert summarize_beds(owner_client) == ["101 A vacant"]


def test_import_syncs_every_bed(owner_client, property_):
    import_rows(owner_client, property_, ROWS)

    rooms = list_items(owner_client, "/rooms")
    assert {bed["syncState"] for room in rooms for bed in room["beds"]} == {"synced"}


@pytest.mark.parametrize("is_dry_run", [True, False])
def test_response_has_the_totals(owner_client, property_, is_dry_run):
    assert_fields(
        import_rows(owner_client, property_, ROWS, dryRun=is_dry_run),
        createdBookingCount=2,
        createdRoomCount=2,
        createdBedCount=3,
        monthlyRentAmount="18000.00",
        advanceHeldAmount="18000.00",
        outstandingAmount="4750.50",
        errors=[],
    )


@pytest.mark.usefixtures("room")
def test_dry_run_saves_nothing(owner_client, property_):
    import_rows(owner_client, property_, ROWS, dryRun=True)

    assert summarize_beds(owner_client) == ["101 A vacant", "101 B vacant"]


def test_one_invalid_row_saves_nothing(owner_client, property_, resources):
    report = import_rows(owner_client, property_, [*ROWS, build_row(room="201", phone="12345")])

    assert report["errors"] == [
        {
            "rowNumber": 5,
            "columnName": "Phone",
            "code": "register_invalid_phone",
            "reason": "“12345” is not a 10-digit phone number",
            "params": {"value": "12345"},
        }
    ]
    assert report["createdBookingCount"] == count_records(resources, Room) == 0


def test_repeated_import_of_400_tenants_adds_and_bills_each_once(
    owner_client, property_, resources, clock
):
    rows = build_tenant_rows(400)
    import_rows(owner_client, property_, rows)

    report = import_rows(owner_client, property_, rows)

    assert_fields(report, createdBookingCount=0, createdBedCount=0, skippedRowCount=400)
    bookings = list_items(owner_client, "/bookings", limit=200)
    assert [booking["advanceHeld"] for booking in bookings] == ["18000.00"] * 400
    balances = list_items(owner_client, "/balances", limit=200)
    assert [balance["outstandingAmount"] for balance in balances] == ["4500.00"] * 400
    for month in ("2026-03", "2027-01"):
        summary = get_json(owner_client, "/dues/summary", month=month)
        assert_fields(summary, receivedAmount="0.00", advanceReceivedAmount="0.00")
    set_today(clock, "2027-02-05")
    with resources.session_factory.begin() as session:
        assert [generate_rent_dues(session), generate_rent_dues(session)] == [400, 0]


def test_simultaneous_imports_add_each_tenant_once(owner_client, property_, resources):
    reports = call_concurrently([lambda: import_rows(owner_client, property_, ROWS)] * 2)

    assert sorted(report["skippedRowCount"] for report in reports) == [0, 2]
    assert count_records(resources, Booking) == 2


def test_exit_refunds_the_imported_advance(owner_client, imported_booking):
    notice = create_approved_notice(owner_client, imported_booking)

    assert complete_exit(owner_client, notice, expectedRefund="18000.00")["refund"] == "18000.00"


def test_repeat_skips_a_tenant_who_has_left(owner_client, property_, imported_booking):
    notice = create_approved_notice(owner_client, imported_booking)
    complete_exit(owner_client, notice, expectedRefund="18000.00")

    assert import_rows(owner_client, property_, [build_row()])["skippedRowCount"] == 1


def test_repeat_adds_a_tenant_whose_booking_was_cancelled(
    owner_client, property_, imported_booking
):
    cancel_booking(owner_client, imported_booking, refund="0")

    assert import_rows(owner_client, property_, [build_row()])["createdBookingCount"] == 1


@pytest.mark.usefixtures("booking")
def test_booked_bed_is_reported(owner_client, property_):
    [error] = import_rows(owner_client, property_, [build_row()])["errors"]

    assert_fields(error, rowNumber=2, columnName="Bed", code="register_bed_not_available")


@pytest.mark.usefixtures("room")
def test_rows_without_a_bed_take_the_beds_that_are_left(owner_client, property_):
    rows = [
        build_row(bed="", name="First", phone="9000000011"),
        build_row(bed="", name="Second", phone="9000000012"),
        build_row(bed="a", name="Third", phone="9000000013"),
    ]

    import_rows(owner_client, property_, rows)

    bookings = list_items(owner_client, "/bookings")
    label_by_name = {booking["tenantName"]: booking["bedLabel"] for booking in bookings}
    assert label_by_name == {"First": "B", "Second": "C", "Third": "A"}


@pytest.mark.usefixtures("room")
def test_ninth_bed_in_a_room_is_reported(owner_client, property_, resources):
    rows = [build_vacant_row(bed=label) for label in "CDEFGHI"]

    [error] = import_rows(owner_client, property_, rows)["errors"]

    assert_fields(error, rowNumber=8, code="room_full")
    assert count_records(resources, Bed) == 2


@pytest.mark.parametrize(("number", "expected_floor"), [("204", 2), ("B-1203", 12), ("G1", 0)])
def test_empty_floor_follows_from_the_room_number(owner_client, property_, number, expected_floor):
    import_rows(owner_client, property_, [build_row(room=number, floor="")])

    assert list_items(owner_client, "/rooms")[0]["floor"] == expected_floor


def test_error_list_is_truncated(owner_client, property_):
    report = import_rows(owner_client, property_, [build_row(phone="1")] * 250)

    assert (report["errorCount"], len(report["errors"])) == (250, 200)


def test_filled_template_imports(owner_client, property_):
    workbook = load_workbook(BytesIO(owner_client.get("/imports/tenants/template").content))
    workbook.active.append(build_row())
    buffer = BytesIO()
    workbook.save(buffer)

    report = parse_response(post_import(owner_client, property_, buffer.getvalue()))

    assert_fields(report, createdBookingCount=1, unusedColumnNames=[])
