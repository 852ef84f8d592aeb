from datetime import date

import pytest

from evencall.models.position import Position
from tests.support.exports import fetch_export
from tests.support.factories import GroupFixture
from tests.support.imports import apply_import, fetch_preview, upload_file
from tests.support.schedules import update_row

DATES = {"startDate": "2026-11-01", "endDate": "2026-12-31"}


def preview_export(group, filename):
    content = fetch_export(group, filename, **DATES)
    return fetch_preview(group, upload_file(group, content))


@pytest.mark.parametrize("filename", ["schedule.csv", "schedule.xlsx"])
def test_export_previews_as_unchanged(group, filename):
    member_ids = [
        group.add_member(name) for name in ("=Doe", "#N/A", "Doe", "Doe, Jane", "Jane Doe")
    ]
    dates = [f"2026-11-{day}" for day in range(24, 29)]
    group.assign_days(dict(zip(dates, member_ids, strict=True)))
    group.assign_days({"2026-12-25": group.owner_member_id}, group.add_position("Notes"))

    preview = preview_export(group, filename)

    assert (preview["unchangedCount"], preview["writeCount"]) == (6, 0)


@pytest.mark.parametrize("filename", ["schedule.csv", "schedule.xlsx"])
def test_covers_import_into_another_group_as_same_schedule(group, ben_id, filename):
    carmen_id = group.add_member("Carmen Ruiz")
    group.assign_days(dict.fromkeys(["2026-11-02", "2026-11-03"], group.owner_member_id))
    group.add_cover("2026-11-02", ben_id, "2026-11-02T18:00Z")
    group.add_cover("2026-11-02", carmen_id, "2026-11-03T03:00Z", "2026-11-03T08:30Z")
    group.add_cover("2026-11-03", ben_id)
    group.add_cover("2026-11-04", carmen_id, None, "2026-11-04T20:00Z")
    other_group = GroupFixture(group.owner)
    other_group.add_member("Ben Lindqvist")
    other_group.add_member("Carmen Ruiz")

    apply_import(other_group, upload_file(other_group, fetch_export(group, filename, **DATES)))

    exports = [fetch_export(item, "schedule.csv", **DATES) for item in (group, other_group)]
    assert exports[0] == exports[1]
    assert b"Carmen Ruiz (from" in exports[1]
    assert preview_export(group, filename)["unchangedCount"] == 3


@pytest.mark.parametrize("is_released_header", [False, True])
def test_retired_position_keeps_its_days_when_name_is_reused(group, is_released_header):
    retired_id, active_id = group.add_position("Backup"), group.add_position("Backup")
    update_row(group, Position, retired_id, end_date=date(2026, 11, 30))
    update_row(group, Position, active_id, start_date=date(2026, 12, 1))
    group.assign_days({"2026-11-30": group.owner_member_id}, retired_id)
    group.assign_days({"2026-12-01": group.owner_member_id}, active_id)
    content = fetch_export(group, "schedule.csv", **DATES)

    path = upload_file(group, content.replace(b" (2)", b"") if is_released_header else content)

    assert b"Primary,Backup (2),Backup" in content
    assert fetch_preview(group, path)["unchangedCount"] == 2
