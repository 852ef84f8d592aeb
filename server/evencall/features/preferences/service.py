from evencall.core.contexts import MemberContext
from evencall.features.preferences.exclusions import list_exclusions, replace_exclusions
from evencall.features.preferences.schemas import PreferencesInput, PreferencesResponse
from evencall.features.time_off.approval import get_editable_member, is_editor
from evencall.features.time_off.responses import build_exclusion_responses
from evencall.infrastructure.errors import ForbiddenError
from evencall.infrastructure.events import EventType
from evencall.models.member import Member


def get_preferences(context: MemberContext, member_id: str) -> PreferencesResponse:
    member = get_editable_member(context, member_id)
    return PreferencesResponse(
        weekday_rank=member.weekday_rank,
        can_edit_rank=_can_edit_rank(context, member),
        exclusions=build_exclusion_responses(context, list_exclusions(context, member)),
    )


def update_preferences(context: MemberContext, member_id: str, body: PreferencesInput) -> None:
    member = get_editable_member(context, member_id)
    if "weekday_rank" in body.model_fields_set:
        if not _can_edit_rank(context, member):
            detail = f"member_id={member.id} has an account; only that member may set weekdayRank"
            raise ForbiddenError("weekday_rank_not_editable", detail)
        member.weekday_rank = body.weekday_rank
        context.publish_change(EventType.GROUP_CHANGED)
    if "excluded_weekdays" in body.model_fields_set:
        replace_exclusions(context, member, set(body.excluded_weekdays))


def _can_edit_rank(context: MemberContext, member: Member) -> bool:
    return member.id == context.actor.id or (is_editor(context) and member.user_id is None)
