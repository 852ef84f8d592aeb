"""Who may do what with an open swap request. Responses and writes use the same rules."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from evencall.core.contexts import Context, GroupContext
from evencall.core.roster.members import load_permitted_member_ids
from evencall.core.schedule.months import find_complete_months_by_group
from evencall.core.schedule.snapshot import load_snapshots
from evencall.domain.covers import is_shift_urgent, list_member_intervals, truncate_to_minute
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
    now: datetime
    approval: SwapApproval
    complete_months: set[str]
    snapshot: ScheduleSnapshot
    # The members who have an account, and can therefore answer a request.
    participant_ids: set[str]
    editor_ids: set[str]
    owner_ids: set[str]

    def is_open(self, swap: SwapRequest) -> bool:
        return swap.is_open(self.snapshot.schedule.calendar, self.now)

    def list_transfers(self, swap: SwapRequest, recipient_member_id: str) -> list[Transfer]:
        """A cover moves only the requester's own hours, and only those still ahead."""
        if swap.is_cover:
            call = self.snapshot.schedule.staffed_calls[swap.slots[0]]
            interval = swap.compute_cover_interval(call.definition)
            remainder = interval.compute_overlap(truncate_to_minute(self.now), None)
            intervals = list_member_intervals(call, swap.requester_member_id, remainder)
            return [Transfer(swap.call, recipient_member_id, intervals)]
        transfers = [Transfer(swap.call, recipient_member_id)]
        if swap.return_call:
            transfers.append(Transfer(swap.return_call, swap.requester_member_id))
        return transfers

    def is_urgent_cover(self, swap: SwapRequest) -> bool:
        definition = self.snapshot.schedule.calendar.find_slot(swap.slots[0])
        return swap.is_cover and definition is not None and is_shift_urgent(definition, self.now)

    def get_required_approver(self, swap: SwapRequest) -> SwapApprover | None:
        return None if self.is_urgent_cover(swap) else self.get_configured_approver(swap)

    def get_configured_approver(self, swap: SwapRequest) -> SwapApprover | None:
        """One complete month among a swap's dates is enough to require the Owner."""
        if self.approval is SwapApproval.NOT_REQUIRED:
            return None
        if self.approval is SwapApproval.BY_MONTH_STATUS and swap.months & self.complete_months:
            return SwapApprover.OWNER
        return SwapApprover.EDITOR

    def list_role_member_ids(self, approver: SwapApprover) -> set[str]:
        return self.owner_ids if approver is SwapApprover.OWNER else self.editor_ids

    def list_approver_ids(self, swap: SwapRequest) -> set[str]:
        approver = self.get_required_approver(swap)
        return self.list_role_member_ids(approver) if approver else self.editor_ids | swap.party_ids

    def list_recipient_ids(self, swap: SwapRequest) -> set[str]:
        """Return the named recipient, or for an offer everyone who can still accept it."""
        if swap.recipient_member_id:
            return {swap.recipient_member_id}
        return self.list_offer_recipient_ids(swap)

    def list_offer_recipient_ids(self, swap: SwapRequest) -> set[str]:
        return {
            member_id
            for member_id in self.participant_ids - {*swap.party_ids, *swap.declined_member_ids}
            if is_receiver_available(self.snapshot, self.list_transfers(swap, member_id)[0])
        }

    def list_askable_ids(self, requester_member_id: str) -> list[str]:
        """Return the other members who have an account, in the group's order."""
        member_ids = self.participant_ids - {requester_member_id}
        return [item for item in self.snapshot.availability_by_member if item in member_ids]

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
    return load_swap_policies(context, [context.group], calls)[context.group.id]


def load_swap_policies(
    context: Context, groups: Sequence[Group], calls: Sequence[Call]
) -> dict[str, SwapPolicy]:
    """Return, by group id, the policy for requests that move any of the non-empty `calls`."""
    session, group_ids = context.session, [group.id for group in groups]
    months = {format_month(day) for call in calls for day in call.dates}
    complete_months = find_complete_months_by_group(session, group_ids, months)
    snapshots = load_snapshots(session, groups, compute_date_span(calls))
    member_ids = load_permitted_member_ids(session, group_ids)
    return {
        group.id: SwapPolicy(
            now=context.now,
            approval=group.swap_approval,
            complete_months=complete_months[group.id],
            snapshot=snapshots[group.id],
            participant_ids=member_ids[group.id, Permission.PARTICIPATE],
            editor_ids=member_ids[group.id, Permission.EDIT_SCHEDULE],
            owner_ids=member_ids[group.id, Permission.UNLOCK_MONTH],
        )
        for group in groups
    }
