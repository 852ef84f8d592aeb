"""Migrates a database that commit ee8dc75 wrote, and compares it with what that commit answered.

`release_1/` is a capture of that commit at FakeClock's start time. Never edit it.
"""

import json
import os
import subprocess
from pathlib import Path

import pytest
from alembic import command
from fastapi.testclient import TestClient

from dev_server.database import (
    build_alembic_config,
    create_database,
    drop_database,
    get_database_url,
)
from evencall.bootstrap.application import create_app
from evencall.core.accounts.login_sessions import issue_bearer_token
from tests.support.exports import fetch_calendar
from tests.support.public_page import extract_text

RELEASE_DIRECTORY = Path(__file__).with_name("release_1")
EXPECTED = json.loads((RELEASE_DIRECTORY / "expected.json").read_text())
GROUP_PATH = f"/groups/{EXPECTED['groupId']}"
MONTHS = ["2026-11", "2026-12", "2027-01", "2027-02", "2027-03"]

pytestmark = pytest.mark.xdist_group("release_1")


@pytest.fixture(scope="module")
def database_url():
    url = get_database_url(f"_upgrade_{os.getpid()}")
    create_database(url)
    command.upgrade(build_alembic_config(url), "0001")
    load_command = ["psql", "--set=ON_ERROR_STOP=1", "--file", RELEASE_DIRECTORY / "data.sql", url]
    subprocess.run(load_command, check=True, capture_output=True)
    command.upgrade(build_alembic_config(url), "head")
    yield url
    drop_database(url)


@pytest.fixture
def client(settings, adapters):
    """Unlike the shared fixture, keeps the rows for the next test."""
    app = create_app(settings, adapters)
    with TestClient(app, settings.public_url) as test_client:
        yield test_client
    app.state.runtime.engine.dispose()


def fetch_json(client, path, user_id=EXPECTED["ownerUserId"]):
    with client.app.state.runtime.begin_transaction() as transaction:
        bearer_token = issue_bearer_token(transaction, user_id)
    response = client.get(GROUP_PATH + path, headers={"Authorization": f"Bearer {bearer_token}"})
    assert response.is_success, response.text
    return response.json()


def get_released_response(path):
    return EXPECTED["responses"][GROUP_PATH + path]


def select_released_fields(actual, released):
    """Return `actual` without the fields that were added after the release."""
    if isinstance(released, dict):
        return {key: select_released_fields(actual[key], value) for key, value in released.items()}
    if isinstance(released, list):
        return [select_released_fields(*pair) for pair in zip(actual, released, strict=True)]
    return actual


@pytest.mark.parametrize("month", MONTHS)
def test_month_has_same_calls_hours_and_conflicts(client, month):
    expected = get_released_response(f"/assignments?month={month}")

    actual = fetch_json(client, f"/assignments?month={month}")

    for assignment in (item for day in actual["days"] for item in day["assignments"]):
        assignment["conflictCount"] = len(assignment["conflicts"])
    assert select_released_fields(actual, expected) == expected


@pytest.mark.parametrize("path", ["/tallies?year=2026", "/history", "/messages"])
def test_response_has_same_values(client, path):
    expected = get_released_response(path)

    assert select_released_fields(fetch_json(client, path), expected) == expected


def test_tallies_keep_calls_of_every_active_member(client):
    removed_ids = {item["id"] for item in get_released_response("")["members"] if item["isRemoved"]}

    def list_counts(tallies):
        rows = (row for position in tallies["positions"] for row in position["rows"])
        return [
            (
                row["memberId"],
                row["callCount"],
                row["weekendCount"],
                row["holidays"],
                row["outDayCount"],
            )
            for row in rows
            if row["memberId"] not in removed_ids
        ]

    actual = fetch_json(client, "/tallies?year=2027")

    assert list_counts(actual) == list_counts(get_released_response("/tallies?year=2027"))


def test_call_of_removed_member_in_complete_month_is_open(client):
    april_6 = fetch_json(client, "/assignments?month=2027-04")["days"][5]

    assert april_6["assignments"][0]["memberId"] is None


def test_group_has_same_settings_members_and_positions(client):
    expected = {
        key: value for key, value in get_released_response("").items() if key != "weekendBlock"
    }

    assert select_released_fields(fetch_json(client, ""), expected) == expected


def test_weekend_setting_becomes_block_of_each_position(client):
    positions = fetch_json(client, "")["positions"]

    assert [item["blocks"][0]["days"] for item in positions] == [["fri", "sat", "sun"]] * 2


def test_excluded_weekdays_become_repeating_entries(client):
    entries = fetch_json(client, "/time-off")["entries"]

    assert [
        (item["type"], item["days"], item["status"], item["startDate"], item["note"])
        for item in entries
        if item["endDate"] is None
    ] == [
        ("no_call", ["tue"], "pending", "2027-01-15", ""),
        ("no_call", ["wed"], "approved", "2027-01-15", ""),
    ]


def test_swaps_keep_their_status_and_parties(client):
    actual = fetch_json(client, "/swaps", EXPECTED["requesterUserId"])

    for field in ("id", "status", "recipientMemberId", "actions"):
        assert [swap[field] for swap in actual] == [swap[field] for swap in EXPECTED["swaps"]]


def test_public_link_names_member_on_call(client):
    january_15 = get_released_response("/assignments?month=2027-01")["days"][14]
    names = {item["id"]: item["displayName"] for item in get_released_response("")["members"]}

    page_text = extract_text(client.get(EXPECTED["publicUrl"]).text)

    assert names[january_15["assignments"][0]["memberId"]] in page_text.partition("Until")[0]


@pytest.mark.parametrize("url", EXPECTED["feeds"])
def test_feed_link_serves_same_events(client, url):
    events = [
        [
            event["UID"],
            event.start.isoformat(),
            event.end.isoformat(),
            event["SUMMARY"],
            event["SEQUENCE"],
        ]
        for event in fetch_calendar(client, url).events
    ]

    assert events == EXPECTED["feeds"][url]
