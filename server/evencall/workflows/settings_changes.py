"""Changes the dated settings of a group or of one position. Worked shifts keep theirs."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date

from evencall.core.contexts import GroupContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import list_active_members
from evencall.core.schedule.call_changes import record_unseen_changes
from evencall.core.schedule.change_sets import publish_to_other_groups, record_change_set
from evencall.core.schedule.writer import write_assignments
from evencall.core.swaps.closing import close_impossible_swaps
from evencall.domain.dates import format_month
from evencall.domain.notices import NoticeKind
from evencall.domain.settings_effects import EffectKind, find_moved_members
from evencall.domain.slots import Slot
from evencall.infrastructure.errors import ConflictError
from evencall.infrastructure.events import EventType
from evencall.models.history import ChangeKind
from evencall.models.position import Position
from evencall.workflows.settings_plans import SettingsChange, SettingsPlan, plan_settings_change
from evencall.workflows.settings_previews import build_settings_preview


def apply_settings_change(
    context: GroupContext,
    change: SettingsChange,
    effective_date: date | None,
    preview_hash: str | None = None,
) -> None:
    """With `preview_hash`, refuse a change that no longer does what its preview showed."""
    plan = plan_settings_change(context, change, effective_date)
    if plan is None:
        return
    if preview_hash and preview_hash != build_settings_preview(context, plan).compute_hash():
        raise ConflictError("settings_preview_stale", f"preview_hash={preview_hash} is outdated")
    remove_calls(
        context,
        plan.effects.get(EffectKind.CALL_REMOVED, []),
        ChangeKind.SETTINGS,
        setting_names=sorted(plan.change.values),
        effective_date=plan.effective_date if plan.effective_date > date.min else None,
        position_id=change.position.id if change.position else None,
    )
    if change.position:
        change.position.patterns = plan.after.calendar.positions[change.position.id].patterns
    else:
        context.group.calendar_settings = plan.after.calendar.group.settings
    context.group.revision += 1
    _notify_moved_members(context, plan)
    record_unseen_changes(context, plan.before, plan.after)
    close_impossible_swaps(context)
    context.publish_change(EventType.GROUP_CHANGED)
    publish_to_other_groups(context, [member.id for member in list_active_members(context)])


def set_position_start_date(context: GroupContext, position: Position, start_date: date) -> None:
    position.start_date = start_date
    context.group.revision += 1
    record_change_set(
        context,
        ChangeKind.SETTINGS,
        setting_names=["start_date"],
        effective_date=start_date,
        position_id=position.id,
    )


def remove_calls(
    context: GroupContext, slots: Collection[Slot], kind: ChangeKind, **details: object
) -> None:
    """Clear the holders and covers of `slots`. History records the action even if there is none."""
    updates, covers = dict.fromkeys(slots), dict.fromkeys(slots, ())
    if not write_assignments(context, updates, kind, covers, **details):
        record_change_set(context, kind, **details)


def _notify_moved_members(context: GroupContext, plan: SettingsPlan) -> None:
    """Each member gets one notice, which names the first month in which their hours move."""
    member_ids_by_month = defaultdict(list)
    for member_id, slot in find_moved_members(plan.before, plan.after).items():
        if member_id != context.actor_member_id:
            member_ids_by_month[format_month(slot.date)].append(member_id)
    for month, member_ids in member_ids_by_month.items():
        queue_notice(context, NoticeKind.SETTINGS_CHANGED, member_ids, month)
