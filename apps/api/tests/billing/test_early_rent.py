from roostdesk.modules.billing.jobs import bill_monthly_rent
from tests.support.billing import list_dues
from tests.support.clock import set_today
from tests.support.http import assert_error, assert_fields, call_concurrently, parse_response


def post_rent_due(client, booking, **payload):
    return client.post(f"/bookings/{booking['id']}/rent-dues", json=payload or None)


def list_rent_periods(client, booking):
    return [due["period"] for due in list_dues(client, booking, kind="rent")]


def test_next_rent_is_dated_at_its_due_day(manager_client, active_booking):
    due = parse_response(post_rent_due(manager_client, active_booking), 201)

    assert_fields(due, period="2027-02", dueDate="2027-02-05", amount="9000.00", isOverdue=False)


def test_rent_job_skips_a_month_that_was_billed_early(
    owner_client, resources, clock, active_booking
):
    post_rent_due(owner_client, active_booking)
    set_today(clock, "2027-03-05")

    bill_monthly_rent(resources)

    assert list_rent_periods(owner_client, active_booking) == ["2027-01", "2027-02", "2027-03"]


def test_simultaneous_requests_for_one_period_bill_it_once(owner_client, active_booking):
    call_concurrently([lambda: post_rent_due(owner_client, active_booking, period="2027-02")] * 3)

    assert list_rent_periods(owner_client, active_booking) == ["2027-01", "2027-02"]


def test_period_cannot_skip_a_month(owner_client, active_booking):
    response = post_rent_due(owner_client, active_booking, period="2027-03")

    assert_error(response, "earlier_rent_not_billed")


def test_rent_is_billed_at_most_twelve_months_ahead(owner_client, active_booking):
    for _ in range(12):
        parse_response(post_rent_due(owner_client, active_booking), 201)

    assert_error(post_rent_due(owner_client, active_booking), "rent_too_far_ahead")


def test_reserved_booking_cannot_be_billed_early(owner_client, booking):
    assert_error(post_rent_due(owner_client, booking), "booking_not_billable")
