"""Formats who is on call now in one group, for its public page and for a board."""

from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple

from evencall.domain.formatting import format_time
from evencall.domain.patterns import DAYS_PER_WEEK
from evencall.domain.phone_numbers import build_phone_uri, format_phone_number
from evencall.domain.time_zones import format_time_zone
from evencall.features.public.schedule import PublicCalendar, PublicSchedule
from evencall.features.public.turns import RunningTurn, Turn


class PhoneLink(NamedTuple):
    label: str
    uri: str


class NextTurn(NamedTuple):
    # None while nobody is assigned.
    name: str | None
    # None where the context implies it, as for start_label.
    position_name: str | None
    start_label: str | None


class CurrentTurn(NamedTuple):
    # None if the page has one position.
    position_name: str | None
    name: str | None
    covered_name: str | None
    end_label: str | None
    successor: NextTurn | None
    phone_link: PhoneLink | None


class OnCallCard(NamedTuple):
    group_name: str
    site: str
    time_zone_label: str
    has_public_position: bool
    running: list[CurrentTurn]
    upcoming: list[NextTurn]
    phone_link: PhoneLink | None


def build_on_call_card(schedule: PublicSchedule, names: Mapping[str, str]) -> OnCallCard:
    calendar, group = schedule.calendar, schedule.calendar.group
    zone = calendar.slots.group.get_zone(calendar.today)
    running = [_describe_running_turn(calendar, names, item) for item in schedule.on_call.running]
    phone_link = _build_phone_link(group.call_in_line)
    return OnCallCard(
        group_name=group.name,
        site=group.site,
        time_zone_label=format_time_zone(zone.key, calendar.today.year),
        has_public_position=bool(calendar.position_ids),
        running=running,
        upcoming=[_describe_next_turn(calendar, names, turn) for turn in schedule.on_call.upcoming],
        phone_link=None if any(item.phone_link == phone_link for item in running) else phone_link,
    )


def find_position_name(calendar: PublicCalendar, position_id: str) -> str | None:
    return calendar.slots.positions[position_id].name if len(calendar.position_ids) > 1 else None


def _describe_running_turn(
    calendar: PublicCalendar, names: Mapping[str, str], running: RunningTurn
) -> CurrentTurn:
    turn, successor = running
    end_label = None
    if turn.last_date < calendar.last_date:
        end_label = f"Until {_format_instant(calendar, turn.ends_at)}"
    elif turn.member_id:
        end_label = f"At least until {_format_instant(calendar, turn.ends_at)}"
    return CurrentTurn(
        position_name=find_position_name(calendar, turn.position_id),
        name=turn.member_id and names[turn.member_id],
        covered_name=turn.covered_member_id and names[turn.covered_member_id],
        end_label=end_label,
        successor=_describe_next_turn(calendar, names, successor, turn) if successor else None,
        phone_link=_build_phone_link(calendar.slots.positions[turn.position_id].call_in_line),
    )


def _describe_next_turn(
    calendar: PublicCalendar, names: Mapping[str, str], turn: Turn, previous: Turn | None = None
) -> NextTurn:
    has_same_position = previous and previous.position_id == turn.position_id
    is_adjoining = previous and previous.ends_at == turn.starts_at
    return NextTurn(
        name=turn.member_id and names[turn.member_id],
        position_name=None if has_same_position else find_position_name(calendar, turn.position_id),
        start_label=None if is_adjoining else _format_instant(calendar, turn.starts_at),
    )


def _format_instant(calendar: PublicCalendar, instant: datetime) -> str:
    local_time = calendar.slots.group.compute_local_time(instant)
    day_count = (local_time.date() - calendar.today).days
    if day_count <= 1:
        day_label = "tomorrow" if day_count == 1 else "today"
    elif day_count < DAYS_PER_WEEK:
        day_label = f"{local_time:%A}"
    else:
        day_label = f"{local_time:%a, %b} {local_time.day}"
    return f"{day_label} at {format_time(local_time)}"


def _build_phone_link(line: str) -> PhoneLink | None:
    return PhoneLink(format_phone_number(line), build_phone_uri(line)) if line else None
