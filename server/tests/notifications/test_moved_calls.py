"""Exactly who is notified, for every action that moves a call."""

from dataclasses import dataclass

import pytest
from sqlalchemy import delete, select

from evencall.domain.patterns import WEEKDAYS
from evencall.features.users.jobs import erase_due_accounts
from evencall.models.history import ChangeKind
from evencall.models.notice import Notice
from tests.support.autofill import apply_autofill
from tests.support.covers import create_cover, create_cover_request
from tests.support.factories import GroupFixture
from tests.support.fakes import FakeClock
from tests.support.history import write_change_set
from tests.support.imports import apply_import, upload_rows
from tests.support.notices import list_email_recipients
from tests.support.schedules import send_assignment, send_month_action
from tests.support.swaps import SwapClient, add_swap_client

# The fake clock starts at noon on January 15, and the hand-off is 07:00.
TODAY, NEAR, FAR = "2027-01-15", "2027-01-29", "2027-03-10"


@dataclass
class Scenario:
    """`ann` holds a call and `bob` receives it. `cy` and the editor `eve` have no part in it."""

    group: GroupFixture
    clock: FakeClock
    owner: SwapClient
    eve: SwapClient
    ann: SwapClient
    bob: SwapClient
    cy: SwapClient

    def send_as_owner(self, method, path, body=None):
        return self.group.owner.fetch_json(method, self.group.path + path, body)

    def assign_ann(self, *days, position_id=None):
        self.group.assign_days(dict.fromkeys(days, self.ann.id), position_id)

    def delete_notices(self):
        """Ends the arrangement: only later notices are compared."""
        with self.group.open_context() as context:
            context.session.execute(delete(Notice))

    def list_notices(self):
        """Return one "name kind" for each recipient of each notice."""
        names = {item.id: name for name, item in vars(self).items() if isinstance(item, SwapClient)}
        with self.group.open_context() as context:
            return sorted(
                f"{names[member_id]} {notice.kind}"
                for notice in context.session.scalars(select(Notice))
                for member_id in notice.recipient_member_ids
            )


@pytest.fixture
def scenario(group, clock):
    owner = SwapClient(group, group.owner_member_id, group.owner)
    editor = add_swap_client(group, "schedule_editor")
    return Scenario(group, clock, owner, editor, *(add_swap_client(group) for _ in range(3)))


def reassign_call(scenario, day, *month_actions):
    scenario.assign_ann(day)
    for action in month_actions:
        send_month_action(scenario.group, day[:7], action)
    scenario.delete_notices()
    assert send_assignment(scenario.group, day, scenario.bob.id).is_success


def assign_self(scenario, day):
    scenario.assign_ann(day)
    scenario.delete_notices()
    send_assignment(scenario.group, day, scenario.owner.id)


def reassign_requested_call(scenario, day):
    scenario.assign_ann(day)
    scenario.ann.create_swap(day, scenario.cy.id)
    reassign_call(scenario, day)


def apply_swap(scenario, day):
    scenario.assign_ann(day)
    swap_id = scenario.ann.create_swap(day, scenario.bob.id)
    scenario.bob.send_action(swap_id, "accept")
    scenario.delete_notices()
    scenario.eve.send_action(swap_id, "approve")


def overwrite_swap(scenario, day):
    apply_swap(scenario, day)
    scenario.delete_notices()
    send_assignment(scenario.group, day, scenario.ann.id)


def assign_cover(scenario, day):
    scenario.assign_ann(day)
    scenario.delete_notices()
    return create_cover(scenario.group, scenario.bob.id, day=day, startTime="09:00")


def replace_cover(scenario, day):
    assign_cover(scenario, day)
    scenario.delete_notices()
    create_cover(scenario.group, scenario.cy.id, day=day, startTime="09:00")


def change_cover(scenario, day, method, suffix):
    path = assign_cover(scenario, day)
    scenario.delete_notices()
    scenario.eve.user.fetch_json(method, path + suffix)


def accept_cover(scenario, day, *month_actions):
    scenario.assign_ann(day)
    for action in month_actions:
        send_month_action(scenario.group, day[:7], action)
    swap_id = create_cover_request(scenario.ann, scenario.bob.id, day=day)
    scenario.delete_notices()
    scenario.bob.send_action(swap_id, "accept")


def fill_month(scenario, day):
    apply_autofill(scenario.group, day[:7])


def import_call(scenario, day):
    scenario.assign_ann(day)
    path = upload_rows(scenario.group, [(day, scenario.bob.user.display_name)])
    scenario.delete_notices()
    apply_import(scenario.group, path, overwritesAssigned=True)


def undo_autofill(scenario, day):
    scenario.assign_ann(day)
    path = write_change_set(scenario.group, ChangeKind.AUTOFILL, {day: scenario.bob.id})
    scenario.delete_notices()
    scenario.group.owner.fetch_json("POST", f"{path}/undo")


def remove_slot(scenario, day):
    scenario.assign_ann(day)
    scenario.delete_notices()
    shifts = [{"days": ["mon"], "startTime": "07:00", "endTime": "07:00"}]
    body = {"name": "Primary", "shifts": shifts, "effectiveDate": "2027-01-16"}
    scenario.send_as_owner("PUT", f"/positions/{scenario.group.position_id}", body)


def move_hours_of_requested_call(scenario, day):
    """`day` is a Friday. The change also ends the block that the request names, which closes it."""
    scenario.group.set_block("thu", "fri")
    days = ["2027-01-28", day]
    scenario.assign_ann(*days)
    scenario.ann.create_swap(days, scenario.cy.id)
    scenario.delete_notices()
    shifts = [{"days": list(WEEKDAYS), "startTime": "08:00", "endTime": "08:00"}]
    body = {"name": "Primary", "shifts": shifts, "blocks": [], "effectiveDate": "2027-01-16"}
    scenario.send_as_owner("PUT", f"/positions/{scenario.group.position_id}", body)


def retire_position(scenario, day):
    position_id = scenario.group.add_position("Backup")
    scenario.assign_ann(day, position_id=position_id)
    scenario.delete_notices()
    scenario.send_as_owner("POST", f"/positions/{position_id}/retirement")


def remove_member(scenario, day):
    scenario.assign_ann(day)
    scenario.delete_notices()
    scenario.send_as_owner("DELETE", f"/members/{scenario.ann.id}")


def leave_group(scenario, day):
    scenario.assign_ann(day)
    scenario.delete_notices()
    scenario.ann.user.fetch_json("POST", f"{scenario.group.path}/leave")


def erase_account(scenario, day):
    scenario.assign_ann(day)
    scenario.ann.user.fetch_json("POST", "/me/deletion")
    scenario.clock.advance_time(days=15)
    scenario.delete_notices()
    erase_due_accounts(scenario.group.owner.runtime)


def merge_members(scenario, day):
    duplicate_id = scenario.group.add_member("Dr. Bob Duplicate")
    scenario.group.assign_days({day: duplicate_id})
    scenario.send_as_owner("POST", f"/members/{scenario.bob.id}/merges/{duplicate_id}", {})


def merge_removed_member(scenario, day):
    remove_member(scenario, day)
    scenario.delete_notices()
    scenario.send_as_owner("POST", f"/members/{scenario.bob.id}/merges/{scenario.ann.id}", {})


BOTH_CALLS = ["ann calls_changed", "bob calls_changed"]
BOTH_COVERS = ["ann cover_changed", "bob cover_changed"]
EDITORS = ["eve cover_needed", "owner cover_needed"]
EVERYONE = [f"{name} calls_changed" for name in ("ann", "bob", "cy", "eve", "owner")]
CASES = [
    (reassign_call, [TODAY], BOTH_CALLS),
    (reassign_call, [NEAR], BOTH_CALLS),
    (reassign_call, ["2027-01-30"], []),
    (reassign_call, ["2027-01-14"], []),
    (reassign_call, [FAR, "complete", "unlock"], BOTH_CALLS),
    (assign_self, [NEAR], ["ann calls_changed"]),
    (reassign_requested_call, [NEAR], [*BOTH_CALLS, "cy swap_closed"]),
    (apply_swap, [FAR], ["ann swap_applied", "bob swap_applied"]),
    (overwrite_swap, [FAR], BOTH_CALLS),
    (assign_cover, [FAR], BOTH_COVERS),
    (replace_cover, [FAR], [*BOTH_COVERS, "cy cover_changed"]),
    (change_cover, [TODAY, "POST", "/end"], BOTH_COVERS),
    (change_cover, [FAR, "DELETE", ""], BOTH_COVERS),
    (accept_cover, [TODAY], [*BOTH_COVERS, "eve swap_applied", "owner swap_applied"]),
    (accept_cover, [TODAY, "complete"], [*BOTH_COVERS, "owner swap_applied"]),
    (fill_month, [NEAR], EVERYONE),
    (fill_month, [FAR], []),
    (import_call, [NEAR], BOTH_CALLS),
    (import_call, [FAR], []),
    (undo_autofill, [NEAR], BOTH_CALLS),
    (undo_autofill, [FAR], []),
    (remove_slot, [NEAR], ["ann calls_changed"]),
    (move_hours_of_requested_call, [NEAR], ["ann settings_changed", "cy swap_closed"]),
    (retire_position, [NEAR], ["ann calls_changed"]),
    (retire_position, [FAR], []),
    (remove_member, [NEAR], ["ann member_removed", *EDITORS]),
    (leave_group, [NEAR], EDITORS),
    (erase_account, [FAR], EDITORS),
    (merge_members, [NEAR], ["bob member_merged"]),
    (merge_removed_member, [NEAR], ["bob calls_changed"]),
    (merge_removed_member, [FAR], ["bob member_merged"]),
]


@pytest.mark.parametrize(
    ("action", "arguments", "expected"),
    CASES,
    ids=["-".join([action.__name__, *arguments]) for action, arguments, _ in CASES],
)
def test_action_notifies_exactly_the_expected_members(scenario, action, arguments, expected):
    action(scenario, *arguments)

    assert scenario.list_notices() == expected


@pytest.mark.parametrize(
    ("days", "expected"),
    [
        (["2027-01-26", "2027-01-28"], "Your January calls changed"),
        (["2027-01-26", "2027-02-02"], "Your calls changed"),
    ],
)
def test_several_calls_send_one_email(scenario, clock, mailer, days, expected):
    clock.advance_time(days=10)

    scenario.assign_ann(*days)

    assert list_email_recipients(mailer) == [scenario.ann.user.email]
    assert expected in mailer.messages[0]["Subject"]
