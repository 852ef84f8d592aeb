"""Settings with published secrets, for development and tests only."""

from base64 import urlsafe_b64encode

from evencall.infrastructure.settings import Settings

CLIENT_ID = "evencall-development"
CLIENT_SECRET = "development-client-secret"
IDENTITY_PATH = "/dev/identity"


def build_dev_settings(database_url: str, public_url: str, **overrides: object) -> Settings:
    discovery_url = f"{public_url}{IDENTITY_PATH}/.well-known/openid-configuration"
    values = {
        "database_url": database_url,
        "database_pool_size": 5,
        "smtp_max_connections": 100,
        "smtp_messages_per_minute": 10_000,
        "public_url": public_url,
        "session_secret": "development-session-secret-000000",
        "encryption_keys": [urlsafe_b64encode(b"development-encryption-key-00000").decode()],
        "lookup_hash_key": "development-lookup-hash-key-00000",
        "microsoft_client_id": CLIENT_ID,
        "microsoft_client_secret": CLIENT_SECRET,
        "microsoft_discovery_url": discovery_url,
    }
    return Settings.model_validate(values | overrides)
