"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    PositiveInt,
    SecretStr,
    StringConstraints,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import exc, make_url


def split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def validate_http_url(url: str) -> str:
    try:
        HttpUrl(url)
    except ValueError:
        raise ValueError("expected an http:// or https:// URL") from None
    return url


def validate_database_url(url: str) -> str:
    try:
        is_valid = make_url(url).get_backend_name() in ("postgresql", "postgres")
    except (exc.ArgumentError, ValueError):
        is_valid = False
    if not is_valid:
        raise ValueError("expected a postgresql:// URL")
    return url


HttpUrlText = Annotated[str, AfterValidator(validate_http_url)]
DeepLink = Annotated[str, StringConstraints(pattern=r"^[A-Za-z][A-Za-z0-9+.-]*://")]
# Microsoft's tokens have lower-case ids.
TenantId = Annotated[
    str,
    StringConstraints(to_lower=True, pattern=r"^(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"),
]
FernetKey = Annotated[SecretStr, AfterValidator(validate_fernet_key)]
KeyList = Annotated[list[FernetKey], NoDecode, BeforeValidator(split_commas)]
TenantIdList = Annotated[list[TenantId], NoDecode, BeforeValidator(split_commas)]
DeepLinkList = Annotated[list[DeepLink], NoDecode, BeforeValidator(split_commas)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)]
    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    # Fernet keys. The first one encrypts; each one can decrypt.
    encryption_keys: KeyList
    lookup_hash_key: SecretStr = Field(min_length=32)
    # The prefix of every deep link into the app.
    app_url: DeepLink = "evencall://"
    # Where the invite page sends someone who does not have the app.
    app_store_url: HttpUrlText | None = None
    play_store_url: HttpUrlText | None = None
    database_pool_size: PositiveInt = 20
    # What the SMTP server accepts from all workers together. The defaults are Exchange Online's.
    smtp_max_connections: PositiveInt = 3
    smtp_messages_per_minute: PositiveInt = 30

    microsoft_client_id: str
    microsoft_client_secret: SecretStr
    microsoft_discovery_url: HttpUrlText = (
        "https://login.microsoftonline.com/organizations/v2.0/.well-known/openid-configuration"
    )
    # Empty allows every organization.
    microsoft_allowed_tenant_ids: TenantIdList = []
    # The only addresses to which a sign-in may hand its one-time code.
    app_redirect_uris: DeepLinkList = ["evencall://sign-in"]

    def allows_tenant(self, tenant_id: str) -> bool:
        allowed_ids = self.microsoft_allowed_tenant_ids
        return not allowed_ids or tenant_id in allowed_ids
