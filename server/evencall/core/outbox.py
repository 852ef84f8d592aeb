"""The function through which every feature notifies members."""

from collections.abc import Iterable

from evencall.core.contexts import GroupContext
from evencall.domain.notices import NoticeKind
from evencall.infrastructure.job_names import JobName
from evencall.models.notice import Notice


def queue_notice(
    context: GroupContext, kind: NoticeKind, member_ids: Iterable[str], month: str | None = None
) -> None:
    """Deliver a notice after the commit to those of `member_ids` who then have access.

    A kind in ACCESS_ENDED_KINDS also reaches those who had access.
    """
    recipient_member_ids = sorted(set(member_ids))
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
