"""A group's message thread and each user's read marker in it."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from evencall.core.contexts import MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.members import list_member_ids_with_permission
from evencall.domain.notices import NoticeKind
from evencall.domain.permissions import Permission
from evencall.features.messages.schemas import MessageInput, MessagePageResponse, MessageResponse
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.events import EventType
from evencall.models.message import Message, ReadMarker

PAGE_SIZE = 50
MAX_UNREAD_COUNT = 99


def list_messages(context: MemberContext, before_id: int | None) -> MessagePageResponse:
    query = select(Message).where(Message.group_id == context.group.id)
    if before_id is not None:
        query = query.where(Message.id < before_id)
    rows = context.session.scalars(query.order_by(Message.id.desc()).limit(PAGE_SIZE + 1)).all()
    messages = [MessageResponse.model_validate(row) for row in rows[:PAGE_SIZE]]
    next_cursor = messages[-1].id if len(rows) > PAGE_SIZE else None
    return MessagePageResponse(messages=messages, next_cursor=next_cursor)


def find_sent_message(context: MemberContext, idempotency_key: str) -> Message | None:
    return context.session.scalar(
        select(Message).where(
            Message.sender_member_id == context.actor.id, Message.idempotency_key == idempotency_key
        )
    )


def create_message(context: MemberContext, message_input: MessageInput) -> Message:
    message = Message(
        group_id=context.group.id,
        sender_member_id=context.actor.id,
        idempotency_key=message_input.idempotency_key,
        body=message_input.body,
        sent_at=context.now,
    )
    context.session.add(message)
    context.session.flush()
    context.publish_change(EventType.MESSAGE_CREATED)
    member_ids = list_member_ids_with_permission(context, Permission.PARTICIPATE)
    queue_notice(context, NoticeKind.MESSAGE_CREATED, member_ids - {context.actor.id})
    return message


def count_unread_messages(context: MemberContext) -> int:
    """Count the other members' messages after the actor's read marker, up to MAX_UNREAD_COUNT."""
    marker = context.session.get(ReadMarker, (context.group.id, context.actor.user_id))
    unread_ids = (
        select(Message.id)
        .where(
            Message.group_id == context.group.id,
            Message.id > (marker.message_id if marker else 0),
            Message.sender_member_id != context.actor.id,
        )
        .order_by(Message.id.desc())
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return context.session.execute(select(func.count()).select_from(unread_ids)).scalar_one()


def advance_read_marker(context: MemberContext, message_id: int) -> None:
    """Mark the messages up to `message_id` as read. The marker never moves back."""
    group_id = context.group.id
    if context.session.get(Message, (group_id, message_id)) is None:
        raise NotFoundError("message_not_found", f"group has no message_id={message_id}")
    user_id = context.session.execute(
        insert(ReadMarker)
        .values(group_id=group_id, user_id=context.actor.user_id, message_id=message_id)
        .on_conflict_do_update(
            index_elements=[ReadMarker.group_id, ReadMarker.user_id],
            set_={"message_id": func.greatest(ReadMarker.message_id, message_id)},
        )
        .returning(ReadMarker.user_id)
    ).scalar_one()
    context.publish_change(EventType.MESSAGES_READ, [user_id])
