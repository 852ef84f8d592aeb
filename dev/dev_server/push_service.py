from collections.abc import Sequence


class FakePushService:
    """Records what is registered and sent."""

    def __init__(self) -> None:
        self.registrations: list[tuple[str, str]] = []
        self.messages: list[tuple[list[str], str, str]] = []

    def register(self, user_id: str, installation_id: str, platform: str) -> None:
        self.registrations.append((user_id, installation_id))

    def send(self, user_ids: Sequence[str], title: str, body: str) -> None:
        self.messages.append((list(user_ids), title, body))
