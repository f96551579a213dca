import pytest

from tests.support.clock import TODAY
from tests.support.http import assert_fields, get_json, list_items
from tests.support.properties import create_property
from tests.support.visits import create_walk_in, post_visit_action, request_visit

OPEN_STATUSES = ["requested", "accepted"]

pytestmark = pytest.mark.usefixtures("visits")


def list_visitor_names(client, **params):
    return [visit["visitorName"] for visit in list_items(client, "/visits", limit=1, **params)]


@pytest.fixture
def visits(owner_client, marketplace_client, property_):
    def add_visit(visitor_name, wall_time):
        return request_visit(
            marketplace_client,
            property_,
            visitorName=visitor_name,
            scheduledAt=f"{wall_time}+05:30",
        )

    add_visit("Requested tomorrow", "2027-01-21T00:00")
    add_visit("Requested today", "2027-01-20T23:59")
    post_visit_action(owner_client, add_visit("Accepted today", "2027-01-20T00:00"), "accept")
    post_visit_action(owner_client, add_visit("Cancelled", "2027-01-20T10:00"), "cancel")
    closed_visit = add_visit("Closed", "2027-01-20T11:00")
    post_visit_action(owner_client, closed_visit, "close", outcome="no_show")


def test_open_visits_are_listed_earliest_first(owner_client):
    names = list_visitor_names(owner_client, status=OPEN_STATUSES)

    assert names == ["Accepted today", "Requested today", "Requested tomorrow"]


def test_ended_visits_are_listed_latest_first(owner_client):
    names = list_visitor_names(owner_client, status=["closed", "cancelled"])

    assert names == ["Closed", "Cancelled"]


def test_scheduled_on_selects_a_date_in_india(owner_client):
    names = list_visitor_names(owner_client, status=OPEN_STATUSES, scheduledOn=TODAY)

    assert names == ["Accepted today", "Requested today"]


def test_property_id_narrows_the_list(owner_client):
    other_property = create_property(owner_client, name="Birch Lodge")
    create_walk_in(owner_client, other_property, visitorName="Faisal")

    assert list_visitor_names(owner_client, propertyId=other_property["id"]) == ["Faisal"]


def test_list_omits_the_visits_of_other_owners(other_owner_client):
    assert list_visitor_names(other_owner_client) == []


def test_dashboard_counts_open_visits(owner_client, property_):
    create_walk_in(owner_client, property_)

    dashboard = get_json(owner_client, "/dashboard")

    assert_fields(dashboard, todayVisitCount=3, requestedVisitCount=2)
