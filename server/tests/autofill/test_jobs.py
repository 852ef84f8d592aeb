import pytest

from evencall.features.autofill.jobs import process_stale_runs, run_autofill
from tests.support.autofill import apply_autofill, create_run, fetch_run, preview_autofill


@pytest.fixture
def pending_run(group, member_ids, job_queue):
    """A three-month run whose queue message was lost."""
    job_queue.is_failing = True
    run = create_run(group, "2027-03", monthCount=3)
    job_queue.is_failing = False
    return run


def test_job_reports_progress_after_each_month(group, runtime, pending_run, model_transport):
    month_counts = []
    model_transport.handler = lambda request: month_counts.append(
        fetch_run(group, pending_run)["solvedMonthCount"]
    )

    run_autofill(runtime, pending_run["id"])

    assert month_counts == [0, 1, 2]


def test_job_holds_no_database_connection_while_calling_model(
    runtime, pending_run, model_transport
):
    connection_counts = []
    pool = runtime.engine.pool
    model_transport.handler = lambda request: connection_counts.append(pool.checkedout())

    run_autofill(runtime, pending_run["id"])

    assert connection_counts == [0, 0, 0]


def test_job_stops_after_discard(group, runtime, pending_run, model_transport):
    run_path = f"{group.path}/autofill/{pending_run['id']}"
    model_transport.handler = lambda request: group.owner.fetch_json("DELETE", run_path)

    run_autofill(runtime, pending_run["id"])

    assert len(model_transport.solve_requests) == 1


def test_repeated_job_does_not_change_the_proposal(group, runtime, member_ids):
    run = preview_autofill(group, "2027-03")
    group.add_member("Hana Sato")

    run_autofill(runtime, run["id"])

    assert fetch_run(group, run) == run


def test_slower_of_two_concurrent_jobs_does_not_change_the_proposal(
    group, runtime, pending_run, model_transport
):
    previewed_runs = []

    def run_second_job(request):
        model_transport.handler = None
        group.add_member("Hana Sato")
        run_autofill(runtime, pending_run["id"])
        previewed_runs.append(fetch_run(group, pending_run))

    model_transport.handler = run_second_job

    run_autofill(runtime, pending_run["id"])

    assert [fetch_run(group, pending_run)] == previewed_runs


def test_unexpected_error_fails_the_run(group, runtime, pending_run, model_transport):
    def raise_memory_error(request):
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


def test_run_fails_if_its_second_job_is_also_lost(group, runtime, clock, job_queue, pending_run):
    job_queue.is_failing = True

    for _ in range(2):
        clock.advance_time(minutes=1)
        process_stale_runs(runtime)

    run = fetch_run(group, pending_run)
    assert (run["status"], run["error"]) == ("failed", "autofill_timed_out")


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
