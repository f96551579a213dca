import pytest

from roostdesk.modules.imports.conflicts import remove_conflicting_rows
from roostdesk.modules.imports.register import parse_register
from roostdesk.modules.imports.tables import read_table
from tests.support.imports import HEADER, HEADER_BY_FIELD, build_csv, build_row, build_vacant_row


def parse_rows(*rows, header=HEADER):
    register = parse_register(read_table(build_csv([header, *rows])))
    remove_conflicting_rows(register)
    return register


def list_errors(register):
    return [(error.row_number, error.column_name, error.cause.code) for error in register.errors]


@pytest.mark.parametrize(
    ("field", "text"),
    [
        ("room", "101.0"),
        ("floor", "1st Floor"),
        ("floor", "First"),
        ("bed", "a"),
        ("name", " Rohan \u00a0Iyer\u200b"),
        ("phone", "+91 90000-00001"),
        ("phone", "'09000000001"),
        ("phone", "9000000001.0"),
        ("check_in", "02/03/2026"),
        ("check_in", "2.3.26"),
        ("check_in", "2-Mar-26"),
        ("check_in", "2nd March, 2026"),
        ("check_in", "March 2, 2026"),
        ("check_in", "2026-03-02 00:00:00"),
        ("check_in", "46083"),
        ("rent", "₹ 9,000/-"),
        ("rent", "Rs. 9000.00"),
        ("advance", "18 000"),
    ],
)
def test_spelling_reads_like_the_clean_cell(field, text):
    [expected_row] = parse_rows(build_row()).rows

    assert parse_rows(build_row(**{field: text})).rows == [expected_row]


@pytest.mark.parametrize("text", ["", "-", "Nil", "N/A", "0"])
def test_blank_balance_is_zero(text):
    [row] = parse_rows(build_row(outstanding=text)).rows

    assert row.tenant.outstanding_amount == 0


@pytest.mark.parametrize("name", ["", "Vacant", "-"])
def test_row_without_a_tenant_is_a_vacant_bed(name):
    [row] = parse_rows(build_vacant_row(name=name, advance="0")).rows

    assert row.tenant is None


@pytest.mark.parametrize(
    ("field", "text", "expected_code"),
    [
        ("room", "", "register_empty_cell"),
        ("room", "2026-01-02", "register_label_is_date"),
        ("floor", "top", "register_invalid_floor"),
        ("name", "", "register_empty_cell"),
        ("name", "#REF!", "register_formula_error"),
        ("name", "Rohan " * 20, "text_too_long"),
        ("phone", "900000001", "register_invalid_phone"),
        ("phone", "900000001.0", "register_invalid_phone"),
        ("phone", "9.19E+11", "register_truncated_phone"),
        ("check_in", "30/02/2026", "register_nonexistent_date"),
        ("check_in", "03/25/2026", "register_month_first_date"),
        ("check_in", "March 2026", "register_invalid_date"),
        ("check_in", "01/01/2099", "check_in_in_future"),
        ("rent", "0", "amount_not_positive"),
        ("rent", "9.000", "register_invalid_amount"),
        ("advance", "90,50", "register_invalid_amount"),
        ("advance", "2,00,00,000", "number_too_large"),
        ("outstanding", "-500", "register_negative_amount"),
    ],
)
def test_invalid_cell_is_reported_with_its_row_and_column(field, text, expected_code):
    register = parse_rows(build_row(**{field: text}))

    assert list_errors(register) == [(2, HEADER_BY_FIELD[field], expected_code)]


def test_balance_without_a_tenant_is_reported():
    register = parse_rows(build_vacant_row(advance="9000"))

    assert (2, "Tenant name", "register_empty_cell") in list_errors(register)


def test_amount_split_by_an_unquoted_comma_is_reported():
    register = parse_rows([*build_row(outstanding="4"), "500"])

    assert list_errors(register) == [(2, "Outstanding", "register_extra_cells")]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"bed": "a", "phone": "9000000002"}, (3, "Bed", "register_duplicate_bed")),
        ({"bed": "B"}, (3, "Phone", "register_duplicate_tenant")),
        (
            {"bed": "B", "phone": "9000000002", "floor": "2"},
            (3, "Floor", "register_floor_mismatch"),
        ),
    ],
)
def test_row_that_contradicts_an_earlier_one_is_reported(overrides, expected_error):
    assert list_errors(parse_rows(build_row(), build_row(**overrides))) == [expected_error]


def test_missing_required_column_is_reported():
    header = [name.replace("Phone", "Pager") for name in HEADER]

    assert list_errors(parse_rows(build_row(), header=header)) == [
        (1, "Phone", "register_missing_column")
    ]


def test_two_columns_with_one_meaning_are_reported():
    register = parse_rows([*build_row(), "500"], header=[*HEADER, "Deposit"])

    assert list_errors(register) == [(1, "Deposit", "register_duplicate_column")]
