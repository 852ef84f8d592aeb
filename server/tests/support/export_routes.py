"""A valid request to every export route under /groups/{group_id}."""

from tests.support.group_routes import ALL_ROLES, DATES, GroupRoute

EXPORT_ROUTES = [
    GroupRoute(ALL_ROLES, "PUT", "/feed"),
    GroupRoute(ALL_ROLES, "GET", "/feed"),
    GroupRoute(ALL_ROLES, "DELETE", "/feed"),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.pdf", query={"month": "2027-02"}),
    GroupRoute(ALL_ROLES, "GET", "/exports/poster.pdf"),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.csv", query=DATES),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.xlsx", query=DATES),
]
