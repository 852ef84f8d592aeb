from evencall.core.contexts import GroupContext
from evencall.infrastructure.events import EventType


def regenerate_public_link(context: GroupContext) -> None:
    context.group.regenerate_public_token()
    context.publish_change(EventType.GROUP_CHANGED)


def update_call_in_line(context: GroupContext, call_in_line: str) -> None:
    context.group.call_in_line = call_in_line
    context.publish_change(EventType.GROUP_CHANGED)
