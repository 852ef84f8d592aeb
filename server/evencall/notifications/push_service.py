"""The interface through which a notice reaches a member's phone."""

from collections.abc import Sequence
from typing import TYPE_CHECKING, Protocol

from evencall.notifications.schemas import DeviceInput, PushMessage

# The runtime imports this module through its adapters.
if TYPE_CHECKING:
    from evencall.contexts import UserContext
    from evencall.runtime import Transaction


class PushService(Protocol):
    def register(self, context: "UserContext", device: DeviceInput) -> None:
        """Deliver the user's notices to `device` until the login session of `context` ends."""

    def send(
        self, transaction: "Transaction", user_ids: Sequence[str], message: PushMessage
    ) -> None:
        """Send `message` to each registered device of `user_ids`. An exception causes a retry."""
