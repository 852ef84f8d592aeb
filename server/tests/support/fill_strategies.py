"""Generates small groups with every kind of rule, for the dates from Friday, March 5, 2027."""

from hypothesis import strategies as st

from evencall.domain.rules import BalancePeriod
from tests.support.calendars import EVERY_DAY, WORKDAYS, build_group_calendar, build_shift
from tests.support.fill import MemoryGroup

FIRST_DAY = 5
SHIFT_LISTS = [
    [],
    [build_shift(EVERY_DAY, "07:00", "19:00")],
    [build_shift(EVERY_DAY, "19:00", "07:00")],
    [build_shift(EVERY_DAY, "07:00", "10:00")],
    [build_shift(WORKDAYS, "17:00", "07:00"), build_shift(["sat", "sun"], "07:00", "07:00")],
]
BLOCK_LISTS = [
    [],
    [{"days": ["sat", "sun"]}],
    [{"days": ["fri", "sat", "sun"], "includesAdjacentHoliday": True}],
    [{"days": ["fri", "sun"]}],
    [{"days": EVERY_DAY}],
]
LIMITS = [(1, "calls", "days", 3), (1, "weekends", "weeks", 2), (2.5, "points", "month")]


def format_day(day):
    return f"2027-03-{day:02}"


@st.composite
def generate_groups(draw, day_count, position_count, member_ids="abc"):
    members, days = st.sampled_from(member_ids), st.integers(1, FIRST_DAY + day_count + 2)
    group = MemoryGroup(
        member_ids,
        max_consecutive=draw(st.integers(1, 3)),
        min_days_between_calls=draw(st.sampled_from([0, 2, 3])),
        avoids_time_off_eve=draw(st.booleans()),
        balance_period=draw(st.sampled_from(BalancePeriod)),
    )
    group.group_calendar = build_group_calendar(*draw(st.sampled_from([(), ("03-08",)])))
    for position_id in ["primary", "backup"][:position_count]:
        group.set_position(
            position_id,
            tally_id=draw(st.sampled_from(["primary", position_id])),
            shifts=draw(st.sampled_from(SHIFT_LISTS)),
            blocks=draw(st.sampled_from(BLOCK_LISTS)),
            points=draw(st.sampled_from([{}, {"sat": 1.5, "sun": 2}])),
        )
    group.set_share(member_ids[0], draw(st.sampled_from([100, 50])))
    group.weekday_ranks[member_ids[-1]] = draw(st.none() | st.permutations(range(1, 8)))
    for limit in draw(st.lists(st.sampled_from(LIMITS), max_size=1)):
        group.add_limit(*limit)
    request_types = st.sampled_from(["vacation", "prefer_on", "prefer_off"])
    for _ in range(draw(st.integers(0, 4))):
        day, length = draw(days), draw(st.integers(0, 2))
        dates = format_day(day), format_day(day + length)
        group.add_request(draw(members), *dates, draw(request_types))
    for day in draw(st.lists(days, max_size=3)):
        position_id = draw(st.sampled_from(list(group.positions)))
        group.assign_days(draw(members), format_day(day), position_id=position_id)
    for day in draw(st.lists(days, max_size=1)):
        group.add_external_call(draw(members), format_day(day))
    return group


def build_calls(group, day_count):
    return group.build_calls(format_day(FIRST_DAY), format_day(FIRST_DAY + day_count - 1))
