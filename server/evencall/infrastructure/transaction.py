"""The transaction of one request or job."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.orm import Session

from evencall.infrastructure.events import Event
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.settings import Settings


@dataclass
class Transaction:
    """Services write through `session` and never commit. Events and jobs wait for the commit."""

    session: Session
    settings: Settings
    now: datetime
    events: list[Event] = field(default_factory=list)
    jobs: list[tuple[JobName, str]] = field(default_factory=list)

    def publish_event(self, event: Event) -> None:
        if event not in self.events:
            self.events.append(event)

    def enqueue_job(self, name: JobName, record_id: str) -> None:
        self.jobs.append((name, record_id))
