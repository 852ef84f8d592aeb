"""The scheduler's entry point: `python -m evencall.scheduler`. Run exactly one."""

from apscheduler.schedulers.blocking import BlockingScheduler

from evencall.jobs import schedule_jobs
from evencall.log_redaction import configure_logging
from evencall.production import build_production_adapters, load_production_settings
from evencall.runtime import Runtime


def main() -> None:
    configure_logging()
    settings = load_production_settings()
    scheduler = BlockingScheduler()
    schedule_jobs(scheduler, Runtime(settings, build_production_adapters(settings)))
    scheduler.start()


if __name__ == "__main__":
    main()
