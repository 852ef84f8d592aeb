"""Shares a worker's processes among groups, and between computations and deliveries."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy import select

from evencall.bootstrap.jobs import COMPUTATION_GROUP_COLUMNS
from evencall.infrastructure.advisory_locks import try_hold_locks
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime


@dataclass(frozen=True)
class WorkerCapacity:
    worker_id: str
    process_count: int

    def list_computation_slots(self) -> list[str]:
        """A quarter of the processes, and at least one of two, is left for mail and notices."""
        slot_count = max(1, self.process_count * 3 // 4)
        return [f"worker:{self.worker_id}:{index}" for index in range(slot_count)]


@contextmanager
def admit_job(
    runtime: Runtime, capacity: WorkerCapacity, name: JobName, record_id: str
) -> Iterator[bool]:
    """Yield whether the job may run now. A group runs one computation of each kind at a time."""
    group_id = _find_computing_group_id(runtime, name, record_id)
    if group_id is None:
        yield True
        return
    slots = capacity.list_computation_slots()
    with try_hold_locks(runtime.unpooled_engine, [f"{name}:{group_id}"], slots) as is_admitted:
        yield is_admitted


def _find_computing_group_id(runtime: Runtime, name: JobName, record_id: str) -> str | None:
    """Return None for a delivery, and for a computation whose row was deleted."""
    column = COMPUTATION_GROUP_COLUMNS.get(name)
    if column is None:
        return None
    with runtime.begin_transaction(is_read_only=True) as transaction:
        return transaction.session.scalar(select(column).filter_by(id=record_id))
