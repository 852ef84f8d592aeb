import logging

import pytest

from evencall.encryption import generate_token
from evencall.log_redaction import RedactingFormatter


def format_request_line(path):
    record = logging.makeLogRecord({"msg": '"GET %s HTTP/1.1"', "args": (path,)})
    return RedactingFormatter().format(record)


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
