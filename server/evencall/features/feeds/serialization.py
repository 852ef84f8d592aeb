"""Writes an iCalendar (RFC 5545) object."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple

import icalendar

REFRESH_INTERVAL = timedelta(hours=1)


class CalendarEvent(NamedTuple):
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
    component = icalendar.Calendar()
    component.add("VERSION", "2.0")
    component.add("PRODID", "-//Evencall//Call schedule//EN")
    component.add("CALSCALE", "GREGORIAN")
    component.add("METHOD", "PUBLISH")
    component.add("REFRESH-INTERVAL", REFRESH_INTERVAL, {"VALUE": "DURATION"})
    component["X-PUBLISHED-TTL"] = icalendar.vDuration(REFRESH_INTERVAL)
    component["NAME"] = component["X-WR-CALNAME"] = LiteralText(calendar.name)
    # A calendar needs at least one component, also when it has no event.
    component.add_component(_build_utc_time_zone())
    stamp = icalendar.vDatetime(calendar.created_at)
    for event in calendar.events:
        component.add_component(_build_event(event, stamp))
    content: bytes = component.to_ical(sorted=False)
    return content


def _build_utc_time_zone() -> icalendar.Timezone:
    standard_time = icalendar.TimezoneStandard()
    standard_time.add("DTSTART", datetime.fromisoformat("1970-01-01T00:00"))
    standard_time.add("TZOFFSETFROM", timedelta())
    standard_time.add("TZOFFSETTO", timedelta())
    time_zone = icalendar.Timezone(TZID="UTC")
    time_zone.add_component(standard_time)
    return time_zone


def _build_event(event: CalendarEvent, stamp: icalendar.vDatetime) -> icalendar.Event:
    return icalendar.Event(
        {
            "UID": icalendar.vText(event.uid),
            "SEQUENCE": icalendar.vInt(event.sequence),
            "DTSTAMP": stamp,
            "DTSTART": icalendar.vDDDTypes(event.start),
            "DTEND": icalendar.vDDDTypes(event.end),
            "SUMMARY": LiteralText(event.summary),
            "LOCATION": LiteralText(event.location),
            "DESCRIPTION": LiteralText(event.description),
            "STATUS": icalendar.vText("TENTATIVE" if event.is_tentative else "CONFIRMED"),
            "TRANSP": icalendar.vText("TRANSPARENT"),
            "X-MICROSOFT-CDO-BUSYSTATUS": icalendar.vText("FREE"),
        }
    )
