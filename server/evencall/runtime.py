"""The objects that live as long as a process, and the transaction of one request or job."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime

from limits.storage import MemoryStorage
from sqlalchemy.orm import Session

from evencall.adapters.interfaces import Adapters, JobName
from evencall.auth.provider import IdentityProviderClient
from evencall.database import create_database_engine
from evencall.events.schemas import Event
from evencall.settings import Settings

logger = logging.getLogger(__name__)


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


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.identity_provider = IdentityProviderClient(settings, adapters.identity_transport)
        # Counts within this process while adapters.rate_limit_storage is unavailable.
        self.fallback_rate_limit_storage = MemoryStorage()
        self.engine = create_database_engine(settings)
        # Every statement of a read sees one snapshot, so a response never mixes two states.
        self._read_only_engine = self.engine.execution_options(
            isolation_level="REPEATABLE READ", postgresql_readonly=True
        )

    @contextmanager
    def begin_transaction(
        self, *, is_read_only: bool = False, now: datetime | None = None
    ) -> Iterator[Transaction]:
        """Commit when the block exits normally, then publish its events and enqueue its jobs."""
        engine = self._read_only_engine if is_read_only else self.engine
        with Session(engine, expire_on_commit=False) as session, session.begin():
            transaction = Transaction(
                session, self.settings, now or self.adapters.get_current_time()
            )
            yield transaction
        self._publish_events(transaction)
        self._enqueue_jobs(transaction)

    def _publish_events(self, transaction: Transaction) -> None:
        """A failure must not fail a committed write; clients also refetch on a timer."""
        try:
            for event in transaction.events:
                self.adapters.event_bus.publish_event(event)
        except Exception:
            logger.exception("failed to publish events; event_count=%d", len(transaction.events))

    def _enqueue_jobs(self, transaction: Transaction) -> None:
        """A failure must not fail a committed write; scheduled jobs enqueue stale rows again."""
        try:
            for name, record_id in transaction.jobs:
                self.adapters.job_queue.enqueue_job(name, record_id)
        except Exception:
            logger.exception("failed to enqueue jobs=%s", transaction.jobs)
