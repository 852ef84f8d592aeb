"""Auto-fill and the Day Sheet's warnings agree on which schedules break a rule."""

from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from evencall.domain.autofill.call_rules import WeekendBlock
from evencall.domain.autofill.contract import build_response, collect_new_assignments
from evencall.domain.autofill.greedy import solve_greedy
from evencall.domain.autofill.terms import Rule
from evencall.domain.autofill.validation import list_violations, score_proposal
from evencall.domain.availability import Availability, TimeOffPeriod, TimeOffType
from evencall.domain.call_shares import FULL_SHARE_PERCENT, DatedShare
from evencall.domain.conflicts import ConflictKind
from evencall.domain.dates import DateRange
from evencall.domain.slots import Slot
from evencall.domain.snapshot import ScheduleSnapshot
from tests.support.solve_requests import build_request, parse_schedule
from tests.support.solve_strategies import REMOVED_MEMBER_ID, generate_requests

SOFT_KINDS = {ConflictKind.SHORT_REST, ConflictKind.SPLIT_BLOCK, ConflictKind.TIME_OFF_EVE}


def build_availability(request, member):
    return Availability(
        call_shares=[DatedShare(date.min, FULL_SHARE_PERCENT)],
        position_ids={
            position.id
            for position in request.positions
            if any(candidate.member_id == member.id for candidate in position.candidates)
        },
        time_off=[
            TimeOffPeriod(DateRange(day, day), TimeOffType.OUT) for day in member.unavailable_dates
        ],
        external_overlap_dates=set(member.external_call_dates),
        external_call_dates=set(member.external_call_dates),
    )


def collect_conflict_kinds(request, response):
    new_assignments = collect_new_assignments(request, response)
    snapshot = ScheduleSnapshot(
        request.rules,
        new_assignments | request.collect_fixed_assignments(),
        {member.id: build_availability(request, member) for member in request.members}
        | {REMOVED_MEMBER_ID: Availability()},
    )
    return {
        conflict.kind
        for slot, member_id in new_assignments.items()
        for conflict in snapshot.list_conflicts(member_id, slot)
    }


@settings(max_examples=300)
@given(
    solve_request=generate_requests(max_member_count=3, max_slot_count=6),
    random=st.randoms(use_true_random=True),
)
def test_proposal_has_violation_exactly_when_it_has_hard_conflict(solve_request, random):
    assignments = {
        Slot(position.id, day): random.choice(solve_request.members).id
        for position in solve_request.positions
        for day in solve_request.dates
        if day not in position.skipped_dates and random.random() < 0.7
    }
    response = build_response(solve_request, assignments, is_optimal=False)

    hard_kinds = collect_conflict_kinds(solve_request, response) - SOFT_KINDS

    assert bool(list_violations(solve_request, response)) == bool(hard_kinds)


@settings(max_examples=60)
@given(solve_request=generate_requests(max_member_count=6, max_slot_count=31))
def test_greedy_proposal_has_no_hard_conflict(solve_request):
    assert collect_conflict_kinds(solve_request, solve_greedy(solve_request)) <= SOFT_KINDS


@given(schedule=st.text("a.", min_size=9, max_size=9), min_day_count=st.integers(0, 7))
def test_short_rest_has_cost_exactly_when_it_has_conflict(schedule, min_day_count):
    request = build_request("a", 1, 9, min_days_between_calls=min_day_count)
    response = parse_schedule(request, schedule)

    has_conflict = ConflictKind.SHORT_REST in collect_conflict_kinds(request, response)

    assert (score_proposal(request, response)[Rule.SHORT_REST] > 0) == has_conflict


@given(schedule=st.text("ab", min_size=7, max_size=7), block=st.sampled_from(WeekendBlock))
def test_split_block_has_cost_exactly_when_it_has_conflict(schedule, block):
    request = build_request("ab", 1, 7, weekend_block=block)
    response = parse_schedule(request, schedule)

    has_conflict = ConflictKind.SPLIT_BLOCK in collect_conflict_kinds(request, response)

    assert (score_proposal(request, response)[Rule.SPLIT_BLOCK] > 0) == has_conflict
