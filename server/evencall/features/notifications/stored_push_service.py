"""Push without a vendor: a notice is stored for each device until the app acknowledges it."""

from collections.abc import Sequence

from sqlalchemy import delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from evencall.core.contexts import UserContext
from evencall.features.notifications.content import build_push_message
from evencall.features.notifications.schemas import PendingNoticesResponse
from evencall.features.notifications.switches import IS_REACHABLE
from evencall.infrastructure.adapters.push_service import DeviceInput, PushMessage
from evencall.infrastructure.events import Event, EventType
from evencall.infrastructure.transaction import Transaction
from evencall.models.base import ID_TYPE
from evencall.models.device import DeviceToken, PendingNotice
from evencall.models.group import Group
from evencall.models.notice import Notice
from evencall.models.user import User


class StoredPushService:
    def register(
        self, transaction: Transaction, user_id: str, login_session_id: str, device: DeviceInput
    ) -> None:
        # A sign-out that did not reach the server leaves the installation's earlier registration.
        transaction.session.execute(
            delete(DeviceToken).where(
                DeviceToken.installation_id == device.installation_id,
                DeviceToken.login_session_id != login_session_id,
            )
        )
        values = {**device.model_dump(by_alias=False), "updated_at": transaction.now}
        transaction.session.execute(
            insert(DeviceToken)
            .values(login_session_id=login_session_id, user_id=user_id, **values)
            .on_conflict_do_update(index_elements=[DeviceToken.login_session_id], set_=values)
        )

    def send(self, transaction: Transaction, user_ids: Sequence[str], message: PushMessage) -> None:
        rows = (
            select(
                DeviceToken.login_session_id,
                literal(message.collapse_key),
                literal(message.id, ID_TYPE),
            )
            .where(DeviceToken.user_id.in_(user_ids))
            # Concurrent sends lock their rows in the same order, which prevents a deadlock.
            .order_by(DeviceToken.login_session_id)
        )
        key_columns = ["login_session_id", "collapse_key"]
        transaction.session.execute(
            insert(PendingNotice)
            .from_select([*key_columns, "notice_id"], rows)
            .on_conflict_do_update(index_elements=key_columns, set_={"notice_id": message.id})
        )
        transaction.publish_event(
            Event(type=EventType.NOTICE_CREATED, group_id=None, recipient_user_ids=list(user_ids))
        )


def list_pending_notices(context: UserContext) -> PendingNoticesResponse:
    """Return the notices of the caller's device that the caller may still receive."""
    rows = context.session.execute(
        select(Notice, Group.name)
        .join(PendingNotice, PendingNotice.notice_id == Notice.id)
        .join(Group, Group.id == Notice.group_id)
        .where(
            PendingNotice.login_session_id == context.login_session_id,
            exists().where(User.id == context.user.id, IS_REACHABLE),
        )
        .order_by(Notice.created_at)
    )
    return PendingNoticesResponse(
        notices=[build_push_message(notice, group_name) for notice, group_name in rows],
        is_device_registered=context.session.get(DeviceToken, context.login_session_id) is not None,
    )


def acknowledge_notice(context: UserContext, notice_id: str) -> None:
    context.session.execute(
        delete(PendingNotice).where(
            PendingNotice.login_session_id == context.login_session_id,
            PendingNotice.notice_id == notice_id,
        )
    )
