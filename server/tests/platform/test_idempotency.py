from functools import partial

from limits import parse
from limits.strategies import FixedWindowRateLimiter

from evencall.bootstrap.jobs import run_scheduled_jobs
from evencall.core.accounts.login_sessions import decode_bearer_token
from evencall.infrastructure.rate_limits import RateLimit
from tests.support.concurrency import run_concurrently
from tests.support.database import read_all_rows
from tests.support.factories import UserClient
from tests.support.invites import send_invite_email

HEADERS = {"Idempotency-Key": "8c1d6a0e"}
GROUP = {"name": "Urology", "timeZone": "UTC"}


def create_group(user, body=GROUP):
    return user.send("POST", "/groups", body, headers=HEADERS)


def count_groups(user):
    return len(user.fetch_json("GET", "/groups"))


def test_concurrent_requests_with_same_key_create_one_row(owner):
    responses = run_concurrently(*[partial(create_group, owner)] * 4)

    assert len({response.json()["id"] for response in responses}) == 1
    assert count_groups(owner) == 1


def test_key_with_another_body_returns_422(owner):
    create_group(owner)

    response = create_group(owner, GROUP | {"name": "Renal"})

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")
    assert count_groups(owner) == 1


def test_key_does_not_return_reply_of_another_user(owner, client):
    other_user = UserClient(client)

    assert create_group(owner).json()["id"] != create_group(other_user).json()["id"]


def test_revoked_token_does_not_receive_stored_reply(owner):
    create_group(owner)
    owner.fetch_json("DELETE", "/auth/session")

    assert create_group(owner).status_code == 401


def test_refusal_is_not_stored(group):
    unlock_path = f"{group.path}/months/2027-02/unlock"
    body = {"positionId": group.position_id, "date": "2027-02-01", "memberId": None}
    send_request = partial(group.owner.send, "PUT", f"{group.path}/assignments", body)
    group.mark_complete("2027-02")
    assert send_request(headers=HEADERS).json()["code"] == "month_locked"
    group.owner.fetch_json("POST", unlock_path)

    assert send_request(headers=HEADERS).is_success


def test_retry_sends_no_second_event_or_email(group, event_bus, mailer):
    body = {"emails": ["ada.park@clinic.example"]}
    group.owner.fetch_json("POST", f"{group.path}/invites", body, headers=HEADERS)
    event_bus.events.clear()

    group.owner.fetch_json("POST", f"{group.path}/invites", body, headers=HEADERS)

    assert (event_bus.events, len(mailer.messages)) == ([], 1)


def test_retry_of_accepted_invite_returns_same_member(group, client, mailer):
    invitee = UserClient(client)
    path = f"/invites/{send_invite_email(group, mailer, invitee.email)}/accept"
    expected = invitee.fetch_json("POST", path, headers=HEADERS)

    assert invitee.fetch_json("POST", path, headers=HEADERS) == expected


def test_reply_is_deleted_after_24_hours(owner, runtime, clock):
    create_group(owner)
    clock.advance_time(hours=24)

    run_scheduled_jobs(runtime)

    assert read_all_rows(runtime.engine)["stored_replies"] == []


def test_write_past_rate_limit_returns_429_and_reads_continue(owner, settings, adapters, clock):
    limit = RateLimit.WRITES_PER_LOGIN_SESSION
    login_session_id = decode_bearer_token(settings, owner.bearer_token, clock())
    item = parse(limit.value)
    limiter = FixedWindowRateLimiter(adapters.rate_limit_storage)
    limiter.hit(item, limit.name, login_session_id, cost=item.amount)

    assert create_group(owner).status_code == 429
    assert count_groups(owner) == 0
