"""Logging in which no token or sign-in code appears."""

import logging
import re

from evencall.encryption import TOKEN_LENGTH

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"
UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
# Mail clients append punctuation or text to links, so a longer segment is redacted too.
PATH_TOKEN_PATTERN = re.compile(rf"(?<=/)(?!{UUID_PATTERN})[\w-]{{{TOKEN_LENGTH},}}")
QUERY_SECRET_PATTERN = re.compile(r"([?&](?:code|state|session_state|error_description)=)[^&\s\"]+")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = PATH_TOKEN_PATTERN.sub("[redacted]", super().format(record))
        return QUERY_SECRET_PATTERN.sub(r"\1[redacted]", text)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # Uvicorn logs HTTP and WebSocket paths through handlers of its own.
    for name in ("uvicorn", "uvicorn.access"):
        for uvicorn_handler in logging.getLogger(name).handlers:
            uvicorn_handler.setFormatter(handler.formatter)
    for name in ("apscheduler", "httpx"):
        logging.getLogger(name).setLevel(logging.WARNING)
