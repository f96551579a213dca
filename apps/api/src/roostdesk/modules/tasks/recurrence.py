"""Pure date arithmetic for a series that begins on `start_date`."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from roostdesk.models import Recurrence

ONE_DAY = timedelta(days=1)
INTERVAL_BY_RECURRENCE = {Recurrence.DAILY: ONE_DAY, Recurrence.WEEKLY: timedelta(weeks=1)}


def calculate_next_date(start_date: date, recurrence: Recurrence, *, after: date) -> date:
    """Return the first series date later than `after`. `recurrence` must not be none."""
    if after < start_date:
        return start_date
    if recurrence is Recurrence.MONTHLY:
        # relativedelta caps `day` at the length of the month.
        same_month_date = after + relativedelta(day=start_date.day)
        if same_month_date > after:
            return same_month_date
        return after + relativedelta(months=1, day=start_date.day)
    interval = INTERVAL_BY_RECURRENCE[recurrence]
    return start_date + ((after - start_date) // interval + 1) * interval


def is_series_date(start_date: date, recurrence: Recurrence, *, day: date) -> bool:
    return calculate_next_date(start_date, recurrence, after=day - ONE_DAY) == day
