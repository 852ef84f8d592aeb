import pytest

from tests.support.notices import add_member_with_device, list_pending_notices


@pytest.fixture
def notified_member(group):
    member = add_member_with_device(group)
    editor = group.add_signed_in_member("schedule_editor")
    editor.user.fetch_json("POST", f"{group.path}/months/2027-03/complete")
    return member


def test_registered_device_receives_only_group_name_and_month(notified_member):
    notices = list_pending_notices(notified_member.user)

    assert [(notice["title"], notice["body"]) for notice in notices] == [
        ("Cardiology", "March schedule is final")
    ]


def test_email_has_same_text(notified_member, mailer):
    subject_by_address = {message["To"]: message["Subject"] for message in mailer.messages}

    assert subject_by_address[notified_member.user.email] == "Cardiology: March schedule is final"
