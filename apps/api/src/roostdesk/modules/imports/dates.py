"""Parses dates day first. dateutil's parser would swap the day and month to make a date fit."""

import re
from datetime import date, timedelta

from dateutil.parser import parserinfo

from roostdesk.core.fields import MAX_DATE, MIN_DATE
from roostdesk.modules.imports import errors

DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
MONTH = r"(?P<month>\d{1,2}|[a-z]{3,9})"
SEPARATOR = r"[\s./,'’–-]+"
OPTIONAL_TIME = r"(?:(?:t|,? )\d{1,2}:\d\d[\d:.]*(?: ?[ap]m|z|\+05:?30)?)?"
DATE_PATTERNS = [
    re.compile(SEPARATOR.join(parts) + OPTIONAL_TIME, re.IGNORECASE)
    for parts in [
        (r"(?P<year>\d{4})", MONTH, DAY),
        (DAY, MONTH, r"(?P<year>\d{4}|\d\d)"),
        (r"(?P<month>[a-z]{3,9})", DAY, r"(?P<year>\d{4})"),
    ]
]
MONTH_NAMES = parserinfo()

# A date cell that has lost its format holds the count of days since this date.
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL_PATTERN = re.compile(r"[45]\d{4}")


def parse_date(text: str) -> date:
    if SERIAL_PATTERN.fullmatch(text):
        return SERIAL_EPOCH + timedelta(days=int(text))

    year, month, day = _split_date(text)
    if month > 12 >= day:
        raise errors.MonthFirstDateError(value=text)
    if not MIN_DATE.year <= year <= MAX_DATE.year:
        raise errors.InvalidDateError(value=text)
    try:
        return date(year, month, day)
    except ValueError:
        raise errors.NonexistentDateError(value=text) from None


def _split_date(text: str) -> tuple[int, int, int]:
    """Return the year, month and day of `text`, which need not form a valid date."""
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            year, month, day = match.group("year", "month", "day")
            month_number = int(month) if month.isdecimal() else MONTH_NAMES.month(month)
            if month_number is not None:
                return int(year) + (2000 if len(year) == 2 else 0), month_number, int(day)
    raise errors.InvalidDateError(value=text)
