"""Fills 2028 through the API and checks the result against the Tallies that members see."""

from calendar import SATURDAY
from datetime import date, timedelta
from itertools import product
from random import Random

import pytest

from evencall.domain.dates import get_month_range, get_year_range
from tests.support.autofill import COLLEAGUE_NAMES, apply_autofill, parametrize_engine
from tests.support.factories import GroupFixture

YEAR = 2028
MONTHS = [f"{YEAR}-{number:02}" for number in range(1, 13)]
BLOCK_LENGTH = 3
VACATION_COUNT = 3
# One of six full shares and a half share.
HIRE_FRACTION = 1 / 6.5

pytestmark = parametrize_engine


def add_member(group, display_name, **fields):
    """Add a member with seeded random weekday ranks and Saturday-to-Sunday vacations."""
    body = {"members": [{"displayName": display_name, **fields}]}
    [member_id] = group.owner.fetch_json("POST", f"{group.path}/members", body)["memberIds"]
    random = Random(display_name)
    preferences = {"weekdayRank": random.sample(range(1, 8), 7)}
    group.owner.fetch_json("PATCH", f"{group.path}/members/{member_id}/preferences", preferences)
    for week_index in random.sample(range(52), VACATION_COUNT):
        start_date = date(YEAR, 1, 1) + timedelta(weeks=week_index)
        dates = {"startDate": str(start_date), "endDate": str(start_date + timedelta(days=8))}
        time_off = {"memberId": member_id, "type": "vacation", **dates}
        group.owner.fetch_json("POST", f"{group.path}/time-off", time_off)
    return member_id


def add_july_hire(group):
    return add_member(group, "Hana Sato", callStartDate=f"{YEAR}-07-01")


def fetch_tally_rows(group):
    """Return the rows of every position."""
    tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year={YEAR}")
    return [row for position in tallies["positions"] for row in position["rows"]]


def fill_each_month(group, engine, months, **options):
    for month in months:
        assert apply_autofill(group, month, **options)["engine"] == engine


def fill_year(group, engine):
    assert apply_autofill(group, MONTHS[0], monthCount=len(MONTHS))["engine"] == engine


def list_calendar_problems(group):
    """Return the year's slots that are open or have a conflict, such as a split block."""
    return [
        (day["date"], assignment)
        for month in MONTHS
        for day in group.owner.fetch_json("GET", f"{group.path}/assignments?month={month}")["days"]
        for assignment in day["assignments"]
        if assignment["memberId"] is None or assignment["conflicts"]
    ]


@pytest.fixture
def half_time_id(group):
    """Adds four full-time members and one half-time member to the Owner."""
    for display_name in COLLEAGUE_NAMES[:4]:
        add_member(group, display_name)
    return add_member(group, "Grace Kim", callSharePercent=50)


@pytest.mark.parametrize(
    ("filled_months", "later_months"),
    [
        pytest.param([], MONTHS, id="added_before_january"),
        pytest.param(MONTHS[:9], MONTHS[9:], id="added_after_september_was_filled"),
        pytest.param(MONTHS, MONTHS[6:], id="added_after_december_was_filled"),
    ],
)
def test_year_with_july_hire_is_fair_without_catch_up(
    group, engine, half_time_id, filled_months, later_months
):
    fill_each_month(group, engine, filled_months)
    hire_id = add_july_hire(group)

    fill_each_month(group, engine, later_months, replacesAll=True)

    rows = {row["memberId"]: row for row in fetch_tally_rows(group)}
    hire_months = set(later_months).intersection(MONTHS[6:])
    hire_dates = [day for month in hire_months for day in get_month_range(month)]
    weekend_day_count = sum(day.weekday() >= SATURDAY for day in hire_dates)
    assert max(abs(row["excess"]) for row in rows.values()) <= 1
    assert rows[hire_id]["callCount"] == pytest.approx(len(hire_dates) * HIRE_FRACTION, abs=1)
    assert rows[hire_id]["weekendCount"] == pytest.approx(weekend_day_count * HIRE_FRACTION, abs=1)


@pytest.fixture
def block_group(group, half_time_id):
    """Seven members, two positions and Friday to Sunday blocks. The Owner covers elsewhere."""
    add_july_hire(group)
    group.owner.fetch_json("POST", f"{group.path}/positions", {"name": "Backup"})
    group.set_block("fri", "sat", "sun")
    other_group = GroupFixture(group.owner, name="Heart Center")
    external_dates = map(str, list(get_year_range(YEAR))[::10])
    other_group.assign_days(dict.fromkeys(external_dates, other_group.owner_member_id))
    return group


def test_year_with_blocks_is_covered_and_fair(block_group, engine, half_time_id):
    fill_year(block_group, engine)

    rows = fetch_tally_rows(block_group)
    assert list_calendar_problems(block_group) == []
    assert max(abs(row["excess"]) for row in rows) <= 2
    assert max(abs(row["weekendCount"] - row["weekendFairShare"]) for row in rows) <= BLOCK_LENGTH


def test_new_locum_gets_three_holidays_over_both_positions(block_group, engine):
    group = block_group.owner.fetch_json("GET", block_group.path)
    for member, holiday in product(group["members"], group["holidays"]):
        path = f"{block_group.path}/members/{member['id']}/prior-holidays/{holiday['key']}"
        block_group.owner.fetch_json("PUT", path, {"year": 2026})
    locum_id = add_member(block_group, "Ivan Novak", isCovering=True)

    fill_year(block_group, engine)

    rows = fetch_tally_rows(block_group)
    assert sum(row["holidayCount"] for row in rows if row["memberId"] == locum_id) == 3
