"""The API behind a TCP proxy that stops forwarding, which is how a frozen PostgreSQL appears."""

import asyncio
from threading import Thread

import pytest
from sqlalchemy import func, make_url, select

from dev_server.processes import wait_until
from dev_server.settings import build_dev_settings
from evencall.infrastructure import database_watchdog
from evencall.infrastructure.database import create_unpooled_engine
from evencall.infrastructure.session_factory import SessionFactory
from tests.support.concurrency import run_concurrently


class FreezableProxy:
    def __init__(self, host, port):
        self.is_frozen = False
        self._host, self._port = host, port
        self.loop = asyncio.new_event_loop()
        server = self.loop.run_until_complete(
            asyncio.start_server(self._handle_connection, "127.0.0.1")
        )
        self.port = server.sockets[0].getsockname()[1]
        Thread(target=self.loop.run_forever, daemon=True).start()

    async def _handle_connection(self, client_reader, client_writer):
        if self._host.startswith("/"):
            path = f"{self._host}/.s.PGSQL.{self._port}"
            reader, writer = await asyncio.open_unix_connection(path)
        else:
            reader, writer = await asyncio.open_connection(self._host, self._port)
        await asyncio.gather(
            self._forward_bytes(client_reader, writer),
            self._forward_bytes(reader, client_writer),
            return_exceptions=True,
        )

    async def _forward_bytes(self, reader, writer):
        while data := await reader.read(65_536):
            while self.is_frozen:
                await asyncio.sleep(0.05)
            writer.write(data)
        writer.close()


@pytest.fixture(scope="module")
def proxy(database_url):
    engine = create_unpooled_engine(build_dev_settings(database_url, "https://evencall.test"))
    with engine.connect() as connection:
        server = connection.connection.driver_connection.info
        return FreezableProxy(server.host, server.port)


@pytest.fixture
def settings(settings, proxy):
    url = make_url(settings.database_url).set(host="127.0.0.1", port=proxy.port, query={})
    settings.database_url = url.render_as_string(hide_password=False)
    return settings


@pytest.fixture
def session_factory(settings):
    factory = SessionFactory(settings)
    yield factory
    factory.engine.dispose()


def test_requests_return_503_until_database_resumes(client, owner, proxy):
    proxy.is_frozen = True
    responses = run_concurrently(*[lambda: owner.send("GET", "/me")] * 50)
    proxy.is_frozen = False

    assert {response.status_code for response in responses} == {503}
    assert wait_until(lambda: owner.send("GET", "/me").is_success)


def test_slow_statement_on_responsive_database_completes(runtime, monkeypatch):
    monkeypatch.setattr(database_watchdog, "SLOW_TRANSACTION_SECONDS", 0)

    with runtime.begin_transaction() as transaction:
        assert transaction.session.scalar(select(1, func.pg_sleep(1.5))) == 1
