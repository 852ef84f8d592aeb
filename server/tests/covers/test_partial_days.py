"""Two cases from real groups."""

import pytest

from tests.support.covers import DURING_SHIFT, list_segments, send_cover


class TestCoverFrom1300:
    @pytest.fixture(autouse=True)
    def cover(self, group, holder, colleague):
        send_cover(group, colleague.id, startTime="13:00")

    def test_holder_works_until_the_cover_starts(self, group, holder, colleague):
        assert list_segments(group) == [(holder.id, "07:00"), (colleague.id, "13:00")]

    def test_tallies_credit_each_fraction(self, group, owner, holder, colleague):
        tallies = owner.fetch_json("GET", f"{group.path}/tallies?year=2028")

        counts = {row["memberId"]: row["callCount"] for row in tallies["positions"][0]["rows"]}
        assert (counts[holder.id], counts[colleague.id]) == (0.25, 0.75)

    def test_my_schedule_of_the_cover_names_the_holder(self, holder, colleague):
        [call] = colleague.user.fetch_json("GET", "/me/schedule")["calls"]

        assert call["coveringForName"] == holder.user.display_name
        assert call["shift"]["startTime"] == "13:00"

    def test_my_schedule_of_the_holder_names_the_cover(self, holder, colleague):
        schedule = holder.user.fetch_json("GET", "/me/schedule")

        assert [call["shift"]["endTime"] for call in schedule["calls"]] == ["13:00"]
        assert schedule["coveredCalls"][0]["coveredByName"] == colleague.user.display_name


@pytest.mark.usefixtures("complete_month")
def test_sick_call_in_a_complete_month_reaches_the_public_page(
    client, group, owner, holder, editor, ben_id, clock
):
    clock.set_time(DURING_SHIFT)
    url = owner.fetch_json("GET", f"{group.path}/public-link")["url"]
    assert "Ben Lindqvist" not in client.get(url).text

    send_cover(group, ben_id, editor.user, startsNow=True)

    assert list_segments(group) == [(holder.id, "07:00"), (ben_id, "14:00")]
    page = client.get(url).text
    assert "Ben Lindqvist" in page.partition(holder.user.display_name)[0]
