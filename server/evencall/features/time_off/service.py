"""Creates, edits and deletes time off entries.

A member's own action applies to the entry's copies in all of their groups. An editor's action on
someone else's entry applies to the editor's group only. A deleted group's copies are written too,
so that they are current if the group is restored.
"""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from uuid import uuid4

from evencall.core.contexts import MemberContext
from evencall.core.group.positions import list_positions
from evencall.core.roster.availability_access import get_editable_member
from evencall.core.roster.suspended_time_off import discard_suspended_copies
from evencall.core.roster.time_off_limit import enforce_time_off_limit
from evencall.core.stale_forms import require_unchanged
from evencall.domain.availability import ABSENCE_TYPES
from evencall.domain.notices import NoticeKind
from evencall.features.time_off import copies, editing
from evencall.features.time_off.notices import notify_editors, notify_members
from evencall.features.time_off.queries import get_editable_entry
from evencall.features.time_off.responses import build_time_off_responses
from evencall.features.time_off.schemas import CreateTimeOffInput, TimeOffFields, TimeOffInput
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.events import EventType
from evencall.models.time_off import TimeOff

# By group id.
Contexts = Mapping[str, MemberContext]


def create_time_off(context: MemberContext, body: CreateTimeOffInput) -> TimeOff:
    member = get_editable_member(context, body.member_id or context.actor.id)
    contexts = _load_writable_contexts(context, member.id)
    _validate_ids(context, contexts, body)
    default_ids = list(contexts) if body.type in ABSENCE_TYPES else []
    group_ids = {context.group.id, *(default_ids if body.group_ids is None else body.group_ids)}
    if body.type in ABSENCE_TYPES and group_ids >= _collect_visible_ids(contexts):
        group_ids = set(contexts)
    entry = editing.build_entry(context, member.id, body, str(uuid4()))
    new_copies = [editing.build_copy(contexts[key], entry) for key in group_ids - {entry.group_id}]
    _add_entries(context, [entry, *new_copies])
    notify_editors(contexts.values(), [entry, *new_copies])
    notify_members(context, NoticeKind.TIME_OFF_CHANGED, [entry])
    _publish_changes(contexts, group_ids)
    return entry


def update_time_off(context: MemberContext, time_off_id: str, body: TimeOffInput) -> TimeOff:
    """Only the changed fields reach the other copies, whose editors may have changed the rest."""
    entry = get_editable_entry(context, time_off_id)
    contexts = _load_writable_contexts(context, entry.member_id)
    require_unchanged(body, build_time_off_responses(context, [entry])[0])
    _validate_ids(context, contexts, body)
    entries = _list_writable_copies(contexts, entry)
    previous_ids = {item.group_id for item in entries}
    group_ids = previous_ids if body.group_ids is None else {entry.group_id, *body.group_ids}
    # The form lists no deleted group, so its absence from body.group_ids removes no copy.
    group_ids = group_ids | (previous_ids - _collect_visible_ids(contexts))

    changes = editing.collect_changes(entry, body)
    if changes:
        notify_members(context, NoticeKind.TIME_OFF_CHANGED, [entry])
    if not changes.keys().isdisjoint(editing.PERIOD_FIELDS):
        discard_suspended_copies(context, entry)
    requests = []
    for item in entries:
        if item.group_id not in group_ids:
            context.session.delete(item)
            continue
        previous_status = item.status
        item_changes = changes if item is entry else editing.omit_local_changes(changes)
        editing.apply_changes(contexts[item.group_id], item, item_changes)
        if item.status is not previous_status:
            requests.append(item)
    new_copies = [editing.build_copy(contexts[key], entry) for key in group_ids - previous_ids]
    _add_entries(context, new_copies)
    notify_editors(contexts.values(), [*requests, *new_copies])
    _publish_changes(contexts, group_ids | previous_ids)
    return entry


def delete_time_off(context: MemberContext, time_off_id: str) -> None:
    entry = get_editable_entry(context, time_off_id)
    contexts = _load_writable_contexts(context, entry.member_id)
    entries = _list_writable_copies(contexts, entry)
    notify_members(context, NoticeKind.TIME_OFF_CHANGED, [entry])
    discard_suspended_copies(context, entry)
    for item in entries:
        context.session.delete(item)
    _publish_changes(contexts, {item.group_id for item in entries})


def copy_absences(context: MemberContext, time_off_ids: Collection[str]) -> int:
    """Copy the actor's absences from other groups into this one; return how many were copied.

    An id that is no longer copyable, because it was deleted or copied meanwhile, is skipped.
    """
    sources = copies.list_copyable_absences(context)
    entries = [editing.build_copy(context, item) for item in sources if item.id in time_off_ids]
    _add_entries(context, entries)
    notify_editors([context], entries)
    context.publish_change(EventType.SCHEDULE_CHANGED)
    return len(entries)


def _load_writable_contexts(context: MemberContext, member_id: str) -> Contexts:
    is_own = member_id == context.actor.id
    return copies.load_actor_contexts(context) if is_own else {context.group.id: context}


def _collect_visible_ids(contexts: Contexts) -> set[str]:
    """Return the ids of the groups that are not deleted."""
    return {group_id for group_id, item in contexts.items() if item.actor.user_id}


def _list_writable_copies(contexts: Contexts, entry: TimeOff) -> Sequence[TimeOff]:
    context = contexts[entry.group_id]
    if entry.member_id != context.actor.id:
        return [entry]
    return copies.list_linked_entries(context, entry, [item.actor.id for item in contexts.values()])


def _validate_ids(context: MemberContext, contexts: Contexts, body: TimeOffFields) -> None:
    if unknown_ids := set(body.group_ids or ()) - _collect_visible_ids(contexts):
        detail = f"groupIds has group_id={min(unknown_ids)}, in which the caller cannot write it"
        raise NotFoundError("time_off_group_not_found", detail)
    if unknown_ids := set(body.position_ids) - {item.id for item in list_positions(context)}:
        raise NotFoundError("position_not_found", f"group has no position_id={min(unknown_ids)}")


def _add_entries(context: MemberContext, entries: Sequence[TimeOff]) -> None:
    enforce_time_off_limit(context, Counter(entry.member_id for entry in entries))
    context.session.add_all(entries)


def _publish_changes(contexts: Contexts, group_ids: Collection[str]) -> None:
    for group_id in group_ids:
        contexts[group_id].publish_change(EventType.SCHEDULE_CHANGED)
