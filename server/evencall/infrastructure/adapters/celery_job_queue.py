import ssl

from celery import Celery

from evencall.infrastructure.adapters.redis_event_bus import REDIS_TIMEOUT_SECONDS
from evencall.infrastructure.job_names import DELIVERY_JOB_NAMES, JobName

TASK_NAME = "evencall.run_job"
COMPUTATION_QUEUE = "jobs"
DELIVERY_QUEUE = "deliveries"
# For rediss://, kombu's default is to verify nothing.
TLS_OPTIONS = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}


def create_celery_app(redis_url: str, key_prefix: str, **transport_options: int) -> Celery:
    app = Celery("evencall", broker=redis_url, set_as_current=False)
    queue_names = [f"{key_prefix}:{queue}" for queue in (COMPUTATION_QUEUE, DELIVERY_QUEUE)]
    app.conf.update(
        # A worker takes from these in turn, unless `--queues` selects one.
        task_queues={name: {"exchange": name, "routing_key": name} for name in queue_names},
        task_default_queue=queue_names[0],
        task_ignore_result=True,
        task_publish_retry=False,
        broker_transport_options=transport_options,
        broker_use_ssl=redis_url.startswith("rediss://") and TLS_OPTIONS,
    )
    return app


class CeleryJobQueue:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self._key_prefix = key_prefix
        # With Celery's defaults, an unresponsive Redis blocks the request for almost a minute.
        self._app = create_celery_app(
            redis_url,
            key_prefix,
            max_retries=0,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def enqueue_job(self, name: JobName, record_id: str) -> None:
        queue = DELIVERY_QUEUE if name in DELIVERY_JOB_NAMES else COMPUTATION_QUEUE
        self._app.send_task(TASK_NAME, [name.value, record_id], queue=f"{self._key_prefix}:{queue}")
