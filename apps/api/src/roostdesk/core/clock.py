"""The only source of the current time. SQL receives it as a parameter and never calls now()."""

from datetime import UTC, date, datetime, time, timedelta, timezone

from dateutil.relativedelta import relativedelta

INDIA_TIMEZONE = timezone(timedelta(hours=5, minutes=30))


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the date in India, whatever the time zone of the host."""
    return get_now().astimezone(INDIA_TIMEZONE).date()


def get_day_bounds(day: date) -> tuple[datetime, datetime]:
    """Return the first and the last microsecond of `day` in India."""
    return (
        datetime.combine(day, time.min, INDIA_TIMEZONE),
        datetime.combine(day, time.max, INDIA_TIMEZONE),
    )


def format_period(day: date) -> str:
    """Return the YYYY-MM period that contains `day`."""
    return f"{day:%Y-%m}"


def get_period_bounds(period: str) -> tuple[date, date]:
    """Return the first and the last day of a YYYY-MM `period`."""
    first_day = date.fromisoformat(f"{period}-01")
    return first_day, first_day + relativedelta(day=31)
