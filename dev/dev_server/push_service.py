from collections.abc import Sequence

from evencall.features.notifications.stored_push_service import StoredPushService
from evencall.infrastructure.adapters.push_service import PushMessage
from evencall.infrastructure.transaction import Transaction


class FakePushService(StoredPushService):
    """Delivers as production does and records each send, or fails while `is_failing` is set."""

    def __init__(self) -> None:
        self.messages: list[tuple[list[str], str, str]] = []
        self.is_failing = False

    def send(self, transaction: Transaction, user_ids: Sequence[str], message: PushMessage) -> None:
        if self.is_failing:
            raise ConnectionError("push service is unavailable")
        super().send(transaction, user_ids, message)
        self.messages.append((list(user_ids), message.title, message.body))
