"""The link that a group's QR code encodes."""

from evencall.core.contexts import GroupContext
from evencall.domain.phone_numbers import format_phone_number
from evencall.domain.schemas import ApiModel


class PublicLinkResponse(ApiModel):
    url: str
    call_in_line: str


def get_public_link(context: GroupContext) -> PublicLinkResponse:
    url = f"{context.transaction.settings.public_url}/public/{context.group.public_token}"
    return PublicLinkResponse(url=url, call_in_line=format_phone_number(context.group.call_in_line))
