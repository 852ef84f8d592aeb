import pytest


@pytest.fixture
def member_id(group):
    return group.add_member("Felix Tran")


@pytest.fixture
def fetch_tables(group):
    """Returns a function from a year to its rows, keyed by position id and then member id."""

    def fetch_rows_by_position(year=2027):
        tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year={year}")
        return {
            table["positionId"]: {row["memberId"]: row for row in table["rows"]}
            for table in tallies["positions"]
        }

    return fetch_rows_by_position


@pytest.fixture
def fetch_row(group, member_id, fetch_tables):
    """Returns a function from a year to the row of `member_id` in the first position."""
    return lambda year=2027: fetch_tables(year)[group.position_id][member_id]
