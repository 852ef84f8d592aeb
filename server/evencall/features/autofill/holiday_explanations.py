"""Computes the reason for each holiday's assignment."""

from collections.abc import Iterator

from evencall.domain.conflicts import ConflictKind
from evencall.domain.dates import DateRange
from evencall.domain.holidays import HolidayOccurrence
from evencall.domain.slots import Slot
from evencall.features.autofill.position_schemas import DayOrigin, HolidayExplanation, HolidayReason
from evencall.features.autofill.results import RunResult

REASON_BY_ORIGIN = {DayOrigin.KEPT: HolidayReason.KEPT, DayOrigin.PINNED: HolidayReason.PINNED}


def explain_holidays(
    result: RunResult, position_id: str, month: DateRange
) -> Iterator[HolidayExplanation]:
    for holiday in result.list_holidays(month):
        slot = Slot(position_id, holiday.date)
        call = result.snapshot.schedule.staffed_calls.get(slot)
        if call and (member_id := call.find_main_member_id()):
            origin = result.get_origin(slot) if member_id == call.member_id else DayOrigin.KEPT
            reason = REASON_BY_ORIGIN.get(origin)
            yield HolidayExplanation(
                label=holiday.label,
                date=holiday.date,
                member_id=member_id,
                reason=reason or _find_reason(result, slot, holiday),
                last_year=result.holiday_history.find_last_year(member_id, holiday),
            )


def _find_reason(result: RunResult, slot: Slot, holiday: HolidayOccurrence) -> HolidayReason:
    def get_last_year(member_id: str) -> int:
        return result.holiday_history.find_last_year(member_id, holiday) or 0

    last_year = get_last_year(result.assignments[slot])
    eligible_ids = result.calls.finder.list_eligible_ids(slot)
    older_ids = [member_id for member_id in eligible_ids if get_last_year(member_id) < last_year]
    if not older_ids:
        return HolidayReason.OLDEST
    available_ids = [member_id for member_id in older_ids if _is_available(result, member_id, slot)]
    if not available_ids:
        return HolidayReason.OTHERS_UNAVAILABLE
    allowances = (result.find_holiday_allowance(member_id, slot) for member_id in available_ids)
    if all(allowance is not None and allowance <= 0 for allowance in allowances):
        return HolidayReason.OTHERS_AT_CAP
    return HolidayReason.OTHER_RULES


def _is_available(result: RunResult, member_id: str, slot: Slot) -> bool:
    conflicts = result.snapshot.list_conflicts(member_id, slot)
    has_other_position = any(item.kind is ConflictKind.OTHER_POSITION for item in conflicts)
    return not has_other_position and member_id in result.collect_available_ids([slot])
