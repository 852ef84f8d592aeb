"""Builds the group response, which carries the members and positions that other responses name."""

from collections.abc import Sequence

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.group.limits import list_limits
from evencall.core.group.positions import list_current_eligibilities, list_positions
from evencall.core.group.schemas import (
    GroupResponse,
    PositionResponse,
)
from evencall.core.group.upcoming_changes import list_upcoming_changes
from evencall.core.roster.responses import build_member_responses
from evencall.domain.pattern_schemas import build_shift_schemas
from evencall.domain.permissions import PERMISSIONS_BY_ROLE
from evencall.domain.phone_numbers import build_phone_uri
from evencall.models.position import Position


def build_group_response(context: MemberContext) -> GroupResponse:
    group, settings = context.group, context.group.calendar_settings.latest
    positions = list_positions(context)
    return GroupResponse(
        id=group.id,
        name=group.name,
        site=group.site,
        time_zone=settings.time_zone,
        max_consecutive=group.max_consecutive,
        shift_start=settings.shift_start.isoformat("minutes"),
        holidays=settings.holidays,
        min_rest_hours=group.min_rest_hours,
        tally_start_month=group.tally_start_month,
        balance_period=group.balance_period,
        min_days_between_calls=group.min_days_between_calls,
        avoids_time_off_eve=group.avoids_time_off_eve,
        uses_observed_holidays=settings.uses_observed_holidays,
        has_holiday_cap=group.has_holiday_cap,
        swap_approval=group.swap_approval,
        viewer_member_id=context.actor.id,
        permissions=PERMISSIONS_BY_ROLE[context.actor.role],
        members=build_member_responses(context),
        positions=_build_position_responses(context, positions),
        limits=list_limits(context),
        upcoming_changes=list_upcoming_changes(context, positions),
    )


def _build_position_responses(
    context: GroupContext, positions: Sequence[Position]
) -> list[PositionResponse]:
    eligibilities = list_current_eligibilities(context)
    return [
        PositionResponse(
            id=position.id,
            name=position.name,
            is_public=position.is_public,
            is_retired=position.end_date is not None,
            start_date=position.start_date,
            end_date=position.end_date,
            shifts=build_shift_schemas(position.patterns.latest),
            skips_holidays=position.patterns.latest.skips_holidays,
            blocks=position.patterns.latest.blocks,
            points={rule.day: rule.points for rule in position.patterns.latest.points},
            tally_position_id=position.tally_position_id,
            call_in_line=position.call_in_line,
            call_in_uri=build_phone_uri(position.call_in_line) if position.call_in_line else None,
            eligible_member_ids=sorted(
                row.member_id for row in eligibilities if row.position_id == position.id
            ),
        )
        for position in positions
    ]
