"""Request round lookups that several features share."""

from collections.abc import Sequence

from sqlalchemy import select

from evencall.core.contexts import GroupContext
from evencall.infrastructure.errors import NotFoundError
from evencall.models.request_round import RequestRound


def list_rounds(context: GroupContext) -> Sequence[RequestRound]:
    return context.session.scalars(
        select(RequestRound).filter_by(group_id=context.group.id).order_by(RequestRound.start_date)
    ).all()


def get_round(context: GroupContext, round_id: str) -> RequestRound:
    request_round = context.session.get(RequestRound, round_id)
    if request_round is None or request_round.group_id != context.group.id:
        raise NotFoundError("request_round_not_found", f"group has no round_id={round_id}")
    return request_round
