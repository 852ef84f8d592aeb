from evencall.core.contexts import GroupContext
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.writer import write_assignments
from evencall.features.autofill.inputs import load_autofill_inputs
from evencall.features.autofill.proposal_schemas import AutofillProposal
from evencall.features.autofill.schemas import AutofillOptions
from evencall.features.autofill.solve_requests import compute_input_hash
from evencall.infrastructure.errors import ConflictError, ForbiddenError, NotFoundError
from evencall.infrastructure.job_names import JobName
from evencall.models.autofill_run import AutofillRun, RunStatus
from evencall.models.history import ChangeKind


def create_run(context: GroupContext, options: AutofillOptions) -> AutofillRun:
    months = options.list_months()
    if find_complete_months(context, months) == set(months):
        detail = f"months={months} all have status=complete; expected at least one draft"
        raise ForbiddenError("month_locked", detail)
    run = AutofillRun(
        group_id=context.group.id,
        status=RunStatus.PENDING,
        updated_at=context.now,
        **options.model_dump(by_alias=False),
    )
    context.session.add(run)
    context.session.flush()
    context.transaction.enqueue_job(JobName.RUN_AUTOFILL, run.id)
    return run


def get_run(context: GroupContext, run_id: str, *, locks_row: bool = False) -> AutofillRun:
    run = context.session.get(AutofillRun, run_id, with_for_update=locks_row)
    if run is None or run.group_id != context.group.id:
        raise NotFoundError("run_not_found", f"group has no run_id={run_id}")
    return run


def apply_run(context: GroupContext, run_id: str) -> AutofillRun:
    """Write the proposal. A repeated call writes nothing, so a client can retry a lost response."""
    # process_stale_runs deletes expired runs without the group's lock.
    run = get_run(context, run_id, locks_row=True)
    if run.status is RunStatus.APPLIED:
        return run
    if run.status is not RunStatus.PROPOSED:
        detail = f"run_id={run_id} has status={run.status}; expected proposed"
        raise ConflictError("run_not_proposed", detail)
    inputs = load_autofill_inputs(context, AutofillOptions.model_validate(run))
    # The hash covers draft months only, so a month that was completed since also changes it.
    if compute_input_hash(inputs) != run.input_hash:
        raise ConflictError("proposal_stale", f"the inputs of run_id={run_id} have changed")
    updates = AutofillProposal.model_validate(run.proposal).collect_updates()
    change_set = write_assignments(context, updates, ChangeKind.AUTOFILL)
    run.status = RunStatus.APPLIED
    run.change_set_id = change_set.id if change_set else None
    return run


def discard_run(context: GroupContext, run_id: str) -> None:
    """Delete the run. A job that is solving it stops after its current month."""
    context.session.delete(get_run(context, run_id))
