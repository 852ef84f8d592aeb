"""Builds what the caller may see of request rounds."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from evencall.core.contexts import MemberContext, UserContext
from evencall.core.roster.availability_access import is_editor
from evencall.core.roster.members import list_member_contexts
from evencall.core.roster.time_off import load_time_off_periods
from evencall.features.request_rounds.answers import load_answers
from evencall.features.request_rounds.schemas import (
    AnswerStatus,
    MemberAnswerResponse,
    RequestRoundResponse,
    RoundDayResponse,
)
from evencall.features.request_rounds.service import is_round_current, select_draft_rounds
from evencall.models.request_round import RequestRound


def build_round_responses(
    contexts: Sequence[MemberContext], rounds: Sequence[RequestRound]
) -> list[RequestRoundResponse]:
    """`contexts` has the caller's context in the group of each of `rounds`."""
    if not rounds:
        return []
    contexts_by_group = {context.group.id: context for context in contexts}
    answers = load_answers(contexts[0].session, rounds)
    return [
        _build_response(contexts_by_group[item.group_id], item, answers[item.id]) for item in rounds
    ]


def _build_response(
    context: MemberContext, request_round: RequestRound, answers: dict[str, AnswerStatus]
) -> RequestRoundResponse:
    member_answers = [
        MemberAnswerResponse(member_id=member_id, status=status)
        for member_id, status in answers.items()
    ]
    return RequestRoundResponse(
        id=request_round.id,
        group_id=context.group.id,
        group_name=context.group.name,
        site=context.group.site,
        start_date=request_round.start_date,
        end_date=request_round.end_date,
        deadline=request_round.deadline,
        is_overdue=context.current_shift_date > request_round.deadline,
        viewer_status=answers.get(context.actor.id),
        answers=member_answers if is_editor(context) else None,
    )


def list_unanswered_rounds(context: UserContext) -> list[RequestRoundResponse]:
    """Return the current rounds, in all of the user's groups, that wait for the user's answer."""
    contexts = {item.group.id: item for item in list_member_contexts(context)}
    rounds = context.session.scalars(
        select(RequestRound)
        .where(RequestRound.group_id.in_(contexts))
        .order_by(RequestRound.deadline, RequestRound.id)
    )
    current_rounds = [item for item in rounds if is_round_current(contexts[item.group_id], item)]
    draft_rounds = select_draft_rounds(context.session, current_rounds)
    responses = build_round_responses(list(contexts.values()), draft_rounds)
    return [item for item in responses if item.viewer_status is AnswerStatus.WAITING]


def build_round_days(context: MemberContext, request_round: RequestRound) -> list[RoundDayResponse]:
    """A request counts until it is declined. An entry for only some positions does not count."""
    dates = request_round.dates
    periods = load_time_off_periods(context.session, [context.group.id], dates)
    member_ids = load_answers(context.session, [request_round])[request_round.id]
    out_counts: Counter[date] = Counter()
    for member_id in set(member_ids) - {context.actor.id}:
        binding = [item for item in periods[member_id] if not (item.is_wish or item.position_ids)]
        out_counts.update({day for period in binding for day in period.list_dates(dates)})
    own_dates = {day for period in periods[context.actor.id] for day in period.list_dates(dates)}
    return [
        RoundDayResponse(date=day, out_count=out_counts[day], has_viewer_entry=day in own_dates)
        for day in dates
    ]
