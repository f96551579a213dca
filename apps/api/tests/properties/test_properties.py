import pytest

from tests.support.http import assert_error, assert_fields, list_items
from tests.support.properties import create_property, patch_property


def test_new_account_has_no_properties(owner_client):
    assert list_items(owner_client, "/properties") == []


def test_create_property_applies_defaults_and_makes_the_caller_owner(property_):
    assert_fields(
        property_,
        role="owner",
        noticeDays=30,
        rentDueDay=5,
        managerCanCompleteExit=False,
        bedCount=0,
    )


@pytest.mark.usefixtures("active_booking")
def test_list_is_sorted_by_name_and_counts_beds_per_property(owner_client):
    create_property(owner_client, name="birch lodge")

    birch_lodge, maple_house = list_items(owner_client, "/properties")

    assert_fields(birch_lodge, bedCount=0, vacantBedCount=0, occupiedBedCount=0)
    assert_fields(maple_house, bedCount=2, vacantBedCount=1, occupiedBedCount=1)


def test_update_changes_only_the_given_fields(head_client, property_):
    response = patch_property(head_client, property_, noticeDays=0, name=None)

    assert_fields(response.json(), noticeDays=0, name="Maple House", rentDueDay=5)


def test_manager_cannot_edit_the_property(manager_client, property_):
    assert patch_property(manager_client, property_, name="Other").status_code == 403


def test_head_cannot_change_the_exit_switch(head_client, property_):
    assert patch_property(head_client, property_, managerCanCompleteExit=True).status_code == 403


@pytest.mark.parametrize(
    ("upi_id", "expected"), [(" Maple.PG@OkAxis ", "maple.pg@okaxis"), ("", None), (None, None)]
)
def test_upi_id_is_normalized_or_cleared(owner_client, upi_id, expected):
    property_ = create_property(owner_client, upiId="previous@bank")

    assert patch_property(owner_client, property_, upiId=upi_id).json()["upiId"] == expected


@pytest.mark.parametrize("upi_id", ["maple", "maple@bank&am=1", "maple house@bank"])
def test_invalid_upi_id_is_rejected(owner_client, property_, upi_id):
    response = patch_property(owner_client, property_, upiId=upi_id)

    assert_error(response, "invalid_upi_id", field_name="upiId")
