"""What the server needs from outside its process. Only entry points construct implementations."""

from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from email.message import EmailMessage
from typing import Protocol

import httpx
from limits.storage import Storage

from evencall.infrastructure.adapters.push_service import PushService
from evencall.infrastructure.events import Event
from evencall.infrastructure.job_names import JobName

MAIL_TIMEOUT = timedelta(minutes=5)


class JobQueue(Protocol):
    def enqueue_job(self, name: JobName, record_id: str) -> None: ...


class EventBus(Protocol):
    def publish_event(self, event: Event) -> None:
        """Send `event` to the subscribers in every process. Callable from any thread."""

    def subscribe_to_events(self, on_subscribed: Callable[[], None]) -> AsyncIterator[Event]:
        """Call `on_subscribed` once the subscription is confirmed, then yield each event."""


class MailDeliveryError(Exception):
    def __init__(self, detail: str, *, is_temporary: bool = False) -> None:
        """`detail` contains no address. `is_temporary`: nothing was sent, and a retry may work."""
        super().__init__(detail)
        self.is_temporary = is_temporary


class Mailer(Protocol):
    def send_email(self, message: EmailMessage) -> None:
        """Set From and send `message` within MAIL_TIMEOUT, or raise MailDeliveryError."""


@dataclass(frozen=True)
class Adapters:
    get_current_time: Callable[[], datetime]
    job_queue: JobQueue
    event_bus: EventBus
    mailer: Mailer
    push_service: PushService
    # Has the model service's address as its base_url.
    model_client: httpx.Client
    # Carries the requests to the OpenID Connect provider. None obeys the proxy variables.
    identity_transport: httpx.BaseTransport | None
    rate_limit_storage: Storage
