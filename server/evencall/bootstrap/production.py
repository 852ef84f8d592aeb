"""The settings and adapters that the three production entry points share."""

import httpx
from limits.storage import RedisStorage
from pydantic import Field, SecretStr, ValidationError

from evencall.features.notifications.stored_push_service import StoredPushService
from evencall.infrastructure.adapters.celery_job_queue import CeleryJobQueue
from evencall.infrastructure.adapters.clock import get_system_time
from evencall.infrastructure.adapters.interfaces import Adapters
from evencall.infrastructure.adapters.redis_event_bus import REDIS_TIMEOUT_SECONDS, RedisEventBus
from evencall.infrastructure.adapters.smtp_mailer import SmtpMailer
from evencall.infrastructure.settings import Settings


class ProductionSettings(Settings):
    public_url: str = Field(pattern=r"^https://[^/]+$")
    model_url: str
    redis_url: str
    redis_key_prefix: str = "evencall"
    smtp_host: str
    smtp_port: int = 587
    smtp_sender: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None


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
        ),
        push_service=StoredPushService(),
        model_client=httpx.Client(base_url=settings.model_url),
        identity_transport=httpx.HTTPTransport(),
        rate_limit_storage=RedisStorage(
            settings.redis_url,
            key_prefix=f"{settings.redis_key_prefix}:limits",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ),
    )
