"""Fixtures for the API on a real PostgreSQL database. Override a fixture to swap an adapter."""

import os

import httpx
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from limits.storage import MemoryStorage

from dev_server.database import create_database, drop_database, get_database_url, prepare_database
from dev_server.identity_provider import FakeIdentityProvider
from dev_server.identity_routes import create_identity_app
from dev_server.model_switch import SwitchableModelTransport
from dev_server.push_service import FakePushService
from dev_server.settings import IDENTITY_PATH, build_dev_settings
from evencall.bootstrap.application import declare_api
from evencall.infrastructure.adapters.interfaces import Adapters
from evencall.infrastructure.child_processes import preload_modules
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.session_factory import SessionFactory
from evencall.model_service.main import app as model_app
from tests.support import fakes
from tests.support.database import delete_all_rows
from tests.support.factories import GroupFixture, UserClient

PUBLIC_URL = "https://evencall.test"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"_test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def empty_database_url():
    """A second database, without tables."""
    url = get_database_url(f"_empty_{os.getpid()}")
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def session_factory(database_url):
    """Shared by all tests, so that each SQL statement is compiled once."""
    factory = SessionFactory(build_dev_settings(database_url, PUBLIC_URL))
    yield factory
    factory.engine.dispose()


@pytest.fixture
def settings(database_url):
    return build_dev_settings(database_url, PUBLIC_URL)


@pytest.fixture
def clock():
    return fakes.FakeClock()


@pytest.fixture
def job_queue():
    queue = fakes.InlineJobQueue()
    yield queue
    if queue.job_errors:
        raise ExceptionGroup("background jobs raised errors", queue.job_errors)


@pytest.fixture
def event_bus():
    return fakes.RecordingEventBus()


@pytest.fixture
def mailer():
    return fakes.FakeMailer()


@pytest.fixture
def push_service():
    return FakePushService()


@pytest.fixture
def model_transport():
    return SwitchableModelTransport(fakes.create_asgi_transport(model_app))


@pytest.fixture
def identity_provider(clock):
    return FakeIdentityProvider(PUBLIC_URL + IDENTITY_PATH, clock)


@pytest.fixture
def identity_transport(identity_provider):
    host_app = FastAPI()
    host_app.mount(IDENTITY_PATH, create_identity_app(identity_provider))
    return fakes.create_asgi_transport(host_app)


@pytest.fixture
def adapters(
    clock, job_queue, event_bus, mailer, push_service, model_transport, identity_transport
):
    return Adapters(
        get_current_time=clock,
        job_queue=job_queue,
        event_bus=event_bus,
        mailer=mailer,
        push_service=push_service,
        model_client=httpx.Client(base_url="http://model.test", transport=model_transport),
        identity_transport=identity_transport,
        rate_limit_storage=MemoryStorage(),
    )


@pytest.fixture(scope="session")
def app():
    """Shared by all tests, since FastAPI takes longer to prepare the routes than most tests run."""
    preload_modules([declare_api.__module__])
    return declare_api()


@pytest.fixture
def client(app, settings, adapters, session_factory, job_queue):
    """A client that sends no bearer token."""
    job_queue.runtime = app.state.runtime = Runtime(settings, adapters, session_factory)
    with TestClient(app, PUBLIC_URL, follow_redirects=False) as test_client:
        yield test_client
    delete_all_rows(session_factory.engine)


@pytest.fixture
def runtime(client):
    return client.app.state.runtime


@pytest.fixture
def owner(client):
    return UserClient(client, "amara.okafor@clinic.example")


@pytest.fixture
def group(owner):
    """Cardiology, in America/Chicago, whose only member is `owner`."""
    return GroupFixture(owner)


@pytest.fixture
def ben_id(group):
    """A member of `group` without an account."""
    return group.add_member("Ben Lindqvist")
