"""For random groups, each fact of the preview agrees with what members read after Apply."""

from collections import Counter
from random import Random

import pytest

from tests.support.autofill import add_colleagues, apply_autofill, get_month_proposal
from tests.support.schedules import fetch_month, list_conflict_kinds

MONTH, HOLIDAY, HOLIDAY_KEY = "2027-11", "2027-11-25", "thanksgiving"
BLOCK_DAYS = [[], ["fri", "sat", "sun"], ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]]
WARNING_BY_RELAXATION = {"adjoining_blocks": "consecutive_limit"}
REQUEST_TYPES = ["vacation", "vacation", "prefer_on", "prefer_off"]


def create_random_group(group, random):
    """Return the member ids, and the year in which each last had the holiday."""
    member_ids = add_colleagues(group, random.randint(1, 4))
    group.set_columns(
        max_consecutive=random.randint(1, 3),
        min_days_between_calls=random.choice([0, 2]),
        avoids_time_off_eve=random.choice([False, True]),
    )
    group.set_block(*random.choice(BLOCK_DAYS))
    if random.random() < 0.5:
        group.add_position("Backup")
    limit = {"maxCount": random.randint(6, 14), "unit": "calls", "period": "month"}
    group.owner.fetch_json("POST", f"{group.path}/limits", limit)
    last_years = {member_id: random.randint(2023, 2026) for member_id in member_ids[1:]}
    for member_id, year in last_years.items():
        path = f"{group.path}/members/{member_id}/prior-holidays/{HOLIDAY_KEY}"
        group.owner.fetch_json("PUT", path, {"year": year})
    for member_id in member_ids * 3:
        day, request_type = random.randint(1, 27), random.choice(REQUEST_TYPES)
        dates = (f"{MONTH}-{number:02}" for number in (day, day + random.randint(0, 3)))
        status = (
            random.choice(["approved", "pending"]) if request_type == "vacation" else "approved"
        )
        group.add_time_off(member_id, *dates, type=request_type, status=status)
    group.assign_days({f"{MONTH}-{random.randint(1, 30):02}": random.choice(member_ids)})
    return member_ids, last_years


def fetch_conflict_kinds(group, position, day):
    """Return each member's warnings in the Day Sheet."""
    path = f"{group.path}/candidates?positionId={position['positionId']}&date={day}"
    candidates = group.owner.fetch_json("GET", path)["candidates"]
    return {row["memberId"]: set(list_conflict_kinds(row)) for row in candidates}


def check_days(group, position, saved):
    assert {day["date"]: day["memberId"] for day in position["days"]} == {
        day: assignment["memberId"] for day, assignment in saved.items()
    }
    for day in [day for day in position["days"] if not day["memberId"]][:3]:
        kinds_by_member = fetch_conflict_kinds(group, position, day["date"])
        assert all(kinds.intersection(day["conflictKinds"]) for kinds in kinds_by_member.values())


def check_relaxations(position, saved):
    listed = {
        (day, WARNING_BY_RELAXATION.get(item["kind"], item["kind"]))
        for item in position["relaxations"]
        if item["kind"] != "limit_exceeded"
        for day in item["dates"]
    }
    proposed_dates = [day["date"] for day in position["days"] if day["origin"] == "proposed"]
    assert listed == {
        (day, kind) for day in proposed_dates for kind in list_conflict_kinds(saved[day])
    }


def check_limit(group, position, days):
    [limit] = group.owner.fetch_json("GET", group.path)["limits"]
    counts = Counter(item["memberId"] for day in days for item in day["assignments"])
    proposed_ids = {day["memberId"] for day in position["days"] if day["origin"] == "proposed"}
    listed_ids = {item["memberId"] for item in position["relaxations"] if item["limitId"]}
    assert listed_ids == {key for key in proposed_ids if key and counts[key] > limit["maxCount"]}


def check_spread(position, saved, member_ids):
    counts = Counter(assignment["memberId"] for assignment in saved.values())
    lowest, highest = (select(counts[key] for key in member_ids) for select in (min, max))
    spread = position["spread"]
    assert (spread["minCallCount"], spread["maxCallCount"]) == (lowest, highest)
    assert (spread["kind"] == "even") == (highest - lowest <= 1)


def check_holiday(group, position, member_ids, last_years):
    for holiday in position["holidays"]:
        assert holiday["lastYear"] == last_years.get(holiday["memberId"])
        older_ids = [
            key for key in member_ids if last_years.get(key, 0) < (holiday["lastYear"] or 0)
        ]
        assert holiday["reason"] == "kept" or (holiday["reason"] == "oldest") == (not older_ids)
        if holiday["reason"] == "others_unavailable":
            kinds_by_member = fetch_conflict_kinds(group, position, HOLIDAY)
            assert all(kinds_by_member[key] & {"time_off", "other_position"} for key in older_ids)


def check_wishes(proposal, days):
    for wish in proposal["wishes"]:
        assert wish["unmetDates"] == [
            day["date"]
            for day in days
            if wish["startDate"] <= day["date"] <= wish["endDate"]
            and any(item["memberId"] == wish["memberId"] for item in day["assignments"])
            != (wish["type"] == "prefer_on")
        ]
        assert wish["reason"] != "not_found"


def check_counts(group, proposal, days):
    assignments = [item for day in days for item in day["assignments"]]
    open_count = sum(item["memberId"] is None for item in assignments)
    assert proposal["openCount"] == open_count
    assert proposal["filledCount"] == proposal["changedCount"] == len(assignments) - open_count - 1
    tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year=2027")["positions"]
    rows = {(item["positionId"], row["memberId"]): row for item in tallies for row in item["rows"]}
    for tally in proposal["tallies"]:
        row = rows[tally["positionId"], tally["memberId"]]
        assert tally["fairShare"] == pytest.approx(row["fairShare"], abs=0.06)
        assert all(tally["kept"][key] + tally["proposed"][key] == row[key] for key in tally["kept"])


def check_blocking_requests(proposal, days):
    open_dates = {
        day["date"] for day in days if any(item["memberId"] is None for item in day["assignments"])
    }
    for item in proposal["blockingRequests"]:
        first_date, last_date = item["request"]["startDate"], item["request"]["endDate"]
        assert all(
            day in open_dates and first_date <= day <= last_date for day in item["openDates"]
        )


@pytest.mark.parametrize("seed", range(12))
def test_preview_fields_match_the_applied_schedule(group, seed):
    member_ids, last_years = create_random_group(group, Random(seed))

    run = apply_autofill(group, MONTH)

    days = fetch_month(group, MONTH)["days"]
    for index, position in enumerate(get_month_proposal(run)["positions"]):
        saved = {day["date"]: day["assignments"][index] for day in days}
        check_days(group, position, saved)
        check_relaxations(position, saved)
        check_limit(group, position, days)
        check_spread(position, saved, member_ids)
        check_holiday(group, position, member_ids, last_years)
    check_wishes(run["proposal"], days)
    check_counts(group, run["proposal"], days)
    check_blocking_requests(run["proposal"], days)
