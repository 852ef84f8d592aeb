"""The scheduler's entry point: `python -m evencall.scheduler`. Run exactly one."""

from apscheduler.schedulers.blocking import BlockingScheduler

from evencall.bootstrap.jobs import schedule_jobs
from evencall.bootstrap.production import build_production_adapters, load_production_settings
from evencall.infrastructure.log_redaction import configure_logging
from evencall.infrastructure.runtime import Runtime


def main() -> None:
    configure_logging()
    settings = load_production_settings()
    scheduler = BlockingScheduler()
    schedule_jobs(scheduler, Runtime(settings, build_production_adapters(settings)))
    scheduler.start()


if __name__ == "__main__":
    main()
