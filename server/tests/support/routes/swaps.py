from tests.support.route import ALL_ROLES, SLOT, GroupRoute, Overwrite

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
    for colleague, day in zip(population.colleagues, population.dates[1:], strict=False):
        call = {"positionId": population.group.position_id, "startDate": day, "endDate": day}
        swap = population.send_as_user(colleague.user, "POST", "/swaps", {"call": call})
    return {"swap_id": swap["id"]}
