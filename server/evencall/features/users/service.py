"""Requests, cancels and previews the deletion of an account."""

from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import MemberContext, UserContext
from evencall.core.roster.members import list_member_contexts
from evencall.domain.permissions import Role
from evencall.features.users.schemas import (
    DeletionImpactResponse,
    DeletionOutcome,
    DeletionResponse,
)
from evencall.workflows.account_erasure import DELETION_GRACE_PERIOD
from evencall.workflows.member_removal import compute_removal_impact
from evencall.workflows.ownership import find_successor


def request_deletion(context: UserContext) -> None:
    """A repeated request keeps the time of the first."""
    lock_signed_in_user(context)
    context.user.deletion_requested_at = context.user.deletion_requested_at or context.now


def cancel_deletion(context: UserContext) -> None:
    lock_signed_in_user(context)
    context.user.deletion_requested_at = None


def describe_deletion(context: UserContext) -> DeletionResponse:
    requested_at = context.user.deletion_requested_at
    return DeletionResponse(
        erasure_at=(requested_at or context.now) + DELETION_GRACE_PERIOD,
        is_requested=requested_at is not None,
        impacts=list(map(_describe_impact, list_member_contexts(context))),
    )


def _describe_impact(context: MemberContext) -> DeletionImpactResponse:
    successor = None
    if context.actor.role is not Role.OWNER:
        outcome = DeletionOutcome.MEMBERSHIP_ENDS
    elif successor := find_successor(context):
        outcome = DeletionOutcome.OWNERSHIP_PASSES
    else:
        outcome = DeletionOutcome.GROUP_IS_DELETED
    return DeletionImpactResponse(
        group_id=context.group.id,
        group_name=context.group.name,
        outcome=outcome,
        successor_name=successor.display_name if successor else None,
        upcoming_call_count=len(compute_removal_impact(context, context.actor.id).opened_dates),
    )
