from tests.support.route import ALL_ROLES, DATES, EDITORS, GroupRoute, Overwrite

ORDER = 600
UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"
TIME_OFF_NOTE = "Conference in Lisbon"

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/time-off", query={"year": 2027}),
    GroupRoute(EDITORS, "GET", "/time-off/pending-count"),
    GroupRoute(EDITORS, "GET", "/time-off/shortage", query={"id": "{time_off_id}"}),
    GroupRoute(ALL_ROLES, "GET", "/time-off/copyable"),
    GroupRoute(
        ALL_ROLES,
        "POST",
        "/time-off/copies",
        {"timeOffIds": [UNKNOWN_ID]},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(
        EDITORS,
        "POST",
        "/time-off/decisions",
        {"status": "declined", "entries": [{"id": "{time_off_id}", **DATES}]},
        overwrite=Overwrite.CHECKS_PREVIEW,
    ),
    GroupRoute(
        ALL_ROLES,
        "POST",
        "/time-off",
        {**DATES, "type": "out", "note": "Moving"},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(
        EDITORS,
        "POST",
        "/time-off/{time_off_id}/decision",
        {**DATES, "status": "approved"},
        overwrite=Overwrite.CHECKS_PREVIEW,
    ),
    GroupRoute(
        ALL_ROLES,
        "PUT",
        "/time-off/{time_off_id}",
        {**DATES, "type": "out"},
        overwrite=Overwrite.CHECKS_SEEN,
    ),
    GroupRoute(ALL_ROLES, "DELETE", "/time-off/{time_off_id}", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    body = {**DATES, "type": "cme", "note": TIME_OFF_NOTE}
    for colleague in population.colleagues:
        entry = population.send_as_user(colleague.user, "POST", "/time-off", body)
    return {"time_off_id": entry["id"]}
