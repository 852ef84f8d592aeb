from fastapi import APIRouter

from evencall.core.access import ManageGroupAccess
from evencall.core.group.responses import build_group_response
from evencall.core.group.schemas import GroupResponse
from evencall.core.stale_forms import FormInput, require_unchanged
from evencall.domain.schemas import Id
from evencall.features.positions import service
from evencall.features.positions.schemas import (
    CreatePositionInput,
    PositionDefaultsResponse,
    PositionInput,
    PositionOrderInput,
    RetirementPreviewResponse,
)
from evencall.workflows import position_retirement

router = APIRouter(prefix="/groups/{group_id}", tags=["positions"])


@router.get("/position-defaults")
def get_position_defaults(access: ManageGroupAccess) -> PositionDefaultsResponse:
    with access.open_context() as context:
        return PositionDefaultsResponse(start_date=service.compute_default_start_date(context))


@router.post("/positions", status_code=201)
def create_position(access: ManageGroupAccess, body: CreatePositionInput) -> GroupResponse:
    """The new position and its companions are the last of the response's `positions`."""
    with access.open_context() as context:
        service.create_position(context, body)
        return build_group_response(context)


@router.put("/positions/{position_id}")
def update_position(
    access: ManageGroupAccess, position_id: Id, body: PositionInput
) -> GroupResponse:
    with access.open_context() as context:
        service.update_position(context, position_id, body)
        return build_group_response(context)


@router.put("/position-order", status_code=204)
def reorder_positions(access: ManageGroupAccess, body: PositionOrderInput) -> None:
    with access.open_context() as context:
        service.reorder_positions(context, body.position_ids)


@router.get("/positions/{position_id}/retirement")
def preview_retirement(access: ManageGroupAccess, position_id: Id) -> RetirementPreviewResponse:
    with access.open_context() as context:
        plan = position_retirement.plan_retirement(context, position_id)
        return RetirementPreviewResponse.model_validate(plan)


@router.post("/positions/{position_id}/retirement", status_code=204)
def retire_position(
    access: ManageGroupAccess, position_id: Id, body: FormInput | None = None
) -> None:
    """`seen` has the fields of the preview."""
    with access.open_context() as context:
        plan = position_retirement.plan_retirement(context, position_id)
        if body:
            require_unchanged(body, RetirementPreviewResponse.model_validate(plan))
        position_retirement.retire_position(context, plan)
