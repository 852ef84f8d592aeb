from tests.support.route import ALL_ROLES, OWNER, GroupRoute, Overwrite, UserRoute

ORDER = 1600

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", ""),
    GroupRoute(OWNER, "PUT", "/rules", {"minDaysBetweenCalls": 2}, overwrite=Overwrite.UNGUARDED),
    GroupRoute(
        OWNER,
        "PUT",
        "",
        {"name": "Renal", "timeZone": "UTC", "shiftStart": "08:00"},
        overwrite=Overwrite.UNGUARDED,
    ),
    UserRoute(
        "POST", "/groups", {"name": "Urology", "timeZone": "UTC"}, overwrite=Overwrite.NOTHING
    ),
]
DEPARTURE_ROUTES = [
    GroupRoute(OWNER, "DELETE", "", overwrite=Overwrite.NOTHING),
]
