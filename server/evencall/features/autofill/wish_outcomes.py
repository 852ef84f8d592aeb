"""Keeps auto-fill's reasons after Apply. Whether a wish is granted is read from the schedule."""

from datetime import date, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.schedule.snapshot import load_snapshot
from evencall.domain.dates import DateRange
from evencall.domain.permissions import Permission
from evencall.domain.wishes import RefusalReason, Wish, generate_wishes
from evencall.features.autofill.proposal_schemas import AutofillProposal
from evencall.features.autofill.wish_schemas import WishOutcome, WishOutcomesResponse
from evencall.infrastructure.errors import NotFoundError
from evencall.models.time_off import TimeOff
from evencall.models.wish_refusal import WishRefusal

LISTED_PAST, LISTED_FUTURE = timedelta(days=31), timedelta(days=731)


def build_wish_outcome(
    wish: Wish, unmet_dates: list[date], reason: RefusalReason | None
) -> WishOutcome:
    return WishOutcome(
        time_off_id=wish.period.id,
        member_id=wish.member_id,
        type=wish.period.type,
        start_date=wish.dates.start,
        end_date=wish.dates.end,
        unmet_dates=unmet_dates,
        reason=reason,
    )


def store_wish_refusals(context: GroupContext, proposal: AutofillProposal) -> None:
    """Replace the reasons of the dates that the proposal decides. Other dates keep theirs."""
    decided_dates = {slot.date for slot in proposal.collect_updates()}
    time_off_ids = select(TimeOff.id).where(TimeOff.group_id == context.group.id)
    context.session.execute(
        delete(WishRefusal).where(
            WishRefusal.time_off_id.in_(time_off_ids), WishRefusal.date.in_(decided_dates)
        )
    )
    rows = [
        {"time_off_id": wish.time_off_id, "date": wish.unmet_dates[0], "reason": wish.reason}
        for wish in proposal.wishes
        if wish.unmet_dates
    ]
    if rows:
        context.session.connection().execute(insert(WishRefusal).on_conflict_do_nothing(), rows)


def list_wish_outcomes(context: MemberContext, member_id: str) -> WishOutcomesResponse:
    """Return the member's recent and coming wishes whose dates have all been scheduled."""
    if member_id != context.actor.id:
        context.require_permission(Permission.EDIT_SCHEDULE)
    today = context.current_shift_date
    dates = DateRange(today - LISTED_PAST, today + LISTED_FUTURE)
    snapshot = load_snapshot(context, dates, includes_limits=False)
    if member_id not in snapshot.availability_by_member:
        raise NotFoundError("member_not_found", f"group has no member_id={member_id}")
    refusals = context.session.scalars(
        select(WishRefusal).join(TimeOff).where(TimeOff.member_id == member_id)
    )
    reasons = {(refusal.time_off_id, refusal.date): refusal.reason for refusal in refusals}
    outcomes = []
    for wish in generate_wishes(snapshot, member_id, dates):
        unmet_dates = wish.list_unmet_dates(snapshot.schedule)
        reason = next(
            filter(None, (reasons.get((wish.period.id, day)) for day in unmet_dates)), None
        )
        if reason or wish.is_scheduled(snapshot.schedule):
            outcomes.append(build_wish_outcome(wish, unmet_dates, reason))
    return WishOutcomesResponse(wishes=sorted(outcomes, key=lambda outcome: outcome.start_date))
