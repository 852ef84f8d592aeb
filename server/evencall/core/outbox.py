"""The function through which every feature notifies members."""

from collections.abc import Iterable

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.domain.notices import SUPERSEDING_KINDS, NoticeKind
from evencall.infrastructure.job_names import JobName
from evencall.models.notice import Notice


def queue_notice(
    context: GroupContext, kind: NoticeKind, member_ids: Iterable[str], month: str | None = None
) -> None:
    """Deliver a notice after the commit to those of `member_ids` who then have access.

    A kind in ACCESS_ENDED_KINDS also reaches those who had access.
    """
    recipient_member_ids = sorted(set(member_ids) - _find_informed_member_ids(context, kind))
    if not recipient_member_ids:
        return
    notice = Notice(
        group_id=context.group.id,
        kind=kind,
        month=month,
        recipient_member_ids=recipient_member_ids,
        created_at=context.now,
        next_attempt_at=context.now,
    )
    context.session.add(notice)
    context.transaction.enqueue_job(JobName.DELIVER_NOTICE, notice.id)


def _find_informed_member_ids(context: GroupContext, kind: NoticeKind) -> set[str]:
    """Return the recipients of this transaction's notices that supersede `kind`."""
    notice_ids = [key for name, key in context.transaction.jobs if name is JobName.DELIVER_NOTICE]
    if not notice_ids or kind not in SUPERSEDING_KINDS:
        return set()
    query = select(Notice.recipient_member_ids).where(
        Notice.id.in_(notice_ids), Notice.kind.in_(SUPERSEDING_KINDS[kind])
    )
    return {member_id for ids in context.session.scalars(query) for member_id in ids}
