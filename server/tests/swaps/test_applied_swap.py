"""After the requester gives 2027-06-12 to the recipient, every view names the recipient."""

import pytest


@pytest.fixture(autouse=True)
def applied_swap(group, requester, recipient, owner_member):
    group.mark_complete("2027-06")
    swap_id = requester.create_swap("2027-06-12", recipient.id)
    recipient.send_action(swap_id, "accept")
    owner_member.send_action(swap_id, "approve")


def test_calendar_names_the_recipient(owner, group, recipient):
    month = owner.fetch_json("GET", f"{group.path}/assignments?month=2027-06")

    [day] = [day for day in month["days"] if day["date"] == "2027-06-12"]
    assert day["assignments"][0]["memberId"] == recipient.id


def test_public_page_names_the_recipient(client, owner, group, requester, recipient, clock):
    clock.set_time("2027-06-12T08:00-05:00")

    page = client.get(owner.fetch_json("GET", f"{group.path}/public-link")["url"]).text

    assert recipient.user.display_name in page
    assert requester.user.display_name not in page


def test_tallies_count_the_call_for_the_recipient(owner, group, requester, recipient):
    tallies = owner.fetch_json("GET", f"{group.path}/tallies?year=2027")

    call_counts = {row["memberId"]: row["callCount"] for row in tallies["positions"][0]["rows"]}
    assert (call_counts[requester.id], call_counts[recipient.id]) == (0, 1)


def test_my_schedule_lists_the_call_for_the_recipient(recipient):
    [call] = recipient.user.fetch_json("GET", "/me/schedule")["calls"]

    assert (call["date"], call["hasSwapRequest"]) == ("2027-06-12", False)


def test_swapped_day_stays_locked_for_manual_edits(group, editor):
    body = {"positionId": group.position_id, "date": "2027-06-12", "memberId": editor.id}

    response = editor.user.send("PUT", f"{group.path}/assignments", body)

    assert response.json()["code"] == "month_locked"
