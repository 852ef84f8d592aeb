"""The server's development entry point. `dev/start.js` sets the DEV_* variables."""

import logging
import os

import httpx
from apscheduler.schedulers.background import BackgroundScheduler
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from limits.storage import MemoryStorage

from dev_server.console import create_console_router
from dev_server.database import get_database_url
from dev_server.event_bus import InProcessEventBus
from dev_server.identity_provider import FakeIdentityProvider
from dev_server.identity_routes import create_identity_app
from dev_server.job_queue import ThreadJobQueue
from dev_server.model_switch import SwitchableModelTransport
from dev_server.push_service import FakePushService
from dev_server.settings import IDENTITY_PATH, build_dev_settings
from dev_server.smtp_capture import SmtpCapture
from evencall.bootstrap.application import create_app
from evencall.bootstrap.jobs import schedule_jobs
from evencall.infrastructure.adapters.clock import get_system_time
from evencall.infrastructure.adapters.interfaces import Adapters
from evencall.infrastructure.adapters.smtp_mailer import SmtpMailer

SENDER = "Evencall <no-reply@evencall.example>"


def create_dev_app() -> FastAPI:
    logging.basicConfig(level=logging.WARNING)
    api_url, preview_url = os.environ["DEV_API_URL"], os.environ["DEV_PREVIEW_URL"]
    app_url = os.environ["DEV_APP_URL"]
    settings = build_dev_settings(
        get_database_url(os.environ["DEV_DATABASE_SUFFIX"]),
        api_url,
        app_url=app_url,
        app_redirect_uris=[
            f"{preview_url}/sign-in",
            f"{os.environ['DEV_EXPO_GO_URL']}sign-in",
            "evencall://sign-in",
        ],
    )
    smtp_port = int(os.environ["DEV_SMTP_PORT"])
    smtp_capture = SmtpCapture(smtp_port)
    smtp_capture.controller.start()
    model_transport = SwitchableModelTransport(httpx.HTTPTransport())
    job_queue = ThreadJobQueue()
    adapters = Adapters(
        get_current_time=get_system_time,
        job_queue=job_queue,
        event_bus=InProcessEventBus(),
        mailer=SmtpMailer("127.0.0.1", smtp_port, SENDER, requires_tls=False),
        push_service=FakePushService(),
        model_client=httpx.Client(base_url=os.environ["DEV_MODEL_URL"], transport=model_transport),
        identity_transport=httpx.HTTPTransport(),
        rate_limit_storage=MemoryStorage(),
    )

    app = create_app(settings, adapters)
    job_queue.runtime = app.state.runtime
    identity_provider = FakeIdentityProvider(api_url + IDENTITY_PATH, get_system_time)
    app.mount(IDENTITY_PATH, create_identity_app(identity_provider))
    app.include_router(create_console_router(smtp_capture, model_transport))
    # Only the browser preview needs CORS; a phone sends no Origin header.
    app.add_middleware(
        CORSMiddleware, allow_origins=[preview_url], allow_methods=["*"], allow_headers=["*"]
    )

    scheduler = BackgroundScheduler()
    schedule_jobs(scheduler, app.state.runtime)
    scheduler.start()
    return app
