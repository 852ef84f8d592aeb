"""Merges two entries of one person. The kept entry receives everything that the other had."""

from dataclasses import replace
from datetime import date

from sqlalchemy import delete, select

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.positions import list_current_eligibilities
from evencall.core.outbox import queue_notice
from evencall.core.roster.call_shares import store_call_shares
from evencall.core.roster.invite_revocation import revoke_invites_for_member
from evencall.core.roster.members import load_call_shares
from evencall.core.roster.references import move_references
from evencall.core.schedule.change_sets import publish_to_other_groups
from evencall.core.schedule.reader import load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.core.swaps.closing import close_swaps_for_member
from evencall.domain.call_shares import DatedShare, get_share_percent
from evencall.domain.notices import NoticeKind
from evencall.domain.segments import build_cover
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.invite import IS_UNANSWERED, Invite
from evencall.models.member import CallShare, Member
from evencall.models.prior_holiday import PriorHoliday
from evencall.workflows.account_erasure import erase_personal_data
from evencall.workflows.merge_plans import ALL_DATES, MergePlan


def apply_merge(context: MemberContext, plan: MergePlan) -> None:
    kept, merged = plan.kept, plan.merged
    if plan.erases_personal_data:
        erase_personal_data(context, merged)
    kept.display_name = plan.display_name
    kept.phone_number = kept.phone_number or merged.phone_number
    kept.weekday_rank = kept.weekday_rank or merged.weekday_rank
    close_swaps_for_member(context, merged.id)
    _store_open_hours(context, merged)
    _merge_invites(context, kept, merged)
    _merge_call_shares(context, kept, merged)
    _merge_eligibilities(context, kept, merged)
    _merge_prior_holidays(context, kept, merged)
    move_references(context, merged.id, kept.id)
    context.session.delete(merged)
    queue_notice(context, NoticeKind.MEMBER_MERGED, {kept.id} - {context.actor.id})
    context.publish_change(EventType.GROUP_CHANGED)
    publish_to_other_groups(context, [kept.id])


def _store_open_hours(context: GroupContext, merged: Member) -> None:
    """Hours after a removal read as open only while the removed row exists, so write them out."""
    schedule = load_schedule(context, ALL_DATES, [merged.id])
    merged_schedule = replace(
        schedule,
        removal_times={key: at for key, at in schedule.removal_times.items() if key != merged.id},
    )
    covers = {
        slot: tuple(
            build_cover(call.definition, segment.member_id, segment.starts_at, segment.ends_at)
            for segment in call.segments
            if segment.member_id
        )
        for slot, merged_call in merged_schedule.staffed_calls.items()
        if (call := schedule.find_call(slot)) and call.segments != merged_call.segments
    }
    if covers:
        write_assignments(context, dict.fromkeys(covers), ChangeKind.REMOVAL, covers)


def _merge_invites(context: GroupContext, kept: Member, merged: Member) -> None:
    """An invite moves with the other rows, unless the kept entry has an account or an invite."""
    kept_invites = select(Invite.id).where(Invite.member_id == kept.id, IS_UNANSWERED)
    if kept.user_id or context.session.scalar(kept_invites):
        revoke_invites_for_member(context, merged)


def _merge_call_shares(context: GroupContext, kept: Member, merged: Member) -> None:
    """The kept entry's shares apply. For a returner, the earlier ones apply until the return."""
    shares = load_call_shares(context)
    if merged.removed_at and merged.removed_at <= kept.joined_at:
        return_date = context.group.calendar.compute_shift_date(kept.joined_at)
        combined = [
            *(share for share in shares[merged.id] if share.start_date < return_date),
            DatedShare(return_date, get_share_percent(shares[kept.id], return_date)),
            *(share for share in shares[kept.id] if share.start_date > return_date),
        ]
        store_call_shares(context, kept.id, combined)
    context.session.execute(delete(CallShare).where(CallShare.member_id == merged.id))


def _merge_eligibilities(context: GroupContext, kept: Member, merged: Member) -> None:
    """Two current periods for one position become one, from the earlier start."""
    periods = list_current_eligibilities(context)
    kept_periods = {row.position_id: row for row in periods if row.member_id == kept.id}
    for period in periods:
        if period.member_id == merged.id and (kept_period := kept_periods.get(period.position_id)):
            start_dates = (kept_period.accrual_start_date, period.accrual_start_date)
            kept_period.accrual_start_date = min(start_dates, key=lambda day: day or date.min)
            context.session.delete(period)


def _merge_prior_holidays(context: GroupContext, kept: Member, merged: Member) -> None:
    """The later year of each holiday stays."""
    query = select(PriorHoliday).where(PriorHoliday.member_id.in_([kept.id, merged.id]))
    rows = context.session.scalars(query).all()
    for row in rows:
        row.year = max(other.year for other in rows if other.holiday_key == row.holiday_key)
