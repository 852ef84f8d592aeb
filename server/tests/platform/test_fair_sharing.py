from uuid import uuid4

import pytest

from dev_server.processes import wait_until
from evencall.bootstrap.fair_sharing import WorkerCapacity, admit_job
from evencall.bootstrap.jobs import COMPUTATION_GROUP_COLUMNS
from evencall.infrastructure.job_names import DELIVERY_JOB_NAMES, JobName
from tests.support.factories import GroupFixture


@pytest.fixture
def admit_run(runtime, job_queue):
    """Create a run that no job has started, and try to admit its job."""
    job_queue.is_failing = True

    def create_and_admit_run(group, process_count=8, user=None):
        body = {"month": "2027-03"}
        run = (user or group.owner).fetch_json("POST", f"{group.path}/autofill", body)
        capacity = WorkerCapacity("worker", process_count)
        return admit_job(runtime, capacity, JobName.RUN_AUTOFILL, run["id"])

    return create_and_admit_run


def test_every_job_is_a_delivery_or_a_computation():
    assert set(COMPUTATION_GROUP_COLUMNS) == set(JobName) - DELIVERY_JOB_NAMES


def test_second_run_of_group_is_deferred(group, admit_run):
    editor = group.add_signed_in_member("schedule_editor").user

    with admit_run(group), admit_run(group, user=editor) as is_admitted:
        assert not is_admitted


def test_run_of_another_group_is_admitted(group, owner, admit_run):
    with admit_run(group), admit_run(GroupFixture(owner)) as is_admitted:
        assert is_admitted


def test_finished_run_releases_its_slot(group, admit_run):
    def is_run_admitted():
        with admit_run(group, process_count=1) as is_admitted:
            return is_admitted

    assert is_run_admitted()
    assert wait_until(is_run_admitted, timeout_seconds=3)


def test_last_process_is_reserved_for_deliveries(runtime, group, owner, admit_run):
    capacity = WorkerCapacity("worker", 2)

    with (
        admit_run(group, process_count=2),
        admit_run(GroupFixture(owner), process_count=2) as is_run_admitted,
        admit_job(runtime, capacity, JobName.SEND_INVITE, str(uuid4())) as is_invite_admitted,
    ):
        assert (is_run_admitted, is_invite_admitted) == (False, True)
