from tests.support.route import ALL_ROLES, OWNER, GroupRoute, Overwrite

ORDER = 1200

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/public-link"),
    GroupRoute(OWNER, "POST", "/public-link/regenerate", overwrite=Overwrite.NOTHING),
    GroupRoute(
        OWNER,
        "PUT",
        "/call-in-line",
        {"callInLine": "(555) 010-0142"},
        overwrite=Overwrite.UNGUARDED,
    ),
]
