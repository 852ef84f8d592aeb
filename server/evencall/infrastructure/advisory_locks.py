"""Named locks that all processes share. PostgreSQL releases those of a process that crashed."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, func, select
from sqlalchemy.orm import Session


@contextmanager
def try_hold_locks(unpooled_engine: Engine, *name_sets: Sequence[str]) -> Iterator[bool]:
    """Yield whether one lock of each of `name_sets` was free. Closing the connection unlocks."""
    with unpooled_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield all(any(_try_lock(connection, name) for name in names) for names in name_sets)


def lock_until_commit(session: Session, name: str) -> None:
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def _try_lock(connection: Connection, name: str) -> bool:
    key = func.hashtextextended(name, 0)
    return bool(connection.scalar(select(func.pg_try_advisory_lock(key))))
