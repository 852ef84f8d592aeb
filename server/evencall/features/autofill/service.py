from sqlalchemy import update

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.roster.members import list_active_members
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.reader import load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.domain.autofill.calls import CallSet
from evencall.domain.autofill.problems import build_problem
from evencall.domain.dates import format_month
from evencall.features.autofill.inputs import compute_input_hash, is_pinnable, load_run_inputs
from evencall.features.autofill.proposal_schemas import AutofillProposal
from evencall.features.autofill.schemas import AutofillOptions, Pin
from evencall.features.autofill.wish_outcomes import store_wish_refusals
from evencall.infrastructure.errors import ConflictError, ForbiddenError, NotFoundError
from evencall.infrastructure.job_names import JobName
from evencall.models.autofill_run import AutofillRun, RunErrorCode, RunStatus
from evencall.models.history import ChangeKind


def create_run(context: MemberContext, options: AutofillOptions) -> AutofillRun:
    """The new run replaces the member's pending one, whose job then stops."""
    months = options.list_months()
    complete_months = find_complete_months(context, months)
    if complete_months == set(months):
        detail = f"months={months} all have status=complete; expected at least one draft"
        raise ForbiddenError("month_locked", detail)
    if options.pins:
        _check_pins(context, options.pins, complete_months)
    context.session.execute(
        update(AutofillRun)
        .filter_by(group_id=context.group.id, member_id=context.actor.id, status=RunStatus.PENDING)
        .values(status=RunStatus.FAILED, error=RunErrorCode.REPLACED)
    )
    run = AutofillRun(
        group_id=context.group.id,
        member_id=context.actor.id,
        status=RunStatus.PENDING,
        created_at=context.now,
        updated_at=context.now,
        **options.model_dump(mode="json", by_alias=False),
    )
    context.session.add(run)
    context.session.flush()
    context.transaction.enqueue_job(JobName.RUN_AUTOFILL, run.id)
    return run


def _check_pins(context: GroupContext, pins: list[Pin], complete_months: set[str]) -> None:
    schedule = load_schedule(context, {pin.date for pin in pins})
    member_ids = {None, *(member.id for member in list_active_members(context))}
    for pin in pins:
        if pin.position_id not in schedule.calendar.positions:
            raise NotFoundError("position_not_found", f"group has no position_id={pin.position_id}")
        if pin.member_id not in member_ids:
            raise NotFoundError("member_not_found", f"group has no member_id={pin.member_id}")
        if format_month(pin.date) in complete_months:
            raise ForbiddenError("month_locked", f"date={pin.date} is in a complete month")
        call = schedule.find_call(pin.slot)
        if call is None or not is_pinnable(call, context.now):
            detail = f"date={pin.date} has no slot, or an assigned shift that has begun"
            raise ConflictError("pin_not_allowed", detail)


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
    inputs = load_run_inputs(context, AutofillOptions.model_validate(run))
    calls = CallSet(inputs.fill)
    if compute_input_hash(inputs, calls, build_problem(calls)) != run.input_hash:
        raise ConflictError("proposal_stale", f"the inputs of run_id={run_id} have changed")
    proposal = AutofillProposal.model_validate(run.proposal)
    covers = dict.fromkeys(sorted(inputs.replaced_slots), ())
    change_set = write_assignments(context, proposal.collect_updates(), ChangeKind.AUTOFILL, covers)
    store_wish_refusals(context, proposal)
    run.status = RunStatus.APPLIED
    run.change_set_id = change_set.id if change_set else None
    return run


def discard_run(context: GroupContext, run_id: str) -> None:
    """Delete the run. A job that is solving it stops at its next progress report."""
    context.session.delete(get_run(context, run_id))
