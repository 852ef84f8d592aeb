"""The settings and adapters that the three production entry points share."""

from email.utils import parseaddr

import httpx
from limits.storage import RedisStorage
from pydantic import Field, SecretStr, ValidationError, ValidationInfo, field_validator
from redis import ConnectionPool

from evencall.features.notifications.stored_push_service import StoredPushService
from evencall.infrastructure.adapters.celery_job_queue import CeleryJobQueue
from evencall.infrastructure.adapters.clock import get_system_time
from evencall.infrastructure.adapters.interfaces import Adapters
from evencall.infrastructure.adapters.redis_event_bus import REDIS_TIMEOUT_SECONDS, RedisEventBus
from evencall.infrastructure.adapters.smtp_access_tokens import SmtpAccessTokens
from evencall.infrastructure.adapters.smtp_mailer import SmtpMailer
from evencall.infrastructure.settings import HttpUrlText, Settings


class ProductionSettings(Settings):
    public_url: str = Field(pattern=r"^https://[^/]+$")
    model_url: HttpUrlText
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "evencall"
    smtp_host: str
    smtp_port: int = Field(587, ge=1, le=65_535)
    smtp_sender: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_oauth_client_id: str | None = None
    smtp_oauth_client_secret: SecretStr | None = None
    smtp_oauth_token_url: HttpUrlText | None = None
    smtp_oauth_scope: str = "https://outlook.office365.com/.default"

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, redis_url: str) -> str:
        try:
            ConnectionPool.from_url(redis_url)
        except ValueError:
            # The parser's message can quote a part of the password.
            raise ValueError("expected a URL with a numeric port and valid options") from None
        return redis_url

    @field_validator("smtp_sender")
    @classmethod
    def validate_sender(cls, sender: str) -> str:
        if "@" not in parseaddr(sender)[1]:
            raise ValueError("expected an e-mail address")
        return sender

    @field_validator("smtp_oauth_token_url")
    @classmethod
    def validate_oauth_variables(cls, token_url: str | None, info: ValidationInfo) -> str | None:
        values = info.data
        parts = [token_url, values["smtp_oauth_client_id"], values["smtp_oauth_client_secret"]]
        if any(parts) and not (
            all(parts) and values["smtp_username"] and not values["smtp_password"]
        ):
            raise ValueError(
                "OAuth needs this, SMTP_OAUTH_CLIENT_ID, SMTP_OAUTH_CLIENT_SECRET and "
                "SMTP_USERNAME, and no SMTP_PASSWORD"
            )
        return token_url


def load_production_settings() -> ProductionSettings:
    """Exit with the name of each missing or invalid variable, and none of their values."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None


def build_production_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        get_current_time=get_system_time,
        job_queue=CeleryJobQueue(settings.redis_url, settings.redis_key_prefix),
        event_bus=RedisEventBus(settings.redis_url, settings.redis_key_prefix),
        mailer=SmtpMailer(
            settings.smtp_host,
            settings.smtp_port,
            settings.smtp_sender,
            settings.smtp_username,
            settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            _build_smtp_access_tokens(settings),
        ),
        push_service=StoredPushService(),
        # HTTPX obeys the proxy variables unless it has a transport. The model service is private.
        model_client=httpx.Client(base_url=settings.model_url, transport=httpx.HTTPTransport()),
        identity_transport=None,
        rate_limit_storage=RedisStorage(
            settings.redis_url,
            key_prefix=f"{settings.redis_key_prefix}:limits",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ),
    )


def _build_smtp_access_tokens(settings: ProductionSettings) -> SmtpAccessTokens | None:
    token_url, client_id = settings.smtp_oauth_token_url, settings.smtp_oauth_client_id
    if not (token_url and client_id and (secret := settings.smtp_oauth_client_secret)):
        return None
    return SmtpAccessTokens(
        token_url, client_id, secret.get_secret_value(), settings.smtp_oauth_scope
    )
