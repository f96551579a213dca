import pytest
from sqlalchemy import select

from roostdesk.models import AuditEvent
from tests.support.expenses import create_expense, post_expense
from tests.support.http import assert_error, assert_fields, get_json, list_items, parse_response
from tests.support.properties import create_property


def patch_expense(client, expense, **changes):
    return client.patch(f"/expenses/{expense['id']}", json=changes)


def test_create_expense_normalizes_typed_input(manager_client, property_):
    expense = create_expense(manager_client, property_, amount="₹1,250.5", description="  ")

    assert_fields(expense, amount="1250.50", description=None, recordedByName="Meera")


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("amount", "0", "amount_not_positive"),
        ("spentOn", "2027-01-21", "expense_date_in_future"),
        ("category", "travel", "invalid_value"),
        ("description", "x" * 201, "text_too_long"),
    ],
)
def test_create_expense_rejects_invalid_field(owner_client, property_, field_name, value, code):
    response = post_expense(owner_client, property_, **{field_name: value})

    assert_error(response, code, field_name=field_name)


def test_list_expenses_returns_month_latest_first(owner_client, property_):
    for spent_on in ["2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01"]:
        create_expense(owner_client, property_, spentOn=spent_on)

    expenses = list_items(owner_client, "/expenses", month="2026-12", limit=1)

    assert [expense["spentOn"] for expense in expenses] == ["2026-12-31", "2026-12-01"]


def test_summary_totals_one_property_and_month_by_category(owner_client, property_):
    create_expense(owner_client, property_, amount="1000.10")
    create_expense(owner_client, property_, amount="250.20")
    create_expense(owner_client, property_, amount="8000.00", category="salaries")
    create_expense(owner_client, property_, spentOn="2026-12-31")
    create_expense(owner_client, create_property(owner_client, name="Cedar Court"))

    summary = get_json(owner_client, "/expenses/summary", propertyId=property_["id"])

    assert summary == {
        "month": "2027-01",
        "totalAmount": "9250.30",
        "categories": [
            {"category": "salaries", "amount": "8000.00"},
            {"category": "food", "amount": "1250.30"},
        ],
    }


def test_update_expense_keeps_omitted_fields(owner_client, expense):
    updated_expense = parse_response(patch_expense(owner_client, expense, amount="900"))

    assert updated_expense == expense | {"amount": "900.00"}


def test_update_expense_clears_description_with_null(owner_client, expense):
    updated_expense = parse_response(patch_expense(owner_client, expense, description=None))

    assert updated_expense["description"] is None


def test_update_expense_rejects_future_date(owner_client, expense):
    response = patch_expense(owner_client, expense, spentOn="2027-01-21")

    assert_error(response, "expense_date_in_future")
    assert get_json(owner_client, f"/expenses/{expense['id']}") == expense


def test_delete_expense_removes_it_from_summary(owner_client, expense):
    owner_client.delete(f"/expenses/{expense['id']}")

    assert get_json(owner_client, "/expenses/summary")["totalAmount"] == "0.00"


def test_audit_history_keeps_each_amount_of_deleted_expense(resources, owner_client, expense):
    patch_expense(owner_client, expense, amount="900")
    owner_client.delete(f"/expenses/{expense['id']}")

    with resources.session_factory() as session:
        events = session.scalars(
            select(AuditEvent)
            .where(AuditEvent.action.startswith("expense"))
            .order_by(AuditEvent.sequence_number)
        )
        assert [(event.action, event.details["amount"]) for event in events] == [
            ("expense_added", "1200.00"),
            ("expense_updated", "900.00"),
            ("expense_deleted", "900.00"),
        ]
