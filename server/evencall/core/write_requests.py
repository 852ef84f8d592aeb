"""Runs a signed-in request other than a GET: one transaction, rate limited and safe to retry."""

import json
from collections.abc import Callable
from contextlib import ExitStack
from datetime import datetime

from pydantic_core import to_json

from evencall.core.accounts.login_sessions import get_signed_in_user
from evencall.core.idempotency import IdempotencyKey, find_reply, store_reply
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction


class _RepeatedRequestError(Exception):
    """Leaves the route before it has written anything."""

    def __init__(self, body: str) -> None:
        self.body = body


class WriteRequest:
    def __init__(
        self,
        runtime: Runtime,
        login_session_id: str,
        received_at: datetime,
        idempotency_key: IdempotencyKey | None,
    ) -> None:
        self._runtime = runtime
        self._login_session_id = login_session_id
        self._received_at = received_at
        self._key = idempotency_key
        self._exit_stack: ExitStack | None = None
        self._transaction: Transaction | None = None
        self._user_id = ""

    def run_route(self, route: Callable[[], object]) -> object:
        """Commit when `route` returns, so that its reply is stored atomically with its writes."""
        limit = RateLimit.WRITES_PER_LOGIN_SESSION
        enforce_rate_limit(self._runtime, limit, self._login_session_id)
        try:
            with ExitStack() as self._exit_stack:
                reply = route()
                if self._key and self._transaction:
                    body = to_json(reply).decode()
                    store_reply(self._transaction, self._user_id, self._key, body)
                return reply
        except _RepeatedRequestError as stored_reply:
            return json.loads(stored_reply.body)

    def get_transaction(self) -> Transaction:
        """The first call begins it, so a route holds no connection during earlier work."""
        if self._exit_stack is None:
            raise RuntimeError("a write route must name its Caller parameter `access`")
        if self._transaction is None:
            self._transaction = self._exit_stack.enter_context(
                self._runtime.begin_transaction(now=self._received_at)
            )
            if self._key:
                self._user_id = get_signed_in_user(self._transaction, self._login_session_id).id
                if body := find_reply(self._transaction, self._user_id, self._key):
                    raise _RepeatedRequestError(body)
        return self._transaction
