import pytest

from tests.support.factories import UserClient
from tests.support.invites import list_invites, send_invite_email


@pytest.fixture
def invitee(client):
    return UserClient(client, "felix.tran@clinic.example")


@pytest.fixture
def token(group, mailer, invitee):
    return send_invite_email(group, mailer, invitee.email, role="schedule_editor")


@pytest.fixture
def invite_path(group, token):
    return f"{group.path}/invites/{list_invites(group)[0]['id']}"
