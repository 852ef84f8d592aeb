import pytest

from dev_server import accounts
from dev_server.seed import seed_database
from tests.support.factories import UserClient


@pytest.mark.parametrize("email", [accounts.WEEKLY_OWNER_EMAIL, accounts.DAY_AND_NIGHT_OWNER_EMAIL])
def test_seeded_month_is_filled_without_conflict(client, runtime, email):
    with runtime.begin_transaction() as transaction:
        seed_database(transaction)
    user = UserClient(client, email)
    [group] = user.fetch_json("GET", "/groups")

    days = user.fetch_json("GET", f"/groups/{group['id']}/assignments?month=2027-01")["days"]

    assignments = [item for day in days for item in day["assignments"]]
    assert {(bool(item["memberId"]), len(item["conflicts"])) for item in assignments} == {(True, 0)}
