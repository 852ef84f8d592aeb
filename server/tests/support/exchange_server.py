"""An SMTP server with Exchange Online's documented limits and its XOAUTH2 authentication."""

import asyncio
from base64 import b64decode
from datetime import timedelta

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev_server.identity_provider import ACCESS_TOKEN
from dev_server.smtp_capture import SmtpCapture

MAILBOX = "no-reply@evencall.example"
MAX_CONNECTION_COUNT = 3
MAX_MESSAGES_PER_MINUTE = 30


class FakeExchangeServer(SmtpCapture):
    def __init__(self, port, clock):
        super().__init__(port)
        self.controller = Controller(
            self,
            "127.0.0.1",
            port,
            server_hostname="localhost",
            auth_require_tls=False,
            auth_exclude_mechanism=["LOGIN", "PLAIN"],
        )
        self.requires_authentication = False
        # The replies to the next RCPT commands.
        self.recipient_replies = []
        self.throttled_count = 0
        self._clock = clock
        self._open_sessions = set()
        self._message_times = []

    async def auth_XOAUTH2(self, server, arguments):  # noqa: N802
        expected = f"user={MAILBOX}\x01auth=Bearer {ACCESS_TOKEN}\x01\x01"
        return AuthResult(success=b64decode(arguments[1]).decode() == expected, handled=False)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.requires_authentication and not session.authenticated:
            return "530 5.7.57 Client not authenticated to send mail"
        if self.recipient_replies:
            return self.recipient_replies.pop(0)
        if len(self._open_sessions) >= MAX_CONNECTION_COUNT:
            self.throttled_count += 1
            return "432 4.3.2 Concurrent connections limit exceeded"
        self._open_sessions.add(session)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        # Lets concurrent deliveries overlap.
        await asyncio.sleep(0.005)
        self._open_sessions.discard(session)
        window_start = self._clock() - timedelta(minutes=1)
        if sum(time > window_start for time in self._message_times) >= MAX_MESSAGES_PER_MINUTE:
            self.throttled_count += 1
            return "421 4.4.2 Message submission rate for this client has exceeded the limit"
        self._message_times.append(self._clock())
        return await super().handle_DATA(server, session, envelope)
