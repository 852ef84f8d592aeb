from fastapi import APIRouter, Response

from evencall.core.access import ParticipateAccess, RuntimeDependency, UserAccess
from evencall.core.accounts.locking import lock_signed_in_user
from evencall.features.feeds import links
from evencall.features.feeds.calendars import load_calendar
from evencall.features.feeds.schemas import FeedInput, FeedResponse
from evencall.features.feeds.serialization import serialize_calendar

router = APIRouter(tags=["exports"])


# Calendar clients check a new subscription with HEAD.
@router.head("/feeds/{token}.ics", include_in_schema=False)
@router.get("/feeds/{token}.ics", response_class=Response)
def get_feed_calendar(runtime: RuntimeDependency, token: str) -> Response:
    with runtime.begin_transaction(is_read_only=True) as transaction:
        calendar = load_calendar(transaction, token)
    return Response(serialize_calendar(calendar), media_type="text/calendar")


@router.get("/me/feed")
def get_own_feed(access: UserAccess) -> FeedResponse:
    with access.open_context() as context:
        return links.get_feed(context)


@router.put("/me/feed")
def create_own_feed(access: UserAccess) -> FeedResponse:
    with access.open_context() as context:
        lock_signed_in_user(context)
        return links.create_feed(context)


@router.patch("/me/feed")
def update_own_feed(access: UserAccess, body: FeedInput) -> FeedResponse:
    with access.open_context() as context:
        lock_signed_in_user(context)
        return links.update_feed(context, body)


@router.delete("/me/feed", status_code=204)
def revoke_own_feed(access: UserAccess) -> None:
    with access.open_context() as context:
        links.revoke_feed(context)


@router.get("/groups/{group_id}/feed")
def get_group_feed(access: ParticipateAccess) -> FeedResponse:
    with access.open_context() as context:
        return links.get_feed(context)


@router.put("/groups/{group_id}/feed")
def create_group_feed(access: ParticipateAccess) -> FeedResponse:
    with access.open_context() as context:
        return links.create_feed(context)


@router.patch("/groups/{group_id}/feed")
def update_group_feed(access: ParticipateAccess, body: FeedInput) -> FeedResponse:
    with access.open_context() as context:
        return links.update_feed(context, body)


@router.delete("/groups/{group_id}/feed", status_code=204)
def revoke_group_feed(access: ParticipateAccess) -> None:
    with access.open_context() as context:
        links.revoke_feed(context)
