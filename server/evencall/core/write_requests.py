"""Runs a signed-in request other than a GET: one transaction that is safe to retry."""

import json
from collections.abc import Callable
from contextlib import AbstractContextManager, ExitStack

from pydantic_core import to_json

from evencall.core.accounts.login_sessions import get_signed_in_user
from evencall.core.idempotency import IdempotencyKey, find_reply, store_reply
from evencall.infrastructure.transaction import Transaction


class _RepeatedRequestError(Exception):
    """Leaves the route before it has written anything."""

    def __init__(self, body: str) -> None:
        self.body = body


class WriteRequest:
    def __init__(
        self,
        begin_transaction: Callable[[], AbstractContextManager[Transaction]],
        login_session_id: str,
        idempotency_key: IdempotencyKey | None,
    ) -> None:
        self._begin_transaction = begin_transaction
        self._login_session_id = login_session_id
        self.idempotency_key = idempotency_key
        self._exit_stack: ExitStack | None = None
        self._transaction: Transaction | None = None
        self._user_id = ""

    def run_route(self, route: Callable[[], object]) -> object:
        """Commit when `route` returns, so that its reply is stored atomically with its writes."""
        try:
            with ExitStack() as self._exit_stack:
                reply = route()
                if self.idempotency_key and self._transaction:
                    body = to_json(reply).decode()
                    store_reply(self._transaction, self._user_id, self.idempotency_key, body)
                return reply
        except _RepeatedRequestError as stored_reply:
            return json.loads(stored_reply.body)

    def get_transaction(self) -> Transaction:
        """The first call begins it, so a route holds no connection during earlier work."""
        if self._exit_stack is None:
            raise RuntimeError("a write route must name its Caller parameter `access`")
        if self._transaction is None:
            self._transaction = self._exit_stack.enter_context(self._begin_transaction())
            if self.idempotency_key:
                self._user_id = get_signed_in_user(self._transaction, self._login_session_id).id
                if body := find_reply(self._transaction, self._user_id, self.idempotency_key):
                    raise _RepeatedRequestError(body)
        return self._transaction
