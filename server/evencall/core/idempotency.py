"""Stores the reply to a write under its Idempotency-Key, so that a retry writes nothing."""

import hashlib
import hmac
from dataclasses import dataclass
from datetime import timedelta

from fastapi import Request
from sqlalchemy import bindparam, delete, func, select

from evencall.infrastructure.encryption import hash_token
from evencall.infrastructure.errors import InvalidInputError
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.stored_reply import StoredReply

IDEMPOTENCY_HEADER = "Idempotency-Key"
REPLY_LIFETIME = timedelta(hours=24)
KEY_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("name"), 0)))
REPLY_QUERY = select(StoredReply.request_hash, StoredReply.body).where(
    StoredReply.user_id == bindparam("user_id"), StoredReply.key_hash == bindparam("key_hash")
)


@dataclass(frozen=True)
class IdempotencyKey:
    key_hash: str
    # Covers the method, the URL and a JSON body. An uploaded file is not compared.
    request_hash: str


async def read_idempotency_key(request: Request) -> IdempotencyKey | None:
    key = request.headers.get(IDEMPOTENCY_HEADER)
    if not key:
        return None
    is_json = request.headers.get("Content-Type", "").startswith("application/json")
    content = f"{request.method} {request.url.path}?{request.url.query}\n".encode()
    content += await request.body() if is_json else b""
    # Keyed, so that a database dump cannot confirm a guessed name in the body.
    request_hash = hmac.new(key.encode(), content, hashlib.sha256).hexdigest()
    return IdempotencyKey(hash_token(key), request_hash)


def find_reply(transaction: Transaction, user_id: str, key: IdempotencyKey) -> str | None:
    """Wait for a running request with the same `key`, then return the stored body, if any.

    Call it before taking any other lock. The key stays locked until the transaction ends.
    """
    connection = transaction.session.connection()
    connection.execute(KEY_LOCK, {"name": f"{user_id}:{key.key_hash}"})
    reply = connection.execute(REPLY_QUERY, {"user_id": user_id, "key_hash": key.key_hash}).first()
    if reply is None:
        return None
    if reply.request_hash != key.request_hash:
        detail = f"{IDEMPOTENCY_HEADER} was used for a request with another method, URL or body"
        raise InvalidInputError("idempotency_key_reused", detail)
    return str(reply.body)


def store_reply(transaction: Transaction, user_id: str, key: IdempotencyKey, body: str) -> None:
    transaction.session.add(
        StoredReply(
            user_id=user_id,
            key_hash=key.key_hash,
            request_hash=key.request_hash,
            body=body,
            expires_at=transaction.now + REPLY_LIFETIME,
        )
    )


def delete_expired_replies(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        is_expired = StoredReply.expires_at <= transaction.now
        transaction.session.execute(delete(StoredReply).where(is_expired))
