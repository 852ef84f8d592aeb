import pytest
from sqlalchemy import text

from evencall.models.user import User
from evencall.workflows.account_erasure import DELETION_GRACE_PERIOD, erase_account
from evencall.workflows.group_deletion import erase_group
from tests.support.exports import create_feed_url, list_event_dates
from tests.support.factories import GroupFixture
from tests.support.members import remove_member
from tests.support.schedules import update_row


@pytest.fixture(params=["own", "group"])
def feed_path(request, group):
    return "/me/feed" if request.param == "own" else f"{group.path}/feed"


@pytest.fixture
def link(owner, feed_path):
    return owner.fetch_json("PUT", feed_path)["link"]


def test_link_is_null_until_created(owner, feed_path):
    assert owner.fetch_json("GET", feed_path) == {"link": None}


def test_link_has_https_and_webcal_urls(link):
    assert link["httpsUrl"].startswith("https://evencall.test/feeds/")
    assert link["webcalUrl"] == link["httpsUrl"].replace("https://", "webcal://")


def test_repeated_creation_keeps_link(owner, feed_path, link):
    assert owner.fetch_json("PUT", feed_path)["link"] == link


def test_token_is_not_stored_as_plaintext(runtime, link):
    token = link["httpsUrl"].rpartition("/")[2].removesuffix(".ics")

    with runtime.engine.connect() as connection:
        assert token not in connection.scalar(text("SELECT feeds::text FROM feeds"))


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_feed_is_served_without_bearer_token(client, link, method):
    response = client.request(method, link["httpsUrl"])

    assert response.status_code == 200
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"


def test_revoked_link_returns_404_after_new_link_is_created(client, owner, feed_path, link):
    owner.fetch_json("DELETE", feed_path)
    owner.fetch_json("PUT", feed_path)

    assert client.get(link["httpsUrl"]).status_code == 404


def test_link_is_hidden_from_other_member(group, feed_path, link):
    assert group.add_signed_in_member().user.fetch_json("GET", feed_path) == {"link": None}


def test_revocation_keeps_link_of_other_member(client, group, feed_path, link):
    group.add_signed_in_member().user.fetch_json("DELETE", feed_path)

    assert client.get(link["httpsUrl"]).status_code == 200


def test_revoking_own_link_keeps_group_link(client, owner, group):
    url = create_feed_url(owner, group)

    owner.fetch_json("DELETE", "/me/feed")

    assert client.get(url).status_code == 200


def test_group_link_serves_nothing_of_group_after_user_leaves(client, group):
    member = group.add_signed_in_member()
    group.assign_days({"2027-02-01": group.owner_member_id})
    url = create_feed_url(member.user, group)

    member.user.fetch_json("POST", f"{group.path}/leave")

    assert list_event_dates(client, url) == []
    assert "Cardiology" not in client.get(url).text


def test_own_link_serves_only_remaining_groups_after_removal(client, group):
    member = group.add_signed_in_member()
    other_group = GroupFixture(member.user, name="Renal")
    group.assign_days({"2027-01-05": member.id, "2027-02-01": member.id})
    group.mark_complete("2027-02")
    other_group.assign_days({"2027-02-09": other_group.owner_member_id})
    url = create_feed_url(member.user)

    remove_member(group, member.id)

    assert list_event_dates(client, url) == ["2027-02-09"]


def test_group_erasure_deletes_link(client, owner, group):
    url = create_feed_url(owner, group)

    with group.open_context() as context:
        erase_group(context)

    assert client.get(url).status_code == 404


def test_account_erasure_deletes_link(client, runtime, clock, owner, group, link):
    group.add_signed_in_member()
    update_row(group, User, owner.user_id, deletion_requested_at=clock() - DELETION_GRACE_PERIOD)

    with runtime.begin_transaction() as transaction:
        erase_account(transaction, owner.user_id)

    assert client.get(link["httpsUrl"]).status_code == 404
