"""Creates and revokes subscription links. A user has at most one for each scope."""

from typing import NamedTuple

from sqlalchemy import delete, select

from evencall.core.accounts.login_sessions import copy_refresh_token_to_feeds
from evencall.core.contexts import MemberContext, UserContext
from evencall.features.feeds.schemas import FeedInput, FeedLinkResponse, FeedResponse
from evencall.infrastructure.encryption import generate_token, hash_token
from evencall.infrastructure.errors import NotFoundError
from evencall.infrastructure.events import Event, EventType
from evencall.models.feed import Feed

# A UserContext selects the user's own calls, and a MemberContext the whole group's schedule.
FeedContext = UserContext | MemberContext


class FeedScope(NamedTuple):
    user_id: str
    group_id: str | None


def get_feed(context: FeedContext) -> FeedResponse:
    feed = _find_feed(context)
    if feed is None:
        return FeedResponse(link=None)
    https_url = f"{context.transaction.settings.public_url}/feeds/{feed.token}.ics"
    webcal_url = "webcal:" + https_url.partition(":")[2]
    return FeedResponse(
        link=FeedLinkResponse(
            https_url=https_url, webcal_url=webcal_url, is_all_day=feed.is_all_day
        )
    )


def create_feed(context: FeedContext) -> FeedResponse:
    """Keep an existing link. The caller holds the row lock of the user or of the group."""
    if _find_feed(context) is None:
        scope, token = _get_scope(context), generate_token()
        context.session.add(Feed(**scope._asdict(), token=token, token_hash=hash_token(token)))
        copy_refresh_token_to_feeds(context.transaction, scope.user_id)
        _publish_change(context)
    return get_feed(context)


def update_feed(context: FeedContext, body: FeedInput) -> FeedResponse:
    feed = _find_feed(context)
    if feed is None:
        raise NotFoundError("feed_not_found", "user has no link for this scope")
    if feed.is_all_day != body.is_all_day:
        feed.is_all_day, feed.revision = body.is_all_day, feed.revision + 1
        _publish_change(context)
    return get_feed(context)


def revoke_feed(context: FeedContext) -> None:
    context.session.execute(delete(Feed).filter_by(**_get_scope(context)._asdict()))
    _publish_change(context)


def _find_feed(context: FeedContext) -> Feed | None:
    return context.session.scalar(select(Feed).filter_by(**_get_scope(context)._asdict()))


def _get_scope(context: FeedContext) -> FeedScope:
    if isinstance(context, UserContext):
        return FeedScope(context.user.id, None)
    assert context.actor.user_id, "the acting member has user_id=None"
    return FeedScope(context.actor.user_id, context.group.id)


def _publish_change(context: FeedContext) -> None:
    user_id, group_id = _get_scope(context)
    context.transaction.publish_event(
        Event(type=EventType.GROUP_CHANGED, group_id=group_id, recipient_user_ids=[user_id])
    )
