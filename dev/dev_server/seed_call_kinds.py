"""A group that takes call by the week, and one that has day and night shifts."""

from collections.abc import Mapping, Sequence

from evencall.core.contexts import MemberContext, UserContext
from evencall.core.roster.creation import create_member
from evencall.core.schedule.reader import load_slot_calendar
from evencall.core.schedule.writer import write_assignments
from evencall.domain.dates import DateRange
from evencall.domain.patterns import DAYS_PER_WEEK, WEEKDAYS
from evencall.domain.rules import BalancePeriod
from evencall.domain.slots import AssignmentUpdates
from evencall.features.groups.schemas import CreateGroupInput
from evencall.features.groups.service import create_group
from evencall.features.limits.schemas import LimitInput
from evencall.features.limits.service import create_limit
from evencall.models.history import ChangeKind

WEEKLY_GROUP = {
    "name": "Oncology",
    "site": "Northgate Cancer Center",
    "positions": [{"name": "Attending", "blocks": [{"days": WEEKDAYS}]}],
}
WEEKLY_NAMES = ["Priya Raman", "Quentin Blake", "Rosa Delgado", "Samuel Osei"]
DAY_AND_NIGHT_GROUP = {
    "name": "Critical Care",
    "site": "St. Anne’s Hospital",
    "positions": [
        {
            "name": "Day",
            "shifts": [{"days": WEEKDAYS, "startTime": "07:00", "endTime": "19:00"}],
        },
        {
            "name": "Night",
            "shifts": [{"days": WEEKDAYS, "startTime": "19:00", "endTime": "07:00"}],
            "points": dict.fromkeys(WEEKDAYS, 1.5),
        },
    ],
}
DAY_AND_NIGHT_NAMES = ["Uma Patel", "Victor Haas", "Wendy Cho", "Yusuf Demir", "Zoe Laurent"]
# The days from a member's day shift to their night shift.
NIGHT_ROTATION_OFFSET = 3


def seed_weekly_group(owner: UserContext, dates: DateRange) -> None:
    context, member_ids = _create_group(owner, WEEKLY_GROUP, WEEKLY_NAMES)
    context.group.balance_period = BalancePeriod.YEAR
    # The ordinal of a Monday is 1 more than a multiple of 7.
    updates: AssignmentUpdates = {
        item.slot: member_ids[(item.slot.date.toordinal() - 1) // DAYS_PER_WEEK % len(member_ids)]
        for item in load_slot_calendar(context).list_slots(dates)
    }
    write_assignments(context, updates, ChangeKind.MANUAL)


def seed_day_and_night_group(owner: UserContext, dates: DateRange) -> None:
    context, member_ids = _create_group(owner, DAY_AND_NIGHT_GROUP, DAY_AND_NIGHT_NAMES)
    create_limit(context, LimitInput(max_count=3, unit="calls", period="weeks", period_length=1))
    calendar = load_slot_calendar(context)
    offsets = dict(zip(calendar.positions, (0, NIGHT_ROTATION_OFFSET), strict=True))
    slots = (item.slot for item in calendar.list_slots(dates))
    updates: AssignmentUpdates = {
        slot: member_ids[(slot.date.toordinal() + offsets[slot.position_id]) % len(member_ids)]
        for slot in slots
    }
    write_assignments(context, updates, ChangeKind.MANUAL)


def _create_group(
    owner: UserContext, fields: Mapping[str, object], colleague_names: Sequence[str]
) -> tuple[MemberContext, list[str]]:
    body = CreateGroupInput.model_validate({**fields, "timeZone": "America/Chicago"})
    context = create_group(owner, body)
    colleague_ids = [create_member(context, name).id for name in colleague_names]
    return context, [context.actor.id, *colleague_ids]
