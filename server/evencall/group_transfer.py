"""Gives a group to another member: `python -m evencall.group_transfer GROUP ADDRESS`."""

from argparse import ArgumentParser

from sqlalchemy import Text, cast, func, select

from evencall.bootstrap.production import build_production_adapters, load_production_settings
from evencall.core.accounts.addresses import hash_verified_addresses
from evencall.core.contexts import lock_group
from evencall.domain.permissions import Role
from evencall.infrastructure.encryption import hash_email
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.member import Member
from evencall.models.user import User
from evencall.workflows.ownership import replace_owner


class TransferError(Exception):
    pass


def transfer_group(runtime: Runtime, group_name_or_id: str, address: str) -> str:
    """Make the member whose verified address is `address` the Owner, and return a summary."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        group_id = _find_member(transaction, group_name_or_id, address).group_id
    with runtime.begin_transaction() as transaction:
        context = lock_group(transaction, group_id)
        if context is None:
            raise TransferError(f"group_id={group_id} was erased")
        new_owner = _find_member(transaction, group_id, address)
        owner = context.session.scalars(
            select(Member).where(Member.group_id == group_id, Member.role == Role.OWNER)
        ).one()
        if owner is not new_owner:
            replace_owner(context, owner, new_owner)
        return f"{new_owner.display_name} is the Owner of {context.group.name} ({group_id})"


def _find_member(transaction: Transaction, group_name_or_id: str, address: str) -> Member:
    """The members of a deleted group have their accounts in former_user_id."""
    rows = transaction.session.execute(
        select(Member, User, Group.site)
        .join(User, User.id == func.coalesce(Member.user_id, Member.former_user_id))
        .join(Group, Group.id == Member.group_id)
        .where(Member.removed_at.is_(None))
        .where((Group.name == group_name_or_id) | (cast(Group.id, Text) == group_name_or_id))
    )
    settings = transaction.settings
    address_hash = hash_email(settings, address)
    matches = [row for row in rows if address_hash in hash_verified_addresses(settings, row.User)]
    if len(matches) != 1:
        summary = (
            f"{len(matches)} members of group={group_name_or_id!r} have the verified "
            f"address={address!r}; expected 1"
        )
        candidates = [f"  group_id={row.Member.group_id} site={row.site!r}" for row in matches]
        raise TransferError("\n".join([summary, *candidates]))
    member: Member = matches[0].Member
    return member


def main() -> None:
    parser = ArgumentParser(prog="python -m evencall.group_transfer")
    parser.add_argument("group", help="the group's name, or its id if the name is ambiguous")
    parser.add_argument("address", help="the address with which the new Owner signs in")
    arguments = parser.parse_args()
    settings = load_production_settings()
    runtime = Runtime(settings, build_production_adapters(settings))
    try:
        print(transfer_group(runtime, arguments.group, arguments.address))
    except TransferError as error:
        raise SystemExit(str(error)) from None


if __name__ == "__main__":
    main()
