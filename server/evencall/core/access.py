"""Route dependencies that authenticate the caller and check the route's permission.

The dependencies themselves do no I/O. The route opens the transaction in its own thread with
`with access.open_context() as context`, so no request holds a connection while it waits for a
thread. A read ends with the block. A write commits when the route returns, before the response.
"""

from collections.abc import AsyncIterator, Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from dataclasses import dataclass, replace
from datetime import datetime
from functools import partial
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from evencall.core.accounts.login_sessions import decode_bearer_token, get_signed_in_user
from evencall.core.contexts import MemberContext, UserContext, lock_group, lock_single_group
from evencall.core.idempotency import read_idempotency_key
from evencall.core.write_requests import WriteRequest
from evencall.domain.permissions import Permission
from evencall.domain.schemas import Id
from evencall.infrastructure.errors import NotFoundError, UnauthorizedError
from evencall.infrastructure.runtime import Runtime
from evencall.infrastructure.transaction import Transaction
from evencall.models.group import Group
from evencall.models.login_session import LoginSession
from evencall.models.member import Member

# Built once: constructing a statement costs more CPU time than executing it.
MEMBERSHIP_QUERY = (
    select(Group, Member)
    .join(Member, Member.group_id == Group.id)
    .join(LoginSession, LoginSession.user_id == Member.user_id)
    .where(Group.id == bindparam("group_id"), LoginSession.id == bindparam("login_session_id"))
    .execution_options(populate_existing=True)
)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]


@dataclass(frozen=True)
class Caller:
    runtime: Runtime
    login_session_id: str
    received_at: datetime
    is_read_only: bool
    write_request: WriteRequest

    def begin_transaction(self) -> AbstractContextManager[Transaction]:
        if self.is_read_only:
            return self.runtime.begin_transaction(is_read_only=True, now=self.received_at)
        return nullcontext(self.write_request.get_transaction())

    @contextmanager
    def open_context(self) -> Iterator[UserContext]:
        with self.begin_transaction() as transaction:
            user = get_signed_in_user(transaction, self.login_session_id)
            yield UserContext(transaction, user, self.login_session_id)


async def get_caller(
    request: Request,
    runtime: RuntimeDependency,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> AsyncIterator[Caller]:
    if bearer is None:
        raise UnauthorizedError("unauthenticated", "Authorization header has no bearer token")
    now = runtime.adapters.get_current_time()
    login_session_id = decode_bearer_token(runtime.settings, bearer.credentials, now)
    is_read_only = request.method == "GET"
    idempotency_key = None if is_read_only else await read_idempotency_key(request)
    write_request = WriteRequest(
        partial(runtime.begin_transaction, now=now), login_session_id, idempotency_key
    )
    lock_key = request.path_params.get("group_id", login_session_id)
    async with nullcontext() if is_read_only else runtime.write_limiter.admit_write(lock_key):
        yield Caller(runtime, login_session_id, now, is_read_only, write_request)


# The function scope admits the next write without waiting for the client to read the response.
UserAccess = Annotated[Caller, Depends(get_caller, scope="function")]


@dataclass(frozen=True)
class GroupRequirement:
    """The user of a login session must have `permission` in a group."""

    login_session_id: str
    group_id: str
    permission: Permission
    locks_related_groups: bool = True

    def build_context(self, transaction: Transaction, *, is_read_only: bool) -> MemberContext:
        context = self._authorize_member(transaction)
        if is_read_only:
            return context
        if self.locks_related_groups:
            lock_group(transaction, self.group_id)
        else:
            lock_single_group(transaction, self.group_id)
        # The membership or role may have changed during the wait for the lock.
        return self._authorize_member(transaction)

    def _authorize_member(self, transaction: Transaction) -> MemberContext:
        parameters = {"group_id": self.group_id, "login_session_id": self.login_session_id}
        row = transaction.session.execute(MEMBERSHIP_QUERY, parameters).one_or_none()
        if row is None:
            user = get_signed_in_user(transaction, self.login_session_id)
            detail = f"user_id={user.id} has no group with group_id={self.group_id}"
            raise NotFoundError("group_not_found", detail)
        context = MemberContext(transaction, row.Group, row.Member)
        context.require_permission(self.permission)
        return context


@dataclass(frozen=True)
class GroupCaller:
    caller: Caller
    group_id: str
    permission: Permission
    locks_related_groups: bool = True

    @property
    def requirement(self) -> GroupRequirement:
        return GroupRequirement(
            self.caller.login_session_id, self.group_id, self.permission, self.locks_related_groups
        )

    @contextmanager
    def open_context(self) -> Iterator[MemberContext]:
        """Every request other than a GET holds the group's row lock until its route returns."""
        with self.caller.begin_transaction() as transaction:
            yield self.requirement.build_context(transaction, is_read_only=self.caller.is_read_only)

    def copy_as_read_only(self) -> "GroupCaller":
        """The copy authorizes a POST without taking the group's row lock."""
        return replace(self, caller=replace(self.caller, is_read_only=True))


@dataclass(frozen=True)
class PermissionRequirement:
    permission: Permission
    locks_related_groups: bool = True

    async def __call__(self, caller: UserAccess, group_id: Id) -> GroupCaller:
        return GroupCaller(caller, group_id, self.permission, self.locks_related_groups)


ParticipateAccess = Annotated[GroupCaller, Depends(PermissionRequirement(Permission.PARTICIPATE))]
# A message and a manual save read nothing of other groups, so they need not wait for one.
MessageAccess = Annotated[
    GroupCaller, Depends(PermissionRequirement(Permission.PARTICIPATE, locks_related_groups=False))
]
ManualSaveAccess = Annotated[
    GroupCaller,
    Depends(PermissionRequirement(Permission.EDIT_SCHEDULE, locks_related_groups=False)),
]
EditScheduleAccess = Annotated[
    GroupCaller, Depends(PermissionRequirement(Permission.EDIT_SCHEDULE))
]
UnlockMonthAccess = Annotated[GroupCaller, Depends(PermissionRequirement(Permission.UNLOCK_MONTH))]
ManageMembersAccess = Annotated[
    GroupCaller, Depends(PermissionRequirement(Permission.MANAGE_MEMBERS))
]
ManageGroupAccess = Annotated[GroupCaller, Depends(PermissionRequirement(Permission.MANAGE_GROUP))]
