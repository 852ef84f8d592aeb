from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from evencall.core.access import ManageMembersAccess, RuntimeDependency, UserAccess
from evencall.core.contexts import MemberContext
from evencall.domain.schemas import Id
from evencall.features.invites import acceptance, service, suggestions
from evencall.features.invites.content import render_invite_page
from evencall.features.invites.schemas import (
    AcceptedInviteResponse,
    CreatedInvitesResponse,
    InviteLink,
    InvitePreviewResponse,
    InviteResponse,
    InvitesInput,
    InviteToken,
    RecipientsInput,
)
from evencall.infrastructure.database import DATABASE_UNAVAILABLE_ERRORS
from evencall.infrastructure.pages import render_message_page
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit
from evencall.infrastructure.runtime import Runtime

router = APIRouter(tags=["invites"])


def _enforce_invite_limit(runtime: Runtime, context: MemberContext, email_count: int) -> None:
    enforce_rate_limit(runtime, RateLimit.INVITES_PER_USER, str(context.actor.user_id), email_count)


@router.get("/groups/{group_id}/invites")
def list_invites(access: ManageMembersAccess) -> list[InviteResponse]:
    with access.open_context() as context:
        invites = service.list_pending_invites(context)
        return [InviteResponse.model_validate(invite) for invite in invites]


@router.post("/groups/{group_id}/invites", status_code=201)
def create_invites(
    runtime: RuntimeDependency, access: ManageMembersAccess, body: InvitesInput
) -> CreatedInvitesResponse:
    with access.open_context() as context:
        _enforce_invite_limit(runtime, context, len(body.emails))
        return service.create_invites(context, body)


@router.post("/groups/{group_id}/invite-suggestions")
def suggest_invite_links(access: ManageMembersAccess, body: RecipientsInput) -> list[InviteLink]:
    """Writes nothing. A POST keeps the addresses out of URLs and logs."""
    with access.open_context() as context:
        return suggestions.suggest_links(context, body)


@router.post("/groups/{group_id}/invites/{invite_id}/resend", status_code=204)
def resend_invite(runtime: RuntimeDependency, access: ManageMembersAccess, invite_id: Id) -> None:
    with access.open_context() as context:
        _enforce_invite_limit(runtime, context, 1)
        service.resend_invite(context, invite_id)


@router.delete("/groups/{group_id}/invites/{invite_id}", status_code=204)
def revoke_invite(access: ManageMembersAccess, invite_id: Id) -> None:
    with access.open_context() as context:
        service.revoke_invite(context, invite_id)


@router.get("/invites/{token}", response_class=HTMLResponse)
def show_invite_page(runtime: RuntimeDependency, token: InviteToken) -> HTMLResponse:
    try:
        with runtime.begin_transaction(is_read_only=True) as transaction:
            return render_invite_page(transaction, token)
    except DATABASE_UNAVAILABLE_ERRORS:
        return render_message_page(503, "The invite could not be loaded", "Try again in a minute.")


@router.get("/invites/{token}/preview")
def preview_invite(access: UserAccess, token: InviteToken) -> InvitePreviewResponse:
    with access.open_context() as context:
        return acceptance.preview_invite(context, token)


@router.post("/invites/{token}/accept")
def accept_invite(access: UserAccess, token: InviteToken) -> AcceptedInviteResponse:
    with access.open_context() as context:
        member = acceptance.accept_invite(context, token)
        return AcceptedInviteResponse(group_id=member.group_id, member_id=member.id)
