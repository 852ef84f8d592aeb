"""What the public page and a board share: reloading, and the two error pages."""

import logging
from collections.abc import Callable, Iterable
from math import ceil

from fastapi.responses import HTMLResponse

from evencall.features.public.schedule import PublicSchedule
from evencall.infrastructure.database import DATABASE_UNAVAILABLE_ERRORS
from evencall.infrastructure.encryption import hash_token
from evencall.infrastructure.pages import render_message_page
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction

REFRESH_INTERVAL_SECONDS = 60
RETRY_INTERVAL_SECONDS = 15

# Receives the hash of the link's token, and returns None if nothing has it.
PageRenderer = Callable[[Transaction, str], HTMLResponse | None]

logger = logging.getLogger(__name__)


def serve_live_page(runtime: Runtime, token: str, render: PageRenderer) -> HTMLResponse:
    try:
        with runtime.begin_transaction(is_read_only=True) as transaction:
            response = render(transaction, hash_token(token))
    except DATABASE_UNAVAILABLE_ERRORS as error:
        logger.error("database is unavailable for a public page: %s", error)
        return _render_unavailable_page()
    return response or _render_not_found_page()


def set_refresh_header(response: HTMLResponse, schedules: Iterable[PublicSchedule]) -> None:
    """Reload at the next hand-off of any of `schedules`, if that comes before the interval ends."""
    delays = [
        ceil((min(hand_offs) - schedule.calendar.now).total_seconds())
        for schedule in schedules
        if (hand_offs := schedule.list_hand_offs())
    ]
    response.headers["Refresh"] = str(min([REFRESH_INTERVAL_SECONDS, *delays]))


def _render_not_found_page() -> HTMLResponse:
    message = "This link or QR code is no longer in use. Ask the office for the current one."
    return render_message_page(404, "Schedule not found", message)


def _render_unavailable_page() -> HTMLResponse:
    message = (
        "We can’t show who is on call right now. This page tries again by itself every "
        f"{RETRY_INTERVAL_SECONDS} seconds. If it is urgent, call the office or the hospital."
    )
    response = render_message_page(503, "Schedule unavailable", message)
    response.headers["Refresh"] = response.headers["Retry-After"] = str(RETRY_INTERVAL_SECONDS)
    return response
