"""Parses one cell as people type it. A parser raises an ApiError and never guesses."""

import re
from datetime import date
from decimal import Decimal

from roostdesk.core import errors as core_errors
from roostdesk.core.fields import parse_amount, parse_phone_number, require_positive_amount
from roostdesk.modules.imports import errors

MAX_LABEL_LENGTH = 20
FLOOR_RANGE = range(-5, 201)

INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# '0123 and ="0123" are how a spreadsheet is told to keep digits as text.
TEXT_MARKER_PATTERN = re.compile(r"""^(?:'(?=[\d+])(.*)|="(.*)")$""")
ZERO_FRACTION_PATTERN = re.compile(r"^(\d+)\.00?$")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d(?:[.,]\d+)?e\+?\d+", re.IGNORECASE)
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
DIGIT_GROUP_SPACE_PATTERN = re.compile(r"(?<=\d) (?=\d)")
FLOOR_NUMBER_PATTERN = re.compile(r"(-?\d{1,3})(?:st|nd|rd|th)?")
FLOOR_BY_NAME = {
    "basement": -1,
    "ground": 0,
    "gf": 0,
    "g": 0,
    "first": 1,
    "second": 2,
    "third": 3,
    "fourth": 4,
    "fifth": 5,
}


def format_cell(value: object) -> str:
    """Convert the value of a .csv or .xlsx cell to trimmed text on one line."""
    match value:
        case None:
            return ""
        case date():
            return value.isoformat()[:10]
        case float():
            # A spreadsheet keeps 15 significant digits. The rest is binary rounding error.
            return f"{value:.15g}"
        case _:
            text = " ".join(INVISIBLE_PATTERN.sub("", str(value)).split())
            return ZERO_FRACTION_PATTERN.sub(r"\1", TEXT_MARKER_PATTERN.sub(r"\1\2", text))


def parse_room_number(text: str) -> str:
    if ISO_DATE_PATTERN.fullmatch(text):
        raise errors.LabelIsDateError
    if len(text) > MAX_LABEL_LENGTH:
        raise core_errors.TextTooLongError(maximum=MAX_LABEL_LENGTH)
    return text


def parse_bed_label(text: str) -> str:
    return text.upper() if len(text) == 1 else parse_room_number(text)


def parse_floor(text: str) -> int:
    name = text.lower().replace("floor", "").strip()
    match = FLOOR_NUMBER_PATTERN.fullmatch(name)
    floor = int(match[1]) if match else FLOOR_BY_NAME.get(name)
    if floor is None or floor not in FLOOR_RANGE:
        raise errors.InvalidFloorError(value=text)
    return floor


def parse_phone(text: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise errors.TruncatedPhoneError(value=text)
    try:
        return parse_phone_number(text)
    except core_errors.InvalidPhoneNumberError:
        raise errors.InvalidPhoneError(value=text) from None


def parse_balance(text: str) -> Decimal:
    try:
        return parse_amount(DIGIT_GROUP_SPACE_PATTERN.sub(",", text))
    except core_errors.InvalidAmountError:
        raise errors.InvalidAmountError(value=text) from None
    except core_errors.AmountNotPositiveError:
        raise errors.NegativeAmountError(value=text) from None


def parse_rent(text: str) -> Decimal:
    if text.startswith("-"):
        raise core_errors.AmountNotPositiveError
    return require_positive_amount(parse_balance(text))
