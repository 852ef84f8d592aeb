from evencall.features.notifications.jobs import process_stale_notices
from tests.support.members import remove_member
from tests.support.notices import list_pending_notices, notify_members
from tests.support.sockets import open_event_socket, receive_events

REMOVAL_BODY = "You were removed from this group"


def test_open_socket_receives_no_event_after_removal(group, owner, member):
    with open_event_socket(member.user) as socket:
        remove_member(group, member.id)
        receive_events(member.user, socket)

        owner.fetch_json("POST", f"{group.path}/months/2027-06/complete")

        assert receive_events(member.user, socket) == []


def test_notice_queued_before_removal_is_not_sent(
    group, member, runtime, job_queue, push_service, mailer
):
    job_queue.is_failing = True
    notify_members(group, member)
    remove_member(group, member.id)

    job_queue.is_failing = False
    process_stale_notices(runtime)

    assert [body for _, _, body in push_service.messages] == [REMOVAL_BODY]
    assert [message["Subject"] for message in mailer.messages] == [f"Cardiology: {REMOVAL_BODY}"]


def test_notice_stored_before_removal_is_not_returned(group, member):
    notify_members(group, member)

    remove_member(group, member.id)

    assert [notice["body"] for notice in list_pending_notices(member.user)] == [REMOVAL_BODY]
