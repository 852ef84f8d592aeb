"""Counts the swap requests that await a user's answer, in all of their groups."""

from collections import Counter

from sqlalchemy import select

from evencall.core.contexts import UserContext
from evencall.core.roster.members import list_member_contexts
from evencall.core.swaps.policy import SwapAction, load_swap_policies
from evencall.core.swaps.queries import IS_UNRESOLVED
from evencall.features.swaps.schemas import SwapCountResponse
from evencall.models.swap import SwapRequest

COUNTED_ACTIONS = {SwapAction.ACCEPT, SwapAction.APPROVE}


def list_swap_counts(context: UserContext) -> list[SwapCountResponse]:
    """Omit the groups whose count is 0."""
    memberships = {item.group.id: item for item in list_member_contexts(context)}
    query = select(SwapRequest).where(SwapRequest.group_id.in_(memberships), IS_UNRESOLVED)
    swaps = context.session.scalars(query).all()
    if not swaps:
        return []
    group_ids = {swap.group_id for swap in swaps}
    groups = [item.group for item in memberships.values() if item.group.id in group_ids]
    calls = [call for swap in swaps for call in swap.calls]
    policies = load_swap_policies(context, groups, calls)
    counts: Counter[str] = Counter()
    for swap in swaps:
        policy, member_id = policies[swap.group_id], memberships[swap.group_id].actor.id
        if policy.is_open(swap) and COUNTED_ACTIONS & set(policy.list_actions(swap, member_id)):
            counts[swap.group_id] += 1
    return [
        SwapCountResponse(group_id=group.id, group_name=group.name, action_count=counts[group.id])
        for group in groups
        if counts[group.id]
    ]
