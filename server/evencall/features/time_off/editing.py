"""Sets the fields and the status of one entry."""

from collections.abc import Mapping

from evencall.core.contexts import MemberContext
from evencall.core.roster.availability_access import is_editor
from evencall.domain.availability import WISH_TYPES, TimeOffType
from evencall.features.time_off.schemas import TimeOffFields
from evencall.models.time_off import ApprovalStatus, TimeOff

# These constrain each other, so a change to one sets all of them in every copy.
PERIOD_FIELDS = ("type", "start_date", "end_date", "days", "weeks_of_month")
FIELDS = (*PERIOD_FIELDS, "position_ids", "note")

Changes = Mapping[str, object]


def build_entry(
    context: MemberContext, member_id: str, source: TimeOffFields | TimeOff, link_id: str
) -> TimeOff:
    return TimeOff(
        group_id=context.group.id,
        member_id=member_id,
        link_id=link_id,
        status=_get_initial_status(context, source.type),
        created_at=context.now,
        **{name: getattr(source, name) for name in FIELDS},
    )


def build_copy(context: MemberContext, source: TimeOff) -> TimeOff:
    """Return the actor's copy of `source`, whose positions belong to another group."""
    entry = build_entry(context, context.actor.id, source, source.link_id)
    entry.position_ids = []
    return entry


def collect_changes(entry: TimeOff, body: TimeOffFields) -> Changes:
    # A null note equals an empty one.
    names = {
        name for name in FIELDS if (getattr(body, name) or None) != (getattr(entry, name) or None)
    }
    if not names.isdisjoint(PERIOD_FIELDS):
        names.update(PERIOD_FIELDS)
    return {name: getattr(body, name) for name in names}


def omit_local_changes(changes: Changes) -> Changes:
    return {name: value for name, value in changes.items() if name != "position_ids"}


def apply_changes(context: MemberContext, entry: TimeOff, changes: Changes) -> None:
    """An editor's change keeps the status. Anyone else's makes the entry a request again."""
    if all(getattr(entry, name) == value for name, value in changes.items()):
        return
    previous_period = entry.period
    for name, value in changes.items():
        setattr(entry, name, value)
    if entry.period.is_absence:
        entry.position_ids = []
    if not previous_period.includes_period(entry.period):
        entry.extended_at = context.now
    if entry.period.is_wish or not is_editor(context):
        entry.status = _get_initial_status(context, entry.type)


def _get_initial_status(context: MemberContext, time_off_type: TimeOffType) -> ApprovalStatus:
    needs_approval = time_off_type not in WISH_TYPES and not is_editor(context)
    return ApprovalStatus.PENDING if needs_approval else ApprovalStatus.APPROVED
