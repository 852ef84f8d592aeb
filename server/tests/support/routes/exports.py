from tests.support.route import ALL_ROLES, DATES, GroupRoute

ORDER = 1100

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.pdf", query={"month": "2027-02"}),
    GroupRoute(ALL_ROLES, "GET", "/exports/poster.pdf"),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.csv", query=DATES),
    GroupRoute(ALL_ROLES, "GET", "/exports/schedule.xlsx", query=DATES),
    GroupRoute(ALL_ROLES, "GET", "/report", query=DATES),
    GroupRoute(ALL_ROLES, "GET", "/exports/report.csv", query=DATES),
    GroupRoute(ALL_ROLES, "GET", "/exports/report.xlsx", query=DATES),
]
