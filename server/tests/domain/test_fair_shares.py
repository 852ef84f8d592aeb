from datetime import date
from fractions import Fraction
from itertools import combinations

import pytest
from hypothesis import given
from hypothesis import strategies as st

from evencall.domain.call_shares import DatedShare
from evencall.domain.dates import DateRange, get_month_range
from evencall.domain.fair_shares import Participation, compute_fair_shares, is_above_fair_share
from evencall.domain.load_division import divide_load
from evencall.domain.slots import Slot

ALL_DATES = DateRange(date.min, date.max)
QUARTER = DateRange(date(2027, 1, 1), date(2027, 3, 31))
FULL_SHARES = [DatedShare(date.min, 100)]
FULL_TIME = Participation(FULL_SHARES, [ALL_DATES], call_months=())

dates = st.dates(QUARTER.start, QUARTER.end)
start_dates = st.just(date.min) | dates
call_shares = st.dictionaries(start_dates, st.integers(0, 100), min_size=1, max_size=3).map(
    lambda percent_by_date: [DatedShare(*item) for item in sorted(percent_by_date.items())]
)
participations = st.builds(
    Participation,
    call_shares=call_shares,
    eligible_periods=st.lists(
        st.builds(DateRange, start_dates, st.just(date.max) | dates), min_size=1, max_size=2
    ),
    imported_periods=st.just(()),
    service_period=st.none(),
    call_months=st.sets(st.sampled_from(["2027-01", "2027-02", "2027-03"])),
)
participation_maps = st.dictionaries(st.sampled_from("ABCDE"), participations, min_size=1)
date_sets = st.just(set(QUARTER)) | st.sets(dates)


def compute_day_shares(days, participation_by_member):
    """Return the fair shares of one call on each of `days`, in one position."""
    amounts = {Slot("primary", day): 1 for day in days}
    shares = compute_fair_shares(
        amounts, {("primary", key): item for key, item in participation_by_member.items()}
    )
    return {member_id: shares[member_id] for member_id in participation_by_member}


def get_reference_weight(participation, day):
    is_accruing = f"{day:%Y-%m}" in participation.call_months or any(
        period.start <= day <= period.end for period in participation.eligible_periods
    )
    percents = [percent for start, percent in participation.call_shares if start <= day]
    return percents[-1] if is_accruing and percents else 0


def compute_reference_shares(days, participation_by_member):
    """Sum exact fractions one day at a time."""
    shares = dict.fromkeys(participation_by_member, Fraction(0))
    for day in days:
        weights = {
            member_id: get_reference_weight(participation, day)
            for member_id, participation in participation_by_member.items()
        }
        for member_id, weight in weights.items():
            if weight:
                shares[member_id] += Fraction(weight, sum(weights.values()))
    return shares


@given(date_sets, participation_maps)
def test_fair_shares_match_day_by_day_reference(days, participation_by_member):
    expected = compute_reference_shares(days, participation_by_member)

    assert compute_day_shares(days, participation_by_member) == pytest.approx(expected)


@given(date_sets, participation_maps)
def test_fair_shares_sum_to_day_count_if_a_member_always_accrues(days, participation_by_member):
    shares = compute_day_shares(days, {**participation_by_member, "Z": FULL_TIME})

    assert sum(shares.values()) == pytest.approx(len(days))


@given(date_sets, participation_maps)
def test_highlight_threshold_matches_exact_arithmetic(days, participation_by_member):
    shares = compute_day_shares(days, participation_by_member)

    for member_id, exact_share in compute_reference_shares(days, participation_by_member).items():
        max_tolerated_count = int(exact_share) + 1
        assert not is_above_fair_share(max_tolerated_count, shares[member_id])
        assert is_above_fair_share(max_tolerated_count + 1, shares[member_id])


def test_floating_point_error_does_not_cause_highlight():
    assert not is_above_fair_share(amount=4, fair_share=2.9999999999999996)


def test_day_with_zero_total_weight_counts_for_nobody():
    on_leave = Participation([DatedShare(date.min, 0)], [ALL_DATES], call_months=())

    assert compute_day_shares(list(QUARTER), {"A": on_leave}) == {"A": 0}


def test_member_accrues_before_start_only_in_months_with_a_call():
    new_hire = Participation(FULL_SHARES, [DateRange(date(2027, 4, 1), date.max)], {"2027-02"})

    shares = compute_day_shares(list(QUARTER), {"A": FULL_TIME, "B": new_hire})

    assert shares["B"] == len(get_month_range("2027-02")) / 2


@pytest.mark.parametrize(
    ("members_by_position", "expected"),
    [
        ({"or": "ABCD", "ob": "CD"}, {"A": 0.5, "B": 0.5, "C": 0.5, "D": 0.5}),
        ({"or": "ABC", "ob": "C"}, {"A": 0.5, "B": 0.5, "C": 1}),
    ],
)
def test_shared_tally_divides_load_as_evenly_as_eligibility_allows(members_by_position, expected):
    weights = {
        (key, member_id): 100 for key, ids in members_by_position.items() for member_id in ids
    }

    assert divide_load({"or": 1, "ob": 1}, weights) == pytest.approx(expected)


position_sets = st.sets(st.sampled_from("pqrst"), min_size=1)
pool_maps = st.dictionaries(st.sampled_from("ABCDEF"), position_sets, min_size=1)
amount_maps = st.fixed_dictionaries(dict.fromkeys("pqrst", st.integers(0, 10)))


def build_equal_weights(positions_by_member):
    items = positions_by_member.items()
    return {(key, member_id): 100 for member_id, keys in items for key in keys}


@given(amount_maps, pool_maps)
def test_highest_load_equals_that_of_most_loaded_position_subset(amounts, positions_by_member):
    weights = build_equal_weights(positions_by_member)
    position_ids = set().union(*positions_by_member.values())
    expected = max(
        sum(map(amounts.get, subset))
        / sum(not keys.isdisjoint(subset) for keys in positions_by_member.values())
        for size in range(1, len(position_ids) + 1)
        for subset in combinations(position_ids, size)
    )

    assert max(divide_load(amounts, weights).values()) == pytest.approx(expected)


@given(amount_maps, pool_maps)
def test_loads_sum_to_amount_of_positions_that_have_a_member(amounts, positions_by_member):
    weights = build_equal_weights(positions_by_member)
    expected = sum(map(amounts.get, set().union(*positions_by_member.values())))

    assert sum(divide_load(amounts, weights).values()) == pytest.approx(expected)
