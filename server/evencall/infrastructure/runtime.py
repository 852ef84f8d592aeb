"""The objects that live as long as a process, and the transaction of one request or job."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime

from limits.storage import MemoryStorage

from evencall.infrastructure.adapters.interfaces import Adapters
from evencall.infrastructure.child_processes import ChildProcessRunner
from evencall.infrastructure.events import Event
from evencall.infrastructure.identity_provider import IdentityProviderClient
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.session_factory import SessionFactory
from evencall.infrastructure.settings import Settings
from evencall.infrastructure.transaction import Transaction
from evencall.infrastructure.write_limiter import WriteLimiter

logger = logging.getLogger(__name__)


class Runtime:
    def __init__(
        self, settings: Settings, adapters: Adapters, session_factory: SessionFactory | None = None
    ) -> None:
        self.settings = settings
        self.adapters = adapters
        self.identity_provider = IdentityProviderClient(settings, adapters.identity_transport)
        # Counts within this process while adapters.rate_limit_storage is unavailable.
        self.fallback_rate_limit_storage = MemoryStorage()
        self.rate_limit_fallback_deadline = 0.0
        self._session_factory = session_factory or SessionFactory(settings)
        self.engine = self._session_factory.engine
        self.unpooled_engine = self._session_factory.unpooled_engine
        self.write_limiter = WriteLimiter(settings.database_pool_size)
        self.child_processes = ChildProcessRunner()

    @contextmanager
    def begin_transaction(
        self, *, is_read_only: bool = False, now: datetime | None = None
    ) -> Iterator[Transaction]:
        """Commit when the block exits normally, then publish its events and enqueue its jobs."""
        with self._session_factory.begin_session(is_read_only=is_read_only) as session:
            now = now or self.adapters.get_current_time()
            transaction = Transaction(session, self.settings, now)
            yield transaction
        self.publish_events(transaction.events)
        self.enqueue_jobs(transaction.jobs)

    def publish_events(self, events: Sequence[Event]) -> None:
        """A failure must not fail a committed write; clients also refetch on a timer."""
        try:
            for event in events:
                self.adapters.event_bus.publish_event(event)
        except Exception:
            logger.exception("failed to publish events; event_count=%d", len(events))

    def enqueue_jobs(self, jobs: Sequence[tuple[JobName, str]]) -> None:
        """A failure must not fail a committed write; scheduled jobs enqueue stale rows again."""
        try:
            for name, record_id in jobs:
                self.adapters.job_queue.enqueue_job(name, record_id)
        except Exception:
            logger.exception("failed to enqueue jobs=%s", jobs)
