"""Builds solver requests. Member ids are single letters, so that a schedule reads as a string."""

from datetime import date

from evencall.domain.autofill.contract import SolveRequest, build_response
from evencall.domain.dates import ONE_DAY
from evencall.domain.slots import Slot

OPEN = "."


def get_date(day_number):
    """Return a day of November 2027, which starts on a Monday. Day 0 is 31 October."""
    return date(2027, 10, 31) + day_number * ONE_DAY


def list_dates(*day_numbers):
    return [get_date(day_number) for day_number in day_numbers]


def build_holiday(day_number, key="thanksgiving"):
    return {"key": key, "date": get_date(day_number)}


def build_position(member_ids, target=0.5, *, candidates=None, fixed=None, **fields):
    """`candidates` has field overrides by member id. `fixed` has member ids by day number."""
    targets = {
        "month_target": target,
        "year_target": target,
        "weekend_target": round(target * 2 / 7, 2),
        "friday_target": round(target / 7, 2),
    }
    return {
        "id": "primary",
        "candidates": [
            {"member_id": key, **targets, **(candidates or {}).get(key, {})} for key in member_ids
        ],
        "fixed_assignments": [
            {"date": get_date(number), "member_id": key} for number, key in (fixed or {}).items()
        ],
        **fields,
    }


def build_request(
    member_ids, first_day, last_day, *, members=None, candidates=None, fixed=None, **fields
):
    """`members` has field overrides by member id. The default is one position with equal shares."""
    target = round((last_day - first_day + 1) / len(member_ids), 2)
    defaults = {
        "start_date": get_date(first_day),
        "end_date": get_date(last_day),
        "max_consecutive": 2,
        "members": [{"id": key, **(members or {}).get(key, {})} for key in member_ids],
        "positions": [build_position(member_ids, target, candidates=candidates, fixed=fixed)],
    }
    return SolveRequest(**defaults | fields)


def format_schedule(response, position_id="primary"):
    rows = [row for row in response.assignments if row.position_id == position_id]
    return "".join(row.member_id or OPEN for row in rows)


def parse_schedule(request, *schedules):
    """Return the response with one of `schedules` in each position of `request`."""
    assignments = {
        Slot(position.id, day): member_id
        for position, schedule in zip(request.positions, schedules, strict=True)
        for day, member_id in zip(request.dates, schedule, strict=True)
        if member_id != OPEN
    }
    return build_response(request, assignments, is_optimal=False)
