"""Writes an iCalendar (RFC 5545) object."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache
from itertools import starmap
from typing import NamedTuple

import icalendar
from icalendar.parser import Contentline

REFRESH_INTERVAL = timedelta(hours=1)
LAST_LINE = b"END:VCALENDAR\r\n"

PropertyValue = str | datetime | date


class CalendarEvent(NamedTuple):
    # Written as it is, so it has at most 70 ASCII characters and none that needs an escape.
    uid: str
    sequence: int
    # Instants in UTC, or dates for an all-day event. The end is exclusive.
    start: datetime | date
    end: datetime | date
    summary: str
    location: str
    description: str
    is_tentative: bool


@dataclass(frozen=True)
class Calendar:
    name: str
    # In UTC. Every event's DTSTAMP.
    created_at: datetime
    events: list[CalendarEvent]


class LiteralText(icalendar.vText):
    """vText alone would turn a typed backslash and `N` into a line break."""

    def to_ical(self) -> bytes:
        return rb"\\".join(icalendar.vText(part).to_ical() for part in self.split("\\"))


def serialize_calendar(calendar: Calendar) -> bytes:
    """Most lines repeat among events, so each distinct one is escaped and folded once.

    An `icalendar.Event` for each event takes ten times as long.
    """
    serialize_property = cache(_serialize_property)
    lines = []
    for event in calendar.events:
        lines.append(f"BEGIN:VEVENT\r\nUID:{event.uid}\r\n".encode())
        lines += starmap(serialize_property, _list_properties(event, calendar.created_at))
        lines.append(b"END:VEVENT\r\n")
    header = _build_empty_calendar(calendar.name).to_ical(sorted=False).removesuffix(LAST_LINE)
    return b"".join([header, *lines, LAST_LINE])


def _build_empty_calendar(name: str) -> icalendar.Calendar:
    component = icalendar.Calendar()
    component.add("VERSION", "2.0")
    component.add("PRODID", "-//Evencall//Call schedule//EN")
    component.add("CALSCALE", "GREGORIAN")
    component.add("METHOD", "PUBLISH")
    component.add("REFRESH-INTERVAL", REFRESH_INTERVAL, {"VALUE": "DURATION"})
    component["X-PUBLISHED-TTL"] = icalendar.vDuration(REFRESH_INTERVAL)
    component["NAME"] = component["X-WR-CALNAME"] = LiteralText(name)
    # A calendar needs at least one component, also when it has no event.
    component.add_component(_build_utc_time_zone())
    return component


def _build_utc_time_zone() -> icalendar.Timezone:
    standard_time = icalendar.TimezoneStandard()
    standard_time.add("DTSTART", datetime.fromisoformat("1970-01-01T00:00"))
    standard_time.add("TZOFFSETFROM", timedelta())
    standard_time.add("TZOFFSETTO", timedelta())
    time_zone = icalendar.Timezone(TZID="UTC")
    time_zone.add_component(standard_time)
    return time_zone


def _list_properties(event: CalendarEvent, created_at: datetime) -> list[tuple[str, PropertyValue]]:
    return [
        ("SEQUENCE", str(event.sequence)),
        ("DTSTAMP", created_at),
        ("DTSTART", event.start),
        ("DTEND", event.end),
        ("SUMMARY", event.summary),
        ("LOCATION", event.location),
        ("DESCRIPTION", event.description),
        ("STATUS", "TENTATIVE" if event.is_tentative else "CONFIRMED"),
        ("TRANSP", "TRANSPARENT"),
        ("X-MICROSOFT-CDO-BUSYSTATUS", "FREE"),
    ]


def _serialize_property(name: str, value: PropertyValue) -> bytes:
    typed_value = LiteralText(value) if isinstance(value, str) else icalendar.vDDDTypes(value)
    line: bytes = Contentline.from_parts(name, typed_value.params, typed_value).to_ical()
    return line + b"\r\n"
