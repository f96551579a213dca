"""Field types of request and response bodies. Input is normalized first and then validated."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    validate_email,
)

from roostdesk.core import errors
from roostdesk.core.money import MAX_AMOUNT, ZERO_AMOUNT, format_rupees

MIN_DATE = date(1980, 1, 1)
MAX_DATE = date(2099, 12, 31)

# A comma is accepted only as a group separator, since "9,50" could mean 9.50 or 950.
AMOUNT_PATTERN = re.compile(
    r"(?:₹|rs\.?|inr)?\s*(?P<number>-?(?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.\d{1,2})?)\s*(?:/-)?",
    re.IGNORECASE,
)
# Numbers copied from a contacts app are wrapped in invisible text direction marks.
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")
PHONE_NUMBER_PATTERN = re.compile(r"(?:\+91|0091|91|0)?(?P<digits>\d{10})")


def parse_amount(value: object) -> Decimal:
    match = AMOUNT_PATTERN.fullmatch(str(value).strip())
    if match is None:
        raise errors.InvalidAmountError
    amount = Decimal(match["number"].replace(",", ""))
    if amount.is_signed():
        raise errors.AmountNotPositiveError
    if amount > MAX_AMOUNT:
        raise errors.NumberTooLargeError(maximum=format_rupees(MAX_AMOUNT))
    return amount.quantize(ZERO_AMOUNT)


def require_positive_amount(amount: Decimal) -> Decimal:
    if amount <= 0:
        raise errors.AmountNotPositiveError
    return amount


def serialize_amount(amount: Decimal) -> str:
    return f"{amount:.2f}"


def parse_phone_number(text: str) -> str:
    match = PHONE_NUMBER_PATTERN.fullmatch(PHONE_SEPARATOR_PATTERN.sub("", text))
    if match is None:
        raise errors.InvalidPhoneNumberError
    # int() also converts the digits of Indian scripts.
    return f"{int(match['digits']):010d}"


def parse_email(text: str) -> str:
    try:
        _, email = validate_email(text)
    except ValueError:
        raise errors.InvalidEmailError from None
    return email.lower()


def require_supported_date(day: date) -> date:
    if not MIN_DATE <= day <= MAX_DATE:
        raise errors.InvalidDateError
    return day


def normalize_timestamp(timestamp: datetime) -> datetime:
    require_supported_date(timestamp.date())
    return timestamp.astimezone(UTC)


# An amount in a response. Requests use NonNegativeAmount or PositiveAmount.
Amount = Annotated[
    Decimal,
    PlainSerializer(serialize_amount, when_used="json"),
    WithJsonSchema({"type": "string", "examples": ["9000.00"]}),
]
NonNegativeAmount = Annotated[Amount, BeforeValidator(parse_amount)]
PositiveAmount = Annotated[NonNegativeAmount, AfterValidator(require_positive_amount)]

# PostgreSQL cannot store NUL. Each use of these two types adds its own Field(max_length=...).
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
RequiredText = Annotated[Text, Field(min_length=1)]

Name = Annotated[RequiredText, Field(max_length=80)]
Reason = Annotated[RequiredText, Field(max_length=200)]
PhoneNumber = Annotated[str, Field(max_length=32), AfterValidator(parse_phone_number)]
Email = Annotated[str, Field(max_length=254), AfterValidator(parse_email)]
BoundedDate = Annotated[date, AfterValidator(require_supported_date)]
BoundedTimestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
Period = Annotated[str, Field(pattern=r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$", max_length=7)]
