"""Live events. An event says what changed, by id; the app then refetches over HTTP."""

from enum import StrEnum
from typing import Literal

from pydantic import Field, JsonValue

from evencall.domain.schemas import ApiModel

MAX_BEARER_TOKEN_LENGTH = 2000


class EventType(StrEnum):
    GROUP_CHANGED = "group_changed"
    SCHEDULE_CHANGED = "schedule_changed"
    ASSIGNMENT_OVERWRITTEN = "assignment_overwritten"
    MESSAGE_CREATED = "message_created"
    MESSAGES_READ = "messages_read"
    NOTICE_CREATED = "notice_created"


class Event(ApiModel):
    type: EventType
    group_id: str | None
    # None addresses the members of group_id at delivery time; a list addresses exactly those users.
    recipient_user_ids: list[str] | None = None
    data: dict[str, JsonValue] = Field(default_factory=dict)


class AuthenticationFrame(ApiModel):
    """The first frame that a client sends."""

    type: Literal["authenticate"]
    bearer_token: str = Field(max_length=MAX_BEARER_TOKEN_LENGTH)
