"""Solves runs in the background."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, update

from evencall.core.contexts import GroupContext
from evencall.domain.autofill.calls import CallSet
from evencall.domain.autofill.problems import build_problem
from evencall.features.autofill.inputs import RunInputs, compute_input_hash, load_run_inputs
from evencall.features.autofill.proposals import build_proposal
from evencall.features.autofill.results import RunResult
from evencall.features.autofill.schemas import AutofillOptions
from evencall.features.autofill.solver import solve_with_fallback
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.models.autofill_run import AutofillRun, RunErrorCode, RunStatus
from evencall.models.group import Group

# After this long without progress, a run's job or its queue message may have been lost.
PROGRESS_TIMEOUT = timedelta(seconds=45)
MAX_START_COUNT = 2
MAX_WAITING_TIME = timedelta(minutes=30)
RUN_RETENTION = timedelta(days=1)


class RunEndedError(Exception):
    """The run was discarded or replaced, or another job has finished it."""


def run_autofill(runtime: Runtime, run_id: str) -> None:
    with suppress(RunEndedError):
        # A run has no progress until a job starts it, so a duplicate job ends here.
        is_waiting = AutofillRun.progress_percent.is_(None)
        start_count = AutofillRun.start_count + 1
        _update_pending_run(
            runtime, run_id, is_waiting, progress_percent=0, start_count=start_count
        )
        try:
            _solve_run(runtime, run_id)
        except RunEndedError:
            raise
        except Exception:
            with suppress(RunEndedError):
                _update_pending_run(
                    runtime, run_id, status=RunStatus.FAILED, error=RunErrorCode.FAILED
                )
            raise


def process_stale_runs(runtime: Runtime) -> None:
    """Enqueue again each run without recent progress, or fail it. Delete the expired runs.

    A run is stalled only if its job started and then stopped reporting progress.
    """
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        session.execute(delete(AutofillRun).where(AutofillRun.updated_at < now - RUN_RETENTION))
        stale_update = update(AutofillRun).where(
            AutofillRun.status == RunStatus.PENDING, AutofillRun.updated_at < now - PROGRESS_TIMEOUT
        )
        is_exhausted = (AutofillRun.start_count >= MAX_START_COUNT) | (
            AutofillRun.created_at < now - MAX_WAITING_TIME
        )
        failure = {"status": RunStatus.FAILED, "error": RunErrorCode.TIMED_OUT}
        session.execute(stale_update.where(is_exhausted).values(failure))
        retry = stale_update.values(progress_percent=None, updated_at=now)
        for run_id in session.scalars(retry.returning(AutofillRun.id)):
            transaction.enqueue_job(JobName.RUN_AUTOFILL, run_id)


def _load_inputs(runtime: Runtime, run_id: str) -> RunInputs:
    with runtime.begin_transaction(is_read_only=True) as transaction:
        run = transaction.session.get(AutofillRun, run_id)
        if run is None:
            raise RunEndedError
        context = GroupContext(transaction, transaction.session.get_one(Group, run.group_id))
        return load_run_inputs(context, AutofillOptions.model_validate(run))


def _solve_run(runtime: Runtime, run_id: str) -> None:
    inputs = _load_inputs(runtime, run_id)
    calls = CallSet(inputs.fill)
    problem = build_problem(calls)
    solved = solve_with_fallback(
        runtime.adapters.model_client,
        problem,
        lambda percent: _update_pending_run(runtime, run_id, progress_percent=percent),
    )
    proposal = build_proposal(RunResult(inputs, calls, solved.evaluation), solved.is_cut_short)
    _update_pending_run(
        runtime,
        run_id,
        status=RunStatus.PROPOSED,
        progress_percent=100,
        engine=solved.engine,
        proposal=proposal.model_dump(mode="json"),
        input_hash=compute_input_hash(inputs, calls, problem),
    )


def _update_pending_run(
    runtime: Runtime, run_id: str, *conditions: ColumnElement[bool], **values: object
) -> None:
    with runtime.begin_transaction() as transaction:
        updated_id = transaction.session.scalar(
            update(AutofillRun)
            .where(AutofillRun.id == run_id, AutofillRun.status == RunStatus.PENDING, *conditions)
            .values(updated_at=transaction.now, **values)
            .returning(AutofillRun.id)
        )
    if updated_id is None:
        raise RunEndedError
