from datetime import date
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.billing import create_charge, list_dues, record_payment
from tests.support.bookings import create_booking
from tests.support.corrections import void_payment, waive_due
from tests.support.existing_tenants import add_existing_tenant
from tests.support.http import assert_error, get_json
from tests.support.notices import complete_exit, create_approved_notice

EXPORT_NAMES = ["dues", "payments", "tenants"]


def download_workbook(client, name, **params):
    response = client.get(f"/exports/{name}", params=params)
    assert response.status_code == 200, response.text
    return load_workbook(BytesIO(response.content))


def read_rows(client, name, **params):
    """Return each row as its cells by header."""
    header, *rows = download_workbook(client, name, **params).worksheets[0].rows
    return [dict(zip((cell.value for cell in header), row, strict=True)) for row in rows]


def read_totals(client, name, **params):
    return dict(download_workbook(client, name, **params)["Totals"].values)


def sum_column(rows, header):
    return f"{sum(Decimal(str(row[header].value)) for row in rows):.2f}"


@pytest.fixture
def mixed_ledger(owner_client, active_booking, second_bed):
    """January with an advance, a void, a waiver, opening balances and an exit settlement."""
    advance_due, rent_due = list_dues(owner_client, active_booking)
    record_payment(owner_client, advance_due)
    record_payment(owner_client, rent_due, amount="4000.10")
    void_payment(owner_client, record_payment(owner_client, rent_due, amount="700"))
    waive_due(owner_client, rent_due, amount="1000")
    notice = create_approved_notice(owner_client, add_existing_tenant(owner_client, second_bed))
    complete_exit(owner_client, notice, deduction="500", expectedRefund="13000.00")


@pytest.mark.usefixtures("mixed_ledger")
def test_due_rows_add_up_to_the_month_summary(owner_client):
    summary = get_json(owner_client, "/dues/summary", month="2027-01")

    rows = read_rows(owner_client, "dues", fromMonth="2027-01", toMonth="2027-01")

    billed_rows = [row for row in rows if row["Kind"].value != "Advance"]
    assert sum_column(billed_rows, "Paid") == summary["paidAmount"] == "9000.10"
    assert sum_column(billed_rows, "Balance") == summary["outstandingAmount"] == "3999.90"


@pytest.mark.usefixtures("mixed_ledger")
def test_payment_rows_add_up_to_the_month_summary(owner_client):
    summary = get_json(owner_client, "/dues/summary", month="2027-01")

    rows = read_rows(owner_client, "payments", fromMonth="2027-01", toMonth="2027-01")

    assert sum_column(rows, "Received") == summary["receivedAmount"] == "4000.10"
    assert sum_column(rows, "Advance received") == summary["advanceReceivedAmount"] == "9000.00"


@pytest.mark.usefixtures("mixed_ledger")
@pytest.mark.parametrize(
    ("name", "expected_totals"),
    [
        ("dues", {"Amount": 41000, "Paid": 36000.1, "Waived": 1000, "Balance": 3999.9}),
        (
            "payments",
            {"Received": 4000.1, "Advance received": 9000, "Book entry": 23000, "Voided": 700},
        ),
        ("tenants", {"Advance held": 9000, "Outstanding": 3999.9}),
    ],
)
def test_totals_sheet_sums_the_ledger(owner_client, name, expected_totals):
    assert read_totals(owner_client, name) == expected_totals


@pytest.mark.parametrize("name", EXPORT_NAMES)
@pytest.mark.parametrize(
    "tenant_name", ["=1+1", "{=1+1}", "<b>A & B</b>", "<r>A & B</r>", "#N/A", "007", "रोहन"]
)
def test_tenant_name_stays_text(owner_client, bed, name, tenant_name):
    booking = create_booking(owner_client, bed, tenantName=tenant_name)
    record_payment(owner_client, list_dues(owner_client, booking)[0])

    cell = read_rows(owner_client, name)[0]["Tenant name"]

    assert (cell.value, cell.data_type) == (tenant_name, "s")


def test_url_is_not_a_link(owner_client, bed):
    create_booking(owner_client, bed, tenantName="https://example.com")

    cell = read_rows(owner_client, "tenants")[0]["Tenant name"]

    assert (cell.value, cell.hyperlink) == ("https://example.com", None)


@pytest.mark.parametrize("character", ["\x07", "\uffff"])
def test_character_that_xml_forbids_is_dropped(owner_client, bed, character):
    create_booking(owner_client, bed, tenantName=f"Ro{character}han")

    assert read_rows(owner_client, "tenants")[0]["Tenant name"].value == "Rohan"


@pytest.mark.usefixtures("active_booking")
def test_dates_and_amounts_are_typed_cells(owner_client):
    [row] = read_rows(owner_client, "tenants")

    assert row["Check-in date"].value.date() == date(2027, 1, 3)
    assert row["Rent"].value == 9000
    assert row["Phone"].value == "9000000001"


@pytest.mark.usefixtures("booking")
def test_filter_covers_every_row(owner_client):
    sheet = download_workbook(owner_client, "dues")["Dues"]

    assert sheet.auto_filter.ref == sheet.dimensions == "A1:L3"


@pytest.mark.usefixtures("booking")
def test_export_leaves_no_temporary_file(owner_client, monkeypatch, tmp_path_factory):
    temporary_directory = tmp_path_factory.mktemp("exports")
    monkeypatch.setattr("tempfile.tempdir", str(temporary_directory))

    download_workbook(owner_client, "dues")

    assert list(temporary_directory.iterdir()) == []


def test_month_range_includes_both_ends(owner_client, booking):
    for day in ("2026-09-30", "2026-10-01", "2026-11-30", "2026-12-01"):
        create_charge(owner_client, booking, dueDate=day, description=day)

    rows = read_rows(owner_client, "dues", fromMonth="2026-10", toMonth="2026-11")

    assert [row["Description"].value for row in rows] == ["2026-10-01", "2026-11-30"]


@pytest.mark.usefixtures("mixed_ledger")
@pytest.mark.parametrize(
    ("month", "expected_status"), [("2026-12", "Exited"), ("2027-02", "Active")]
)
def test_tenant_export_lists_the_stays_that_overlap_the_range(owner_client, month, expected_status):
    rows = read_rows(owner_client, "tenants", fromMonth=month, toMonth=month)

    assert [row["Status"].value for row in rows] == [expected_status]


@pytest.mark.usefixtures("mixed_ledger")
@pytest.mark.parametrize("name", EXPORT_NAMES)
def test_export_holds_nothing_of_another_owner(other_owner_client, name):
    assert read_rows(other_owner_client, name) == []


@pytest.mark.usefixtures("property_")
def test_reversed_month_range_is_refused(owner_client):
    response = owner_client.get("/exports/dues?fromMonth=2027-02&toMonth=2027-01")

    assert_error(response, "reversed_month_range", field_name="toMonth")


@pytest.mark.usefixtures("booking")
def test_export_at_the_row_limit_is_complete(owner_client, monkeypatch):
    monkeypatch.setattr("roostdesk.modules.exports.workbook.MAX_ROW_COUNT", 2)

    assert len(read_rows(owner_client, "dues")) == 2


@pytest.mark.usefixtures("booking")
def test_export_above_the_row_limit_is_refused(owner_client, monkeypatch):
    monkeypatch.setattr("roostdesk.modules.exports.workbook.MAX_ROW_COUNT", 1)

    assert_error(owner_client.get("/exports/dues"), "export_too_large")
