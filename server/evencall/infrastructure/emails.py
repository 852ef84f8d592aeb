"""Renders the server's e-mails."""

from collections.abc import Mapping
from email.message import EmailMessage

from evencall.infrastructure.pages import templates


def render_email(
    template_stem: str, address: str, subject: str, values: Mapping[str, object]
) -> EmailMessage:
    """Return a message whose parts are the templates `template_stem`.txt and .html."""
    message = EmailMessage()
    message["To"] = address
    # A header rejects Unicode line separators, and would decode "=?" as an RFC 2047 encoded word.
    message["Subject"] = " ".join(subject.replace("=?", "= ?").split())
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(templates.get_template(f"{template_stem}.txt").render(values))
    message.add_alternative(templates.get_template(f"{template_stem}.html").render(values), "html")
    return message
