"""The invite's e-mail, and the page that its link opens."""

from email.message import EmailMessage

from fastapi.responses import HTMLResponse

from evencall.domain.permissions import Role
from evencall.features.invites.acceptance import find_invite
from evencall.features.invites.service import INVITE_LIFETIME
from evencall.infrastructure.emails import render_email
from evencall.infrastructure.pages import render_message_page, render_page
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.invite import Invite, InviteStatus
from evencall.models.member import Member

NEW_INVITE_ADVICE = "Ask the person who invited you to send a new one."
NEWEST_LINK_ADVICE = "Open the link in your newest invite e-mail, or ask for a new invite."
ROLE_TEXTS = {
    Role.MEMBER_MANAGER: ("Member Manager", "You can invite members and change their roles."),
    Role.SCHEDULE_EDITOR: ("Schedule Editor", "You can fill, edit and finalize the schedule."),
    Role.VIEW_ONLY: ("View Only", "You can see the schedule and request time out and swaps."),
}


def build_invite_email(transaction: Transaction, invite: Invite, token: str) -> EmailMessage:
    values = _load_template_values(transaction, invite) | {
        "email": invite.email,
        "link": f"{transaction.settings.public_url}/invites/{token}",
        "lifetime_days": str(INVITE_LIFETIME.days),
    }
    subject = f"{values['inviter_name']} invited you to {values['group_name']} on Evencall"
    return render_email("invite_email", invite.email, subject, values)


def render_invite_page(transaction: Transaction, token: str) -> HTMLResponse:
    """Name the group only while the invite can be accepted."""
    invite = find_invite(transaction, token)
    if invite is None:
        return render_message_page(404, "Invite not found", NEWEST_LINK_ADVICE)
    if invite.status is InviteStatus.ACCEPTED:
        return render_page("invite_used.html", 410, app_link=transaction.settings.app_url)
    if invite.status is InviteStatus.REVOKED:
        return render_message_page(410, "This invite was revoked", NEWEST_LINK_ADVICE)
    if invite.status is InviteStatus.SUSPENDED:
        return render_message_page(
            410, "This invite no longer works", "Ask the group for a new one."
        )
    if invite.expires_at <= transaction.now:
        return render_message_page(410, "This invite has expired", NEW_INVITE_ADVICE)
    values = _load_template_values(transaction, invite)
    app_link = f"{transaction.settings.app_url}invites/{token}"
    return render_page(
        "invite.html", 200, app_link=app_link, settings=transaction.settings, **values
    )


def _load_template_values(transaction: Transaction, invite: Invite) -> dict[str, str]:
    group = transaction.session.get_one(Group, invite.group_id)
    inviter = transaction.session.get_one(Member, invite.inviter_member_id)
    role_label, role_description = ROLE_TEXTS[invite.role]
    return {
        "group_name": group.name,
        "site": group.site,
        "inviter_name": inviter.display_name,
        "role_label": role_label,
        "role_description": role_description,
    }
