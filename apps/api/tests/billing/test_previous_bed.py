from tests.support.billing import record_payment
from tests.support.corrections import post_transfer
from tests.support.http import parse_response


def test_payment_keeps_the_bed_that_it_was_recorded_in(
    owner_client, booking, rent_due, bed, second_bed
):
    payment = record_payment(owner_client, rent_due)
    parse_response(post_transfer(owner_client, booking, second_bed))
    parse_response(post_transfer(owner_client, booking, bed))

    payment = parse_response(owner_client.get(f"/payments/{payment['id']}"))

    assert payment["previousBed"] == {"roomNumber": booking["roomNumber"], "bedLabel": bed["label"]}


def test_payment_after_a_transfer_has_no_previous_bed(owner_client, booking, rent_due, second_bed):
    parse_response(post_transfer(owner_client, booking, second_bed))

    assert record_payment(owner_client, rent_due)["previousBed"] is None
