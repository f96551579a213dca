import json

from sqlalchemy import update

from roostdesk.models import Bed, Membership, MembershipStatus, Role
from tests.support.bookings import create_booking
from tests.support.events import get_topics
from tests.support.inventory import block_bed
from tests.support.properties import create_property


def update_membership(resources, client, property_, **values):
    with resources.engine.begin() as connection:
        connection.execute(
            update(Membership)
            .where(Membership.user_id == client.user.id, Membership.property_id == property_["id"])
            .values(**values)
        )


def test_write_reaches_a_client_of_another_process(
    watch_events, owner_client, manager_client, property_, bed
):
    list_messages = watch_events(manager_client)

    block_bed(owner_client, bed)

    assert {"topic": "tenancy", "propertyId": property_["id"]} in list_messages()[0]["changes"]


def test_booking_changes_tenancy_and_ledger(watch_events, owner_client, manager_client, bed):
    list_messages = watch_events(manager_client)

    create_booking(owner_client, bed)

    assert get_topics(list_messages()) == {"tenancy", "ledger"}


def test_events_carry_no_tenant_data(watch_events, owner_client, bed):
    list_messages = watch_events(owner_client)

    booking = create_booking(owner_client, bed)

    received_text = json.dumps(list_messages())
    assert booking["tenantName"] not in received_text
    assert booking["tenantPhone"] not in received_text


def test_set_based_statement_is_one_change(watch_events, resources, owner_client, room):
    list_messages = watch_events(owner_client)

    with resources.engine.begin() as connection:
        connection.execute(update(Bed).values(monthly_rent=9500))

    topics = [change["topic"] for message in list_messages() for change in message["changes"]]
    assert topics.count("tenancy") == 1


def test_rolled_back_write_sends_no_event(watch_events, resources, owner_client, room):
    list_messages = watch_events(owner_client)

    with resources.engine.connect() as connection:
        connection.execute(update(Bed).values(monthly_rent=9500))
        connection.rollback()

    assert get_topics(list_messages()) == set()


def test_staff_receive_no_booking_event(watch_events, owner_client, staff_client, bed):
    list_messages = watch_events(staff_client)

    create_booking(owner_client, bed)

    assert get_topics(list_messages()) == set()


def test_non_member_receives_no_event(watch_events, owner_client, other_owner_client, bed):
    list_messages = watch_events(other_owner_client)

    block_bed(owner_client, bed)

    assert get_topics(list_messages()) == set()


def test_removed_member_receives_only_the_change_of_access(
    watch_events, resources, owner_client, manager_client, property_, bed
):
    create_property(manager_client, name="Birch Lodge")
    list_messages = watch_events(manager_client)

    update_membership(resources, manager_client, property_, status=MembershipStatus.REMOVED)
    block_bed(owner_client, bed)

    assert get_topics(list_messages()) == {"properties"}


def test_promoted_member_receives_the_events_of_the_new_role(
    watch_events, resources, owner_client, staff_client, property_, bed
):
    list_messages = watch_events(staff_client)
    update_membership(resources, staff_client, property_, role=Role.MANAGER)
    assert "properties" in get_topics(list_messages())

    block_bed(owner_client, bed)

    assert get_topics(list_messages()) == {"tenancy"}
