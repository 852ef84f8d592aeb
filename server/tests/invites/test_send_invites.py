import pytest
from sqlalchemy import text, update

from evencall.features.invites.jobs import process_stale_invites, send_invite
from evencall.models.invite import Invite
from tests.support.factories import GroupFixture
from tests.support.invites import list_invites, read_invite_token, send_invite_email
from tests.support.notices import list_email_recipients


def post_invites(group, *emails, **fields):
    return group.owner.send("POST", f"{group.path}/invites", {"emails": emails, **fields})


def list_delivery_statuses(group):
    return [invite["deliveryStatus"] for invite in list_invites(group)]


def test_each_distinct_address_receives_one_email(group, mailer):
    post_invites(group, "a@clinic.example", "b@clinic.example", " A@Clinic.example ")

    assert list_email_recipients(mailer) == ["a@clinic.example", "b@clinic.example"]


def test_address_of_member_is_skipped(group, owner):
    assert post_invites(group, owner.email).json() == {
        "inviteIds": [],
        "skippedEmails": [owner.email],
    }


@pytest.mark.parametrize("email", ["felix", "a@clinic", "a@clinic.example\r\nBcc: b@other.example"])
def test_one_invalid_address_sends_nothing(group, mailer, email):
    response = post_invites(group, "a@clinic.example", email)

    assert (response.status_code, mailer.messages) == (422, [])


def test_invite_returns_422_for_owner_role(group):
    assert post_invites(group, "a@clinic.example", role="owner").status_code == 422


def test_invite_returns_422_for_two_addresses_of_one_member(group):
    member_id = group.add_member("Felix Tran")

    response = post_invites(group, "a@clinic.example", "b@clinic.example", memberId=member_id)

    assert response.status_code == 422


def test_invite_returns_403_for_member_with_account(group):
    member_id = group.add_signed_in_member().id

    assert post_invites(group, "a@clinic.example", memberId=member_id).status_code == 403


def test_invite_returns_404_for_member_of_another_group(group, owner):
    member_id = GroupFixture(owner).add_member("Felix Tran")

    assert post_invites(group, "a@clinic.example", memberId=member_id).status_code == 404


def test_revoke_returns_404_for_invite_of_another_group(group, owner, invite_path):
    path = invite_path.replace(group.id, GroupFixture(owner).id)

    assert owner.send("DELETE", path).status_code == 404


def test_second_invite_to_address_replaces_first(group, invitee, token):
    post_invites(group, invitee.email, role="member_manager")

    assert [invite["role"] for invite in list_invites(group)] == ["member_manager"]


def test_second_invite_for_member_replaces_first(group):
    member_id = group.add_member("Felix Tran")
    post_invites(group, "typo@clinic.example", memberId=member_id)

    post_invites(group, "f.tran@clinic.example", memberId=member_id)

    assert [invite["email"] for invite in list_invites(group)] == ["f.tran@clinic.example"]


def test_database_holds_neither_token_nor_address(runtime, invitee, token):
    with runtime.engine.connect() as connection:
        row_text = connection.execute(text("SELECT invites::text FROM invites")).scalar_one()

    assert token not in row_text
    assert invitee.email not in row_text


def test_failed_send_leaves_invite_pending(group, mailer):
    mailer.is_failing = True

    post_invites(group, "a@clinic.example")

    assert list_delivery_statuses(group) == ["failed"]


def test_resend_delivers_failed_invite(group, owner, mailer):
    mailer.is_failing = True
    [invite_id] = post_invites(group, "a@clinic.example").json()["inviteIds"]
    mailer.is_failing = False

    owner.fetch_json("POST", f"{group.path}/invites/{invite_id}/resend")

    assert list_delivery_statuses(group) == ["sent"]


def test_resend_invalidates_previous_token(client, owner, token, invite_path):
    owner.fetch_json("POST", f"{invite_path}/resend")

    assert client.get(f"/invites/{token}").status_code == 404


def test_resend_does_not_renew_previous_token_while_job_is_queued(
    client, owner, token, invite_path, clock, job_queue
):
    clock.advance_time(days=8)
    job_queue.is_failing = True

    owner.fetch_json("POST", f"{invite_path}/resend")

    assert client.get(f"/invites/{token}").status_code == 404


def test_skipped_address_keeps_pending_invite_of_named_member(group, owner):
    member_id = group.add_member("Felix Tran")
    post_invites(group, "f.tran@clinic.example", memberId=member_id)

    post_invites(group, owner.email, memberId=member_id)

    assert [invite["email"] for invite in list_invites(group)] == ["f.tran@clinic.example"]


def test_resend_renews_expired_invite(owner, invitee, invite_path, mailer, clock):
    clock.advance_time(days=8)

    owner.fetch_json("POST", f"{invite_path}/resend")

    token = read_invite_token(mailer.messages[-1])
    assert invitee.send("POST", f"/invites/{token}/accept").status_code == 200


def test_repeated_job_sends_no_second_email(runtime, group, mailer, token):
    send_invite(runtime, list_invites(group)[0]["id"])

    assert len(mailer.messages) == 1


def test_lost_job_is_enqueued_again(runtime, group, job_queue, clock):
    job_queue.is_failing = True
    post_invites(group, "a@clinic.example")
    job_queue.is_failing = False
    clock.advance_time(minutes=1)

    process_stale_invites(runtime)

    assert list_delivery_statuses(group) == ["sent"]


def test_delivery_fails_after_10_minutes_without_worker(runtime, group, job_queue, clock):
    job_queue.is_failing = True
    post_invites(group, "a@clinic.example")
    clock.advance_time(minutes=10)

    process_stale_invites(runtime)

    assert list_delivery_statuses(group) == ["failed"]


def test_interrupted_delivery_fails_after_10_minutes(runtime, group, token, clock):
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(update(Invite).values(delivery_status="sending"))
    clock.advance_time(minutes=10)

    process_stale_invites(runtime)

    assert list_delivery_statuses(group) == ["failed"]


def test_invite_revoked_before_job_runs_is_not_sent(runtime, group, owner, job_queue, mailer):
    job_queue.is_failing = True
    [invite_id] = post_invites(group, "a@clinic.example").json()["inviteIds"]
    owner.fetch_json("DELETE", f"{group.path}/invites/{invite_id}")

    send_invite(runtime, invite_id)

    assert mailer.messages == []


def test_invite_is_deleted_30_days_after_expiry(runtime, group, token, clock):
    clock.advance_time(days=37)

    process_stale_invites(runtime)

    assert list_invites(group) == []


def test_rate_limit_counts_addresses(group, owner):
    post_invites(group, *[owner.email] * 300)
    post_invites(group, *[owner.email] * 200)

    assert post_invites(group, "a@clinic.example").status_code == 429


def test_refused_request_does_not_count_toward_rate_limit(group, owner):
    post_invites(group, *[owner.email] * 300)
    assert post_invites(group, *[owner.email] * 300).status_code == 429

    assert post_invites(group, "a@clinic.example").status_code == 201


def test_html_email_escapes_group_name(owner, mailer):
    send_invite_email(GroupFixture(owner, name="<b>Heart</b> & Lung"), mailer, "a@clinic.example")

    html = mailer.messages[0].get_body(["html"]).get_content()
    assert "&lt;b&gt;Heart&lt;/b&gt; &amp; Lung" in html
    assert "<b>" not in html


def test_subject_replaces_unicode_line_separator(owner, mailer):
    send_invite_email(GroupFixture(owner, name="Heart\u2028Lung"), mailer, "a@clinic.example")

    assert mailer.messages[0]["Subject"] == "Amara Okafor invited you to Heart Lung on Evencall"
