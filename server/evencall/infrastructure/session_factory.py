"""Opens sessions on a process's connections to PostgreSQL."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from evencall.infrastructure.database import create_database_engine, create_unpooled_engine
from evencall.infrastructure.database_watchdog import DatabaseWatchdog
from evencall.infrastructure.settings import Settings


class SessionFactory:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_database_engine(settings)
        self.unpooled_engine = create_unpooled_engine(settings)
        self._watchdog = DatabaseWatchdog(self.engine, self.unpooled_engine)
        # Every statement of a read sees one snapshot, so a response never mixes two states.
        self._read_only_engine = self.engine.execution_options(
            isolation_level="REPEATABLE READ", postgresql_readonly=True
        )

    @contextmanager
    def begin_session(self, *, is_read_only: bool) -> Iterator[Session]:
        """Commit when the block exits normally."""
        engine = self._read_only_engine if is_read_only else self.engine
        with (
            self._watchdog.watch_transaction(),
            Session(engine, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session
