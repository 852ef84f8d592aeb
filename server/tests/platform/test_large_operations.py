import os
from functools import partial

import pytest

from evencall.core import large_operations
from evencall.infrastructure.child_processes import ChildProcessRunner
from evencall.infrastructure.errors import ServiceUnavailableError
from evencall.infrastructure.events import EventType
from tests.support.imports import apply_import, fetch_preview, send_import, undo_import, upload_rows


@pytest.fixture
def upload_path(group, ben_id, monkeypatch):
    """An upload that counts as large."""
    monkeypatch.setattr(large_operations, "MAX_INLINE_SLOT_COUNT", 0)
    return upload_rows(group, [["2027-06-12", "Ben Lindqvist"], ["2027-06-13", "Ben Lindqvist"]])


def test_child_process_returns_same_preview(group, upload_path, monkeypatch):
    preview = fetch_preview(group, upload_path)
    monkeypatch.undo()

    assert preview == fetch_preview(group, upload_path)


def test_child_process_commits_and_its_events_are_published(group, upload_path, event_bus):
    event_bus.events.clear()

    result = apply_import(group, upload_path)

    assert result["writeCount"] == 2
    assert group.owner.send("GET", upload_path).status_code == 404
    assert EventType.SCHEDULE_CHANGED in [event.type for event in event_bus.events]


def test_child_process_returns_api_error(group, upload_path):
    response = send_import(group, upload_path, {"planHash": "outdated"})

    assert (response.status_code, response.json()["code"]) == (409, "import_stale")


def test_retry_returns_reply_that_child_process_stored(group, upload_path):
    body = {"planHash": fetch_preview(group, upload_path)["planHash"]}
    headers = {"Idempotency-Key": "first"}

    first, retry = (
        group.owner.send("POST", f"{upload_path}/apply", body, headers=headers) for _ in range(2)
    )

    assert first.is_success
    assert retry.json() == first.json()


def test_child_process_undoes_import(group, upload_path):
    result = apply_import(group, upload_path)

    assert undo_import(group, result)["restoredSlotCount"] == 2


def test_child_process_applies_autofill(group, owner, upload_path):
    run = owner.fetch_json("POST", f"{group.path}/autofill", {"month": "2027-06"})

    owner.fetch_json("POST", f"{group.path}/autofill/{run['id']}/apply")

    assert group.get_assignees("2027-06")["2027-06-12"]


@pytest.mark.parametrize("path", ["exports/schedule.csv", "report"])
def test_child_process_returns_same_export(group, owner, upload_path, monkeypatch, path):
    apply_import(group, upload_path)
    url = f"{group.path}/{path}?startDate=2027-06-01&endDate=2027-06-30"

    response = owner.send("GET", url)
    monkeypatch.undo()

    assert response.is_success
    assert response.content == owner.send("GET", url).content


def test_runner_recovers_after_child_crashes():
    runner = ChildProcessRunner()

    with pytest.raises(ServiceUnavailableError):
        runner.run_function(partial(os._exit, 1))

    assert runner.run_function(os.getpid) != os.getpid()
