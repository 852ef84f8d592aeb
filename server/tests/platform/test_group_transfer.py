import pytest

from evencall.group_transfer import TransferError, transfer_group
from tests.support.factories import GroupFixture


def test_transfer_lets_new_owner_remove_former_owner(runtime, group, owner):
    successor = group.add_signed_in_member().user

    transfer_group(runtime, "Cardiology", successor.email.upper())

    assert owner.send("DELETE", group.path).status_code == 403
    assert successor.send("DELETE", f"{group.path}/members/{group.owner_member_id}").is_success


def test_transfer_to_current_owner_changes_nothing(runtime, group, owner):
    transfer_group(runtime, group.id, owner.email)

    assert "manage_group" in owner.fetch_json("GET", group.path)["permissions"]


def test_transfer_refuses_address_of_no_member(runtime, group):
    with pytest.raises(TransferError, match="0 members"):
        transfer_group(runtime, "Cardiology", "stranger@clinic.example")


def test_transfer_lists_group_ids_for_ambiguous_name(runtime, group, owner):
    other_group = GroupFixture(owner)

    with pytest.raises(TransferError, match=other_group.id):
        transfer_group(runtime, "Cardiology", owner.email)


def test_transfer_refuses_removed_member(runtime, group, owner):
    member = group.add_signed_in_member()
    owner.fetch_json("DELETE", f"{group.path}/members/{member.id}")

    with pytest.raises(TransferError, match="0 members"):
        transfer_group(runtime, "Cardiology", member.user.email)


def test_new_owner_restores_group_that_former_owner_deleted(runtime, group, owner):
    successor = group.add_signed_in_member().user
    owner.fetch_json("DELETE", group.path)

    transfer_group(runtime, "Cardiology", successor.email)

    assert successor.send("POST", f"/deleted-groups/{group.id}/restore").is_success


def test_new_owner_of_deleted_group_is_notified(runtime, group, owner, mailer):
    successor = group.add_signed_in_member().user
    owner.fetch_json("DELETE", group.path)

    transfer_group(runtime, "Cardiology", successor.email)

    assert mailer.messages[-1]["To"] == successor.email
    assert "can restore it" in mailer.messages[-1]["Subject"]
