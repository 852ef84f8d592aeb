import asyncio
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from evencall.infrastructure.adapters.interfaces import MailDeliveryError

SMTP_TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    sender: str
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    requires_tls: bool = True

    def send_email(self, message: EmailMessage) -> None:
        sender_domain = parseaddr(self.sender)[1].rpartition("@")[2]
        message["From"] = self.sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        delivery = aiosmtplib.send(
            message,
            hostname=self.host,
            port=self.port,
            username=self.username,
            password=self.password,
            local_hostname=sender_domain,
            use_tls=self.requires_tls and self.port == IMPLICIT_TLS_PORT,
            start_tls=self.requires_tls and self.port != IMPLICIT_TLS_PORT,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can contain the recipient's address, which must not be logged.
            detail = f"SMTP delivery to host={self.host} failed with {type(error).__name__}"
            raise MailDeliveryError(detail) from None
