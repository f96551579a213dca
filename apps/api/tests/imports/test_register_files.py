from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from roostdesk.modules.imports.register import parse_register
from roostdesk.modules.imports.tables import MEGABYTE, read_table
from tests.support.http import assert_error, parse_response
from tests.support.imports import (
    HEADER,
    build_csv,
    build_row,
    build_tenant_rows,
    build_xlsx,
    post_import,
)

ROW = build_row(name="Renée D’Souza, Jr")
TYPED_CELLS = [101, 1, "A", ROW[3], 9000000001, date(2026, 3, 2), 9000.0, 18000, 4500]
OWN_HEADER = [
    "ROOM NO.",
    " floor ",
    "Bed #",
    "Name of the student",
    "Tenant's Mobile Number",
    "D.O.J",
    "Rent (Rs)",
    "Security Deposit",
    "Pending amount",
]
CONTENT_BY_VARIANT = {
    "semicolons": build_csv([HEADER, ROW], delimiter=";"),
    "tabs-in-utf-16": build_csv([HEADER, ROW], delimiter="\t", encoding="utf-16"),
    "byte-order-mark": build_csv([HEADER, ROW], encoding="utf-8-sig"),
    "windows-1252": build_csv([HEADER, ROW], encoding="cp1252"),
    "title-and-empty-rows": build_csv([["Tenants, 2027"], [], HEADER, [""] * 9, ROW, []]),
    "own-header": build_csv([OWN_HEADER, ROW]),
    "reversed-columns": build_csv([HEADER[::-1], ROW[::-1]]),
    "repeated-header": build_csv([HEADER, ROW, HEADER]),
    "total-row": build_csv([HEADER, ROW, ["Total", "", "", "", "", "", *ROW[6:]]]),
    "workbook": build_xlsx(Register=[HEADER, TYPED_CELLS]),
    "second-sheet": build_xlsx(Notes=[["Call the plumber"]], Register=[HEADER, ROW]),
}


def read_rows(content):
    register = parse_register(read_table(content))
    assert register.errors == []
    return [(row.room_number, row.floor, row.bed_label, row.tenant) for row in register.rows]


def build_zip_bomb():
    buffer = BytesIO(build_xlsx(Register=[HEADER, ROW]))
    with ZipFile(buffer, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", b" " * 20 * MEGABYTE)
    return buffer.getvalue()


@pytest.mark.parametrize("variant", CONTENT_BY_VARIANT)
def test_variant_reads_like_the_clean_file(variant):
    [expected_row] = read_rows(build_csv([HEADER, ROW]))

    assert read_rows(CONTENT_BY_VARIANT[variant]) == [expected_row]


def test_lone_rupee_sign_is_decoded_as_utf_8():
    lines = [
        "Room No;Bed;Name;Mobile;Joining date;Rent;Deposit;Pending;Remarks",
        "101;A;Rohan Iyer;+91 90000 00001;03/04/2024;₹9,000;18,000;4,500;",
        "101;B;Kabir Singh;9000000002;25-Nov-24;9000;9,000;-;Night shift",
        "201;A;Imran Khan;9000000003;1.12.2023;12500;15000;9000;",
        "201;B;Vacant;;;12500;;;",
    ]

    assert "₹9,000" in read_table("\r\n".join(lines).encode()).rows[0].cells


def test_row_number_counts_title_and_empty_rows():
    content = build_csv([["Tenants"], [], OWN_HEADER, [], build_row(rent="")])

    [error] = parse_register(read_table(content)).errors

    assert (error.row_number, error.column_name) == (5, "Rent (Rs)")


def test_uncalculated_formula_is_reported():
    content = build_xlsx(Register=[HEADER, build_row(outstanding="=G2/2")])

    [error] = parse_register(read_table(content)).errors

    assert (error.column_name, error.cause.code) == ("Outstanding", "register_formula_error")


def test_unknown_columns_are_listed():
    content = build_csv([["S.No", *HEADER, "Father's name"], ["1", *ROW, "Mohan"]])

    assert parse_register(read_table(content)).unused_column_names == ["S.No", "Father's name"]


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "register_header_not_found"),
        (lambda: build_csv([ROW]), "register_header_not_found"),
        (lambda: build_csv([HEADER]), "register_empty"),
        (lambda: build_csv([HEADER]) + b'101,1,A,"Rohan\n102,1', "register_malformed_quotes"),
        (lambda: build_xlsx(Register=[HEADER, ROW])[:900], "register_unreadable"),
        (lambda: build_xlsx(First=[HEADER, ROW], Second=[HEADER, ROW]), "register_multiple_sheets"),
        (lambda: build_csv([HEADER, *build_tenant_rows(5001)]), "register_too_many_rows"),
        (build_zip_bomb, "register_workbook_too_large"),
    ],
)
def test_unusable_file_is_refused(owner_client, property_, build_content, expected_code):
    response = post_import(owner_client, property_, build_content())

    assert_error(response, expected_code, field_name="file")


def test_file_above_the_json_limit_is_accepted(owner_client, property_):
    rows = [[*row, "Prefers the window side. " * 1000] for row in build_tenant_rows(60)]
    content = build_csv([[*HEADER, "Remarks"], *rows])

    report = parse_response(post_import(owner_client, property_, content, dryRun=True))

    assert report["createdBookingCount"] == 60


@pytest.mark.parametrize("byte_count", [5 * MEGABYTE + 1, 6 * MEGABYTE])
def test_file_above_5_megabytes_is_refused(owner_client, property_, byte_count):
    assert post_import(owner_client, property_, b"a" * byte_count).status_code == 413
