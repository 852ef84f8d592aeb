"""Live events. An event says what changed, by id; the app then refetches over HTTP."""

from enum import StrEnum

from pydantic import Field, JsonValue

from evencall.schemas import ApiModel


class EventType(StrEnum):
    GROUP_CHANGED = "group_changed"
    SCHEDULE_CHANGED = "schedule_changed"
    ASSIGNMENT_OVERWRITTEN = "assignment_overwritten"
    MESSAGE_CREATED = "message_created"
    NOTICE_CREATED = "notice_created"


class Event(ApiModel):
    type: EventType
    group_id: str | None
    # None addresses the members of group_id at delivery time; a list addresses exactly those users.
    recipient_user_ids: list[str] | None = None
    data: dict[str, JsonValue] = Field(default_factory=dict)
