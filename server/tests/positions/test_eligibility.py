from evencall.core.tallies.inputs import load_tally_inputs
from evencall.domain.tallies import compute_tallies
from tests.support.schedules import assign_owner


def set_eligible_colleagues(group, member_ids):
    body = {"name": "Primary", "eligibleMemberIds": [group.owner_member_id, *member_ids]}
    group.owner.fetch_json("PUT", f"{group.path}/positions/{group.position_id}", body)


def compute_fair_share(group, member_id):
    with group.open_context() as context:
        inputs = load_tally_inputs(context, 2027, 2027)
    return compute_tallies(inputs, group.position_id, 2027)[member_id].fair_share


def test_newly_eligible_member_accrues_only_after_scheduled_days(group, ben_id):
    set_eligible_colleagues(group, [])
    assign_owner(group, "2027-01-04", "2027-02-28")

    set_eligible_colleagues(group, [ben_id])
    assign_owner(group, "2027-03-01")

    assert compute_fair_share(group, ben_id) == 0.5


def test_ineligible_member_keeps_past_fair_share_and_stops_accruing(group, ben_id):
    assign_owner(group, "2027-01-04", "2027-12-25")

    set_eligible_colleagues(group, [])
    assign_owner(group, "2027-02-01")

    assert compute_fair_share(group, ben_id) == 0.5


def test_ineligible_member_accrues_in_month_of_remaining_call(group, ben_id):
    group.assign_days({"2027-02-01": ben_id, "2027-02-02": group.owner_member_id})

    set_eligible_colleagues(group, [])

    assert compute_fair_share(group, ben_id) == 1


def test_member_accrues_nothing_between_two_eligibility_periods(group, ben_id):
    assign_owner(group, "2027-01-04")
    set_eligible_colleagues(group, [])
    assign_owner(group, "2027-02-01", "2027-02-02")

    set_eligible_colleagues(group, [ben_id])
    assign_owner(group, "2027-03-01")

    assert compute_fair_share(group, ben_id) == 1


def test_ineligible_member_has_no_share_of_past_days_that_are_filled_later(group, ben_id):
    assign_owner(group, "2027-02-01")
    set_eligible_colleagues(group, [])

    assign_owner(group, "2027-01-04")

    assert compute_fair_share(group, ben_id) == 0
