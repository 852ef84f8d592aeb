"""Each member's counts before and after a proposal."""

from collections.abc import Collection

from evencall.domain.dates import DateRange
from evencall.domain.tallies import Tally, compute_tallies, count_calls
from evencall.features.autofill.proposal_schemas import CallCounts, ProposalTally, ProposalTotal
from evencall.features.autofill.results import RunResult

COUNT_DECIMAL_COUNT = 2


def build_tallies(result: RunResult) -> tuple[list[ProposalTally], list[ProposalTotal]]:
    """Return a row for each current member who has a call or a fair share after the proposal."""
    positions = result.final.calendar.positions
    written_slots = [*result.assignments, *result.inputs.pins]
    kept_inputs = result.final.apply_updates(dict.fromkeys(written_slots)).tally_inputs

    def build_totals(year: DateRange, position_ids: Collection[str]) -> dict[str, ProposalTotal]:
        kept = count_calls(kept_inputs.list_calls(position_ids, year))
        final = count_calls(result.final.tally_inputs.list_calls(position_ids, year))
        return {
            member_id: ProposalTotal(
                year=year.start.year,
                member_id=member_id,
                kept=_subtract_counts(kept[member_id], Tally()),
                proposed=_subtract_counts(final[member_id], kept[member_id]),
            )
            for member_id in result.calls.member_ids
        }

    tallies, totals = [], []
    for year in result.final.tally_years:
        slots = result.list_slots(year.compute_overlap(result.final.dates))
        tally_ids = {positions[slot.position_id].tally_id for slot in slots}
        listed_ids = set()
        for tally_id in filter(tally_ids.__contains__, positions):
            final = compute_tallies(result.final.tally_inputs, tally_id, year.start.year)
            for member_id, row in build_totals(
                year, kept_inputs.list_position_ids(tally_id)
            ).items():
                if final[member_id].call_count or final[member_id].fair_share:
                    fair_share = round(final[member_id].fair_share, COUNT_DECIMAL_COUNT)
                    tallies.append(
                        ProposalTally(**dict(row), position_id=tally_id, fair_share=fair_share)
                    )
                    listed_ids.add(member_id)
        totals += [row for key, row in build_totals(year, positions).items() if key in listed_ids]
    return tallies, totals


def _subtract_counts(tally: Tally, other: Tally) -> CallCounts:
    return CallCounts(
        call_count=round(tally.call_count - other.call_count, COUNT_DECIMAL_COUNT),
        weekend_count=round(tally.weekend_count - other.weekend_count, COUNT_DECIMAL_COUNT),
        holiday_count=tally.holiday_count - other.holiday_count,
        points=round(tally.points - other.points, COUNT_DECIMAL_COUNT),
    )
