"""Logging in which no token or sign-in code appears."""

import logging
import re

from evencall.infrastructure.encryption import TOKEN_LENGTH

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(redacted_message)s"
UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
# Mail clients append punctuation or text to links, so a longer segment is redacted too.
PATH_TOKEN_PATTERN = re.compile(rf"(?<=/)(?!{UUID_PATTERN})[\w-]{{{TOKEN_LENGTH},}}")
QUERY_SECRET_PATTERN = re.compile(r"([?&](?:code|state|session_state|error_description)=)[^&\s\"]+")


def enable_redaction(handler: logging.Handler) -> None:
    handler.addFilter(_add_redacted_message)
    handler.setFormatter(logging.Formatter(LOG_FORMAT))


def _add_redacted_message(record: logging.LogRecord) -> bool:
    """Set `redacted_message` to the message and traceback, and clear the unredacted traceback."""
    text = PATH_TOKEN_PATTERN.sub("[redacted]", logging.Formatter().format(record))
    record.redacted_message = QUERY_SECRET_PATTERN.sub(r"\1[redacted]", text)
    record.exc_info = record.exc_text = record.stack_info = None
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    enable_redaction(handler)
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # Uvicorn logs HTTP and WebSocket paths through handlers of its own.
    for name in ("uvicorn", "uvicorn.access"):
        for uvicorn_handler in logging.getLogger(name).handlers:
            enable_redaction(uvicorn_handler)
    for name in ("apscheduler", "httpx"):
        logging.getLogger(name).setLevel(logging.WARNING)
