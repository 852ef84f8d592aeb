from tests.support.route import OWNER, GroupRoute, Overwrite

ORDER = 1500

ROUTES = [
    GroupRoute(OWNER, "GET", "/position-defaults"),
    GroupRoute(
        OWNER,
        "PUT",
        "/position-order",
        {"positionIds": ["{position_id}", "{primary_id}"]},
        overwrite=Overwrite.LATER_WINS,
    ),
    GroupRoute(
        OWNER,
        "POST",
        "/positions",
        {"name": "Echo", "startDate": "2027-03-01"},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(
        OWNER,
        "PUT",
        "/positions/{position_id}",
        {"name": "Second", "eligibleMemberIds": ["{colleague_id}"]},
        overwrite=Overwrite.CHECKS_SEEN,
    ),
    GroupRoute(OWNER, "GET", "/positions/{position_id}/retirement"),
    GroupRoute(
        OWNER, "POST", "/positions/{position_id}/retirement", overwrite=Overwrite.CHECKS_PREVIEW
    ),
]
