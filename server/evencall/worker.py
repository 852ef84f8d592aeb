"""The job worker's entry point: `celery --app evencall.worker worker`."""

import os
from functools import cache
from uuid import uuid4

from celery import Task
from celery.signals import setup_logging, worker_init
from celery.worker import WorkController

from evencall.bootstrap.fair_sharing import WorkerCapacity, admit_job
from evencall.bootstrap.jobs import QUEUED_JOBS
from evencall.bootstrap.production import build_production_adapters, load_production_settings
from evencall.infrastructure.adapters.celery_job_queue import TASK_NAME, create_celery_app
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.log_redaction import configure_logging
from evencall.infrastructure.runtime import Runtime

# Most jobs wait for the model service or the SMTP server, so there are more processes than cores.
MIN_DEFAULT_PROCESS_COUNT = 8
DEFERRAL_SECONDS = 1

settings = load_production_settings()


@cache
def get_runtime() -> Runtime:
    """Created on first use, so that forked worker processes share no connection."""
    return Runtime(settings, build_production_adapters(settings))


def record_capacity(sender: WorkController, **_: object) -> None:
    """Runs before the fork, when `--concurrency` has been resolved."""
    app.conf.capacity = WorkerCapacity(str(uuid4()), sender.concurrency)


def run_job(task: Task, name: str, record_id: str) -> None:
    runtime = get_runtime()
    with admit_job(runtime, app.conf.capacity, JobName(name), record_id) as is_admitted:
        if not is_admitted:
            # The job occupies no process during the countdown.
            raise task.retry(countdown=DEFERRAL_SECONDS)
        QUEUED_JOBS[JobName(name)](runtime, record_id)


app = create_celery_app(settings.redis_url, settings.redis_key_prefix)
app.conf.update(
    worker_concurrency=max(MIN_DEFAULT_PROCESS_COUNT, os.cpu_count() or 1),
    # An invite must not wait in the prefetch buffer of a process that runs a long auto-fill.
    worker_prefetch_multiplier=1,
    task_acks_late=True,
    broker_connection_max_retries=None,
    worker_enable_remote_control=False,
)
app.task(run_job, name=TASK_NAME, bind=True, max_retries=None)
worker_init.connect(record_capacity)
setup_logging.connect(lambda **_: configure_logging(), weak=False)
