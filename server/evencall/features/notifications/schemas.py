from pydantic import Field

from evencall.domain.schemas import ApiModel
from evencall.infrastructure.adapters.push_service import PushMessage
from evencall.models.notice_switch import NoticeSwitch


class PendingNoticesResponse(ApiModel):
    is_device_registered: bool
    notices: list[PushMessage] = Field(description="Oldest first.")


class NoticeSwitchInput(ApiModel):
    is_enabled: bool


class NoticeSettingsResponse(ApiModel):
    disabled_switches: list[NoticeSwitch]
    email_address: str | None = Field(description="Null if the account has no verified address.")
