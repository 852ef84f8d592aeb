from collections import Counter

import pytest

from tests.support.solve_requests import OPEN, build_holiday, build_request, list_dates

PREFERS_MONDAY = {"weekday_rank": [1, 2, 3, 4, 5, 6, 7]}
PREFERS_THURSDAY = {"weekday_rank": [4, 5, 2, 1, 3, 6, 7]}
PREFERS_FRIDAY = {"weekday_rank": [5, 4, 3, 2, 1, 6, 7]}
THANKSGIVING = build_holiday(25)


def build_history(last_year, **fields):
    return {"holiday_last_year": {"thanksgiving": last_year}, **fields}


def test_two_members_alternate_to_fill_month_without_consecutive_days(solve_schedule):
    request = build_request("ab", 1, 30, max_consecutive=1, holidays=[THANKSGIVING])

    assert OPEN not in solve_schedule(request)


@pytest.mark.parametrize("max_consecutive", [1, 2])
@pytest.mark.parametrize("member_ids", ["ab", "abc", "abcd", "abcdefg"])
def test_month_totals_differ_by_at_most_one(solve_schedule, member_ids, max_consecutive):
    request = build_request(
        member_ids, 1, 31, max_consecutive=max_consecutive, candidates={"a": {"year_target": 25}}
    )

    call_counts = Counter(solve_schedule(request))

    assert call_counts.keys() == set(member_ids)
    assert max(call_counts.values()) - min(call_counts.values()) <= 1


def test_fixed_assignments_count_toward_month_total(solve_schedule):
    assert solve_schedule(build_request("ab", 1, 4, fixed={1: "a", 4: "a"})) == "abba"


@pytest.mark.parametrize("history", [{"holiday_count": 9}, build_history(2020, holiday_count=9)])
def test_holiday_goes_to_member_with_oldest_last_year(solve_schedule, history):
    candidates = {**dict.fromkeys("acd", build_history(2026)), "b": history}
    request = build_request("abcd", 1, 30, holidays=[THANKSGIVING], candidates=candidates)

    assert solve_schedule(request)[24] == "b"


def test_holiday_tie_goes_to_member_with_fewest_holidays(solve_schedule):
    candidates = {"a": {"holiday_count": 2}, "b": {"holiday_count": 1}}
    request = build_request("ab", 25, 25, holidays=[THANKSGIVING], candidates=candidates)

    assert solve_schedule(request) == "b"


def test_two_holidays_on_one_date_both_count_for_recency(solve_schedule):
    holidays = [THANKSGIVING, build_holiday(25, "custom")]
    candidates = {"a": build_history(2026), "b": {"holiday_last_year": {"custom": 2026}}}
    request = build_request("abc", 25, 25, holidays=holidays, candidates=candidates)

    assert solve_schedule(request) == "c"


def test_holiday_cap_overrides_recency(solve_schedule):
    candidates = {"a": {"holiday_allowance": 0}, "b": build_history(2026, holiday_allowance=1)}
    request = build_request("ab", 25, 25, holidays=[THANKSGIVING], candidates=candidates)

    assert solve_schedule(request) == "b"


def test_weekend_target_overrides_year_target(solve_schedule):
    candidates = {"a": {"year_target": 5}, "b": {"weekend_target": 1}}

    assert solve_schedule(build_request("ab", 6, 6, candidates=candidates)) == "b"


def test_year_target_overrides_weekday_rank(solve_schedule):
    candidates = {"b": {"year_target": 0.51}}
    request = build_request("ab", 1, 1, members={"a": PREFERS_MONDAY}, candidates=candidates)

    assert solve_schedule(request) == "b"


def test_time_off_eve_overrides_weekday_rank(solve_schedule):
    members = {"a": {**PREFERS_MONDAY, "time_off_eve_dates": list_dates(1)}}

    assert solve_schedule(build_request("ab", 1, 1, members=members)) == "b"


@pytest.mark.parametrize(("ranks", "expected"), [(PREFERS_THURSDAY, "b"), (PREFERS_FRIDAY, "a")])
def test_friday_above_target_goes_only_to_member_who_prefers_it(solve_schedule, ranks, expected):
    candidates = {"a": {"friday_target": 0}}
    request = build_request("ab", 5, 5, members={"a": ranks}, candidates=candidates)

    assert solve_schedule(request) == expected


def test_day_goes_to_member_with_lower_weekday_rank(solve_schedule):
    request = build_request("ab", 1, 1, members={"a": PREFERS_FRIDAY, "b": PREFERS_MONDAY})

    assert solve_schedule(request) == "b"


def test_tie_goes_to_member_without_nearby_call(solve_schedule):
    assert solve_schedule(build_request("ab", 1, 1, fixed={-1: "a"})) == "b"


@pytest.mark.parametrize(("min_day_count", "expected"), [(2, "a"), (3, "b")])
def test_minimum_rest_overrides_month_target(solve_schedule, min_day_count, expected):
    candidates = {"a": {"month_target": 1}}
    request = build_request(
        "ab", 4, 4, fixed={1: "a"}, candidates=candidates, min_days_between_calls=min_day_count
    )

    assert solve_schedule(request) == expected


def test_coverage_overrides_minimum_rest(solve_schedule):
    request = build_request("a", 3, 3, fixed={1: "a"}, min_days_between_calls=3)

    assert solve_schedule(request) == "a"


def test_equal_requests_get_equal_proposals(solver):
    assert solver(build_request("abcde", 1, 30)) == solver(build_request("abcde", 1, 30))
