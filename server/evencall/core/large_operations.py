"""Runs a route's work on many slots in a child process, so that other requests do not wait."""

from collections.abc import Callable
from contextlib import nullcontext
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar, cast

from evencall.core.access import GroupCaller, GroupRequirement
from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.idempotency import IdempotencyKey
from evencall.core.schedule.reader import load_slot_calendar
from evencall.core.write_requests import WriteRequest
from evencall.infrastructure.events import Event
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.session_factory import SessionFactory
from evencall.infrastructure.settings import Settings
from evencall.infrastructure.transaction import Transaction

# Up to here, an operation costs less CPU time than a child's connection and cold caches.
MAX_INLINE_SLOT_COUNT = 1500

Result = TypeVar("Result")


def estimate_slot_count(context: GroupContext, day_count: int) -> int:
    """Return an upper bound on the group's slots in `day_count` days."""
    return day_count * len(load_slot_calendar(context).positions)


def run_operation(
    access: GroupCaller,
    operation: Callable[[MemberContext], Result],
    count_slots: Callable[[MemberContext], int],
) -> Result:
    """Return the result of `operation` in the context that `access.open_context()` would give.

    If `count_slots` exceeds MAX_INLINE_SLOT_COUNT, `operation` and its result are pickled, and it
    has committed on return. So the route opens no context for writing, and returns the result.
    """
    with access.copy_as_read_only().open_context() as context:
        slot_count = count_slots(context)
    if slot_count <= MAX_INLINE_SLOT_COUNT:
        with access.open_context() as context:
            return operation(context)
    caller, runtime = access.caller, access.caller.runtime
    request = _ChildRequest(
        settings=runtime.settings,
        requirement=access.requirement,
        received_at=caller.received_at,
        is_read_only=caller.is_read_only,
        idempotency_key=None if caller.is_read_only else caller.write_request.idempotency_key,
        operation=operation,
    )
    result, events, jobs = runtime.child_processes.run_function(request.run_transaction)
    runtime.publish_events(events)
    runtime.enqueue_jobs(jobs)
    return result


@dataclass(frozen=True)
class _ChildRequest(Generic[Result]):
    settings: Settings
    requirement: GroupRequirement
    received_at: datetime
    is_read_only: bool
    idempotency_key: IdempotencyKey | None
    operation: Callable[[MemberContext], Result]

    def run_transaction(self) -> tuple[Result, list[Event], list[tuple[JobName, str]]]:
        factory, is_read_only = SessionFactory(self.settings), self.is_read_only
        with factory.begin_session(is_read_only=is_read_only) as session:
            transaction = Transaction(session, self.settings, self.received_at)
            request = WriteRequest(
                lambda: nullcontext(transaction),
                self.requirement.login_session_id,
                self.idempotency_key,
            )

            def run_route() -> Result:
                context = self.requirement.build_context(
                    request.get_transaction(), is_read_only=is_read_only
                )
                return self.operation(context)

            # A repeated request returns the JSON form of the first one's result.
            result = cast(Result, request.run_route(run_route))
        factory.engine.dispose()
        return result, transaction.events, transaction.jobs
