"""The names of the queued jobs."""

from enum import StrEnum


class JobName(StrEnum):
    RUN_AUTOFILL = "run_autofill"
    SEND_INVITE = "send_invite"
    DELIVER_NOTICE = "deliver_notice"
