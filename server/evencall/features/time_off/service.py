"""Creates, edits, decides and deletes time off entries."""

from sqlalchemy import func, select

from evencall.core.contexts import MemberContext
from evencall.features.time_off import approval
from evencall.features.time_off.schemas import (
    CreateTimeOffInput,
    TimeOffDecisionInput,
    TimeOffInput,
)
from evencall.infrastructure.errors import ConflictError, NotFoundError
from evencall.infrastructure.events import EventType
from evencall.models.time_off import ApprovalStatus, TimeOff

MAX_ENTRY_COUNT_PER_MEMBER = 2000


def create_time_off(context: MemberContext, body: CreateTimeOffInput) -> TimeOff:
    member = approval.get_editable_member(context, body.member_id or context.actor.id)
    _enforce_entry_limit(context, member.id)
    entry = TimeOff(
        group_id=context.group.id,
        member_id=member.id,
        status=approval.get_initial_status(context),
        created_at=context.now,
    )
    _copy_input(body, entry)
    context.session.add(entry)
    approval.notify_editors(context, entry)
    context.publish_change(EventType.SCHEDULE_CHANGED)
    return entry


def update_time_off(context: MemberContext, time_off_id: str, body: TimeOffInput) -> TimeOff:
    """An editor's change keeps the status. Anyone else's makes the entry a request again."""
    entry = _get_editable_entry(context, time_off_id)
    _copy_input(body, entry)
    needs_approval = context.session.is_modified(entry) and not approval.is_editor(context)
    if needs_approval and entry.status is not ApprovalStatus.PENDING:
        entry.status = ApprovalStatus.PENDING
        approval.notify_editors(context, entry)
    context.publish_change(EventType.SCHEDULE_CHANGED)
    return entry


def decide_time_off(context: MemberContext, time_off_id: str, body: TimeOffDecisionInput) -> None:
    entry = _get_editable_entry(context, time_off_id)
    if (entry.start_date, entry.end_date) != (body.start_date, body.end_date):
        detail = (
            f"time_off_id={entry.id} has dates={entry.start_date}..{entry.end_date};"
            f" expected {body.start_date}..{body.end_date}"
        )
        raise ConflictError("time_off_changed", detail)
    approval.record_decision(context, entry, body.status)


def delete_time_off(context: MemberContext, time_off_id: str) -> None:
    context.session.delete(_get_editable_entry(context, time_off_id))
    context.publish_change(EventType.SCHEDULE_CHANGED)


def _get_editable_entry(context: MemberContext, time_off_id: str) -> TimeOff:
    entry = context.session.get(TimeOff, time_off_id)
    if entry is None or entry.group_id != context.group.id:
        raise NotFoundError("time_off_not_found", f"group has no time_off_id={time_off_id}")
    approval.get_editable_member(context, entry.member_id)
    return entry


def _enforce_entry_limit(context: MemberContext, member_id: str) -> None:
    query = select(func.count()).where(
        TimeOff.group_id == context.group.id, TimeOff.member_id == member_id
    )
    if context.session.execute(query).scalar_one() >= MAX_ENTRY_COUNT_PER_MEMBER:
        detail = f"member_id={member_id} has reached entry_count={MAX_ENTRY_COUNT_PER_MEMBER}"
        raise ConflictError("time_off_limit_reached", detail, {"limit": MAX_ENTRY_COUNT_PER_MEMBER})


def _copy_input(body: TimeOffInput, entry: TimeOff) -> None:
    entry.start_date = body.start_date
    entry.end_date = body.end_date
    entry.type = body.type
    entry.note = body.note
    entry.position_ids = body.position_ids
    entry.days = list(body.days)
    entry.weeks_of_month = body.weeks_of_month
