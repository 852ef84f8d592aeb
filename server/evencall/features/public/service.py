from evencall.core.contexts import GroupContext
from evencall.core.stale_forms import require_unchanged
from evencall.domain.phone_numbers import format_phone_number
from evencall.features.public.schemas import CallInLineInput, CallInLineRecord
from evencall.infrastructure.events import EventType
from evencall.models.group import Group
from evencall.models.position import Position


def regenerate_public_link(context: GroupContext) -> None:
    context.group.regenerate_public_token()
    context.publish_change(EventType.GROUP_CHANGED)


def update_call_in_line(
    context: GroupContext, target: Group | Position, body: CallInLineInput
) -> None:
    current_line = format_phone_number(target.call_in_line)
    require_unchanged(body, CallInLineRecord(call_in_line=current_line))
    target.call_in_line = body.call_in_line
    context.publish_change(EventType.GROUP_CHANGED)
