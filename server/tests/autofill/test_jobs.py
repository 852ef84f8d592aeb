from threading import Event

import httpx
import pytest

from evencall.domain.autofill.contract import SolveUpdate
from evencall.features.autofill.jobs import process_stale_runs, run_autofill
from evencall.models.autofill_run import AutofillRun
from tests.support.autofill import apply_autofill, create_run, fetch_run, preview_autofill
from tests.support.schedules import update_row


@pytest.fixture
def pending_run(group, member_ids, job_queue):
    """A three-month run whose queue message was lost."""
    job_queue.is_failing = True
    run = create_run(group, "2027-03", monthCount=3)
    job_queue.is_failing = False
    return run


def test_run_has_no_progress_until_its_job_starts(group, runtime, pending_run, model_transport):
    runs = [fetch_run(group, pending_run)]
    model_transport.handler = lambda problem: runs.append(fetch_run(group, pending_run))

    run_autofill(runtime, pending_run["id"])

    runs.append(fetch_run(group, pending_run))
    assert [run["progressPercent"] for run in runs] == [None, 0, 100]


def test_job_holds_no_database_connection_while_calling_model(
    runtime, pending_run, model_transport
):
    connection_counts = []
    pool = runtime.engine.pool
    model_transport.handler = lambda problem: connection_counts.append(pool.checkedout())

    run_autofill(runtime, pending_run["id"])

    assert connection_counts == [0]


class EndlessProgressStream(httpx.SyncByteStream):
    def __init__(self):
        self.closed_event = Event()

    def __iter__(self):
        while not self.closed_event.wait(0.01):
            yield f"{SolveUpdate(progress_percent=10).model_dump_json()}\n".encode()

    def close(self):
        self.closed_event.set()


def discard_run(group, run, job_queue):
    group.owner.fetch_json("DELETE", f"{group.path}/autofill/{run['id']}")


def replace_run(group, run, job_queue):
    job_queue.is_failing = True
    create_run(group, "2027-03")


@pytest.mark.parametrize("end_run", [discard_run, replace_run])
def test_job_disconnects_from_the_model_when_its_run_ends(
    group, runtime, job_queue, pending_run, model_transport, end_run
):
    stream = EndlessProgressStream()

    def end_run_and_stream(problem):
        end_run(group, pending_run, job_queue)
        return httpx.Response(200, stream=stream)

    model_transport.handler = end_run_and_stream

    run_autofill(runtime, pending_run["id"])

    assert stream.closed_event.wait(5)


def test_new_run_replaces_the_pending_run_of_the_same_member(group, pending_run):
    create_run(group, "2027-03")

    assert fetch_run(group, pending_run)["error"] == "autofill_replaced"


def test_new_run_leaves_the_pending_run_of_another_member(group, pending_run):
    editor = group.add_signed_in_member("schedule_editor")

    editor.user.fetch_json("POST", f"{group.path}/autofill", {"month": "2027-03"})

    assert fetch_run(group, pending_run)["status"] == "pending"


def test_repeated_job_does_not_change_the_proposal(group, runtime, member_ids):
    run = preview_autofill(group, "2027-03")
    group.add_member("Hana Sato")

    run_autofill(runtime, run["id"])

    assert fetch_run(group, run) == run


def test_duplicate_job_does_not_solve_a_started_run(runtime, pending_run, model_transport):
    model_transport.handler = lambda problem: run_autofill(runtime, pending_run["id"])

    run_autofill(runtime, pending_run["id"])

    assert len(model_transport.problems) == 1


def test_unexpected_error_fails_the_run(group, runtime, pending_run, model_transport):
    def raise_memory_error(problem):
        raise MemoryError

    model_transport.handler = raise_memory_error

    with pytest.raises(MemoryError):
        run_autofill(runtime, pending_run["id"])

    run = fetch_run(group, pending_run)
    assert (run["status"], run["error"]) == ("failed", "autofill_failed")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(40, "pending"), (50, "proposed")])
def test_run_without_progress_is_enqueued_again(
    group, runtime, clock, pending_run, age_seconds, expected_status
):
    clock.advance_time(seconds=age_seconds)

    process_stale_runs(runtime)

    assert fetch_run(group, pending_run)["status"] == expected_status


@pytest.mark.parametrize(
    ("minute_count", "expected_error"), [(29, None), (31, "autofill_timed_out")]
)
def test_run_waits_for_a_worker_for_30_minutes(
    group, runtime, clock, job_queue, pending_run, minute_count, expected_error
):
    job_queue.is_failing = True

    for _ in range(minute_count):
        clock.advance_time(minutes=1)
        process_stale_runs(runtime)

    assert fetch_run(group, pending_run)["error"] == expected_error


@pytest.mark.parametrize(("start_count", "expected_status"), [(1, "proposed"), (2, "failed")])
def test_run_is_restarted_once_after_worker_crash(
    group, runtime, clock, pending_run, start_count, expected_status
):
    update_row(group, AutofillRun, pending_run["id"], progress_percent=40, start_count=start_count)
    clock.advance_time(minutes=1)

    process_stale_runs(runtime)

    assert fetch_run(group, pending_run)["status"] == expected_status


@pytest.fixture
def expired_run(group, runtime, clock, member_ids):
    run = apply_autofill(group, "2027-03")
    clock.advance_time(hours=25)
    process_stale_runs(runtime)
    return run


def test_expired_run_is_deleted(group, expired_run):
    assert group.owner.send("GET", f"{group.path}/autofill/{expired_run['id']}").status_code == 404


@pytest.mark.usefixtures("expired_run")
def test_assignments_of_expired_run_remain(group):
    assert len(group.get_assignees("2027-03")) == 31
