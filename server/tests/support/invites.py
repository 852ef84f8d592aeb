"""Sends invites through the API and reads their tokens from the e-mail."""

import re


def read_invite_token(message):
    return re.search(r"/invites/(\S+)", message.get_body(["plain"]).get_content())[1]


def send_invite_email(group, mailer, email, **fields):
    """Invite `email` as the group's Owner and return the token."""
    group.owner.fetch_json("POST", f"{group.path}/invites", {"emails": [email], **fields})
    return read_invite_token(mailer.messages[-1])


def list_invites(group):
    return group.owner.fetch_json("GET", f"{group.path}/invites")
