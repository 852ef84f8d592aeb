from fastapi import APIRouter

from evencall.core.access import ManageGroupAccess, ManageMembersAccess, ParticipateAccess
from evencall.domain.name_lists import split_name_list
from evencall.domain.schemas import Id
from evencall.features.members import service
from evencall.features.members.schemas import (
    AddedMembersResponse,
    AddMembersInput,
    CallSharesInput,
    MemberActionsResponse,
    MemberProfileInput,
    MemberRoleInput,
    MergeInput,
    MergePlanResponse,
    NameListInput,
    NameListResponse,
    OwnershipTransferInput,
    OwnershipTransferResponse,
    RemovalImpactResponse,
)
from evencall.workflows import member_removal, merge_plans, ownership

router = APIRouter(prefix="/groups/{group_id}", tags=["members"])


@router.get("/members")
def list_member_actions(access: ParticipateAccess) -> list[MemberActionsResponse]:
    with access.open_context() as context:
        return service.list_member_actions(context)


@router.post("/members", status_code=201)
def add_members(access: ManageMembersAccess, body: AddMembersInput) -> AddedMembersResponse:
    with access.open_context() as context:
        members = service.add_members(context, body)
        return AddedMembersResponse(member_ids=[member.id for member in members])


@router.post("/name-lists")
def read_name_list(access: ManageMembersAccess, body: NameListInput) -> NameListResponse:
    """Writes nothing. A POST keeps the names out of URLs and logs."""
    with access.open_context():
        return NameListResponse(names=split_name_list(body.text))


@router.put("/members/{member_id}", status_code=204)
def update_member_profile(
    access: ParticipateAccess, member_id: Id, body: MemberProfileInput
) -> None:
    with access.open_context() as context:
        service.update_profile(context, member_id, body)


@router.put("/members/{member_id}/role", status_code=204)
def change_member_role(access: ManageMembersAccess, member_id: Id, body: MemberRoleInput) -> None:
    with access.open_context() as context:
        service.change_role(context, member_id, body)


@router.put("/members/{member_id}/call-shares", status_code=204)
def replace_call_shares(access: ManageMembersAccess, member_id: Id, body: CallSharesInput) -> None:
    with access.open_context() as context:
        service.replace_call_shares(context, member_id, body)


@router.get("/members/{member_id}/merges/{merged_member_id}")
def preview_member_merge(
    access: ManageMembersAccess, member_id: Id, merged_member_id: Id
) -> MergePlanResponse:
    with access.open_context() as context:
        plan = merge_plans.plan_merge(context, member_id, merged_member_id)
        return MergePlanResponse.model_validate(plan)


@router.post("/members/{member_id}/merges/{merged_member_id}", status_code=204)
def merge_members(
    access: ManageMembersAccess, member_id: Id, merged_member_id: Id, body: MergeInput
) -> None:
    with access.open_context() as context:
        service.merge_members(context, member_id, merged_member_id, body)


@router.get("/members/{member_id}/removal")
def preview_member_removal(access: ParticipateAccess, member_id: Id) -> RemovalImpactResponse:
    with access.open_context() as context:
        return RemovalImpactResponse.model_validate(
            member_removal.preview_removal(context, member_id)
        )


@router.delete("/members/{member_id}", status_code=204)
def remove_member(access: ManageMembersAccess, member_id: Id) -> None:
    with access.open_context() as context:
        member_removal.remove_member(context, member_id)


@router.post("/leave", status_code=204)
def leave_group(access: ParticipateAccess) -> None:
    with access.open_context() as context:
        member_removal.leave_group(context)


@router.post("/ownership-transfers", status_code=201)
def start_ownership_transfer(
    access: ManageGroupAccess, body: OwnershipTransferInput
) -> OwnershipTransferResponse:
    with access.open_context() as context:
        transfer = ownership.start_transfer(context, body.member_id)
        return OwnershipTransferResponse.model_validate(transfer)


@router.post("/ownership-transfers/{transfer_id}/confirm", status_code=204)
def confirm_ownership_transfer(access: ManageGroupAccess, transfer_id: Id) -> None:
    with access.open_context() as context:
        ownership.confirm_transfer(context, transfer_id)
