from tests.support.clock import set_today
from tests.support.http import list_items, parse_response


def record_reminder(client, booking):
    return parse_response(client.post(f"/bookings/{booking['id']}/reminders"))


def get_reminder_time(client):
    [balance] = list_items(client, "/balances")
    return balance["reminderOpenedAt"]


def test_balance_has_no_reminder_time_before_first_reminder(owner_client, active_booking):
    assert get_reminder_time(owner_client) is None


def test_balance_shows_latest_reminder_of_any_member(
    clock, owner_client, manager_client, active_booking
):
    record_reminder(owner_client, active_booking)
    set_today(clock, "2027-01-22")

    record_reminder(manager_client, active_booking)

    assert get_reminder_time(owner_client).startswith("2027-01-22")
