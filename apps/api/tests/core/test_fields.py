from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies
from pydantic import TypeAdapter, ValidationError

from roostdesk.core.clock import format_period, get_period_bounds, get_today
from roostdesk.core.fields import MAX_DATE, MIN_DATE, Email, PhoneNumber, PositiveAmount
from roostdesk.core.money import MAX_AMOUNT, format_rupees

validate_amount = TypeAdapter(PositiveAmount).validate_python
validate_phone_number = TypeAdapter(PhoneNumber).validate_python
validate_email = TypeAdapter(Email).validate_python


@pytest.mark.parametrize("value", ["9000", "9000.00", "₹9,000", " Rs. 9,000/- ", "९०००", 9000])
def test_amount_is_normalized(value):
    assert validate_amount(value) == Decimal("9000.00")


@pytest.mark.parametrize(
    "value", ["", "0", "-5", "9,50", "1.005", "1e3", "NaN", "10000000.01", "9" * 5000, True, None]
)
def test_invalid_amount_is_rejected(value):
    with pytest.raises(ValidationError):
        validate_amount(value)


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("125000", "₹1,25,000"),
        ("1250.30", "₹1,250.30"),
        ("999", "₹999"),
        ("10000000", "₹1,00,00,000"),
    ],
)
def test_format_rupees_uses_indian_grouping(amount, expected):
    assert format_rupees(Decimal(amount)) == expected


@settings(deadline=None)
@given(strategies.decimals(min_value="0.01", max_value=MAX_AMOUNT, places=2))
def test_formatted_amount_parses_to_the_same_amount(amount):
    assert validate_amount(format_rupees(amount)) == amount


@pytest.mark.parametrize(
    "value",
    ["+91 90000-00001", "09000000001", "919000000001", "\u202a90000 00001\u202c", "९००००००००१"],
)
def test_phone_number_is_normalized(value):
    assert validate_phone_number(value) == "9000000001"


def test_phone_number_that_starts_with_91_keeps_its_digits():
    assert validate_phone_number("9100000001") == "9100000001"


@pytest.mark.parametrize(
    "value", ["900000001", "90000000011", "+1 9000000001", "+91 90000001", "abc"]
)
def test_invalid_phone_number_is_rejected(value):
    with pytest.raises(ValidationError):
        validate_phone_number(value)


def test_email_ignores_case_and_outer_spaces():
    assert validate_email("  Asha@Example.COM ") == "asha@example.com"


def test_today_is_the_date_in_india(clock):
    clock.move_to(datetime(2027, 1, 31, 19, tzinfo=UTC))

    assert get_today() == date(2027, 2, 1)


@settings(deadline=None)
@given(strategies.dates(MIN_DATE, MAX_DATE))
def test_period_bounds_contain_the_date(day):
    first_day, last_day = get_period_bounds(format_period(day))

    assert first_day <= day <= last_day
    assert first_day.month == last_day.month
