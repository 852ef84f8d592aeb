import pytest

from dev_server import accounts
from dev_server.seed import seed_database
from tests.support.autofill import get_position_proposal
from tests.support.factories import UserClient

pytestmark = pytest.mark.parametrize(
    "now",
    [
        "2027-01-31T23:30-06:00",
        "2027-10-01T03:00-05:00",
        "2027-11-25T12:00-06:00",
        "2027-12-31T12:00-06:00",
        "2028-02-29T12:00-06:00",
    ],
)


@pytest.fixture
def owner(client, runtime, clock, now):
    clock.set_time(now)
    with runtime.begin_transaction() as transaction:
        seed_database(transaction)
    return UserClient(client, accounts.OWNER_EMAIL)


@pytest.fixture
def group_path(owner):
    [group] = owner.fetch_json("GET", "/groups")
    return f"/groups/{group['id']}"


def test_next_open_thanksgiving_goes_to_felix_tran(owner, group_path, clock):
    year = clock.now.year if clock.now.month < 11 else clock.now.year + 1
    members = owner.fetch_json("GET", group_path)["members"]
    name_by_id = {member["id"]: member["displayName"] for member in members}

    run_id = owner.fetch_json("POST", f"{group_path}/autofill", {"month": f"{year}-11"})["id"]

    run = owner.fetch_json("GET", f"{group_path}/autofill/{run_id}")
    [holiday] = get_position_proposal(run)["holidays"]
    assert name_by_id[holiday["memberId"]] == "Felix Tran"


def test_one_time_off_request_is_pending(owner, group_path):
    assert owner.fetch_json("GET", f"{group_path}/time-off/pending-count") == {"requestCount": 1}


def test_one_swap_request_is_pending(client, group_path):
    swaps = UserClient(client, accounts.VIEW_ONLY_EMAIL).fetch_json("GET", f"{group_path}/swaps")

    assert [swap["status"] for swap in swaps] == ["pending"]
