from datetime import date
from uuid import UUID

from roostdesk.core.fields import Amount
from roostdesk.core.schemas import Schema
from roostdesk.modules.billing.schemas import ReceivedPaymentMode
from roostdesk.modules.inventory.schemas import BedCounts


class MonthDues(Schema):
    """The rent and other dues dated in a month, less waivers."""

    month: str
    billed_amount: Amount
    paid_amount: Amount
    outstanding_amount: Amount


class OverdueAgeGroup(Schema):
    """The balances that are minDays to maxDays late. The last group has no maxDays."""

    min_days: int
    max_days: int | None
    amount: Amount


class UpcomingVacancy(Schema):
    booking_id: UUID
    property_name: str
    room_number: str
    bed_label: str
    tenant_name: str
    free_from: date


class OccupancyReport(BedCounts):
    """upcomingVacancies lists the earliest of the upcomingVacancyCount beds free within 30 days."""

    upcoming_vacancy_count: int
    upcoming_vacancies: list[UpcomingVacancy]


class OverviewReportResponse(Schema):
    dues_by_month: list[MonthDues]
    overdue_by_age: list[OverdueAgeGroup]
    occupancy: OccupancyReport


class IncomeReport(Schema):
    """incomeAmount is received + paidFromAdvance + advanceKept - rentReturned."""

    received_amount: Amount
    paid_from_advance_amount: Amount
    advance_kept_amount: Amount
    rent_returned_amount: Amount
    income_amount: Amount
    expense_amount: Amount
    net_amount: Amount


class VisitReport(Schema):
    """The closed visits that were scheduled in the month, by outcome."""

    converted_count: int
    not_interested_count: int
    no_show_count: int


class TaskReport(Schema):
    """The tasks due in the month. An open task is counted only once it is overdue."""

    on_time_count: int
    late_count: int
    overdue_count: int
    skipped_count: int


class MonthReportResponse(Schema):
    month: str
    income: IncomeReport
    visits: VisitReport
    tasks: TaskReport


class ModeTotal(Schema):
    mode: ReceivedPaymentMode
    amount: Amount


class CollectorTotal(Schema):
    user_id: UUID
    name: str
    amount: Amount
    modes: list[ModeTotal]


class CollectionReportResponse(Schema):
    """Money received, advances included. Each list has the largest amount first."""

    total_amount: Amount
    advance_amount: Amount
    modes: list[ModeTotal]
    collectors: list[CollectorTotal]
