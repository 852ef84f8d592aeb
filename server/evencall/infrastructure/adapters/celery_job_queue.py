from celery import Celery

from evencall.infrastructure.adapters.redis_event_bus import REDIS_TIMEOUT_SECONDS
from evencall.infrastructure.job_names import JobName

TASK_NAME = "evencall.run_job"


def create_celery_app(redis_url: str, key_prefix: str, **transport_options: int) -> Celery:
    app = Celery("evencall", broker=redis_url, set_as_current=False)
    app.conf.update(
        task_default_queue=f"{key_prefix}:jobs",
        task_ignore_result=True,
        task_publish_retry=False,
        broker_transport_options=transport_options,
    )
    return app


class CeleryJobQueue:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        # With Celery's defaults, an unresponsive Redis blocks the request for almost a minute.
        self._app = create_celery_app(
            redis_url,
            key_prefix,
            max_retries=0,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def enqueue_job(self, name: JobName, record_id: str) -> None:
        self._app.send_task(TASK_NAME, [name.value, record_id])
