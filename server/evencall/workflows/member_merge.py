"""Merges two entries of one person. The kept entry receives everything that the other had."""

from dataclasses import replace
from datetime import date

from sqlalchemy import delete, select, update

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.positions import list_current_eligibilities
from evencall.core.outbox import queue_notice
from evencall.core.roster.call_shares import store_call_shares
from evencall.core.roster.invite_revocation import revoke_invites_for_member
from evencall.core.roster.members import load_call_shares
from evencall.core.roster.references import move_references
from evencall.core.roster.suspended_time_off import discard_suspended_time_off, restore_time_off
from evencall.core.schedule.call_changes import record_unseen_changes
from evencall.core.schedule.change_sets import publish_to_other_groups
from evencall.core.schedule.reader import compute_unfinished_dates, load_schedule
from evencall.core.schedule.writer import write_assignments
from evencall.core.swaps.closing import close_swaps_for_member
from evencall.domain.call_shares import DatedShare, apply_leaves, get_share_percent, split_leaves
from evencall.domain.covers import convert_to_covers
from evencall.domain.notices import NoticeKind
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.invite import IS_UNANSWERED, Invite
from evencall.models.member import CallShare, Member
from evencall.models.prior_holiday import PriorHoliday
from evencall.models.schedule_import import ImportedMember
from evencall.models.time_off import TimeOff
from evencall.workflows.account_erasure import erase_personal_data
from evencall.workflows.merge_plans import ALL_DATES, MergePlan
from evencall.workflows.merge_restoration import restore_calls


def apply_merge(context: MemberContext, plan: MergePlan) -> None:
    kept, merged = plan.kept, plan.merged
    if plan.erases_personal_data:
        erase_personal_data(context, merged)
    if plan.holds_personal_data:
        kept.merged_user_id = merged.data_owner_user_id
        _mark_account_notes(context, merged)
    kept.display_name = plan.display_name
    context.group.revision += 1
    if not kept.phone_number:
        kept.phone_number = merged.phone_number
        kept.has_merged_phone_number = plan.holds_personal_data and merged.has_account_phone_number
    if not kept.weekday_rank:
        kept.weekday_rank = merged.weekday_rank
        kept.has_merged_weekday_rank = plan.holds_personal_data and merged.has_account_weekday_rank
    close_swaps_for_member(context, merged.id)
    _store_open_hours(context, plan)
    restore_time_off(plan.restored_time_off)
    discard_suspended_time_off(context, merged.id)
    _merge_invites(context, kept, merged)
    _merge_call_shares(context, kept, merged)
    _merge_eligibilities(context, kept, merged)
    _merge_prior_holidays(context, kept, merged)
    _delete_import_marks(context, kept, merged)
    dates = compute_unfinished_dates(context.now)
    before = load_schedule(context, dates, [merged.id])
    merged_id = merged.id
    move_references(context, merged_id, kept.id)
    context.session.delete(merged)
    record_unseen_changes(context, before, load_schedule(context, dates, [kept.id]))
    restore_calls(context, plan.restored, merged_id, kept.id)
    _remove_own_covers(context, kept)
    queue_notice(context, NoticeKind.MEMBER_MERGED, {kept.id} - {context.actor.id})
    context.publish_change(EventType.GROUP_CHANGED)
    publish_to_other_groups(context, [kept.id])


def _mark_account_notes(context: GroupContext, merged: Member) -> None:
    """An erasure of the account's notes must spare those of the kept entry."""
    if merged.account_user_id:
        entries = update(TimeOff).filter_by(group_id=context.group.id, member_id=merged.id)
        context.session.execute(entries.values(has_merged_note=True))


def _store_open_hours(context: GroupContext, plan: MergePlan) -> None:
    """Hours after a removal read as open only while the removed row exists, so write them out."""
    merged = plan.merged
    schedule = load_schedule(context, ALL_DATES, [merged.id])
    merged_schedule = replace(
        schedule,
        removal_times={key: at for key, at in schedule.removal_times.items() if key != merged.id},
    )
    covers = {
        slot: convert_to_covers(call.definition, call.segments)
        for slot, merged_call in merged_schedule.staffed_calls.items()
        if slot not in plan.restored.stored_calls
        and (call := schedule.find_call(slot))
        and call.segments != merged_call.segments
    }
    if covers:
        write_assignments(context, dict.fromkeys(covers), ChangeKind.REMOVAL, covers)


def _remove_own_covers(context: GroupContext, kept: Member) -> None:
    """One entry may have covered the other's call. The writer makes those hours the holder's."""
    covers = {
        slot: call.covers
        for slot, call in load_schedule(context, ALL_DATES, [kept.id]).staffed_calls.items()
        if any(cover.member_id == call.member_id for cover in call.covers)
    }
    if covers:
        write_assignments(context, {}, ChangeKind.COVER, covers)


def _delete_import_marks(context: GroupContext, kept: Member, merged: Member) -> None:
    """Undoing an import that added one of the entries must not delete the combined member."""
    is_marked = ImportedMember.member_id.in_([kept.id, merged.id])
    context.session.execute(delete(ImportedMember).where(is_marked))


def _merge_invites(context: GroupContext, kept: Member, merged: Member) -> None:
    """An invite moves with the other rows, unless the kept entry has an account or an invite."""
    kept_invites = select(Invite.id).where(Invite.member_id == kept.id, IS_UNANSWERED)
    if kept.user_id or context.session.scalar(kept_invites):
        revoke_invites_for_member(context, merged)


def _merge_call_shares(context: GroupContext, kept: Member, merged: Member) -> None:
    """An older merged entry's shares apply until the kept one joined. The leaves of both stay."""
    shares = load_call_shares(context)
    combined = list(shares[kept.id])
    if merged.joined_at < kept.joined_at:
        join_date = context.group.calendar.compute_shift_date(kept.joined_at)
        combined = [
            *(share for share in shares[merged.id] if share.start_date < join_date),
            DatedShare(join_date, get_share_percent(combined, join_date)),
            *(share for share in combined if share.start_date > join_date),
        ]
    _, leaves = split_leaves(shares[merged.id])
    store_call_shares(context, kept.id, apply_leaves(combined, [*leaves, *merged.suspended_leaves]))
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
