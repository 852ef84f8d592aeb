"""Everything that a run reads, loaded in one transaction so that solving needs none."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.core.group.positions import list_positions
from evencall.core.roster.members import list_active_members
from evencall.core.schedule.months import find_complete_months
from evencall.core.schedule.snapshot import load_snapshot
from evencall.core.tallies.inputs import load_tally_inputs
from evencall.domain.autofill.call_rules import CallRules, WeekendBlock
from evencall.domain.dates import DateRange, format_month, get_month_range
from evencall.domain.holidays import HolidayOccurrence
from evencall.domain.slots import Assignments, Slot
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.domain.tallies import TallyInputs
from evencall.features.autofill.schemas import AutofillOptions
from evencall.models.position import Position
from evencall.models.time_off import ApprovalStatus, WeekdayExclusion


@dataclass(frozen=True)
class AutofillInputs:
    options: AutofillOptions
    # The months of `options` that are not complete.
    draft_months: list[str]
    current_shift_date: date
    has_holiday_cap: bool
    positions: Sequence[Position]
    # Has an entry for every member who is not removed, in the group's member order.
    weekday_rank_by_member: Mapping[str, list[int] | None]
    pending_exclusions: Sequence[WeekdayExclusion]
    snapshot: ScheduleSnapshot
    tally_inputs: TallyInputs
    # The stored assignments that the run replaces. snapshot and tally_inputs omit them.
    replaced_assignments: Assignments = field(default_factory=dict)

    def apply_updates(self, updates: Mapping[Slot, str | None]) -> "AutofillInputs":
        """Return the inputs as they would be after `updates`."""
        schedule = self.tally_inputs.schedule.apply_updates(dict(updates))
        return replace(
            self,
            snapshot=self.snapshot.apply_updates(dict(updates)),
            tally_inputs=replace(self.tally_inputs, schedule=schedule),
        )

    @property
    def rules(self) -> CallRules:
        blocks = self.positions[0].patterns.latest.blocks
        block_by_length = {2: WeekendBlock.SATURDAY_TO_SUNDAY, 3: WeekendBlock.FRIDAY_TO_SUNDAY}
        weekend_block = block_by_length.get(len(blocks[0].days) if blocks else 0, WeekendBlock.OFF)
        rules = self.snapshot.rules
        return CallRules(rules.max_consecutive, weekend_block, rules.min_days_between_calls)

    def list_holidays(self, dates: DateRange) -> list[HolidayOccurrence]:
        return [holiday for holiday in self.tally_inputs.holidays if holiday.date in dates]

    def list_active_positions(self, dates: DateRange) -> list[Position]:
        return [position for position in self.positions if any(map(position.is_active_on, dates))]

    def is_fillable(self, position: Position, day: date) -> bool:
        """Return whether `position` may get a new assignment on `day` of a draft month."""
        is_past = day < self.current_shift_date
        has_slot = bool(self.snapshot.schedule.calendar.find_slot(Slot(position.id, day)))
        return has_slot and (self.options.fills_past_days or not is_past)


def load_autofill_inputs(context: GroupContext, options: AutofillOptions) -> AutofillInputs:
    months = options.list_months()
    dates = DateRange(get_month_range(months[0]).start, get_month_range(months[-1]).end)
    complete_months = find_complete_months(context, months)
    members = list_active_members(context)
    inputs = AutofillInputs(
        options=options,
        draft_months=[month for month in months if month not in complete_months],
        current_shift_date=context.current_shift_date,
        has_holiday_cap=context.group.has_holiday_cap,
        positions=list_positions(context),
        weekday_rank_by_member={member.id: member.weekday_rank for member in members},
        pending_exclusions=_list_pending_exclusions(context),
        snapshot=load_snapshot(context, dates),
        tally_inputs=load_tally_inputs(context, dates.start.year, dates.end.year),
    )
    return _open_replaceable_slots(inputs) if options.replaces_all else inputs


def _list_pending_exclusions(context: GroupContext) -> Sequence[WeekdayExclusion]:
    return context.session.scalars(
        select(WeekdayExclusion)
        .filter_by(group_id=context.group.id, status=ApprovalStatus.PENDING)
        .order_by(WeekdayExclusion.member_id, WeekdayExclusion.weekday)
    ).all()


def _open_replaceable_slots(inputs: AutofillInputs) -> AutofillInputs:
    positions_by_id = {position.id: position for position in inputs.positions}
    replaced = {
        slot: member_id
        for slot, member_id in inputs.snapshot.assignments.items()
        if slot.date > inputs.current_shift_date
        and format_month(slot.date) in inputs.draft_months
        and positions_by_id[slot.position_id].is_active_on(slot.date)
    }
    return replace(inputs.apply_updates(dict.fromkeys(replaced)), replaced_assignments=replaced)
