"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


FernetKey = Annotated[SecretStr, AfterValidator(validate_fernet_key)]
KeyList = Annotated[list[FernetKey], NoDecode, BeforeValidator(split_commas)]
TextList = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    # Fernet keys. The first one encrypts; each one can decrypt.
    encryption_keys: KeyList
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
    microsoft_allowed_tenant_ids: TextList = []
    # The only addresses to which a sign-in may hand its one-time code.
    app_redirect_uris: TextList = ["evencall://sign-in"]
