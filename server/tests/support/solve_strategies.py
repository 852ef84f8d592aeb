"""Hypothesis strategies for solver requests that use every rule."""

from hypothesis import strategies as st

from evencall.domain.autofill.call_rules import WeekendBlock
from tests.support.solve_requests import build_holiday, build_position, build_request, list_dates

HOLIDAY_KEYS = ["first", "second"]
MARGIN_DAY_COUNT = 3
# Holds fixed assignments, and is neither a member nor a candidate.
REMOVED_MEMBER_ID = "x"


def _sample_values(random, values, probability):
    return [value for value in values if random.random() < probability]


def _generate_member(random, days):
    return {
        "weekday_rank": random.choice([None, random.sample(range(1, 8), 7)]),
        "unavailable_dates": list_dates(*_sample_values(random, days, 0.12)),
        "external_call_dates": list_dates(*_sample_values(random, days, 0.05)),
        "time_off_eve_dates": list_dates(*_sample_values(random, days, 0.15)),
    }


def _generate_candidate(random, target):
    """Draws from few values, so that the later objectives have ties to break."""
    return {
        "month_target": random.choice([target, target, round(target / 2, 2)]),
        "year_target": target + random.choice([-1.5, 0, 0, 1]),
        "weekend_target": random.choice([-0.4, 0.6, 0.6, 2.25]),
        "friday_target": random.choice([-1.2, 0, 0.5]),
        "holiday_count": random.randint(0, 1),
        "holiday_allowance": random.choice([None, 0, 1]),
        "holiday_last_year": {
            key: random.randint(2025, 2026) for key in _sample_values(random, HOLIDAY_KEYS, 0.4)
        },
    }


def _generate_position(random, position_id, member_ids, days, target):
    candidate_ids = _sample_values(random, member_ids, 0.9)
    fixed_days = _sample_values(random, days, random.choice([0, 0.15, 0.4]))
    return build_position(
        candidate_ids,
        id=position_id,
        candidates={key: _generate_candidate(random, target) for key in candidate_ids},
        fixed={day: random.choice(member_ids + REMOVED_MEMBER_ID) for day in fixed_days},
        skipped_dates=list_dates(*_sample_values(random, days, 0.05)),
    )


@st.composite
def generate_requests(draw, max_member_count, max_slot_count):
    # Hypothesis favors empty and extreme values, which leave a solver nothing to decide.
    random = draw(st.randoms(use_true_random=True))
    member_ids = "abcdefghijkl"[: random.randint(2, max_member_count)]
    position_ids = ["primary", "backup"][: random.randint(1, 2)]
    day_count = max_slot_count // len(position_ids) - random.randint(0, 1)
    first_day = random.randint(1, 7)
    last_day = first_day + day_count - 1
    days = range(first_day - MARGIN_DAY_COUNT, last_day + MARGIN_DAY_COUNT + 1)
    target = round(day_count / len(member_ids), 2)
    return build_request(
        member_ids,
        first_day,
        last_day,
        max_consecutive=random.randint(1, 4),
        weekend_block=random.choice(list(WeekendBlock)),
        min_days_between_calls=random.choice([0, 0, 2, 3, 4]),
        holidays=[
            build_holiday(random.randint(first_day, last_day), key)
            for key in _sample_values(random, HOLIDAY_KEYS, 0.5)
        ],
        members={key: _generate_member(random, days) for key in member_ids},
        positions=[
            _generate_position(random, key, member_ids, days, target) for key in position_ids
        ],
    )
