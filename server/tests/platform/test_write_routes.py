"""No write route duplicates on a retry or overwrites data that its sender has not seen."""

from uuid import uuid4

import pytest

from evencall.bootstrap.application import declare_api
from evencall.core.idempotency import IDEMPOTENCY_HEADER
from tests.support.database import read_all_rows
from tests.support.group_routes import DEPARTURE_ROUTES, GROUP_ROUTES, USER_ROUTES
from tests.support.populated_group import create_populated_group
from tests.support.route import Overwrite

WRITE_ROUTES = [route for route in GROUP_ROUTES + USER_ROUTES if route.method != "GET"]
# The populated group's Owner cannot send these. test_idempotency.py retries an invite.
UNLISTED_ROUTES = {
    "POST /auth/microsoft",
    "POST /auth/session",
    "DELETE /auth/session",
    "DELETE /auth/sessions",
    "POST /invites/{token}/accept",
}


@pytest.fixture(scope="module")
def write_operations():
    return {
        f"{method.upper()} {path}": operation
        for path, path_item in declare_api().openapi()["paths"].items()
        for method, operation in path_item.items()
        if method != "get"
    }


def assert_retry_writes_nothing(user, request):
    headers = {IDEMPOTENCY_HEADER: str(uuid4())}
    response = user.send(**request, headers=headers)
    assert response.is_success, f"{request} returned {response.text}"
    expected_rows = read_all_rows(user.runtime.engine)

    retry = user.send(**request, headers=headers)

    assert (retry.status_code, retry.text) == (response.status_code, response.text), request
    assert read_all_rows(user.runtime.engine) == expected_rows, request


def assert_stale_form_is_refused(user, request):
    """The request succeeds once `seen` has the values that the refusal returned."""
    expected_rows = read_all_rows(user.runtime.engine)
    seen = dict.fromkeys(request["json"], "outdated")

    refusal = user.send(**request | {"json": request["json"] | {"seen": seen}})

    assert refusal.status_code == 409, request
    assert read_all_rows(user.runtime.engine) == expected_rows, request
    body = request["json"] | {"seen": refusal.json()["currentValues"]}
    assert user.send(**request | {"json": body}).is_success, request


def test_every_write_route_is_classified(write_operations):
    classified_names = {str(route) for route in WRITE_ROUTES + DEPARTURE_ROUTES if route.overwrite}

    assert set(write_operations) - UNLISTED_ROUTES == classified_names


def test_every_signed_in_write_route_accepts_idempotency_key(write_operations):
    names = {
        name
        for name, operation in write_operations.items()
        if IDEMPOTENCY_HEADER not in {item["name"] for item in operation.get("parameters", [])}
    }

    assert names == {"POST /auth/microsoft", "POST /auth/session"}


def test_retry_of_each_write_returns_same_reply_and_writes_nothing(owner):
    _, ids = create_populated_group(owner)

    for route in WRITE_ROUTES:
        assert_retry_writes_nothing(owner, route.build_request(ids))


@pytest.mark.parametrize("route", DEPARTURE_ROUTES, ids=str)
def test_retry_succeeds_after_first_request_ended_access(owner, route, group):
    if route.path == "/leave":
        user, ids = group.add_signed_in_member().user, {"group_id": group.id}
    else:
        user, (_, ids) = owner, create_populated_group(owner)

    assert_retry_writes_nothing(user, route.build_request(ids))


def test_each_form_route_refuses_outdated_seen_values(owner):
    _, ids = create_populated_group(owner)

    for route in WRITE_ROUTES:
        if route.overwrite is Overwrite.CHECKS_SEEN:
            assert_stale_form_is_refused(owner, route.build_request(ids))
        else:
            owner.send(**route.build_request(ids))
