"""Column encryption, lookup hashes and random tokens."""

import hashlib
import hmac
import secrets
from weakref import WeakKeyDictionary

from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import Dialect, Engine, Text, TypeDecorator

from evencall.settings import Settings

TOKEN_BYTE_COUNT = 24
# Base64 encodes 3 bytes in 4 characters.
TOKEN_LENGTH = TOKEN_BYTE_COUNT * 4 // 3

# SQLAlchemy passes a column type only the dialect, of which each engine has its own instance.
_cipher_by_dialect: WeakKeyDictionary[Dialect, MultiFernet] = WeakKeyDictionary()


def register_cipher(engine: Engine, settings: Settings) -> None:
    keys = [Fernet(key.get_secret_value()) for key in settings.encryption_keys]
    _cipher_by_dialect[engine.dialect] = MultiFernet(keys)


class EncryptedText(TypeDecorator[str]):
    """Text stored as a Fernet token. SQL cannot compare or sort it; use a lookup hash column."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        if value is None:
            return None
        return _cipher_by_dialect[dialect].encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        if value is None:
            return None
        return _cipher_by_dialect[dialect].decrypt(value).decode()


def hash_email(settings: Settings, email: str) -> str:
    """Return a keyed hash of `email` that ignores letter case."""
    key = settings.lookup_hash_key.get_secret_value().encode()
    return hmac.new(key, email.lower().encode(), hashlib.sha256).hexdigest()


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
