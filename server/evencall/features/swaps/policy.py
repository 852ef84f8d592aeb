"""Who may do what with an open swap request. Responses and writes use the same rules."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import load_permitted_member_ids
from evencall.core.schedule.months import find_complete_months_by_group
from evencall.core.schedule.snapshot import load_snapshots
from evencall.domain.dates import format_month
from evencall.domain.permissions import Permission
from evencall.domain.snapshot import ScheduleSnapshot
from evencall.domain.swaps import (
    Call,
    Transfer,
    compute_date_span,
    is_receiver_available,
    is_receiver_eligible,
)
from evencall.infrastructure.errors import ConflictError
from evencall.models.group import Group, SwapApproval
from evencall.models.swap import SwapRequest, SwapStatus


class SwapAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    WITHDRAW = "withdraw"
    APPROVE = "approve"
    REJECT = "reject"


class SwapApprover(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"


@dataclass(frozen=True)
class SwapPolicy:
    approval: SwapApproval
    complete_months: set[str]
    snapshot: ScheduleSnapshot
    # The members who have an account, and can therefore answer a request.
    participant_ids: set[str]
    editor_ids: set[str]
    owner_ids: set[str]

    def get_required_approver(self, swap: SwapRequest) -> SwapApprover | None:
        """One complete month among a swap's dates is enough to require the Owner."""
        if self.approval is SwapApproval.NOT_REQUIRED:
            return None
        if self.approval is SwapApproval.BY_MONTH_STATUS and swap.months & self.complete_months:
            return SwapApprover.OWNER
        return SwapApprover.EDITOR

    def list_approver_ids(self, swap: SwapRequest) -> set[str]:
        match self.get_required_approver(swap):
            case SwapApprover.OWNER:
                return self.owner_ids
            case SwapApprover.EDITOR:
                return self.editor_ids
            case None:
                return self.editor_ids | swap.party_ids

    def list_offer_recipient_ids(self, call: Call, requester_member_id: str) -> set[str]:
        return {
            member_id
            for member_id in self.participant_ids - {requester_member_id}
            if is_receiver_available(self.snapshot, Transfer(call, member_id))
        }

    def list_recipient_ids(self, swap: SwapRequest) -> set[str]:
        """Return the named recipient, or for an offer everyone who can still accept it."""
        if swap.recipient_member_id:
            return {swap.recipient_member_id}
        recipient_ids = self.list_offer_recipient_ids(swap.call, swap.requester_member_id)
        return recipient_ids.difference(swap.declined_member_ids)

    def list_actions(self, swap: SwapRequest, member_id: str) -> list[SwapAction]:
        actions = []
        if member_id == swap.requester_member_id:
            actions.append(SwapAction.WITHDRAW)
        elif member_id in self.list_recipient_ids(swap):
            actions.append(SwapAction.DECLINE)
            if swap.status is SwapStatus.PENDING:
                actions.append(SwapAction.ACCEPT)
        is_accepted = swap.status is SwapStatus.AWAITING_APPROVAL
        if is_accepted and member_id in self.list_approver_ids(swap):
            if member_id not in swap.party_ids:
                actions.append(SwapAction.REJECT)
            actions.append(SwapAction.APPROVE)
        return actions

    def require_eligible_receivers(self, transfers: Sequence[Transfer]) -> None:
        for transfer in transfers:
            if transfer.member_id not in self.participant_ids:
                detail = f"member_id={transfer.member_id} has no account"
                raise ConflictError("swap_member_without_account", detail)
            if not is_receiver_eligible(self.snapshot, transfer):
                detail = f"member_id={transfer.member_id} is not eligible for {transfer.call}"
                raise ConflictError("swap_member_not_eligible", detail)


def load_swap_policy(context: GroupContext, calls: Sequence[Call]) -> SwapPolicy:
    return load_swap_policies(context.session, [context.group], calls)[context.group.id]


def load_swap_policies(
    session: Session, groups: Sequence[Group], calls: Sequence[Call]
) -> dict[str, SwapPolicy]:
    """Return, by group id, the policy for requests that move any of the non-empty `calls`."""
    group_ids = [group.id for group in groups]
    months = {format_month(day) for call in calls for day in call.dates}
    complete_months = find_complete_months_by_group(session, group_ids, months)
    snapshots = load_snapshots(session, groups, compute_date_span(calls))
    member_ids = load_permitted_member_ids(session, group_ids)
    return {
        group.id: SwapPolicy(
            approval=group.swap_approval,
            complete_months=complete_months[group.id],
            snapshot=snapshots[group.id],
            participant_ids=member_ids[group.id, Permission.PARTICIPATE],
            editor_ids=member_ids[group.id, Permission.EDIT_SCHEDULE],
            owner_ids=member_ids[group.id, Permission.UNLOCK_MONTH],
        )
        for group in groups
    }
