"""Opens, changes and answers request rounds."""

from collections.abc import Sequence
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from evencall.core.contexts import GroupContext, MemberContext
from evencall.core.outbox import queue_notice
from evencall.core.roster.request_rounds import list_rounds
from evencall.core.schedule.months import find_complete_months_by_group
from evencall.domain.dates import ONE_DAY, format_month, get_month_range
from evencall.domain.notices import NoticeKind
from evencall.features.request_rounds.answers import load_answers
from evencall.features.request_rounds.schemas import AnswerStatus, RequestRoundInput
from evencall.infrastructure.errors import ConflictError, InvalidInputError
from evencall.infrastructure.events import EventType
from evencall.models.request_round import RequestRound

REMINDER_LEAD_TIME = timedelta(days=2)


def is_round_current(context: GroupContext, request_round: RequestRound) -> bool:
    """A round is shown until its deadline has passed and its first month has begun."""
    today = context.current_shift_date
    return today <= request_round.deadline or today < request_round.start_date


def select_draft_rounds(session: Session, rounds: Sequence[RequestRound]) -> list[RequestRound]:
    """Return those of `rounds` that have a draft month. The others need no more answers."""
    months = {item.id: set(map(format_month, item.dates)) for item in rounds}
    complete_months = find_complete_months_by_group(
        session, [item.group_id for item in rounds], set().union(*months.values())
    )
    return [item for item in rounds if months[item.id] - complete_months[item.group_id]]


def create_round(context: MemberContext, body: RequestRoundInput) -> RequestRound:
    start_date = get_month_range(body.month).start
    request_round = RequestRound(
        group_id=context.group.id,
        start_date=start_date,
        end_date=start_date + relativedelta(months=body.month_count) - ONE_DAY,
        answered_member_ids=[],
    )
    for other in list_rounds(context):
        if is_round_current(context, other) and other.dates.compute_overlap(request_round.dates):
            detail = f"round_id={other.id} already has dates={other.start_date}..{other.end_date}"
            raise ConflictError("request_round_overlaps", detail)
    set_deadline(context, request_round, body.deadline)
    context.session.add(request_round)
    return request_round


def set_deadline(context: MemberContext, request_round: RequestRound, deadline: date) -> None:
    """A new deadline asks those who have not answered, and schedules their reminder."""
    if deadline == request_round.deadline:
        return
    today = context.current_shift_date
    if not today <= deadline <= request_round.end_date:
        detail = f"deadline={deadline}; expected {today} to {request_round.end_date}"
        raise InvalidInputError("request_deadline_invalid", detail)
    reminder_date = deadline - REMINDER_LEAD_TIME
    request_round.deadline = deadline
    request_round.reminder_date = reminder_date if reminder_date > today else None
    notify_unanswered_members(context, request_round, NoticeKind.REQUESTS_ASKED)
    context.publish_change(EventType.SCHEDULE_CHANGED)


def record_answer(context: MemberContext, request_round: RequestRound) -> None:
    request_round.answered_member_ids = sorted(
        {*request_round.answered_member_ids, context.actor.id}
    )
    context.publish_change(EventType.SCHEDULE_CHANGED)


def delete_round(context: MemberContext, request_round: RequestRound) -> None:
    context.session.delete(request_round)
    context.publish_change(EventType.SCHEDULE_CHANGED)


def notify_unanswered_members(
    context: GroupContext, request_round: RequestRound, kind: NoticeKind
) -> None:
    answers = load_answers(context.session, [request_round])[request_round.id]
    member_ids = [
        member_id
        for member_id, status in answers.items()
        if status is AnswerStatus.WAITING and member_id != context.actor_member_id
    ]
    queue_notice(context, kind, member_ids, format_month(request_round.start_date))
