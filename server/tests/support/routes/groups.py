from tests.support.route import ALL_ROLES, OWNER, GroupRoute, Overwrite, UserRoute

ORDER = 1600

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", ""),
    GroupRoute(
        OWNER,
        "POST",
        "/settings-preview",
        {"rules": {"usesObservedHolidays": True}},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(OWNER, "PUT", "/rules", {"minDaysBetweenCalls": 2}, overwrite=Overwrite.CHECKS_SEEN),
    GroupRoute(
        OWNER,
        "PUT",
        "",
        {"name": "Renal", "timeZone": "UTC", "shiftStart": "08:00"},
        overwrite=Overwrite.CHECKS_SEEN,
    ),
    UserRoute(
        "POST", "/groups", {"name": "Urology", "timeZone": "UTC"}, overwrite=Overwrite.NOTHING
    ),
]
DEPARTURE_ROUTES = [
    GroupRoute(OWNER, "DELETE", "", overwrite=Overwrite.NOTHING),
]
