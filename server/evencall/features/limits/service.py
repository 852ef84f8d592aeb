from collections.abc import Collection

from evencall.core.contexts import GroupContext
from evencall.core.group.limits import LimitResponse, list_limits
from evencall.core.group.positions import list_positions
from evencall.core.roster.members import list_members
from evencall.core.stale_forms import require_unchanged
from evencall.features.limits.schemas import LimitInput
from evencall.infrastructure.errors import ConflictError, NotFoundError
from evencall.infrastructure.events import EventType
from evencall.models.limit import CallLimit

MAX_LIMIT_COUNT = 100


def create_limit(context: GroupContext, body: LimitInput) -> CallLimit:
    if (limit_count := len(list_limits(context))) >= MAX_LIMIT_COUNT:
        detail = f"limit_count={limit_count}; expected fewer than {MAX_LIMIT_COUNT}"
        raise ConflictError("limit_count_reached", detail, {"limit": MAX_LIMIT_COUNT})
    limit = CallLimit(group_id=context.group.id, created_at=context.now)
    _copy_input(context, body, limit)
    context.session.add(limit)
    return limit


def update_limit(context: GroupContext, limit_id: str, body: LimitInput) -> CallLimit:
    limit = _get_limit(context, limit_id)
    require_unchanged(body, LimitResponse.model_validate(limit))
    _copy_input(context, body, limit)
    return limit


def delete_limit(context: GroupContext, limit_id: str) -> None:
    context.session.delete(_get_limit(context, limit_id))
    context.publish_change(EventType.GROUP_CHANGED)


def _get_limit(context: GroupContext, limit_id: str) -> CallLimit:
    limit = context.session.get(CallLimit, limit_id)
    if limit is None or limit.group_id != context.group.id:
        raise NotFoundError("limit_not_found", f"group has no limit_id={limit_id}")
    return limit


def _copy_input(context: GroupContext, body: LimitInput, limit: CallLimit) -> None:
    """A limit can still name a removed member or a retired position."""
    _require_known_ids("member", body.member_ids, [item.id for item in list_members(context)])
    _require_known_ids("position", body.position_ids, [item.id for item in list_positions(context)])
    for column_name, value in body.model_dump(by_alias=False).items():
        setattr(limit, column_name, list(dict.fromkeys(value)) if type(value) is list else value)
    context.publish_change(EventType.GROUP_CHANGED)


def _require_known_ids(entity: str, ids: Collection[str], known_ids: Collection[str]) -> None:
    if unknown_ids := set(ids).difference(known_ids):
        raise NotFoundError(f"{entity}_not_found", f"group has no {entity}_id={min(unknown_ids)}")
