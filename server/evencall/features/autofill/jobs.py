"""Solves runs in the background. If two jobs solve one run, the first result is stored."""

from datetime import timedelta

from sqlalchemy import delete, func, update

from evencall.core.contexts import GroupContext
from evencall.features.autofill.inputs import AutofillInputs, load_autofill_inputs
from evencall.features.autofill.proposals import build_proposal
from evencall.features.autofill.schemas import AutofillOptions
from evencall.features.autofill.solve_requests import compute_input_hash
from evencall.features.autofill.solved_months import solve_months
from evencall.features.autofill.solver import MODEL_TIMEOUT_SECONDS, RunSolver
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.models.autofill_run import AutofillRun, RunErrorCode, RunStatus
from evencall.models.group import Group

# A live job reports progress after each month, which waits at most one model timeout.
PROGRESS_TIMEOUT = timedelta(seconds=MODEL_TIMEOUT_SECONDS + 15)
MAX_ENQUEUE_COUNT = 2
RUN_RETENTION = timedelta(days=1)


def run_autofill(runtime: Runtime, run_id: str) -> None:
    try:
        if inputs := _load_pending_inputs(runtime, run_id):
            _solve_run(runtime, run_id, inputs)
    except Exception:
        _update_pending_run(runtime, run_id, status=RunStatus.FAILED, error=RunErrorCode.FAILED)
        raise


def process_stale_runs(runtime: Runtime) -> None:
    """Enqueue again, and then fail, each run whose job was lost. Delete the expired runs."""
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        session.execute(delete(AutofillRun).where(AutofillRun.updated_at < now - RUN_RETENTION))
        stale_update = update(AutofillRun).where(
            AutofillRun.status == RunStatus.PENDING, AutofillRun.updated_at < now - PROGRESS_TIMEOUT
        )
        session.execute(
            stale_update.where(AutofillRun.enqueue_count >= MAX_ENQUEUE_COUNT).values(
                status=RunStatus.FAILED, error=RunErrorCode.TIMED_OUT
            )
        )
        retry = stale_update.values(enqueue_count=AutofillRun.enqueue_count + 1, updated_at=now)
        for run_id in session.scalars(retry.returning(AutofillRun.id)):
            transaction.enqueue_job(JobName.RUN_AUTOFILL, run_id)


def _load_pending_inputs(runtime: Runtime, run_id: str) -> AutofillInputs | None:
    with runtime.begin_transaction(is_read_only=True) as transaction:
        run = transaction.session.get(AutofillRun, run_id)
        if run is None or run.status is not RunStatus.PENDING:
            return None
        context = GroupContext(transaction, transaction.session.get_one(Group, run.group_id))
        return load_autofill_inputs(context, AutofillOptions.model_validate(run))


def _solve_run(runtime: Runtime, run_id: str, inputs: AutofillInputs) -> None:
    solver = RunSolver(runtime.adapters.model_client)
    solved_months = []
    for solved_month in solve_months(inputs, solver):
        solved_months.append(solved_month)
        month_count = func.greatest(AutofillRun.solved_month_count, len(solved_months))
        if not _update_pending_run(runtime, run_id, solved_month_count=month_count):
            return
    _update_pending_run(
        runtime,
        run_id,
        status=RunStatus.PROPOSED,
        engine=solver.engine,
        proposal=build_proposal(inputs, solved_months).model_dump(mode="json"),
        input_hash=compute_input_hash(inputs),
    )


def _update_pending_run(runtime: Runtime, run_id: str, **values: object) -> bool:
    """Return False, and write nothing, if the run was discarded or is no longer pending."""
    with runtime.begin_transaction() as transaction:
        updated_id = transaction.session.scalar(
            update(AutofillRun)
            .where(AutofillRun.id == run_id, AutofillRun.status == RunStatus.PENDING)
            .values(updated_at=transaction.now, **values)
            .returning(AutofillRun.id)
        )
    return updated_id is not None
