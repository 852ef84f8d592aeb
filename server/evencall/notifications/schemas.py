from typing import Annotated

from pydantic import Field

from evencall.models.notice import NoticeKind
from evencall.models.notice_switch import NoticeSwitch
from evencall.schemas import ApiModel, Id, constrain_text

MAX_PLATFORM_LENGTH = 20


class DeviceInput(ApiModel):
    installation_id: Id
    platform: Annotated[str, constrain_text(1, MAX_PLATFORM_LENGTH)]


class PushMessage(ApiModel):
    """What a phone receives. `kind`, `group_id` and `month` select the screen that a tap opens."""

    id: str
    title: str
    body: str
    kind: NoticeKind
    group_id: str
    month: str | None
    collapse_key: str = Field(description="A notice replaces an earlier one with the same key.")


class PendingNoticesResponse(ApiModel):
    is_device_registered: bool
    notices: list[PushMessage] = Field(description="Oldest first.")


class NoticeSwitchInput(ApiModel):
    is_enabled: bool


class NoticeSettingsResponse(ApiModel):
    disabled_switches: list[NoticeSwitch]
    email_address: str | None = Field(description="Null if the account has no verified address.")
