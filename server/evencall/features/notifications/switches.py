"""Each user's notification switches, and the recipients that they leave for a notice."""

from sqlalchemy import and_, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from evencall.core.accounts.locking import lock_signed_in_user
from evencall.core.contexts import UserContext
from evencall.domain.notices import ACCESS_ENDED_KINDS
from evencall.features.notifications.content import NOTICE_DEFINITIONS
from evencall.infrastructure.transaction import Transaction
from evencall.models.member import Member
from evencall.models.notice import Notice
from evencall.models.notice_switch import DisabledNoticeSwitch, NoticeSwitch
from evencall.models.user import User

# Joins a notice to the users who may receive it, through their member row in its group.
IS_REACHABLE = and_(
    Member.group_id == Notice.group_id,
    or_(
        Member.user_id == User.id,
        and_(Member.former_user_id == User.id, Notice.kind.in_(ACCESS_ENDED_KINDS)),
    ),
)


def list_disabled_switches(context: UserContext) -> list[NoticeSwitch]:
    query = select(DisabledNoticeSwitch.switch).filter_by(user_id=context.user.id)
    return sorted(context.session.scalars(query))


def set_switch(context: UserContext, switch: NoticeSwitch, is_enabled: bool) -> None:
    lock_signed_in_user(context)
    key = {"user_id": context.user.id, "switch": switch}
    if is_enabled:
        context.session.execute(delete(DisabledNoticeSwitch).filter_by(**key))
    else:
        context.session.execute(insert(DisabledNoticeSwitch).values(key).on_conflict_do_nothing())


def load_recipients(
    transaction: Transaction, notice: Notice, *additional_switches: NoticeSwitch
) -> dict[str, User]:
    """Return, by member id, the recipients who are reachable and have the notice's switch on."""
    has_disabled_switch = exists().where(
        DisabledNoticeSwitch.user_id == User.id,
        DisabledNoticeSwitch.switch.in_(
            [NOTICE_DEFINITIONS[notice.kind].switch, *additional_switches]
        ),
    )
    rows = transaction.session.execute(
        select(Member.id, User)
        .select_from(Member)
        .join(Notice, Notice.id == notice.id)
        .join(User, IS_REACHABLE)
        .where(Member.id.in_(notice.recipient_member_ids), ~has_disabled_switch)
        .order_by(Member.sort_order)
    )
    return {row.id: row.User for row in rows}
