from tests.support.billing import create_charge, record_payment
from tests.support.bookings import create_booking
from tests.support.http import get_json, list_items
from tests.support.notices import complete_exit


def get_ledger(client, booking):
    return get_json(client, f"/bookings/{booking['id']}/ledger")


def test_ledger_has_the_dues_of_its_booking(owner_client, booking, second_bed):
    create_charge(owner_client, booking, dueDate="2027-02-01")
    create_booking(owner_client, second_bed)

    dues = get_ledger(owner_client, booking)["dues"]

    assert len(dues) == 3
    assert dues == list_items(owner_client, "/dues", bookingId=booking["id"])


def test_ledger_has_the_payments_of_its_booking_latest_first(
    owner_client, booking, rent_due, second_bed
):
    later_payment = record_payment(owner_client, rent_due, amount="100.00", paidOn="2027-01-10")
    earlier_payment = record_payment(owner_client, rent_due, amount="200.00", paidOn="2027-01-05")
    other_booking = create_booking(owner_client, second_bed)
    record_payment(owner_client, create_charge(owner_client, other_booking))

    assert get_ledger(owner_client, booking)["payments"] == [later_payment, earlier_payment]


def test_ledger_has_no_exit_notice_before_the_exit(owner_client, active_booking, approved_notice):
    assert get_ledger(owner_client, active_booking)["exitNoticeId"] is None


def test_ledger_names_the_notice_of_a_completed_exit(owner_client, active_booking, approved_notice):
    complete_exit(owner_client, approved_notice)

    assert get_ledger(owner_client, active_booking)["exitNoticeId"] == approved_notice["id"]
