from typing import Annotated

from fastapi import APIRouter, Query

from evencall.core.access import ParticipateAccess, RuntimeDependency, UserAccess
from evencall.core.swaps.policy import SwapAction
from evencall.domain.schemas import Id
from evencall.domain.slots import Slot
from evencall.features.swaps import counts, creation, decisions, options, responses
from evencall.features.swaps.schemas import (
    SwapCountResponse,
    SwapDecisionQuery,
    SwapInput,
    SwapOptionsQuery,
    SwapOptionsResponse,
    SwapResponse,
    TradeOptionResponse,
    TradeOptionsQuery,
)
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["swaps"])


@router.get("/me/swap-counts")
def list_swap_counts(access: UserAccess) -> list[SwapCountResponse]:
    with access.open_context() as context:
        return counts.list_swap_counts(context)


@router.get("/groups/{group_id}/swaps")
def list_swaps(access: ParticipateAccess) -> list[SwapResponse]:
    with access.open_context() as context:
        return responses.list_visible_swaps(context)


@router.post("/groups/{group_id}/swaps", status_code=201)
def create_swap(
    access: ParticipateAccess, runtime: RuntimeDependency, body: SwapInput
) -> SwapResponse:
    with access.open_context() as context:
        enforce_rate_limit(runtime, RateLimit.SWAPS_PER_MEMBER, context.actor.id)
        swap = creation.create_swap(context, body)
        return responses.build_swap_responses(context, [swap])[0]


@router.post("/groups/{group_id}/swaps/{swap_id}/{action}")
def decide_swap(
    access: ParticipateAccess,
    swap_id: Id,
    action: SwapAction,
    query: Annotated[SwapDecisionQuery, Query()],
) -> SwapResponse:
    with access.open_context() as context:
        swap = decisions.decide_swap(context, swap_id, action, query.recipient_member_id)
        return responses.build_swap_responses(context, [swap])[0]


@router.get("/groups/{group_id}/swap-options")
def get_swap_options(
    access: ParticipateAccess, query: Annotated[SwapOptionsQuery, Query()]
) -> SwapOptionsResponse:
    with access.open_context() as context:
        return options.build_swap_options(context, Slot(query.position_id, query.date))


@router.get("/groups/{group_id}/trade-options")
def list_trade_options(
    access: ParticipateAccess, query: Annotated[TradeOptionsQuery, Query()]
) -> list[TradeOptionResponse]:
    with access.open_context() as context:
        return options.list_trade_options(context, query, query.member_id)
