"""The job worker's entry point: `celery --app evencall.worker worker`."""

from functools import cache

from celery.signals import setup_logging

from evencall.bootstrap.jobs import QUEUED_JOBS
from evencall.bootstrap.production import build_production_adapters, load_production_settings
from evencall.infrastructure.adapters.celery_job_queue import TASK_NAME, create_celery_app
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.log_redaction import configure_logging
from evencall.infrastructure.runtime import Runtime

settings = load_production_settings()


@cache
def get_runtime() -> Runtime:
    """Created on first use, so that forked worker processes share no connection."""
    return Runtime(settings, build_production_adapters(settings))


def run_job(name: str, record_id: str) -> None:
    QUEUED_JOBS[JobName(name)](get_runtime(), record_id)


app = create_celery_app(settings.redis_url, settings.redis_key_prefix)
app.conf.update(
    # An invite must not wait in the prefetch buffer of a process that runs a long auto-fill.
    worker_prefetch_multiplier=1,
    task_acks_late=True,
    broker_connection_max_retries=None,
    worker_enable_remote_control=False,
)
app.task(run_job, name=TASK_NAME)
setup_logging.connect(lambda **_: configure_logging(), weak=False)
