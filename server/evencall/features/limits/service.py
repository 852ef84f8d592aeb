from evencall.core.contexts import GroupContext
from evencall.core.group.positions import get_position
from evencall.core.roster.members import get_active_member
from evencall.features.limits.schemas import LimitInput
from evencall.infrastructure.events import EventType
from evencall.models.limit import CallLimit


def create_limit(context: GroupContext, body: LimitInput) -> CallLimit:
    for member_id in body.member_ids:
        get_active_member(context, member_id)
    for position_id in body.position_ids:
        get_position(context, position_id)
    values = body.model_dump(by_alias=False)
    limit = CallLimit(group_id=context.group.id, created_at=context.now, **values)
    context.session.add(limit)
    context.publish_change(EventType.GROUP_CHANGED)
    return limit
