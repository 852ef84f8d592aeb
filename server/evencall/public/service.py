from evencall.contexts import GroupContext
from evencall.events.schemas import EventType
from evencall.public.schemas import PublicLinkResponse


def get_public_link(context: GroupContext) -> PublicLinkResponse:
    url = f"{context.transaction.settings.public_url}/public/{context.group.public_token}"
    return PublicLinkResponse(url=url, call_in_line=context.group.call_in_line)


def regenerate_public_link(context: GroupContext) -> None:
    context.group.regenerate_public_token()
    context.publish_change(EventType.GROUP_CHANGED)


def update_call_in_line(context: GroupContext, call_in_line: str) -> None:
    context.group.call_in_line = call_in_line
    context.publish_change(EventType.GROUP_CHANGED)
