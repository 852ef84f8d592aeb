"""The interface through which a notice reaches a member's phone."""

from collections.abc import Sequence
from typing import Protocol


class PushService(Protocol):
    def register(self, user_id: str, installation_id: str, platform: str) -> None: ...

    def send(self, user_ids: Sequence[str], title: str, body: str) -> None: ...
