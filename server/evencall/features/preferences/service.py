from evencall.core.contexts import MemberContext
from evencall.core.roster.availability_access import get_editable_member, is_editor
from evencall.core.stale_forms import require_unchanged
from evencall.features.preferences.schemas import PreferencesInput, PreferencesResponse
from evencall.infrastructure.errors import ForbiddenError
from evencall.infrastructure.events import EventType
from evencall.models.member import Member


def get_preferences(context: MemberContext, member_id: str) -> PreferencesResponse:
    member = get_editable_member(context, member_id)
    return PreferencesResponse(
        weekday_rank=member.weekday_rank, can_edit_rank=_can_edit_rank(context, member)
    )


def update_preferences(context: MemberContext, member_id: str, body: PreferencesInput) -> None:
    member = get_editable_member(context, member_id)
    if "weekday_rank" not in body.model_fields_set:
        return
    if not _can_edit_rank(context, member):
        detail = f"member_id={member.id} has an account; only that member may set weekdayRank"
        raise ForbiddenError("weekday_rank_not_editable", detail)
    require_unchanged(body, get_preferences(context, member_id))
    if body.weekday_rank != member.weekday_rank:
        member.weekday_rank, member.has_merged_weekday_rank = body.weekday_rank, False
    context.publish_change(EventType.GROUP_CHANGED)


def _can_edit_rank(context: MemberContext, member: Member) -> bool:
    return member.id == context.actor.id or (is_editor(context) and member.user_id is None)
