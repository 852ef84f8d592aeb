from datetime import datetime
from typing import Annotated

from pydantic import Field

from evencall.domain.schemas import MULTILINE_PATTERN, ApiModel, Id, SerialId, constrain_text

MAX_BODY_LENGTH = 1000


class MessageInput(ApiModel):
    idempotency_key: Id = Field(description="A repeated key returns the message stored for it.")
    body: Annotated[str, constrain_text(1, MAX_BODY_LENGTH, MULTILINE_PATTERN)]


class MessageResponse(ApiModel):
    id: int
    idempotency_key: str
    sender_member_id: str
    body: str
    sent_at: datetime


class MessagePageResponse(ApiModel):
    messages: list[MessageResponse] = Field(description="Newest first.")
    next_cursor: int | None = Field(description="The `before` value of the next older page.")


class ReadMarkerInput(ApiModel):
    message_id: SerialId


class UnreadCountResponse(ApiModel):
    unread_count: int
