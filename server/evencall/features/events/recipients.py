"""Resolves who may receive an event, from the memberships and login sessions at delivery time."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select, union_all

from evencall.infrastructure.events import Event
from evencall.infrastructure.runtime import Runtime
from evencall.models.login_session import LoginSession
from evencall.models.member import Member


def list_recipient_session_ids(runtime: Runtime, events: Sequence[Event]) -> list[set[str]]:
    """Return the login session ids that receive each of `events`, using one SQL statement."""
    addressee_ids = {addressee_id for event in events for addressee_id in _list_addressees(event)}
    session_ids_by_addressee = defaultdict(set)
    with runtime.begin_transaction(is_read_only=True) as transaction:
        is_unexpired = LoginSession.expires_at > transaction.now
        sessions_by_group = (
            select(Member.group_id, LoginSession.id)
            .join(LoginSession, LoginSession.user_id == Member.user_id)
            .where(Member.group_id.in_(addressee_ids), is_unexpired)
        )
        sessions_by_user = select(LoginSession.user_id, LoginSession.id).where(
            LoginSession.user_id.in_(addressee_ids), is_unexpired
        )
        rows = transaction.session.execute(union_all(sessions_by_group, sessions_by_user))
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
