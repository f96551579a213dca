"""Calls every authenticated operation of the OpenAPI file as each kind of caller."""

from inspect import signature

import pytest
from sqlalchemy.orm import Session, sessionmaker

from roostdesk.main import build_api
from roostdesk.models import Membership, MembershipStatus, Role
from roostdesk.resources import AFTER_COMMIT_JOBS_KEY
from tests.support.access import ANY_USER, load_access_rows
from tests.support.database import update_record
from tests.support.users import add_membership

ROWS = load_access_rows()
ROLES = list(Role)
OUTCOME_BY_STATUS = {401: "unauthorized", 403: "forbidden"}


class RollbackSession(Session):
    """Discards the writes of a request, so that every caller finds the same records."""

    def commit(self):
        self.flush()
        self.rollback()
        self.info.pop(AFTER_COMMIT_JOBS_KEY, None)


@pytest.fixture(scope="module")
def route_by_operation_id():
    return {
        operation["operationId"]: (method, path)
        for path, operations in build_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if {"HTTPBearer": []} in operation.get("security", [])
    }


@pytest.fixture
def removed_member_client(create_user_client, resources, property_):
    client = create_user_client("Rekha")
    membership = add_membership(
        resources, user=client.user, property_id=property_["id"], role=Role.HEAD
    )
    update_record(resources, Membership, membership.id, status=MembershipStatus.REMOVED)
    return client


@pytest.fixture
def client_by_caller(request, http_client):
    callers = [*map(str, ROLES), "removed_member", "other_owner"]
    clients = {caller: request.getfixturevalue(f"{caller}_client") for caller in callers}
    return clients | {"no_token": http_client}


def get_expected_outcome(caller, minimum_role):
    if caller == "no_token":
        return "unauthorized"
    if minimum_role is ANY_USER or caller in ROLES[: ROLES.index(minimum_role) + 1]:
        return "allowed"
    return "forbidden"


def get_outcome(response):
    if response.is_success:
        return "allowed"
    return OUTCOME_BY_STATUS.get(response.status_code, f"{response.status_code} {response.text}")


def test_every_authenticated_operation_has_a_row(route_by_operation_id):
    assert {row.operation_id for row in ROWS} == set(route_by_operation_id)


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.operation_id)
def test_operation_admits_only_its_roles(
    row, request, route_by_operation_id, client_by_caller, resources, monkeypatch
):
    method, path_template = route_by_operation_id[row.operation_id]
    fixture_names = signature(row.build_request).parameters
    options = row.build_request(*map(request.getfixturevalue, fixture_names))
    path = path_template.format(id=options.pop("id", None))
    monkeypatch.setattr(
        resources,
        "session_factory",
        sessionmaker(resources.engine, class_=RollbackSession, expire_on_commit=False),
    )

    outcomes = {
        caller: get_outcome(client.request(method, path, **options))
        for caller, client in client_by_caller.items()
    }

    assert outcomes == {
        caller: get_expected_outcome(caller, row.minimum_role) for caller in client_by_caller
    }
