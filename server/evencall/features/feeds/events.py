"""Formats one group's calls as calendar events: one event for each segment."""

from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass
from datetime import date, datetime

from evencall.domain.dates import ONE_DAY, format_month
from evencall.domain.schedule import ResolvedCall, Schedule
from evencall.domain.segment_labels import (
    find_covered_member_id,
    format_segment_hours,
    is_whole_group_day,
)
from evencall.domain.segments import Segment
from evencall.features.feeds.serialization import CalendarEvent
from evencall.models.feed import Feed
from evencall.models.group import Group

DRAFT_NOTE = "Draft: this month is not final yet."
DELAY_NOTE = "Calendars can take a day to update. Evencall has the current schedule."


@dataclass(frozen=True)
class EventSource:
    feed: Feed
    group: Group
    schedule: Schedule
    # The member whose segments the feed has. None selects every member's.
    member_id: str | None
    name_by_member: Mapping[str, str]
    holiday_labels: Mapping[date, list[str]]
    complete_months: Collection[str]
    # How often each month was locked or unlocked.
    status_change_counts: Mapping[str | None, int]

    def generate_events(self) -> Iterator[CalendarEvent]:
        for call in self.schedule.list_staffed_calls():
            for segment, uid in zip(call.segments, _list_uids(call), strict=True):
                if segment.member_id and self.member_id in (None, segment.member_id):
                    yield self._build_event(call, segment, uid, segment.member_id)

    def _build_event(
        self, call: ResolvedCall, segment: Segment, uid: str, member_id: str
    ) -> CalendarEvent:
        month = format_month(call.slot.date)
        is_draft = month not in self.complete_months
        summary = self._format_summary(call, segment, member_id)
        notes = [*self.holiday_labels[call.slot.date], *self._list_hour_notes(call)]
        revisions = (call.revision, self.group.revision, self.feed.revision)
        start, end = self._compute_period(segment)
        return CalendarEvent(
            uid=uid,
            sequence=sum(revisions) + self.status_change_counts.get(month, 0),
            start=start,
            end=end,
            # Not every calendar shows STATUS:TENTATIVE.
            summary=f"{summary} (draft)" if is_draft else summary,
            location=self.group.site or self.group.name,
            description="\n".join([*notes, *([DRAFT_NOTE] if is_draft else []), DELAY_NOTE]),
            is_tentative=is_draft,
        )

    def _compute_period(self, segment: Segment) -> tuple[datetime | date, datetime | date]:
        if not self.feed.is_all_day:
            return segment.starts_at, segment.ends_at
        day = self.group.calendar.compute_local_time(segment.starts_at).date()
        return day, day + ONE_DAY

    def _format_summary(self, call: ResolvedCall, segment: Segment, member_id: str) -> str:
        calendar, names = self.schedule.calendar, self.name_by_member
        title = f"On call: {self.group.name}" if self.member_id else f"{names[member_id]} on call"
        parts = [title, calendar.find_position_label(call.slot)]
        if self.feed.is_all_day and not is_whole_group_day(calendar, call):
            parts.append(format_segment_hours(calendar, call, segment))
        if covered_member_id := find_covered_member_id(call, segment):
            parts.append(f"covering for {names[covered_member_id]}")
        return " · ".join(filter(None, parts))

    def _list_hour_notes(self, call: ResolvedCall) -> list[str]:
        """Return who has which hours, unless the event's own times already say so."""
        if len(call.segments) == 1 and not self.feed.is_all_day:
            return []
        return [
            f"{format_segment_hours(self.schedule.calendar, call, segment)}: "
            + (self.name_by_member[segment.member_id] if segment.member_id else "Not assigned")
            for segment in call.segments
        ]


def _list_uids(call: ResolvedCall) -> list[str]:
    """The holder's first segment has the slot's own UID, so a cover does not replace that event."""
    position_id, day = call.slot
    suffixes = [f"-{number}" for number in range(1, len(call.segments) + 1)]
    member_ids = [segment.member_id for segment in call.segments]
    if call.member_id in member_ids:
        suffixes[member_ids.index(call.member_id)] = ""
    return [f"{position_id}-{day}{suffix}@evencall" for suffix in suffixes]
