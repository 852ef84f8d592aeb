"""A group with data of every feature, for the tests that cover all routes or all tables."""

from datetime import date, timedelta
from itertools import cycle
from uuid import uuid4

from sqlalchemy import func, select

from evencall.models.history import ChangeSet
from evencall.models.time_off import WeekdayExclusion
from tests.support.factories import GroupFixture
from tests.support.import_routes import create_pending_upload
from tests.support.imports import apply_import, upload_rows
from tests.support.notices import register_device

MEMBER_SURNAME = "Quintanilla"
INVITED_EMAIL = "invited.colleague@clinic.example"
MESSAGE_BODY = "Could anyone cover Tuesday"
TIME_OFF_NOTE = "Conference in Lisbon"


def create_populated_group(owner, size=2):
    """Return the group and the ids of its rows. Each kind of row grows with `size`, at most 6."""
    group = GroupFixture(owner)
    colleagues = [group.add_signed_in_member() for _ in range(size)]
    member_names = [f"Member{index} {MEMBER_SURNAME}" for index in range(size)]
    member_ids = [group.add_member(name) for name in member_names]
    backup_id = group.add_position("Backup")
    assignee_ids = [group.owner_member_id, *(member.id for member in colleagues), *member_ids]
    dates = [(date(2027, 2, 1) + timedelta(offset)).isoformat() for offset in range(4 * size + 2)]
    for day, member_id in zip(dates, cycle(assignee_ids)):
        group.assign_days({day: member_id})
    group.assign_days(dict(zip(dates[1:], cycle(assignee_ids))), backup_id)

    for index, colleague in enumerate(colleagues):
        request_ids = _create_requests(group, colleague, dates[index + 1])
        send_as_owner(group, "POST", "/invites", {"emails": [f"{index}.{INVITED_EMAIL}"]})
    _create_owner_rows(group, request_ids["message_id"])
    applied_run_id = send_as_owner(group, "POST", "/autofill", {"month": "2027-04"})["id"]
    send_as_owner(group, "POST", f"/autofill/{applied_run_id}/apply")
    with group.open_context() as context:
        change_set_id = context.session.scalar(select(func.max(ChangeSet.id)))
        exclusion_id = context.session.scalar(
            select(WeekdayExclusion.id).where(WeekdayExclusion.member_id == colleague.id)
        )
    transfer = send_as_owner(group, "POST", "/ownership-transfers", {"memberId": colleague.id})
    return group, {
        "group_id": group.id,
        "position_id": backup_id,
        "primary_id": group.position_id,
        "member_id": colleagues[0].id,
        "colleague_id": colleague.id,
        "invite_id": send_as_owner(group, "GET", "/invites")[0]["id"],
        "change_set_id": change_set_id,
        "exclusion_id": exclusion_id,
        "transfer_id": transfer["id"],
        "run_id": send_as_owner(group, "POST", "/autofill", {"month": "2027-06"})["id"],
        **request_ids,
        **create_pending_upload(group, member_names),
    }


def send_as_owner(group, method, path, body=None):
    return group.owner.fetch_json(method, group.path + path, body)


def _create_owner_rows(group, message_id):
    register_device(group.owner)
    group.owner.fetch_json("PUT", "/me/feed")
    group.owner.fetch_json("PUT", "/me/notice-settings/email", {"isEnabled": False})
    imported_rows = [("2024-03-01", f"Member0 {MEMBER_SURNAME}")]
    tasks = [{"taskIndex": 0, "positionId": group.position_id}]
    apply_import(group, upload_rows(group, imported_rows), tasks=tasks)
    prior_holiday_path = f"/members/{group.owner_member_id}/prior-holidays/christmas"
    send_as_owner(group, "PUT", prior_holiday_path, {"year": 2023})
    send_as_owner(group, "PUT", "/feed")
    send_as_owner(group, "PUT", "/messages/read-marker", {"messageId": message_id})
    send_as_owner(group, "POST", "/months/2027-01/complete")


def _create_requests(group, colleague, call_date):
    def create_row(path, body):
        return colleague.user.fetch_json("POST", group.path + path, body)["id"]

    preferences_path = f"{group.path}/members/{colleague.id}/preferences"
    colleague.user.fetch_json("PATCH", preferences_path, {"excludedWeekdays": [2]})
    call = {"positionId": group.position_id, "startDate": call_date, "endDate": call_date}
    time_off = {"startDate": "2027-02-27", "endDate": "2027-02-28", "type": "cme"}
    return {
        "message_id": create_row(
            "/messages", {"idempotencyKey": str(uuid4()), "body": MESSAGE_BODY}
        ),
        "swap_id": create_row("/swaps", {"call": call}),
        "time_off_id": create_row("/time-off", {**time_off, "note": TIME_OFF_NOTE}),
    }
