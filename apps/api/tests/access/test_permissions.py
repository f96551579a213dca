import pytest

from roostdesk.core.clock import get_now
from roostdesk.models import Membership, MembershipStatus, Property, Role
from tests.support.billing import build_payment_payload
from tests.support.bookings import create_booking, post_booking
from tests.support.database import update_record
from tests.support.http import get_json, list_items, parse_response
from tests.support.inventory import create_room, post_room
from tests.support.properties import create_property, patch_property
from tests.support.users import add_membership

MANAGER_READ_PATHS = [
    "/dashboard",
    "/rooms",
    "/sync-status",
    "/bookings",
    "/balances",
    "/dues",
    "/dues/summary",
    "/payments",
]


def get_permissions(client):
    return set(list_items(client, "/properties")[0]["permissions"])


def test_staff_may_only_do_their_own_work(staff_client):
    assert get_permissions(staff_client) == {"do_own_work"}


def test_manager_adds_daily_operations(manager_client, staff_client):
    assert get_permissions(manager_client) == get_permissions(staff_client) | {
        "manage_visits",
        "manage_bookings",
        "manage_inventory",
        "manage_work",
        "manage_payments",
        "manage_notices",
        "view_reports",
    }


def test_head_adds_administration(head_client, manager_client):
    assert get_permissions(head_client) == get_permissions(manager_client) | {
        "complete_exit",
        "correct_ledger",
        "import_tenants",
        "manage_team",
        "edit_property",
        "view_portfolio",
    }


def test_owner_adds_ownership(owner_client, head_client):
    assert get_permissions(owner_client) == get_permissions(head_client) | {"own_property"}


def test_exit_switch_applies_to_managers_only(
    owner_client, manager_client, staff_client, property_
):
    patch_property(owner_client, property_, managerCanCompleteExit=True)

    assert "complete_exit" in get_permissions(manager_client)
    assert "complete_exit" not in get_permissions(staff_client)


@pytest.mark.parametrize("path", MANAGER_READ_PATHS)
def test_staff_are_forbidden_from_manager_reads(staff_client, path):
    assert parse_response(staff_client.get(path), 403)["reason"] == "forbidden"


@pytest.mark.parametrize("path", MANAGER_READ_PATHS)
def test_other_owner_is_forbidden_from_the_property(other_owner_client, property_, path):
    assert other_owner_client.get(path, params={"propertyId": property_["id"]}).status_code == 403


@pytest.mark.parametrize(
    "path",
    [
        "/properties/{propertyId}",
        "/rooms/{roomId}",
        "/beds/{bedId}",
        "/bookings/{id}",
        "/bookings/{id}/history",
        "/dues?bookingId={id}",
        "/payments?bookingId={id}",
    ],
)
def test_other_owner_cannot_read_a_record(other_owner_client, booking, path):
    assert other_owner_client.get(path.format(**booking)).status_code == 403


def test_other_owner_cannot_create_a_room(other_owner_client, property_):
    assert post_room(other_owner_client, property_).status_code == 403


def test_other_owner_cannot_book_a_bed(other_owner_client, bed):
    assert post_booking(other_owner_client, bed).status_code == 403


def test_other_owner_cannot_record_a_payment_batch(other_owner_client, rent_due):
    payload = {"payments": [build_payment_payload(rent_due)]}

    assert other_owner_client.post("/payments/batch", json=payload).status_code == 403


@pytest.mark.usefixtures("booking")
def test_list_without_property_id_omits_a_property_where_the_caller_is_staff(staff_client):
    own_room = create_room(staff_client, create_property(staff_client))
    own_booking = create_booking(staff_client, own_room["beds"][0])

    assert list_items(staff_client, "/bookings") == [own_booking]


def test_removed_member_loses_access_on_the_next_request(create_user_client, resources, property_):
    client = create_user_client("Meera")
    membership = add_membership(
        resources, user=client.user, property_id=property_["id"], role=Role.MANAGER
    )
    get_json(client, "/rooms")

    update_record(resources, Membership, membership.id, status=MembershipStatus.REMOVED)

    assert client.get("/rooms").status_code == 403


def test_archived_property_grants_no_access(owner_client, resources, property_):
    update_record(resources, Property, property_["id"], archived_at=get_now())

    assert list_items(owner_client, "/properties") == []
    assert owner_client.get("/rooms").status_code == 403
