"""A decision on a request as an auto-fill preview showed it."""

import pytest

from tests.support.autofill import get_month_proposal, preview_autofill


@pytest.mark.parametrize(("is_changed", "expected_status"), [(False, 204), (True, 409)])
def test_decision_is_refused_if_positions_changed(group, is_changed, expected_status):
    requester, path = group.add_signed_in_member().user, f"{group.path}/time-off"
    body = {"type": "no_call", "startDate": "2027-03-10", "endDate": "2027-03-12"}
    entry = requester.fetch_json("POST", path, {**body, "positionIds": [group.position_id]})
    [request] = get_month_proposal(preview_autofill(group, "2027-03"))["pendingTimeOff"]
    del request["memberId"]
    if is_changed:
        requester.fetch_json("PUT", f"{path}/{entry['id']}", body)

    decision = {"status": "approved", "entries": [request]}

    assert group.owner.send("POST", f"{path}/decisions", decision).status_code == expected_status
