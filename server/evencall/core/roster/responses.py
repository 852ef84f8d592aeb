"""The members of the group response."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from pydantic import Field

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_members, load_call_shares
from evencall.domain.call_shares import DatedShare, get_share_percent, split_leaves
from evencall.domain.initials import assign_initials
from evencall.domain.permissions import Role
from evencall.domain.person_names import build_short_name, build_sort_name
from evencall.domain.phone_numbers import build_phone_uri
from evencall.domain.schemas import ApiModel
from evencall.models.member import Member


class CallShareResponse(ApiModel):
    start_date: date | None
    percent: int


class LeaveResponse(ApiModel):
    start_date: date
    end_date: date


class MemberResponse(ApiModel):
    id: str
    display_name: str
    initials: str
    short_name: str = Field(description="The surname, unless another member has it too.")
    sort_name: str
    phone_number: str = Field(description="Empty if there is none, and after removal.")
    phone_uri: str | None
    color: str
    role: Role
    is_covering: bool
    has_account: bool
    is_removed: bool
    weekday_rank: list[int] | None
    call_share_percent: int = Field(description="The share in force today.")
    call_shares: list[CallShareResponse] = Field(description="`baseCallShares` with `leaves` as 0.")
    base_call_shares: list[CallShareResponse]
    leaves: list[LeaveResponse]


def build_member_responses(context: GroupContext) -> list[MemberResponse]:
    members = list_members(context)
    initials, short_names = _compute_initials(members), _compute_short_names(members)
    call_shares = load_call_shares(context)
    today = context.current_shift_date

    def build_response(member: Member) -> MemberResponse:
        phone_number = "" if member.removed_at else member.phone_number or ""
        base_shares, leaves = split_leaves(call_shares[member.id])
        return MemberResponse(
            id=member.id,
            display_name=member.display_name,
            initials=initials[member.id],
            short_name=short_names[member.id],
            sort_name=build_sort_name(member.display_name),
            phone_number=phone_number,
            phone_uri=build_phone_uri(phone_number) if phone_number else None,
            color=member.color,
            role=member.role,
            is_covering=member.is_covering,
            has_account=member.user_id is not None,
            is_removed=member.removed_at is not None,
            weekday_rank=member.weekday_rank,
            call_share_percent=get_share_percent(call_shares[member.id], today),
            call_shares=_build_share_responses(call_shares[member.id]),
            base_call_shares=_build_share_responses(base_shares),
            leaves=[LeaveResponse(start_date=item.start, end_date=item.end) for item in leaves],
        )

    return list(map(build_response, members))


def _build_share_responses(shares: Sequence[DatedShare]) -> list[CallShareResponse]:
    return [
        CallShareResponse(start_date=start if start > date.min else None, percent=percent)
        for start, percent in shares
    ]


def _compute_initials(members: Sequence[Member]) -> dict[str, str]:
    """Return initials by member id. A removed member never lengthens an active member's."""
    initials_by_member: dict[str, str] = {}
    active_members = [member for member in members if not member.removed_at]
    removed_members = [member for member in members if member.removed_at]
    for subset in (active_members, removed_members):
        names = [member.display_name for member in subset]
        initials = assign_initials(names, reserved=list(initials_by_member.values()))
        initials_by_member.update(zip((member.id for member in subset), initials, strict=True))
    return initials_by_member


def _compute_short_names(members: Sequence[Member]) -> dict[str, str]:
    """Removed members count too, since Tallies lists them beside active ones."""
    short_names = [build_short_name(member.display_name) for member in members]
    counts = Counter(map(str.casefold, short_names))
    return {
        member.id: short_name if counts[short_name.casefold()] == 1 else member.display_name
        for member, short_name in zip(members, short_names, strict=True)
    }
