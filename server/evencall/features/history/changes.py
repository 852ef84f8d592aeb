"""Describes one slot's change: its holder and its covers."""

from datetime import datetime

from evencall.domain.group_calendar import GroupCalendar
from evencall.domain.segments import CoverPeriod
from evencall.features.history.schemas import (
    AssignmentChangeResponse,
    CoverChangeKind,
    CoverChangeResponse,
)
from evencall.models.history import AssignmentChange


def build_change_response(
    calendar: GroupCalendar, change: AssignmentChange
) -> AssignmentChangeResponse:
    def format_time(instant: datetime | None) -> str | None:
        return f"{instant.astimezone(calendar.get_zone(change.date)):%H:%M}" if instant else None

    return AssignmentChangeResponse(
        position_id=change.position_id,
        date=change.date,
        previous_member_id=change.previous_member_id,
        new_member_id=change.new_member_id,
        cover_changes=[
            CoverChangeResponse(
                kind=kind,
                member_id=cover.member_id,
                start_time=format_time(cover.starts_at),
                end_time=format_time(cover.ends_at),
            )
            for kind, cover in _compare_covers(change)
        ],
    )


def _compare_covers(change: AssignmentChange) -> list[tuple[CoverChangeKind, CoverPeriod]]:
    """Every previous cover has an id. A cover that the change added has none yet."""
    previous_ids = {cover.id for cover in change.previous_covers}
    new_ids = {cover.id for cover in change.new_covers}
    removed_covers = [cover for cover in change.previous_covers if cover.id not in new_ids]
    return [(CoverChangeKind.REMOVED, cover) for cover in removed_covers] + [
        (CoverChangeKind.CHANGED if cover.id in previous_ids else CoverChangeKind.ADDED, cover)
        for cover in change.new_covers
        if cover not in change.previous_covers
    ]
