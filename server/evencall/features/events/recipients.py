"""Resolves who may receive an event, from the memberships and login sessions at delivery time."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ARRAY, any_, bindparam, select, union_all

from evencall.infrastructure.events import Event
from evencall.infrastructure.runtime import Runtime
from evencall.models.base import ID_TYPE
from evencall.models.login_session import LoginSession
from evencall.models.member import Member

ADDRESSEE_IDS = bindparam("addressee_ids", type_=ARRAY(ID_TYPE))
IS_UNEXPIRED = LoginSession.expires_at > bindparam("now")
SESSIONS_QUERY = union_all(
    select(Member.group_id, LoginSession.id)
    .join(LoginSession, LoginSession.user_id == Member.user_id)
    .where(Member.group_id == any_(ADDRESSEE_IDS), IS_UNEXPIRED),
    select(LoginSession.user_id, LoginSession.id).where(
        LoginSession.user_id == any_(ADDRESSEE_IDS), IS_UNEXPIRED
    ),
)


def list_recipient_session_ids(runtime: Runtime, events: Sequence[Event]) -> list[set[str]]:
    """Return the login session ids that receive each of `events`, using one SQL statement."""
    addressee_ids = {addressee_id for event in events for addressee_id in _list_addressees(event)}
    session_ids_by_addressee = defaultdict(set)
    with runtime.begin_transaction(is_read_only=True) as transaction:
        parameters = {"addressee_ids": list(addressee_ids), "now": transaction.now}
        rows = transaction.session.connection().execute(SESSIONS_QUERY, parameters)
        for addressee_id, login_session_id in rows:
            session_ids_by_addressee[addressee_id].add(login_session_id)
    return [
        {
            login_session_id
            for addressee_id in _list_addressees(event)
            for login_session_id in session_ids_by_addressee[addressee_id]
        }
        for event in events
    ]


def _list_addressees(event: Event) -> list[str]:
    """Return the ids of the users, or else of the group, to which `event` is addressed."""
    if event.recipient_user_ids is not None:
        return event.recipient_user_ids
    return [event.group_id] if event.group_id else []
