"""The e-mail copy of a notice, which reaches a member whose app is closed."""

from email.message import EmailMessage

from evencall.core.accounts.addresses import get_verified_address
from evencall.domain.notices import ACCESS_ENDED_KINDS
from evencall.features.notifications.content import NOTICE_DEFINITIONS
from evencall.features.notifications.switches import load_recipients
from evencall.infrastructure.adapters.push_service import PushMessage
from evencall.infrastructure.emails import render_email
from evencall.infrastructure.transaction import Transaction
from evencall.models.notice import Notice
from evencall.models.notice_switch import NoticeSwitch


def load_unsent_addresses(transaction: Transaction, notice: Notice) -> dict[str, str]:
    """Return, by member id, the addresses to which `notice` has yet to be sent."""
    if not NOTICE_DEFINITIONS[notice.kind].is_emailed:
        return {}
    return {
        member_id: address
        for member_id, user in load_recipients(transaction, notice, NoticeSwitch.EMAIL).items()
        if member_id not in notice.emailed_member_ids and (address := get_verified_address(user))
    }


def build_notice_email(message: PushMessage, address: str) -> EmailMessage:
    subject = f"{message.title}: {message.body}"
    values = {"message": message, "has_access": message.kind not in ACCESS_ENDED_KINDS}
    return render_email("notice_email", address, subject, values)
