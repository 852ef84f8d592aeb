from datetime import date

import pytest

from evencall.core.swaps.queries import list_agreed_swaps
from evencall.domain.slots import Slot
from evencall.models.history import ChangeKind
from tests.support.covers import send_cover
from tests.support.history import write_change_set

DATE = "2027-06-12"


@pytest.fixture
def applied_trade(group, requester, recipient, approval_not_required):
    group.assign_days({"2027-06-20": recipient.id})
    recipient.send_action(requester.create_swap(DATE, recipient.id, "2027-06-20"), "accept")


def count_agreed_swaps(group):
    with group.open_context() as context:
        return len(list_agreed_swaps(context, {Slot(group.position_id, date.fromisoformat(DATE))}))


@pytest.mark.usefixtures("applied_trade")
class TestAppliedTrade:
    @pytest.mark.parametrize("day", [DATE, "2027-06-20"])
    def test_overwriting_either_half_supersedes_the_trade(self, group, requester, ben_id, day):
        group.assign_days({day: ben_id})

        assert requester.list_statuses() == ["superseded"]

    def test_undoing_the_overwrite_restores_applied_status(self, group, owner, requester):
        path = write_change_set(group, ChangeKind.AUTOFILL, {DATE: requester.id})

        owner.fetch_json("POST", f"{path}/undo")

        assert requester.list_statuses() == ["applied"]

    def test_later_swap_keeps_applied_status(self, requester, recipient, colleague):
        colleague.send_action(recipient.create_swap(DATE, colleague.id), "accept")

        assert requester.list_statuses() == ["applied"]

    def test_cover_keeps_applied_status(self, group, requester, ben_id):
        send_cover(group, ben_id, day=DATE)

        assert requester.list_statuses() == ["applied"]

    def test_applied_trade_is_a_commitment(self, group):
        assert count_agreed_swaps(group) == 1


def test_request_counts_as_agreed_from_its_acceptance(group, requester, recipient):
    swap_id = requester.create_swap(DATE, recipient.id)
    assert count_agreed_swaps(group) == 0

    recipient.send_action(swap_id, "accept")

    assert count_agreed_swaps(group) == 1
