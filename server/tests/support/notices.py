"""Registers devices, sends notices and reads what a device would present."""

from uuid import uuid4

from evencall.core.outbox import queue_notice
from evencall.domain.notices import NoticeKind


def register_device(user, installation_id=None):
    body = {"installationId": installation_id or str(uuid4()), "platform": "ios"}
    user.fetch_json("PUT", "/me/device", body)


def add_member_with_device(group):
    member = group.add_signed_in_member()
    register_device(member.user)
    return member


def notify_members(group, *members, kind=NoticeKind.MONTH_COMPLETED, month="2027-03"):
    with group.open_context() as context:
        queue_notice(context, kind, [member.id for member in members], month)


def list_pending_notices(user):
    return user.fetch_json("GET", "/me/notices")["notices"]


def list_email_recipients(mailer):
    return [message["To"] for message in mailer.messages]
