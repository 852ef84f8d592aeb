from fastapi import APIRouter

from evencall.core.access import MessageAccess, RuntimeDependency
from evencall.domain.schemas import SerialId
from evencall.features.messages import service
from evencall.features.messages.schemas import (
    MessageInput,
    MessagePageResponse,
    MessageResponse,
    ReadMarkerInput,
    UnreadCountResponse,
)
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["messages"])


@router.get("/groups/{group_id}/messages")
def list_messages(access: MessageAccess, before: SerialId | None = None) -> MessagePageResponse:
    with access.open_context() as context:
        return service.list_messages(context, before)


@router.post("/groups/{group_id}/messages", status_code=201)
def send_message(
    access: MessageAccess, runtime: RuntimeDependency, body: MessageInput
) -> MessageResponse:
    with access.open_context() as context:
        message = service.find_sent_message(context, body.idempotency_key)
        if message is None:
            enforce_rate_limit(runtime, RateLimit.MESSAGES_PER_MEMBER, context.actor.id)
            message = service.create_message(context, body)
        return MessageResponse.model_validate(message)


@router.get("/groups/{group_id}/messages/unread-count")
def count_unread_messages(access: MessageAccess) -> UnreadCountResponse:
    with access.open_context() as context:
        return UnreadCountResponse(unread_count=service.count_unread_messages(context))


@router.put("/groups/{group_id}/messages/read-marker", status_code=204)
def advance_read_marker(access: MessageAccess, body: ReadMarkerInput) -> None:
    with access.open_context() as context:
        service.advance_read_marker(context, body.message_id)
