"""A sample thread, timed relative to now."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import uuid4

from evencall.core.contexts import GroupContext
from evencall.models.member import Member
from evencall.models.message import Message

# The sender's index among the members, the message's age in minutes, and its body.
SAMPLE_MESSAGES = [
    (1, 1610, "I’m building next month’s schedule this week. Please enter your Time Out first."),
    (2, 1580, "Done. I’m away at a conference for four days."),
    (0, 1565, "Thanks, both."),
    (4, 48, "I can take an extra weekend next month if that helps."),
    (4, 47, "Is hand-off still at 7?"),
    (0, 31, "Yes, 7 AM in the fourth-floor workroom."),
]


def seed_messages(context: GroupContext, members: Sequence[Member]) -> None:
    context.session.add_all(
        Message(
            group_id=context.group.id,
            sender_member_id=members[sender_index].id,
            idempotency_key=str(uuid4()),
            body=body,
            sent_at=context.now - timedelta(minutes=age_minutes),
        )
        for sender_index, age_minutes, body in SAMPLE_MESSAGES
    )
