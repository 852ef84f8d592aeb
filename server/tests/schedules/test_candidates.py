import pytest

from evencall.models.member import Member
from tests.support.factories import GroupFixture
from tests.support.schedules import list_conflict_kinds, send_assignment, update_row


def request_candidates(group, date, **parameters):
    parameters = {"positionId": group.position_id, "date": date, **parameters}
    return group.owner.send("GET", f"{group.path}/candidates", params=parameters)


def fetch_candidates(group, date, **parameters):
    """Return the candidates by member id, in the order of the response."""
    candidates = request_candidates(group, date, **parameters).json()["candidates"]
    return {candidate["memberId"]: candidate for candidate in candidates}


def test_member_with_fewer_calls_in_the_month_is_first(group, ben_id):
    group.assign_days({"2027-03-02": group.owner_member_id})

    assert list(fetch_candidates(group, "2027-03-10")) == [ben_id, group.owner_member_id]


def test_member_who_never_had_the_holiday_is_first(group, ben_id):
    group.assign_days({"2026-11-26": group.owner_member_id, "2027-03-02": ben_id})

    assert list(fetch_candidates(group, "2027-11-25")) == [ben_id, group.owner_member_id]


def test_member_with_fewer_weekend_days_is_first_on_a_saturday(group, ben_id):
    group.assign_days({"2027-02-06": group.owner_member_id, "2027-02-08": ben_id})

    assert list(fetch_candidates(group, "2027-03-13")) == [ben_id, group.owner_member_id]


def test_weekday_rank_breaks_a_tie(group, ben_id):
    update_row(group, Member, ben_id, weekday_rank=[2, 3, 1, 4, 5, 6, 7])

    assert list(fetch_candidates(group, "2027-03-10")) == [ben_id, group.owner_member_id]


def test_member_with_a_conflict_is_last(group, ben_id):
    group.add_time_off(group.owner_member_id, "2027-03-10", "2027-03-14")

    assert list(fetch_candidates(group, "2027-03-10")) == [ben_id, group.owner_member_id]


def test_consecutive_limit_conflict_has_the_run_length_and_limit(group, ben_id):
    group.assign_days({"2027-03-09": ben_id, "2027-03-11": ben_id})

    [conflict] = fetch_candidates(group, "2027-03-10")[ben_id]["conflicts"]

    assert conflict.items() >= {"kind": "consecutive_limit", "dayCount": 3, "limit": 2}.items()


def test_tallies_count_the_year_of_the_date(group, ben_id):
    dates = ["2026-12-05", "2027-02-06", "2027-03-02", "2027-03-04"]
    group.assign_days(dict.fromkeys(dates, ben_id))

    candidate = fetch_candidates(group, "2027-03-10")[ben_id]

    assert candidate.items() >= {"callCount": 3, "weekendCount": 1, "monthCallCount": 2}.items()


def test_holiday_history_excludes_the_day_being_edited(group, ben_id):
    group.assign_days({"2025-11-27": ben_id, "2027-11-25": ben_id})

    candidate = fetch_candidates(group, "2027-11-25")[ben_id]

    assert candidate["holidays"] == [{"label": "Thanksgiving", "lastYear": 2025}]


def test_member_who_takes_no_call_is_not_listed(group):
    group.add_member("Office Manager", call_share_percent=0)

    assert list(fetch_candidates(group, "2027-03-10")) == [group.owner_member_id]


def test_removed_member_is_listed_only_where_assigned(group, ben_id, clock):
    group.assign_days({"2027-01-05": ben_id})
    update_row(group, Member, ben_id, removed_at=clock.now)

    assert ben_id in fetch_candidates(group, "2027-01-05")
    assert ben_id not in fetch_candidates(group, "2027-01-06")


def test_latest_change_names_its_kind_actor_and_time(group, editor):
    send_assignment(group, "2027-03-10", editor.id, editor.user)

    assert request_candidates(group, "2027-03-10").json()["latestChange"] == {
        "kind": "manual",
        "actorMemberId": editor.id,
        "createdAt": "2027-01-15T18:00:00Z",
    }


def test_position_of_another_group_returns_404(group, owner):
    other_position_id = GroupFixture(owner).position_id

    assert request_candidates(group, "2027-03-10", positionId=other_position_id).status_code == 404


@pytest.mark.usefixtures("weekend_blocks")
class TestWeekendBlock:
    def test_response_lists_the_block_dates(self, group):
        block_dates = request_candidates(group, "2027-05-01").json()["blockDates"]

        assert block_dates == ["2027-04-30", "2027-05-01", "2027-05-02"]

    def test_conflict_on_other_days_of_the_block_is_listed_once(self, group, ben_id):
        group.add_time_off(ben_id, "2027-05-01", "2027-05-05")

        candidates = fetch_candidates(group, "2027-04-30", includesBlock=True)

        assert list_conflict_kinds(candidates[ben_id]) == ["time_off"]

    @pytest.mark.parametrize(("is_whole", "expected"), [(True, []), (False, ["split_block"])])
    def test_only_taking_part_of_a_block_splits_it(self, group, ben_id, is_whole, expected):
        block_dates = ["2027-03-12", "2027-03-13", "2027-03-14"]
        group.assign_days(dict.fromkeys(block_dates, group.owner_member_id))

        candidates = fetch_candidates(group, "2027-03-13", includesBlock=is_whole)

        assert list_conflict_kinds(candidates[ben_id]) == expected

    @pytest.mark.parametrize("date", ["2000-01-01", "2099-12-31"])
    def test_first_and_last_supported_dates_have_candidates(self, group, date):
        assert len(fetch_candidates(group, date, includesBlock=True)) == 1
