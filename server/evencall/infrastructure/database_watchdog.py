"""Fails the transactions that wait on a frozen PostgreSQL.

A frozen server enforces no statement_timeout, and its host still acknowledges TCP segments. A slow
statement looks the same to the client, so the watchdog tells them apart by opening a connection.
"""

import logging
import os
import socket
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Lock, Thread
from typing import Any
from weakref import WeakSet

import psycopg
from sqlalchemy import Engine, event

logger = logging.getLogger(__name__)

SLOW_TRANSACTION_SECONDS = 2
POLL_INTERVAL_SECONDS = 1


class DatabaseWatchdog:
    def __init__(self, engine: Engine, probe_engine: Engine) -> None:
        """`probe_engine` has a connect timeout and no pool."""
        self._probe_engine = probe_engine
        self._is_frozen = False
        self._lock = Lock()
        self._connections: WeakSet[psycopg.Connection[Any]] = WeakSet()
        self._start_time_by_transaction: dict[object, float] = {}
        self._is_thread_running = False
        event.listen(engine, "do_connect", self._refuse_connection_while_frozen)
        event.listen(engine, "connect", self._register_connection)

    @contextmanager
    def watch_transaction(self) -> Iterator[None]:
        key = object()
        with self._lock:
            self._start_time_by_transaction[key] = time.monotonic()
            if not self._is_thread_running:
                Thread(target=self._poll_until_idle, daemon=True).start()
                self._is_thread_running = True
        try:
            yield
        finally:
            with self._lock:
                del self._start_time_by_transaction[key]

    def _refuse_connection_while_frozen(self, *_: object) -> None:
        """Fail at once, so that the requests that queued for the pool do not time out in turn."""
        if self._is_frozen:
            raise psycopg.OperationalError("server did not answer the last connection attempt")

    def _register_connection(self, connection: psycopg.Connection[Any], _: object) -> None:
        with self._lock:
            self._connections.add(connection)

    def _poll_until_idle(self) -> None:
        while True:
            time.sleep(POLL_INTERVAL_SECONDS)
            with self._lock:
                oldest_start_time = min(self._start_time_by_transaction.values(), default=None)
                if oldest_start_time is None and not self._is_frozen:
                    self._is_thread_running = False
                    return
            duration = time.monotonic() - oldest_start_time if oldest_start_time else 0
            if self._is_frozen or duration >= SLOW_TRANSACTION_SECONDS:
                self._is_frozen = self._is_probe_unanswered()
            if self._is_frozen:
                logger.error("database does not answer; closing its connections")
                self._shut_down_connections()

    def _is_probe_unanswered(self) -> bool:
        """A refusal, as for too many connections, is an answer."""
        try:
            self._probe_engine.connect().close()
        except Exception as error:
            return isinstance(error.__cause__, psycopg.errors.ConnectionTimeout)
        return False

    def _shut_down_connections(self) -> None:
        """The thread that waits on a connection then reads end-of-file, and raises."""
        with self._lock:
            connections = list(self._connections)
        for connection in connections:
            with (
                suppress(psycopg.Error, OSError),
                socket.socket(fileno=os.dup(connection.fileno())) as duplicate,
            ):
                duplicate.shutdown(socket.SHUT_RDWR)
