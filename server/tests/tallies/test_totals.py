"""Points, shared tallies, the tally year, and the totals over all positions."""

import pytest

WEEK = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]


def fetch_tallies(group, year=2027):
    return group.owner.fetch_json("GET", f"{group.path}/tallies?year={year}")


def assign_march(group, position_id, member_ids):
    days = {f"2027-03-{day:02}": member_id for day, member_id in enumerate(member_ids, 1)}
    group.assign_days(days, position_id)


@pytest.fixture
def backup_id(group, member_id):
    """A position that `member_id` takes and the Owner does not."""
    body = {"name": "Backup", "eligibleMemberIds": [member_id]}
    return group.owner.fetch_json("POST", f"{group.path}/positions", body)["positions"][-1]["id"]


def test_one_tally_has_no_totals(group):
    assert fetch_tallies(group)["totals"] == []


def test_totals_flag_member_who_is_even_in_each_of_two_tallies(group, member_id, backup_id):
    assign_march(group, group.position_id, [group.owner_member_id, member_id] * 6)
    assign_march(group, backup_id, [member_id] * 12)

    tallies = fetch_tallies(group)

    assert not any(row["isAboveFairShare"] for item in tallies["positions"] for row in item["rows"])
    assert [
        (row["callCount"], row["fairShare"], row["isAboveFairShare"]) for row in tallies["totals"]
    ] == [(6, 12, False), (18, 12, True)]


def test_shared_tally_is_one_table(group, backup_id):
    body = {"name": "Backup", "tallyPositionId": group.position_id}

    group.owner.fetch_json("PUT", f"{group.path}/positions/{backup_id}", body)

    [table] = fetch_tallies(group)["positions"]
    assert table["positionIds"] == [group.position_id, backup_id]


def test_cover_divides_points_by_hours(group, member_id, fetch_row):
    group.set_pattern(points={"sat": 2})
    group.assign_days({"2027-02-06": group.owner_member_id})

    group.add_cover("2027-02-06", member_id, starts_at="2027-02-06T13:00-06:00")

    assert (fetch_row()["callCount"], fetch_row()["points"]) == (0.75, 1.5)


def test_tally_year_starts_in_chosen_month(group, member_id, fetch_row):
    group.assign_days(dict.fromkeys(["2027-06-30", "2027-07-01", "2028-06-30"], member_id))

    group.owner.fetch_json("PUT", f"{group.path}/rules", {"tallyStartMonth": 7})

    assert [fetch_row(year)["callCount"] for year in (2026, 2027)] == [1, 2]


@pytest.mark.parametrize(("week_count", "is_flagged"), [(1, False), (3, True)])
def test_weekly_group_does_not_flag_excess_of_one_block(
    group, member_id, fetch_row, week_count, is_flagged
):
    group.set_block(*WEEK)

    assign_march(group, group.position_id, [member_id] * 7 * week_count)

    assert fetch_row()["isAboveFairShare"] is is_flagged
