import asyncio
import re
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from evencall.infrastructure.adapters.interfaces import MAIL_TIMEOUT, MailDeliveryError
from evencall.infrastructure.adapters.smtp_access_tokens import SmtpAccessTokens

CONNECT_TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465
ENHANCED_STATUS_PATTERN = re.compile(r"[245]\.\d{1,3}\.\d{1,3}\b")


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    sender: str
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    access_tokens: SmtpAccessTokens | None = None
    requires_tls: bool = True

    def send_email(self, message: EmailMessage) -> None:
        try:
            asyncio.run(self._send_message(message))
        except (aiosmtplib.SMTPException, OSError) as error:
            raise self._convert_error(error) from None

    async def _send_message(self, message: EmailMessage) -> None:
        sender_domain = parseaddr(self.sender)[1].rpartition("@")[2]
        message["From"] = self.sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        tokens = self.access_tokens
        client = aiosmtplib.SMTP(
            hostname=self.host,
            port=self.port,
            username=self.username,
            password=self.password,
            oauth_token_generator=tokens.fetch_access_token if tokens else None,
            local_hostname=sender_domain,
            use_tls=self.requires_tls and self.port == IMPLICIT_TLS_PORT,
            start_tls=self.requires_tls and self.port != IMPLICIT_TLS_PORT,
            timeout=CONNECT_TIMEOUT_SECONDS,
        )
        async with asyncio.timeout(MAIL_TIMEOUT.total_seconds()), client:
            # The reply to DATA can take minutes, and a timeout would not cancel the message.
            await client.send_message(message, timeout=None)

    def _convert_error(self, error: Exception) -> MailDeliveryError:
        """Keep only the reply's codes: its text can contain the recipient's address."""
        if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
            error = error.recipients[0]
        detail = f"SMTP delivery to host={self.host} failed with {type(error).__name__}"
        if not isinstance(error, aiosmtplib.SMTPResponseException):
            return MailDeliveryError(detail)
        detail += f" reply_code={error.code}"
        if enhanced_status := ENHANCED_STATUS_PATTERN.match(error.message):
            detail += f" enhanced_status={enhanced_status[0]}"
        return MailDeliveryError(detail, is_temporary=400 <= error.code < 500)
