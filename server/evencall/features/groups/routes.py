from fastapi import APIRouter

from evencall.core.access import ManageGroupAccess, ParticipateAccess, UserAccess
from evencall.core.group.responses import build_group_response
from evencall.core.group.schemas import GroupResponse
from evencall.domain.holiday_catalog import DEFAULT_HOLIDAYS, OPTIONAL_HOLIDAYS
from evencall.domain.time_zones import list_time_zones
from evencall.features.groups import service
from evencall.features.groups.schemas import (
    CreateGroupInput,
    GroupInput,
    GroupOptionsResponse,
    GroupSummaryResponse,
    RulesInput,
    SettingsPreviewInput,
    SettingsPreviewResponse,
)
from evencall.workflows import group_deletion

router = APIRouter(tags=["groups"])


@router.get("/group-options")
def get_group_options(access: UserAccess) -> GroupOptionsResponse:
    with access.open_context() as context:
        return GroupOptionsResponse(
            time_zones=list_time_zones(context.now.year),
            default_holidays=DEFAULT_HOLIDAYS,
            optional_holidays=OPTIONAL_HOLIDAYS,
        )


@router.get("/groups")
def list_groups(access: UserAccess) -> list[GroupSummaryResponse]:
    with access.open_context() as context:
        return service.list_groups(context)


@router.post("/groups", status_code=201)
def create_group(access: UserAccess, body: CreateGroupInput) -> GroupResponse:
    with access.open_context() as context:
        return build_group_response(service.create_group(context, body))


@router.get("/groups/{group_id}")
def get_group(access: ParticipateAccess) -> GroupResponse:
    with access.open_context() as context:
        return build_group_response(context)


@router.put("/groups/{group_id}")
def update_group(access: ManageGroupAccess, body: GroupInput) -> GroupResponse:
    with access.open_context() as context:
        service.update_group(context, body)
        return build_group_response(context)


@router.put("/groups/{group_id}/rules")
def update_rules(access: ManageGroupAccess, body: RulesInput) -> GroupResponse:
    with access.open_context() as context:
        service.update_rules(context, body)
        return build_group_response(context)


@router.post("/groups/{group_id}/settings-preview")
def preview_settings(
    access: ManageGroupAccess, body: SettingsPreviewInput
) -> SettingsPreviewResponse:
    """Return the effective date of a change and what it does to scheduled calls. Saves nothing."""
    with access.open_context() as context:
        return service.preview_settings(context, body)


@router.delete("/groups/{group_id}", status_code=204)
def delete_group(access: ManageGroupAccess) -> None:
    with access.open_context() as context:
        group_deletion.delete_group(context)
