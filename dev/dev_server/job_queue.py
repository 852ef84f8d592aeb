"""Runs each job in a thread of this process. Set `runtime` once the app exists."""

from threading import Thread

from evencall.bootstrap.jobs import QUEUED_JOBS
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime


class ThreadJobQueue:
    runtime: Runtime

    def enqueue_job(self, name: JobName, record_id: str) -> None:
        Thread(target=QUEUED_JOBS[name], args=(self.runtime, record_id), daemon=True).start()
