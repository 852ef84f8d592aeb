from tests.support.route import ALL_ROLES, SLOT, GroupRoute, Overwrite
from tests.support.swaps import SwapClient

ORDER = 400
CALL = {"positionId": "{primary_id}", "startDate": "2027-02-01", "endDate": "2027-02-01"}

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/swaps"),
    GroupRoute(ALL_ROLES, "GET", "/swap-options", query=SLOT),
    GroupRoute(ALL_ROLES, "GET", "/trade-options", query={**CALL, "memberId": "{colleague_id}"}),
    GroupRoute(
        ALL_ROLES,
        "POST",
        "/swaps",
        {"call": CALL, "recipientMemberId": "{colleague_id}"},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(ALL_ROLES, "POST", "/swaps/{swap_id}/{action}", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    # No route changes this date, so a group of any size keeps a request open.
    group, requester, open_date = population.group, population.colleagues[0], "2027-06-12"
    group.assign_days({open_date: requester.id})
    SwapClient(group, requester.id, requester.user).create_swap(open_date)
    for colleague, day in zip(population.colleagues, population.dates[1:], strict=False):
        call = {"positionId": population.group.position_id, "startDate": day, "endDate": day}
        swap = population.send_as_user(colleague.user, "POST", "/swaps", {"call": call})
    return {"swap_id": swap["id"]}
