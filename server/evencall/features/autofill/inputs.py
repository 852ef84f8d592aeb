"""Everything that a run reads, loaded in one transaction so that solving needs none."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from datetime import datetime
from hashlib import sha256

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_active_members
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.snapshot import load_snapshot
from evencall.core.tallies.inputs import load_tally_inputs
from evencall.domain.autofill.calls import CallSet
from evencall.domain.autofill.contract import Problem
from evencall.domain.autofill.inputs import FillInputs, list_tally_years
from evencall.domain.covers import release_open_hours
from evencall.domain.dates import DateRange, format_month
from evencall.domain.schedule import ResolvedCall
from evencall.domain.slots import AssignmentUpdates, Slot
from evencall.features.autofill.schemas import AutofillOptions
from evencall.models.history import AssignmentChange, ChangeKind, ChangeSet


@dataclass(frozen=True)
class RunInputs:
    options: AutofillOptions
    now: datetime
    complete_months: Collection[str]
    # The months in which open shifts that have ended are filled.
    past_filled_months: Collection[str]
    # Its schedules have the pins, and lack what Replace all replaces.
    fill: FillInputs
    # Every slot of the run's months as it is stored.
    stored_calls: Mapping[Slot, ResolvedCall]
    replaced_slots: Collection[Slot]
    pins: AssignmentUpdates
    # How each slot got its holder. Loaded only for a run that can overwrite one.
    change_kinds: Mapping[Slot, ChangeKind]


def load_fill_inputs(context: GroupContext, dates: DateRange) -> FillInputs:
    """Return inputs without any open slot."""
    years = list_tally_years(dates, context.group.tally_start_month)
    return FillInputs(
        dates=dates,
        open_slots=(),
        snapshot=load_snapshot(context, DateRange(years[0].start, years[-1].end)),
        tally_inputs=load_tally_inputs(context, years[0].start.year, years[-1].start.year),
        weekday_ranks={member.id: member.weekday_rank for member in list_active_members(context)},
        has_holiday_cap=context.group.has_holiday_cap,
    )


def load_run_inputs(context: GroupContext, options: AutofillOptions) -> RunInputs:
    now, months = context.now, options.list_months()
    fill = load_fill_inputs(context, options.dates)
    calls = fill.snapshot.schedule.list_calls(options.dates)
    complete_months = find_complete_months(context, months)
    past_filled_months = _find_past_filled_months(options, calls)
    draft_calls = {c.slot: c for c in calls if format_month(c.slot.date) not in complete_months}
    pins = {
        pin.slot: pin.member_id
        for pin in options.pins
        if pin.slot in draft_calls
        and is_pinnable(draft_calls[pin.slot], now)
        and (pin.member_id is None or pin.member_id in fill.weekday_ranks)
    }
    replaced_slots = {
        slot
        for slot, call in draft_calls.items()
        if options.replaces_all
        and call.definition.starts_at > now
        and (call.member_id or call.covers)
    }
    fill = fill.apply_updates(dict.fromkeys(replaced_slots), dict.fromkeys(replaced_slots, ()))
    fill = fill.apply_updates(pins, release_open_hours(fill.snapshot.schedule, pins, now))
    open_slots = [
        call.definition
        for call in fill.snapshot.schedule.list_calls(options.dates)
        if call.slot in draft_calls
        and call.slot not in pins
        and call.member_id is None
        and call.is_open_after(call.definition.starts_at)
        and (call.definition.ends_at > now or format_month(call.slot.date) in past_filled_months)
    ]
    return RunInputs(
        options=options,
        now=now,
        complete_months=complete_months,
        past_filled_months=past_filled_months,
        fill=replace(fill, open_slots=open_slots),
        stored_calls={call.slot: call for call in calls},
        replaced_slots=replaced_slots,
        pins=pins,
        change_kinds=_load_change_kinds(context, options.dates) if replaced_slots or pins else {},
    )


def is_pinnable(call: ResolvedCall, now: datetime) -> bool:
    """A run never replaces the holder of a shift that has begun."""
    return call.member_id is None or call.definition.starts_at > now


def compute_input_hash(inputs: RunInputs, calls: CallSet, problem: Problem) -> str:
    """Return a digest of the problem, and of the slots that Apply keeps, writes or overwrites."""
    availabilities = inputs.fill.snapshot.availability_by_member.values()
    wishes = (wish for availability in availabilities for wish in availability.wishes)
    facts = (
        calls.member_ids,
        [(call.definition, call.revision) for call in inputs.stored_calls.values()],
        [definition.slot for definition in inputs.fill.open_slots],
        [call.definition.slot for call in calls.open_calls],
        sorted(inputs.replaced_slots),
        list(inputs.pins),
        sorted(wish.id for wish in wishes if wish.dates.compute_overlap(inputs.fill.dates)),
        sorted(inputs.complete_months),
    )
    return sha256(f"{facts}{problem.model_dump_json()}".encode()).hexdigest()


def _find_past_filled_months(options: AutofillOptions, calls: list[ResolvedCall]) -> set[str]:
    months = set(options.list_months())
    if options.fills_past_days is None:
        return months - {format_month(c.slot.date) for c in calls if c.member_id or c.covers}
    return months if options.fills_past_days else set()


def _load_change_kinds(context: GroupContext, dates: DateRange) -> dict[Slot, ChangeKind]:
    slot_columns = (AssignmentChange.position_id, AssignmentChange.date)
    rows = context.session.execute(
        select(*slot_columns, ChangeSet.kind)
        .join(ChangeSet)
        .where(
            ChangeSet.group_id == context.group.id,
            AssignmentChange.date.between(dates.start, dates.end),
            AssignmentChange.new_member_id.is_distinct_from(AssignmentChange.previous_member_id),
        )
        .order_by(ChangeSet.id)
    )
    return {Slot(position_id, day): kind for position_id, day, kind in rows}
