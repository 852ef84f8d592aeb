import pytest

from evencall.features.limits import service
from tests.support.factories import GroupFixture

LIMIT = {"maxCount": 3, "unit": "calls", "period": "days", "periodLength": 14}


def send_creation(group, **fields):
    return group.owner.send("POST", f"{group.path}/limits", LIMIT | fields)


def fetch_limits(group):
    return group.owner.fetch_json("GET", group.path)["limits"]


def test_group_lists_created_limit(group, ben_id):
    limit_id = send_creation(group, memberIds=[ben_id, ben_id], days=["fri"]).json()["id"]

    expected = {"id": limit_id, "memberIds": [ben_id], "positionIds": [], "days": ["fri"]}
    assert fetch_limits(group) == [LIMIT | expected]


def test_update_replaces_every_field(group, ben_id):
    limit_id = send_creation(group, memberIds=[ben_id]).json()["id"]
    body = {"maxCount": 7.5, "unit": "points", "period": "month"}

    group.owner.fetch_json("PUT", f"{group.path}/limits/{limit_id}", body)

    [limit] = fetch_limits(group)
    assert (body | {"periodLength": None, "memberIds": []}).items() <= limit.items()


def test_delete_removes_limit(group):
    group.owner.fetch_json("DELETE", f"{group.path}/limits/{send_creation(group).json()['id']}")

    assert fetch_limits(group) == []


@pytest.mark.parametrize(
    "fields", [{"maxCount": 1.5}, {"maxCount": -1}, {"periodLength": None}, {"periodLength": 92}]
)
def test_create_rejects_invalid_field(group, fields):
    assert send_creation(group, **fields).status_code == 422


def test_create_rejects_member_of_other_group(group):
    response = send_creation(group, memberIds=[GroupFixture(group.owner).owner_member_id])

    assert response.json()["code"] == "member_not_found"


def test_limit_of_other_group_returns_404(group):
    limit_id = send_creation(GroupFixture(group.owner)).json()["id"]

    assert group.owner.send("DELETE", f"{group.path}/limits/{limit_id}").status_code == 404


def test_create_is_refused_past_max_limit_count(group):
    for _ in range(service.MAX_LIMIT_COUNT):
        send_creation(group)

    assert send_creation(group).json()["code"] == "limit_count_reached"
