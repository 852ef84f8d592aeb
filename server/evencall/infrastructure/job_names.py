"""The names of the queued jobs."""

from enum import StrEnum


class JobName(StrEnum):
    RUN_AUTOFILL = "run_autofill"
    PARSE_IMPORT = "parse_import"
    SEND_INVITE = "send_invite"
    DELIVER_NOTICE = "deliver_notice"


# These are brief and have a queue of their own. Every other job is a computation.
DELIVERY_JOB_NAMES = {JobName.SEND_INVITE, JobName.DELIVER_NOTICE}
