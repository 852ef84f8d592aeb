import logging
from io import StringIO

import pytest

from evencall.infrastructure.encryption import generate_token
from evencall.infrastructure.log_redaction import enable_redaction


def format_record(**attributes):
    handler = logging.StreamHandler(StringIO())
    enable_redaction(handler)
    handler.handle(logging.makeLogRecord(attributes))
    return handler.stream.getvalue()


def format_request_line(path):
    return format_record(msg='"GET %s HTTP/1.1"', args=(path,))


@pytest.mark.parametrize(
    "path_template",
    [
        "/public/{}",
        "/invites/{}/accept",
        "/feeds/{}.ics",
        "/auth/microsoft/callback?code=0.{}&state=1",
        "/auth/microsoft/callback?code=0&state={}",
    ],
)
def test_token_is_redacted(path_template):
    token = generate_token()

    assert token not in format_request_line(path_template.format(token))


def test_group_id_is_kept():
    path = "/groups/3f2b8c1e-7a4d-4e9b-9c55-0d6f1a2b3c4d/assignments?month=2027-03"

    assert path in format_request_line(path)


def test_token_in_traceback_is_redacted():
    error = ValueError(f"/public/{generate_token()}")

    text = format_record(msg="failed", exc_info=(ValueError, error, None))

    assert text.endswith("failed\nValueError: /public/[redacted]\n")
