"""The rules that a preview reports as broken to avoid an open day."""

from evencall.domain.dates import get_month_range
from tests.support.autofill import add_colleagues, get_position_proposal, preview_autofill
from tests.support.factories import GroupFixture
from tests.support.schedules import assign_owner


def list_relaxations(group, month, **options):
    return get_position_proposal(preview_autofill(group, month, **options))["relaxations"]


def list_relaxed_dates(group, *filled_dates):
    """Fill only `filled_dates`, which are in one month, and return the dates of each kind."""
    month = filled_dates[0][:7]
    excluded_dates = {*filled_dates, *group.get_assignees(month)}
    pins = [
        {"positionId": group.position_id, "date": day, "memberId": None}
        for day in map(str, get_month_range(month))
        if day not in excluded_dates
    ]
    return {item["kind"]: item["dates"] for item in list_relaxations(group, month, pins=pins)}


def test_block_that_nobody_can_take_whole_is_split_and_listed(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    group.set_block("sat", "sun")
    group.add_time_off(owner_id, "2027-03-06", "2027-03-06")
    group.add_time_off(colleague_id, "2027-03-07", "2027-03-07")

    assert list_relaxations(group, "2027-03") == [
        {"kind": "split_block", "memberId": colleague_id, "dates": ["2027-03-06"], "limitId": None},
        {"kind": "split_block", "memberId": owner_id, "dates": ["2027-03-07"], "limitId": None},
    ]


def test_adjoining_week_blocks_are_listed(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    group.set_block("mon", "tue", "wed", "thu", "fri", "sat", "sun")
    group.add_time_off(owner_id, "2027-02-08", "2027-02-21")

    [relaxation] = list_relaxations(group, "2027-02")

    assert (relaxation["kind"], relaxation["memberId"]) == ("adjoining_blocks", colleague_id)


def test_exceeded_limit_is_listed(group):
    add_colleagues(group, 1)
    body = {"maxCount": 15, "unit": "calls", "period": "month"}
    group.owner.fetch_json("POST", f"{group.path}/limits", body)

    [relaxation] = list_relaxations(group, "2027-03")

    assert (relaxation["kind"], len(relaxation["dates"])) == ("limit_exceeded", 16)
    assert relaxation["limitId"] == group.owner.fetch_json("GET", group.path)["limits"][0]["id"]


def test_short_rest_lists_calls_on_both_sides(group):
    group.set_columns(min_days_between_calls=2)

    relaxed_dates = list_relaxed_dates(group, "2027-03-02", "2027-03-04", "2027-03-10")

    assert relaxed_dates == {"short_rest": ["2027-03-02", "2027-03-04"]}


def test_short_rest_before_external_call_is_listed(group):
    group.set_columns(min_days_between_calls=2)
    assign_owner(GroupFixture(group.owner), "2027-03-03")

    assert list_relaxed_dates(group, "2027-03-01") == {"short_rest": ["2027-03-01"]}


def test_short_rest_between_kept_calls_is_not_listed(group):
    group.set_columns(min_days_between_calls=2)
    assign_owner(group, "2027-03-01", "2027-03-03")

    assert list_relaxed_dates(group, "2027-03-10") == {}


def test_only_holiday_above_cap_is_listed(group):
    colleague_id = add_colleagues(group, 1)[1]
    group.add_time_off(colleague_id, "2027-11-01", "2027-12-31")
    assign_owner(group, "2027-01-01", "2027-05-31", "2027-07-04")
    assert list_relaxed_dates(group, "2027-11-25") == {}

    assign_owner(group, "2027-09-06")

    assert list_relaxed_dates(group, "2027-11-25") == {"holiday_above_cap": ["2027-11-25"]}


def test_call_on_eve_of_time_off_in_next_month_is_listed(group):
    group.set_columns(avoids_time_off_eve=True)
    group.add_time_off(group.owner_member_id, "2027-04-01", "2027-04-05")

    assert list_relaxed_dates(group, "2027-03-30", "2027-03-31") == {"time_off_eve": ["2027-03-31"]}
