import pytest

from evencall.features.groups.service import MAX_OWNED_GROUP_COUNT
from tests.support.concurrency import run_concurrently

MINIMAL_BODY = {"name": "Cardiology", "timeZone": "America/Chicago"}
GOOD_FRIDAY = {"key": "custom_1", "label": "Good Friday", "rule": "EASTER-2"}
RULES = {
    "minRestHours": 10,
    "minDaysBetweenCalls": 2,
    "avoidsTimeOffEve": True,
    "usesObservedHolidays": True,
    "hasHolidayCap": False,
    "swapApproval": "not_required",
}


def test_create_group_applies_defaults(owner):
    group = owner.fetch_json("POST", "/groups", MINIMAL_BODY)

    assert (group["maxConsecutive"], group["shiftStart"]) == (2, "07:00")


def test_create_group_preselects_six_holidays(owner):
    group = owner.fetch_json("POST", "/groups", MINIMAL_BODY)

    assert [holiday["key"] for holiday in group["holidays"]] == [
        "new_years_day",
        "memorial_day",
        "independence_day",
        "labor_day",
        "thanksgiving",
        "christmas",
    ]


def test_create_group_stores_call_share_of_owner(owner):
    group = owner.fetch_json("POST", "/groups", {**MINIMAL_BODY, "callSharePercent": 0})

    assert group["members"][0]["callSharePercent"] == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " C "),
        ("name", "C" * 61),
        ("timeZone", "Central"),
        ("timeZone", "localtime"),
        ("maxConsecutive", 0),
        ("maxConsecutive", 8),
        ("shiftStart", "24:00"),
        ("holidays", [GOOD_FRIDAY, GOOD_FRIDAY]),
        ("holidays", [{**GOOD_FRIDAY, "rule": "02-29"}]),
    ],
)
def test_create_group_rejects_invalid_field(owner, field, value):
    response = owner.send("POST", "/groups", {**MINIMAL_BODY, field: value})

    assert response.json()["parameters"]["field"].startswith(field)
    assert owner.fetch_json("GET", "/groups") == []


def test_concurrent_requests_cannot_exceed_group_limit(owner):
    def send_creation():
        return owner.send("POST", "/groups", MINIMAL_BODY).status_code

    for _ in range(MAX_OWNED_GROUP_COUNT - 1):
        send_creation()

    assert sorted(run_concurrently(send_creation, send_creation)) == [201, 409]


def test_update_group_stores_every_field(group):
    body = {
        "name": "Heart Center",
        "site": "Lakeside",
        "timeZone": "Asia/Calcutta",
        "maxConsecutive": 7,
        "shiftStart": "17:30",
        "holidays": [GOOD_FRIDAY],
    }

    group.owner.fetch_json("PUT", group.path, body)

    assert body.items() <= group.owner.fetch_json("GET", group.path).items()


def test_update_rules_stores_every_field(group):
    group.owner.fetch_json("PUT", f"{group.path}/rules", RULES)

    assert RULES.items() <= group.owner.fetch_json("GET", group.path).items()


def test_update_rules_keeps_omitted_fields(group):
    group.owner.fetch_json("PUT", f"{group.path}/rules", RULES)

    updated = group.owner.fetch_json("PUT", f"{group.path}/rules", {"minDaysBetweenCalls": 0})

    assert {**RULES, "minDaysBetweenCalls": 0}.items() <= updated.items()


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PUT", "", MINIMAL_BODY),
        ("PUT", "/rules", RULES),
        ("PUT", "/call-in-line", {"callInLine": "555-0142"}),
        ("POST", "/public-link/regenerate", None),
        ("POST", "/positions", {"name": "Backup"}),
    ],
)
def test_settings_write_publishes_group_changed(group, event_bus, method, path_suffix, body):
    event_bus.events.clear()

    group.owner.fetch_json(method, group.path + path_suffix, body)

    assert ("group_changed", group.id) in [
        (event.type, event.group_id) for event in event_bus.events
    ]
