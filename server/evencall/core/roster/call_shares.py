"""Writes a member's dated call shares."""

from collections.abc import Iterable
from datetime import date

from sqlalchemy import delete

from evencall.core.contexts import GroupContext
from evencall.domain.call_shares import DatedShare
from evencall.infrastructure.events import EventType
from evencall.models.member import CallShare


def store_call_shares(context: GroupContext, member_id: str, shares: Iterable[DatedShare]) -> None:
    """Replace all of the member's shares."""
    context.session.execute(delete(CallShare).where(CallShare.member_id == member_id))
    context.session.add_all(
        CallShare(
            group_id=context.group.id,
            member_id=member_id,
            start_date=start_date if start_date > date.min else None,
            percent=percent,
        )
        for start_date, percent in shares
    )
    context.publish_change(EventType.GROUP_CHANGED)
