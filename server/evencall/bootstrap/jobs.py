"""Every background job. Each one can run twice safely."""

import logging
from collections.abc import Callable

from apscheduler.schedulers.base import BaseScheduler
from sqlalchemy.orm import InstrumentedAttribute

from evencall.core.idempotency import delete_expired_replies
from evencall.core.mail_attempts import delete_old_attempts
from evencall.features.auth.jobs import (
    delete_disallowed_sessions,
    delete_expired_credentials,
    recheck_accounts,
)
from evencall.features.autofill.jobs import process_stale_runs, run_autofill
from evencall.features.deleted_groups.jobs import erase_due_groups
from evencall.features.imports.jobs import parse_import, process_stale_uploads
from evencall.features.invites.jobs import process_stale_invites, send_invite
from evencall.features.notifications.jobs import deliver_notice, process_stale_notices
from evencall.features.request_rounds.jobs import remind_unanswered_members
from evencall.features.schedules.jobs import alert_open_slots
from evencall.features.swaps.jobs import close_started_swaps
from evencall.features.users.jobs import erase_due_accounts, warn_of_pending_erasures
from evencall.infrastructure.job_names import JobName
from evencall.infrastructure.runtime import Runtime
from evencall.models.autofill_run import AutofillRun
from evencall.models.schedule_import import ImportUpload

logger = logging.getLogger(__name__)

SCHEDULE_INTERVAL_SECONDS = 10
# The alert reads every group's schedule.
OPEN_SLOT_INTERVAL_SECONDS = 15 * 60

QUEUED_JOBS: dict[JobName, Callable[[Runtime, str], None]] = {
    JobName.RUN_AUTOFILL: run_autofill,
    JobName.PARSE_IMPORT: parse_import,
    JobName.SEND_INVITE: send_invite,
    JobName.DELIVER_NOTICE: deliver_notice,
}

# For each computation, the column that names the group of the row that it processes.
COMPUTATION_GROUP_COLUMNS: dict[JobName, InstrumentedAttribute[str]] = {
    JobName.RUN_AUTOFILL: AutofillRun.group_id,
    JobName.PARSE_IMPORT: ImportUpload.group_id,
}

SCHEDULED_JOBS: list[Callable[[Runtime], None]] = [
    process_stale_runs,
    process_stale_invites,
    process_stale_notices,
    close_started_swaps,
    remind_unanswered_members,
    warn_of_pending_erasures,
    erase_due_accounts,
    erase_due_groups,
    process_stale_uploads,
    delete_expired_credentials,
    delete_disallowed_sessions,
    delete_old_attempts,
    delete_expired_replies,
]


def run_scheduled_jobs(runtime: Runtime) -> None:
    """Process whatever is due. A failing job does not prevent the others."""
    for job in SCHEDULED_JOBS:
        try:
            job(runtime)
        except Exception:
            logger.exception("scheduled job=%s failed", job.__name__)


def schedule_jobs(scheduler: BaseScheduler, runtime: Runtime) -> None:
    """Run the scheduled jobs at start-up and then at their intervals."""
    # The recheck waits for Microsoft, so it has a thread of its own.
    seconds_by_job = {
        run_scheduled_jobs: SCHEDULE_INTERVAL_SECONDS,
        recheck_accounts: SCHEDULE_INTERVAL_SECONDS,
        alert_open_slots: OPEN_SLOT_INTERVAL_SECONDS,
    }
    for job, seconds in seconds_by_job.items():
        scheduler.add_job(
            job,
            "interval",
            [runtime],
            seconds=seconds,
            next_run_time=runtime.adapters.get_current_time(),
            misfire_grace_time=None,
        )
