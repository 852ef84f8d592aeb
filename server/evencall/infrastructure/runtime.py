"""The objects that live as long as a process, and the transaction of one request or job."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from limits.storage import MemoryStorage
from sqlalchemy.orm import Session

from evencall.infrastructure.adapters.interfaces import Adapters
from evencall.infrastructure.database import create_database_engine, create_unpooled_engine
from evencall.infrastructure.database_watchdog import DatabaseWatchdog
from evencall.infrastructure.identity_provider import IdentityProviderClient
from evencall.infrastructure.settings import Settings
from evencall.infrastructure.transaction import Transaction
from evencall.infrastructure.write_limiter import WriteLimiter

logger = logging.getLogger(__name__)


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.identity_provider = IdentityProviderClient(settings, adapters.identity_transport)
        # Counts within this process while adapters.rate_limit_storage is unavailable.
        self.fallback_rate_limit_storage = MemoryStorage()
        self.rate_limit_fallback_deadline = 0.0
        self.engine = create_database_engine(settings)
        self.unpooled_engine = create_unpooled_engine(settings)
        self.write_limiter = WriteLimiter(settings.database_pool_size)
        self._watchdog = DatabaseWatchdog(self.engine, self.unpooled_engine)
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
        with (
            self._watchdog.watch_transaction(),
            Session(engine, expire_on_commit=False) as session,
            session.begin(),
        ):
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
