import socket

import pytest

from dev_server.smtp_capture import SmtpCapture
from evencall.infrastructure.adapters.smtp_mailer import SmtpMailer
from tests.support.factories import GroupFixture
from tests.support.invites import list_invites, send_invite_email


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def mailer(smtp_port):
    return SmtpMailer("127.0.0.1", smtp_port, "no-reply@evencall.example", requires_tls=False)


@pytest.fixture
def smtp_capture(smtp_port):
    capture = SmtpCapture(smtp_port)
    capture.controller.start()
    yield capture
    capture.controller.stop()


def test_link_delivered_over_smtp_is_accepted(group, invitee, smtp_capture):
    token = send_invite_email(group, smtp_capture, invitee.email)

    assert invitee.send("POST", f"/invites/{token}/accept").status_code == 200


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_smtp_delivery_preserves_non_ascii_group_name(owner, smtp_capture, subtype):
    send_invite_email(
        GroupFixture(owner, name="Cardiología 心臓"), smtp_capture, "a@clinic.example"
    )

    assert "Cardiología 心臓" in smtp_capture.messages[0].get_body([subtype]).get_content()


def test_refused_connection_marks_delivery_failed(group, owner):
    owner.fetch_json("POST", f"{group.path}/invites", {"emails": ["a@clinic.example"]})

    assert list_invites(group)[0]["deliveryStatus"] == "failed"
