"""One position's days in a solved month, and the facts that explain them."""

from collections import Counter
from collections.abc import Iterator
from datetime import date
from math import ceil, floor

from evencall.domain.autofill.contract import Candidate
from evencall.domain.autofill.fairness_terms import MAX_PREFERRED_RANK
from evencall.domain.conflicts import ConflictKind
from evencall.domain.slots import Slot
from evencall.features.autofill.proposal_schemas import (
    CallSpread,
    DayOrigin,
    HolidayExplanation,
    HolidayReason,
    PositionProposal,
    ProposalDay,
    RelaxationResponse,
    SpreadKind,
)
from evencall.features.autofill.solved_months import SolvedMonth
from evencall.models.position import Position


def build_position_proposal(solved: SolvedMonth, position: Position) -> PositionProposal:
    candidates = solved.candidates_by_position.get(position.id, [])
    active_dates = filter(position.is_active_on, solved.dates)
    days = [_build_day(solved, position, day, candidates) for day in active_dates]
    ranks = list(_generate_weekday_ranks(solved, position))
    return PositionProposal(
        position_id=position.id,
        days=days,
        spread=_compute_spread(solved, days, candidates),
        holidays=list(_explain_holidays(solved, position, candidates)),
        ranked_day_count=len(ranks),
        preferred_day_count=sum(rank <= MAX_PREFERRED_RANK for rank in ranks),
        relaxations=[
            RelaxationResponse.model_validate(relaxation)
            for relaxation in solved.relaxations
            if relaxation.position_id == position.id
        ],
    )


def _build_day(
    solved: SolvedMonth, position: Position, day: date, candidates: list[Candidate]
) -> ProposalDay:
    snapshot, slot = solved.inputs.snapshot, Slot(position.id, day)
    member_id = snapshot.assignments.get(slot)
    origin, conflicts = DayOrigin.PROPOSED, []
    if member_id and solved.is_kept(slot):
        origin = DayOrigin.KEPT
        if day > solved.inputs.current_shift_date:
            conflicts = list(snapshot.find_availability_conflicts(member_id, slot))
    elif solved.is_complete or not solved.inputs.is_fillable(position, day):
        origin = DayOrigin.SKIPPED
    elif member_id is None:
        for candidate in candidates:
            conflicts += snapshot.list_conflicts(candidate.member_id, slot)[:1]
    kinds = sorted({conflict.kind for conflict in conflicts}, key=list(ConflictKind).index)
    return ProposalDay(date=day, member_id=member_id, origin=origin, conflict_kinds=kinds)


def _generate_weekday_ranks(solved: SolvedMonth, position: Position) -> Iterator[int]:
    for slot, member_id in solved.new_assignments.items():
        ranks = solved.members[member_id].weekday_rank
        is_weekend_day = solved.inputs.rules.is_weekend_day(slot.date)
        if ranks and slot.position_id == position.id and not is_weekend_day:
            yield ranks[slot.date.weekday()]


def _compute_spread(
    solved: SolvedMonth, days: list[ProposalDay], candidates: list[Candidate]
) -> CallSpread | None:
    available = [row for row in candidates if solved.has_available_day(row.member_id)]
    if not available:
        return None
    count_by_member = Counter(day.member_id for day in days)
    call_counts = [count_by_member[row.member_id] for row in available]
    if max(call_counts) - min(call_counts) <= 1:
        kind = SpreadKind.EVEN
    elif all(
        floor(row.month_target) <= count_by_member[row.member_id] <= ceil(row.month_target)
        for row in available
    ):
        kind = SpreadKind.BY_SHARE
    else:
        kind = SpreadKind.UNEVEN
    return CallSpread(kind=kind, min_call_count=min(call_counts), max_call_count=max(call_counts))


def _explain_holidays(
    solved: SolvedMonth, position: Position, candidates: list[Candidate]
) -> Iterator[HolidayExplanation]:
    for holiday in solved.inputs.list_holidays(solved.dates):
        slot = Slot(position.id, holiday.date)
        if member_id := solved.inputs.snapshot.assignments.get(slot):
            years = {row.member_id: row.holiday_last_year.get(holiday.key, 0) for row in candidates}
            last_year = years.get(member_id, 0)
            older_candidates = [row for row in candidates if years[row.member_id] < last_year]
            yield HolidayExplanation(
                label=holiday.label,
                date=holiday.date,
                member_id=member_id,
                reason=_find_holiday_reason(solved, slot, older_candidates),
                last_year=last_year or None,
            )


def _find_holiday_reason(
    solved: SolvedMonth, slot: Slot, older_candidates: list[Candidate]
) -> HolidayReason:
    """`older_candidates` last had the holiday before the member who holds `slot`, or never."""
    if solved.is_kept(slot):
        return HolidayReason.KEPT
    if not older_candidates:
        return HolidayReason.OLDEST
    available = [
        candidate
        for candidate in older_candidates
        if slot.date not in solved.members[candidate.member_id].unavailable_dates
    ]
    if not available:
        return HolidayReason.OTHERS_UNAVAILABLE
    if all(candidate.holiday_allowance == 0 for candidate in available):
        return HolidayReason.OTHERS_AT_CAP
    return HolidayReason.OTHER_RULES
