"""Test doubles for the adapters."""

from datetime import UTC, datetime, timedelta

import httpx
from fastapi.testclient import TestClient

from dev_server.event_bus import InProcessEventBus
from evencall.bootstrap.jobs import QUEUED_JOBS
from evencall.infrastructure.adapters.interfaces import MailDeliveryError


class FakeClock:
    """Starts on Friday, 2027-01-15, at noon in America/Chicago."""

    def __init__(self):
        self.now = datetime(2027, 1, 15, 18, tzinfo=UTC)

    def __call__(self):
        return self.now

    def set_time(self, iso_instant):
        self.now = datetime.fromisoformat(iso_instant).astimezone(UTC)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class InlineJobQueue:
    """Runs each job at once, or drops it while `is_failing` is set."""

    def __init__(self):
        self.runtime = None
        self.is_failing = False
        self.job_errors = []

    def enqueue_job(self, name, record_id):
        if self.is_failing:
            raise ConnectionError("job queue is unavailable")
        try:
            QUEUED_JOBS[name](self.runtime, record_id)
        except Exception as error:
            self.job_errors.append(error)


class RecordingEventBus(InProcessEventBus):
    def __init__(self):
        super().__init__()
        self.events = []

    def publish_event(self, event):
        self.events.append(event)
        super().publish_event(event)


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.is_failing = False

    def send_email(self, message):
        if self.is_failing:
            raise MailDeliveryError("SMTP server is unavailable")
        self.messages.append(message)


def create_asgi_transport(app):
    """Return a synchronous HTTPX transport that sends each request to `app` in this process."""
    client = TestClient(app, raise_server_exceptions=False, follow_redirects=False)

    def forward_request(request):
        response = client.send(request)
        return httpx.Response(
            response.status_code, headers=response.headers, content=response.content
        )

    return httpx.MockTransport(forward_request)
