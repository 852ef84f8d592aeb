"""The interface through which a notice reaches a member's phone."""

from collections.abc import Sequence
from typing import Annotated, Protocol

from pydantic import Field

from evencall.domain.notices import NoticeKind
from evencall.domain.schemas import ApiModel, Id, constrain_text
from evencall.infrastructure.transaction import Transaction

MAX_PLATFORM_LENGTH = 20


class DeviceInput(ApiModel):
    installation_id: Id
    platform: Annotated[str, constrain_text(1, MAX_PLATFORM_LENGTH)]


class PushMessage(ApiModel):
    """What a phone receives. `kind`, `group_id` and `month` select the screen that a tap opens."""

    id: str
    title: str
    body: str
    kind: NoticeKind
    group_id: str
    month: str | None
    collapse_key: str = Field(description="A notice replaces an earlier one with the same key.")


class PushService(Protocol):
    def register(
        self, transaction: Transaction, user_id: str, login_session_id: str, device: DeviceInput
    ) -> None:
        """Deliver the notices of `user_id` to `device` until `login_session_id` ends."""

    def send(self, transaction: Transaction, user_ids: Sequence[str], message: PushMessage) -> None:
        """Send `message` to each registered device of `user_ids`. An exception causes a retry."""
