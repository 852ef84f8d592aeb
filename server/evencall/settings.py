"""Configuration, read from environment variables of the same names in upper case."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    # Fernet keys. The first one encrypts; each one can decrypt.
    encryption_keys: list[SecretStr] = Field(min_length=1)
    lookup_hash_key: SecretStr = Field(min_length=32)
    # The prefix of every deep link into the app.
    app_url: str = "evencall://"
    database_pool_size: int = 20

    microsoft_client_id: str
    microsoft_client_secret: SecretStr
    microsoft_discovery_url: str = (
        "https://login.microsoftonline.com/organizations/v2.0/.well-known/openid-configuration"
    )
    # Empty allows every organization.
    microsoft_allowed_tenant_ids: list[str] = []
    # The only addresses to which a sign-in may hand its one-time code.
    app_redirect_uris: list[str] = ["evencall://sign-in"]
