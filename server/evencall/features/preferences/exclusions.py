"""The weekdays on which a member never takes call."""

from collections.abc import Sequence

from sqlalchemy import select

from evencall.core.contexts import MemberContext
from evencall.features.time_off import approval
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.events import EventType
from evencall.models.member import Member
from evencall.models.time_off import ApprovalStatus, WeekdayExclusion


def list_exclusions(context: MemberContext, member: Member) -> Sequence[WeekdayExclusion]:
    return context.session.scalars(
        select(WeekdayExclusion)
        .where(WeekdayExclusion.member_id == member.id)
        .order_by(WeekdayExclusion.weekday)
    ).all()


def replace_exclusions(context: MemberContext, member: Member, weekdays: set[int]) -> None:
    """A weekday that is pending or approved keeps its status; a declined one is entered anew."""
    kept_weekdays = set()
    for exclusion in list_exclusions(context, member):
        if exclusion.weekday in weekdays and exclusion.status is not ApprovalStatus.DECLINED:
            kept_weekdays.add(exclusion.weekday)
        else:
            context.session.delete(exclusion)
    # A flush runs inserts before deletes, which would violate the unique (member_id, weekday).
    context.session.flush()
    new_exclusions = [
        WeekdayExclusion(
            group_id=context.group.id,
            member_id=member.id,
            weekday=weekday,
            start_date=context.current_shift_date,
            status=approval.get_initial_status(context),
        )
        for weekday in weekdays - kept_weekdays
    ]
    context.session.add_all(new_exclusions)
    if new_exclusions:
        approval.notify_editors(context, new_exclusions[0])
    context.publish_change(EventType.SCHEDULE_CHANGED)


def decide_exclusion(context: MemberContext, exclusion_id: str, status: ApprovalStatus) -> None:
    exclusion = context.session.scalar(
        select(WeekdayExclusion).where(
            WeekdayExclusion.id == exclusion_id,
            approval.build_active_member_filter(context, WeekdayExclusion),
        )
    )
    if exclusion is None:
        detail = f"group has no exclusion_id={exclusion_id}"
        raise NotFoundError("weekday_exclusion_not_found", detail)
    approval.record_decision(context, exclusion, status)
