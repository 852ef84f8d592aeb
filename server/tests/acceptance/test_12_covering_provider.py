from tests.support.factories import GroupFixture, UserClient


def test_my_schedule_lists_the_calls_of_both_groups_by_site(client, owner):
    provider = UserClient(client)
    expected = [("2027-03-10", "Riverside Medical Center"), ("2027-03-12", "Lakeview Hospital")]
    for day, site in expected:
        group = GroupFixture(owner, site=site)
        group.assign_days({day: group.add_signed_in_member(user=provider).id})

    calls = provider.fetch_json("GET", "/me/schedule")["calls"]

    assert [(call["date"], call["site"]) for call in calls] == expected
