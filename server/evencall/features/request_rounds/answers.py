"""Finds whom a request round asks, and who has answered."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from evencall.domain.call_shares import DatedShare, get_share_percent
from evencall.features.request_rounds.schemas import AnswerStatus
from evencall.models.member import CallShare, Member
from evencall.models.request_round import RequestRound


def load_answers(
    session: Session, rounds: Sequence[RequestRound]
) -> dict[str, dict[str, AnswerStatus]]:
    """Return, by round id, the status of each member who takes call in that round's months."""
    rows = session.execute(
        select(Member, CallShare.start_date, CallShare.percent)
        .join(CallShare, CallShare.member_id == Member.id)
        .where(Member.group_id.in_({item.group_id for item in rounds}), Member.removed_at.is_(None))
        .order_by(Member.sort_order, CallShare.start_date.nulls_first())
    )
    shares_by_member = defaultdict(list)
    for member, start_date, percent in rows:
        shares_by_member[member].append(DatedShare(start_date or date.min, percent))
    return {
        request_round.id: {
            member.id: _get_status(request_round, member)
            for member, shares in shares_by_member.items()
            if member.group_id == request_round.group_id
            and any(get_share_percent(shares, day) for day in request_round.dates)
        }
        for request_round in rounds
    }


def _get_status(request_round: RequestRound, member: Member) -> AnswerStatus:
    if member.id in request_round.answered_member_ids:
        return AnswerStatus.ANSWERED
    return AnswerStatus.WAITING if member.user_id else AnswerStatus.NO_ACCOUNT
