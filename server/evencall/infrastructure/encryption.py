"""Column encryption, lookup hashes and random tokens."""

import hashlib
import hmac
import secrets
from functools import lru_cache
from weakref import WeakKeyDictionary

from cryptography.fernet import Fernet, MultiFernet
from sqlalchemy import Dialect, Engine, Text, TypeDecorator

from evencall.infrastructure.settings import Settings

TOKEN_BYTE_COUNT = 24
# Base64 encodes 3 bytes in 4 characters.
TOKEN_LENGTH = TOKEN_BYTE_COUNT * 4 // 3
DECRYPTION_CACHE_SIZE = 4096
# Uploads are encrypted too, and would fill the cache with megabytes each.
MAX_CACHED_CIPHERTEXT_LENGTH = 4096


class ColumnCipher:
    def __init__(self, settings: Settings) -> None:
        self._fernet = MultiFernet(
            Fernet(key.get_secret_value()) for key in settings.encryption_keys
        )
        # A changed value has another ciphertext, so this cache cannot return a stale one.
        self._decrypt_cached_text = lru_cache(DECRYPTION_CACHE_SIZE)(self._decrypt_text)

    def encrypt_text(self, plaintext: str) -> str:
        return self._fernet.encrypt(plaintext.encode()).decode()

    def decrypt_text(self, ciphertext: str) -> str:
        if len(ciphertext) > MAX_CACHED_CIPHERTEXT_LENGTH:
            return self._decrypt_text(ciphertext)
        return self._decrypt_cached_text(ciphertext)

    def _decrypt_text(self, ciphertext: str) -> str:
        return self._fernet.decrypt(ciphertext).decode()


# SQLAlchemy passes a column type only the dialect, of which each engine has its own instance.
_cipher_by_dialect: WeakKeyDictionary[Dialect, ColumnCipher] = WeakKeyDictionary()


def register_cipher(engine: Engine, settings: Settings) -> None:
    _cipher_by_dialect[engine.dialect] = ColumnCipher(settings)


class EncryptedText(TypeDecorator[str]):
    """Text stored as a Fernet token. SQL cannot compare or sort it; use a lookup hash column."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        if value is None:
            return None
        return _cipher_by_dialect[dialect].encrypt_text(value)

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        if value is None:
            return None
        return _cipher_by_dialect[dialect].decrypt_text(value)


def hash_email(settings: Settings, email: str) -> str:
    """Return a keyed hash of `email` that ignores letter case."""
    key = settings.lookup_hash_key.get_secret_value().encode()
    return hmac.new(key, email.lower().encode(), hashlib.sha256).hexdigest()


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
