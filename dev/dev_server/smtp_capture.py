from email import message_from_bytes, policy
from email.message import EmailMessage
from ssl import SSLContext

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class SmtpCapture:
    """An SMTP server on loopback that keeps what it receives in `messages`."""

    def __init__(self, port: int, tls_context: SSLContext | None = None) -> None:
        self.messages: list[EmailMessage] = []
        self.controller = Controller(
            self, "127.0.0.1", port, server_hostname="localhost", tls_context=tls_context
        )

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"
