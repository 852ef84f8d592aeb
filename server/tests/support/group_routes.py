"""A valid request to every route under /groups/{group_id}, and the roles that may send it."""

from dataclasses import dataclass

from tests.support.import_routes import IMPORT_ROUTES

ALL_ROLES = ("view_only", "schedule_editor", "member_manager", "owner")
EDITORS = ("schedule_editor", "owner")
MANAGERS = ("member_manager", "owner")
OWNER = ("owner",)

CONSTANT_PARAMETERS = {
    "month": "2027-02",
    "holiday_key": "christmas",
    "action": "accept",
    "plan_hash": "0",
}


def insert_ids(value, ids):
    """Replace each `{name}` in the strings of a JSON value."""
    if isinstance(value, dict):
        return {key: insert_ids(item, ids) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_ids(item, ids) for item in value]
    return value.format_map(CONSTANT_PARAMETERS | ids) if isinstance(value, str) else value


@dataclass(frozen=True)
class GroupRoute:
    roles: tuple
    method: str
    path: str
    body: dict | None = None
    query: dict | None = None
    files: dict | None = None

    def __str__(self):
        return f"{self.method} /groups/{{group_id}}{self.path}"

    def build_request(self, ids):
        """Return the keyword arguments of `UserClient.send`."""
        return {
            "method": self.method,
            "url": insert_ids("/groups/{group_id}" + self.path, ids),
            "json": insert_ids(self.body, ids),
            "params": insert_ids(self.query, ids),
            "files": self.files,
        }


SLOT = {"positionId": "{primary_id}", "date": "2027-02-01"}
CALL = {"positionId": "{primary_id}", "startDate": "2027-02-01", "endDate": "2027-02-01"}
DATES = {"startDate": "2027-02-27", "endDate": "2027-02-28"}
MESSAGE = {"idempotencyKey": "{group_id}", "body": "Thank you"}
PROFILE = {"displayName": "Ada Lund", "color": "#0F766E", "isCovering": True}
CALL_SHARES = {"callShares": [{"startDate": "2027-01-01", "percent": 50}]}

# A route for ALL_ROLES can still limit a role to its own rows; its feature's tests cover that.
# Ordered so that each request succeeds when the Owner of a populated group sends them in turn.
GROUP_ROUTES = [
    GroupRoute(ALL_ROLES, "GET", ""),
    GroupRoute(ALL_ROLES, "GET", "/assignments", query={"month": "2027-02"}),
    GroupRoute(EDITORS, "GET", "/candidates", query=SLOT),
    GroupRoute(ALL_ROLES, "GET", "/tallies", query={"year": 2027}),
    GroupRoute(EDITORS, "GET", "/autofill/{run_id}"),
    GroupRoute(EDITORS, "POST", "/autofill/{run_id}/apply"),
    GroupRoute(EDITORS, "DELETE", "/autofill/{run_id}"),
    GroupRoute(EDITORS, "POST", "/autofill", {"month": "2027-03", "monthCount": 1}),
    GroupRoute(ALL_ROLES, "GET", "/history", query={"before": 10**9}),
    GroupRoute(ALL_ROLES, "GET", "/history/{change_set_id}/changes", query={"offset": 0}),
    GroupRoute(EDITORS, "GET", "/history/{change_set_id}/undo"),
    GroupRoute(EDITORS, "POST", "/history/{change_set_id}/undo"),
    *(GroupRoute(EDITORS, **fields) for fields in IMPORT_ROUTES),
    GroupRoute(ALL_ROLES, "GET", "/swaps"),
    GroupRoute(ALL_ROLES, "GET", "/swap-options", query=SLOT),
    GroupRoute(ALL_ROLES, "GET", "/trade-options", query={**CALL, "memberId": "{colleague_id}"}),
    GroupRoute(ALL_ROLES, "POST", "/swaps", {"call": CALL, "recipientMemberId": "{colleague_id}"}),
    GroupRoute(ALL_ROLES, "POST", "/swaps/{swap_id}/{action}"),
    GroupRoute(EDITORS, "PUT", "/assignments", {**SLOT, "memberId": "{member_id}"}),
    GroupRoute(EDITORS, "POST", "/months/{month}/complete"),
    GroupRoute(OWNER, "POST", "/months/{month}/unlock"),
    GroupRoute(ALL_ROLES, "GET", "/time-off", query={"year": 2027}),
    GroupRoute(EDITORS, "GET", "/time-off/pending-count"),
    GroupRoute(ALL_ROLES, "POST", "/time-off", {**DATES, "type": "out", "note": "Moving"}),
    GroupRoute(
        EDITORS, "POST", "/time-off/{time_off_id}/decision", {**DATES, "status": "approved"}
    ),
    GroupRoute(ALL_ROLES, "PUT", "/time-off/{time_off_id}", {**DATES, "type": "out"}),
    GroupRoute(ALL_ROLES, "DELETE", "/time-off/{time_off_id}"),
    GroupRoute(ALL_ROLES, "GET", "/members/{member_id}/preferences"),
    GroupRoute(ALL_ROLES, "PATCH", "/members/{member_id}/preferences", {"excludedWeekdays": [0]}),
    GroupRoute(
        EDITORS, "POST", "/weekday-exclusions/{exclusion_id}/decision", {"status": "approved"}
    ),
    GroupRoute(EDITORS, "PUT", "/members/{member_id}/prior-holidays/{holiday_key}", {"year": 2024}),
    GroupRoute(ALL_ROLES, "GET", "/messages", query={"before": 10**9}),
    GroupRoute(ALL_ROLES, "GET", "/messages/unread-count"),
    GroupRoute(ALL_ROLES, "PUT", "/messages/read-marker", {"messageId": "{message_id}"}),
    GroupRoute(ALL_ROLES, "POST", "/messages", MESSAGE),
    GroupRoute(ALL_ROLES, "PUT", "/feed"),
    GroupRoute(ALL_ROLES, "GET", "/feed"),
    GroupRoute(ALL_ROLES, "DELETE", "/feed"),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.pdf", query={"month": "2027-02"}),
    GroupRoute(ALL_ROLES, "GET", "/exports/poster.pdf"),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.csv", query=DATES),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.xlsx", query=DATES),
    GroupRoute(ALL_ROLES, "GET", "/public-link"),
    GroupRoute(OWNER, "POST", "/public-link/regenerate"),
    GroupRoute(OWNER, "PUT", "/call-in-line", {"callInLine": "(555) 010-0142"}),
    GroupRoute(MANAGERS, "GET", "/invites"),
    GroupRoute(MANAGERS, "POST", "/invites", {"emails": ["x@example.org"]}),
    GroupRoute(MANAGERS, "POST", "/invites/{invite_id}/resend"),
    GroupRoute(MANAGERS, "DELETE", "/invites/{invite_id}"),
    GroupRoute(ALL_ROLES, "GET", "/members"),
    GroupRoute(MANAGERS, "POST", "/members", {"members": [{"displayName": "Ada Park"}]}),
    GroupRoute(ALL_ROLES, "PUT", "/members/{member_id}", PROFILE),
    GroupRoute(MANAGERS, "PUT", "/members/{member_id}/role", {"role": "schedule_editor"}),
    GroupRoute(MANAGERS, "PUT", "/members/{member_id}/call-shares", CALL_SHARES),
    GroupRoute(ALL_ROLES, "GET", "/members/{member_id}/removal"),
    GroupRoute(MANAGERS, "DELETE", "/members/{member_id}"),
    GroupRoute(OWNER, "GET", "/position-defaults"),
    GroupRoute(OWNER, "PUT", "/position-order", {"positionIds": ["{position_id}", "{primary_id}"]}),
    GroupRoute(OWNER, "POST", "/positions", {"name": "Echo", "startDate": "2027-03-01"}),
    GroupRoute(
        OWNER,
        "PUT",
        "/positions/{position_id}",
        {"name": "Second", "eligibleMemberIds": ["{colleague_id}"]},
    ),
    GroupRoute(OWNER, "GET", "/positions/{position_id}/retirement"),
    GroupRoute(OWNER, "POST", "/positions/{position_id}/retirement"),
    GroupRoute(OWNER, "PUT", "/rules", {"minDaysBetweenCalls": 2}),
    GroupRoute(OWNER, "PUT", "", {"name": "Renal", "timeZone": "UTC", "shiftStart": "08:00"}),
    GroupRoute(OWNER, "POST", "/ownership-transfers", {"memberId": "{colleague_id}"}),
]

# After one of these, the sender is no longer the Owner of the group.
DEPARTURE_ROUTES = [
    GroupRoute(OWNER, "POST", "/ownership-transfers/{transfer_id}/confirm"),
    GroupRoute(ALL_ROLES, "POST", "/leave"),
    GroupRoute(OWNER, "DELETE", ""),
]
