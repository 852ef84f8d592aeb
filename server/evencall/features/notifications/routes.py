from fastapi import APIRouter

from evencall.core.access import RuntimeDependency, UserAccess
from evencall.core.accounts.addresses import get_verified_address
from evencall.core.accounts.locking import lock_login_session
from evencall.domain.schemas import Id
from evencall.features.notifications import stored_push_service, switches
from evencall.features.notifications.schemas import (
    NoticeSettingsResponse,
    NoticeSwitchInput,
    PendingNoticesResponse,
)
from evencall.infrastructure.adapters.push_service import DeviceInput
from evencall.models.notice_switch import NoticeSwitch

router = APIRouter(tags=["notifications"])


@router.put("/me/device", status_code=204)
def register_device(access: UserAccess, runtime: RuntimeDependency, body: DeviceInput) -> None:
    with access.open_context() as context:
        lock_login_session(context)
        runtime.adapters.push_service.register(
            context.transaction, context.user.id, context.login_session_id, body
        )


@router.get("/me/notices")
def list_pending_notices(access: UserAccess) -> PendingNoticesResponse:
    with access.open_context() as context:
        return stored_push_service.list_pending_notices(context)


@router.delete("/me/notices/{notice_id}", status_code=204)
def acknowledge_notice(access: UserAccess, notice_id: Id) -> None:
    with access.open_context() as context:
        stored_push_service.acknowledge_notice(context, notice_id)


@router.get("/me/notice-settings")
def get_notice_settings(access: UserAccess) -> NoticeSettingsResponse:
    with access.open_context() as context:
        return NoticeSettingsResponse(
            disabled_switches=switches.list_disabled_switches(context),
            email_address=get_verified_address(context.user),
        )


@router.put("/me/notice-settings/{switch}", status_code=204)
def set_notice_switch(access: UserAccess, switch: NoticeSwitch, body: NoticeSwitchInput) -> None:
    with access.open_context() as context:
        switches.set_switch(context, switch, body.is_enabled)
