from datetime import date

import pytest

from evencall.models.position import Position
from tests.support.exports import fetch_export
from tests.support.imports import fetch_preview, upload_file
from tests.support.schedules import update_row


def preview_export(group, filename):
    content = fetch_export(group, filename, startDate="2026-11-01", endDate="2026-12-31")
    return fetch_preview(group, upload_file(group, content))


@pytest.mark.parametrize("filename", ["schedule.csv", "schedule.xlsx"])
def test_export_previews_as_unchanged(group, filename):
    member_ids = [group.add_member(name) for name in ("=Doe", "Doe", "Doe, Jane", "Jane Doe")]
    dates = [f"2026-11-{day}" for day in range(25, 29)]
    group.assign_days(dict(zip(dates, member_ids, strict=True)))
    group.assign_days({"2026-12-25": group.owner_member_id}, group.add_position("Notes"))

    preview = preview_export(group, filename)

    assert (preview["unchangedCount"], preview["writeCount"]) == (5, 0)


def test_retired_position_keeps_its_days_when_name_is_reused(group):
    retired_id, active_id = group.add_position("Backup"), group.add_position("Backup")
    update_row(group, Position, retired_id, end_date=date(2026, 11, 30))
    update_row(group, Position, active_id, start_date=date(2026, 12, 1))
    group.assign_days({"2026-11-30": group.owner_member_id}, retired_id)
    group.assign_days({"2026-12-01": group.owner_member_id}, active_id)

    preview = preview_export(group, "schedule.csv")

    assert (preview["unchangedCount"], preview["writeCount"]) == (2, 0)
