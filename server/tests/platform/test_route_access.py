import re
from uuid import uuid4

import pytest

from evencall.bootstrap.application import declare_api
from tests.support.factories import GroupFixture, UserClient
from tests.support.group_routes import DEPARTURE_ROUTES, GROUP_ROUTES
from tests.support.populated_group import create_populated_group
from tests.support.route import ALL_ROLES

ROUTES = GROUP_ROUTES + DEPARTURE_ROUTES
ROUTES_WITHOUT_TOKEN = {
    "POST /auth/microsoft",
    "POST /auth/session",
    "GET /boards/{token}",
    "GET /feeds/{token}.ics",
    "GET /health",
    "GET /health/ready",
    "GET /invites/{token}",
    "GET /public/{token}",
}
ACCESS_ERROR_CODES = {"unauthenticated", "group_not_found", "permission_denied", "invalid_input"}


@pytest.fixture(scope="module")
def operations():
    return {
        f"{method.upper()} {path}": operation
        for path, path_item in declare_api().openapi()["paths"].items()
        for method, operation in path_item.items()
    }


def list_row_id_names(route):
    return set(re.findall(r"\{(\w+_id)\}", repr(route))) - {"group_id"}


def get_access_result(response):
    """A request that passed the access check can still fail, because its row ids do not exist."""
    code = response.json()["code"] if response.is_error else None
    return code if code in ACCESS_ERROR_CODES else "allowed"


def test_every_group_route_is_listed(operations):
    expected = {name for name in operations if "{group_id}" in name}

    assert {str(route) for route in ROUTES} == expected


def test_only_listed_routes_work_without_token(operations):
    names = {name for name, operation in operations.items() if "security" not in operation}

    assert names == ROUTES_WITHOUT_TOKEN


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_allows_exactly_its_roles(route, group, client):
    non_member = GroupFixture(UserClient(client)).owner
    senders = {"anonymous": client.request, "non_member": non_member.send}
    for role in ALL_ROLES:
        user = group.owner if role == "owner" else group.add_signed_in_member(role).user
        senders[role] = user.send
    ids = {name: str(uuid4()) for name in list_row_id_names(route)}
    serial_ids = dict.fromkeys(("change_set_id", "cover_id", "message_id"), 1)
    request = route.build_request(ids | serial_ids | {"group_id": group.id})

    results = {name: get_access_result(send(**request)) for name, send in senders.items()}

    assert results == {
        "anonymous": "unauthenticated",
        "non_member": "group_not_found",
        **{role: "allowed" if role in route.roles else "permission_denied" for role in ALL_ROLES},
    }


def test_row_of_another_group_is_not_found(group):
    _, other_ids = create_populated_group(group.owner)
    ids = other_ids | {"group_id": group.id}

    statuses = {
        str(route): group.owner.send(**route.build_request(ids)).status_code
        for route in ROUTES
        if list_row_id_names(route)
    }

    assert statuses == dict.fromkeys(statuses, 404)
