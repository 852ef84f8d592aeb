"""Describes the colleagues who could take a call or cover it."""

from collections.abc import Iterable, Sequence
from enum import StrEnum

from evencall.core.schedule.conflict_schema import ConflictResponse
from evencall.core.swaps.policy import SwapPolicy
from evencall.domain.conflicts import Conflict, ConflictKind
from evencall.domain.schemas import ApiModel
from evencall.domain.swaps import (
    Transfer,
    is_receiver_available,
    is_receiver_eligible,
    list_transfer_conflicts,
)

ON_CALL_CONFLICT_KINDS = {ConflictKind.EXTERNAL_CALL, ConflictKind.OTHER_POSITION}


class ColleagueStatus(StrEnum):
    AVAILABLE = "available"
    ON_CALL = "on_call"
    OUT = "out"


class ColleagueResponse(ApiModel):
    member_id: str
    status: ColleagueStatus
    receives_offer: bool
    conflicts: list[ConflictResponse]


def describe_colleagues(
    policy: SwapPolicy, transfers: Iterable[Transfer]
) -> list[ColleagueResponse]:
    """`transfers` are alternatives. Return their eligible receivers, fewest conflicts first."""
    snapshot, colleagues = policy.snapshot, []
    for transfer in transfers:
        if is_receiver_eligible(snapshot, transfer):
            conflicts = [item.conflict for item in list_transfer_conflicts(snapshot, [transfer])]
            has_account = transfer.member_id in policy.participant_ids
            colleagues.append(
                ColleagueResponse(
                    member_id=transfer.member_id,
                    status=_get_status(conflicts),
                    receives_offer=has_account and is_receiver_available(snapshot, transfer),
                    conflicts=[ConflictResponse.model_validate(item) for item in conflicts],
                )
            )
    return sorted(colleagues, key=lambda colleague: len(colleague.conflicts))


def _get_status(conflicts: Sequence[Conflict]) -> ColleagueStatus:
    kinds = {conflict.kind for conflict in conflicts}
    if ConflictKind.TIME_OFF in kinds:
        return ColleagueStatus.OUT
    return ColleagueStatus.ON_CALL if kinds & ON_CALL_CONFLICT_KINDS else ColleagueStatus.AVAILABLE
