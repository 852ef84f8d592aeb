"""The pending requests that a proposal respects, and those among them that leave a slot open."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import date

from evencall.domain.autofill.candidates import list_hard_conflicts
from evencall.domain.availability import TimeOffPeriod
from evencall.domain.dates import DateRange
from evencall.features.autofill.proposal_schemas import BlockingRequest, PendingTimeOff
from evencall.features.autofill.results import RunResult


def list_pending_requests(result: RunResult, month: DateRange) -> list[PendingTimeOff]:
    return [
        _build_request(member_id, period)
        for member_id, period in _generate_pending_periods(result)
        if any(map(period.includes_date, period.dates.compute_overlap(month)))
    ]


def list_blocking_requests(result: RunResult) -> list[BlockingRequest]:
    """Order them as the rotation would: holidays first, by oldest last year and fewest holidays."""
    history, requests = result.holiday_history, []
    for member_id, period in _generate_pending_periods(result):
        if open_dates := _list_dates_left_open(result, member_id, period):
            holidays = result.list_holidays(result.final.dates)
            holiday = next((item for item in holidays if item.date in open_dates), None)
            last_year = history.find_last_year(member_id, holiday) if holiday else None
            request = BlockingRequest(
                request=_build_request(member_id, period),
                open_dates=open_dates,
                holiday_label=holiday.label if holiday else None,
                last_year=last_year,
            )
            holiday_date = holiday.date if holiday else date.max
            requests.append(
                ((holiday_date, last_year or 0, history.count_holidays(member_id)), request)
            )
    return [request for _, request in sorted(requests, key=lambda pair: pair[0])]


def _generate_pending_periods(result: RunResult) -> Iterator[tuple[str, TimeOffPeriod]]:
    for member_id in result.calls.member_ids:
        periods = result.snapshot.availability_by_member[member_id].time_off
        yield from ((member_id, period) for period in periods if period.is_pending)


def _list_dates_left_open(result: RunResult, member_id: str, period: TimeOffPeriod) -> list[date]:
    """Only kept and pinned calls can conflict, since a new run moves the proposed ones."""
    kept_snapshot = result.inputs.fill.snapshot
    availability = kept_snapshot.availability_by_member[member_id]
    other_periods = [item for item in availability.time_off if item is not period]
    availabilities = {member_id: replace(availability, time_off=other_periods)}
    snapshot = replace(kept_snapshot, availability_by_member=availabilities)
    slots = filter(period.includes_slot, result.proposed_slots - result.assignments.keys())
    return sorted(
        {
            slot.date
            for slot in slots
            if not list_hard_conflicts(snapshot.list_conflicts(member_id, slot))
        }
    )


def _build_request(member_id: str, period: TimeOffPeriod) -> PendingTimeOff:
    return PendingTimeOff(
        id=period.id,
        member_id=member_id,
        type=period.type,
        start_date=period.dates.start,
        end_date=period.dates.end if period.dates.end < date.max else None,
        position_ids=list(period.position_ids),
        days=list(period.days),
        weeks_of_month=list(period.weeks_of_month),
    )
