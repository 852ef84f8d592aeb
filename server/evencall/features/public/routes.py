from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from evencall.core.access import ManageGroupAccess, ParticipateAccess, RuntimeDependency
from evencall.core.group import public_link
from evencall.core.group.positions import get_position
from evencall.core.group.public_link import PublicLinkResponse
from evencall.domain.schemas import Id
from evencall.features.public import service
from evencall.features.public.live_pages import serve_live_page
from evencall.features.public.page import render_public_page
from evencall.features.public.schemas import CallInLineInput

router = APIRouter(tags=["public"])


@router.get("/public/{token}", response_class=HTMLResponse)
def get_public_page(runtime: RuntimeDependency, token: str) -> HTMLResponse:
    return serve_live_page(runtime, token, render_public_page)


@router.get("/groups/{group_id}/public-link")
def get_public_link(access: ParticipateAccess) -> PublicLinkResponse:
    with access.open_context() as context:
        return public_link.get_public_link(context)


@router.post("/groups/{group_id}/public-link/regenerate")
def regenerate_public_link(access: ManageGroupAccess) -> PublicLinkResponse:
    with access.open_context() as context:
        service.regenerate_public_link(context)
        return public_link.get_public_link(context)


@router.put("/groups/{group_id}/call-in-line", status_code=204)
def update_call_in_line(access: ManageGroupAccess, body: CallInLineInput) -> None:
    with access.open_context() as context:
        service.update_call_in_line(context, context.group, body)


@router.put("/groups/{group_id}/positions/{position_id}/call-in-line", status_code=204)
def update_position_call_in_line(
    access: ManageGroupAccess, position_id: Id, body: CallInLineInput
) -> None:
    with access.open_context() as context:
        service.update_call_in_line(context, get_position(context, position_id), body)
