"""The description of one request, for the tests that cover all routes."""

from dataclasses import dataclass, field
from enum import Enum, auto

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
SLOT = {"positionId": "{primary_id}", "date": "2027-02-01"}
DATES = {"startDate": "2027-02-27", "endDate": "2027-02-28"}


class Overwrite(Enum):
    """Why a write route cannot overwrite data that its sender has not seen."""

    # Creates or deletes a row, or changes a status, and replaces no value that a user entered.
    NOTHING = auto()
    # Replaces the values of a form, and returns 409 `form_stale` unless they equal `seen`.
    CHECKS_SEEN = auto()
    # Returns 409 unless it does what its preview showed; the feature's tests cover that.
    CHECKS_PREVIEW = auto()
    # Sets one value, which the sender chose explicitly: a day's assignee or a switch.
    LATER_WINS = auto()


def insert_ids(value, ids):
    """Replace each `{name}` in the strings of a JSON value."""
    if isinstance(value, dict):
        return {key: insert_ids(item, ids) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_ids(item, ids) for item in value]
    return value.format_map(CONSTANT_PARAMETERS | ids) if isinstance(value, str) else value


@dataclass(frozen=True)
class UserRoute:
    """A write route outside /groups/{group_id}."""

    method: str
    path: str
    body: dict | None = None
    overwrite: Overwrite | None = field(default=None, kw_only=True)

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_request(self, ids):
        """Return the keyword arguments of `UserClient.send`."""
        url = insert_ids(self.path, ids)
        return {"method": self.method, "url": url, "json": insert_ids(self.body, ids)}


@dataclass(frozen=True)
class GroupRoute:
    """A route for ALL_ROLES can still limit a role to its own rows; its feature tests that."""

    roles: tuple
    method: str
    path: str
    body: dict | None = None
    query: dict | None = None
    files: dict | None = None
    overwrite: Overwrite | None = None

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
