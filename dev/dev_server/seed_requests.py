"""Sample requests that await an answer."""

from dateutil.relativedelta import relativedelta

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import list_positions
from evencall.core.schedule.snapshot import load_snapshot
from evencall.core.schedule.writer import write_assignments
from evencall.domain.availability import TimeOffType
from evencall.domain.dates import ONE_DAY, DateRange
from evencall.domain.slots import Slot
from evencall.features.swaps.creation import create_swap
from evencall.features.swaps.schemas import SwapCallInput, SwapInput
from evencall.features.time_off.schemas import CreateTimeOffInput
from evencall.features.time_off.service import create_time_off
from evencall.models.history import ChangeKind


def seed_time_off_request(context: MemberContext) -> None:
    start_date = context.current_shift_date + relativedelta(months=2, day=10)
    body = CreateTimeOffInput(
        start_date=start_date,
        end_date=start_date + 3 * ONE_DAY,
        type=TimeOffType.CME,
        note="Heart rhythm conference",
    )
    create_time_off(context, body)


def seed_swap_offer(context: MemberContext, owner_context: MemberContext) -> None:
    """Offer the actor's next call. Late in a month they have none, and get an open day first."""
    position_id, member_id = list_positions(context)[0].id, context.actor.id
    first_date = context.current_shift_date + 3 * ONE_DAY
    dates = DateRange(first_date, first_date + relativedelta(months=2))
    snapshot = load_snapshot(context, dates)
    slot = next(
        slot
        for slot in (Slot(position_id, day) for day in dates)
        if snapshot.assignments.get(slot, member_id) == member_id
        and not snapshot.list_conflicts(member_id, slot)
    )
    write_assignments(owner_context, {slot: member_id}, ChangeKind.MANUAL)
    call = SwapCallInput(position_id=position_id, start_date=slot.date, end_date=slot.date)
    create_swap(context, SwapInput(call=call))
