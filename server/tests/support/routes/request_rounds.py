from tests.support.route import ALL_ROLES, EDITORS, GroupRoute, Overwrite

ORDER = 650
ROUND_PATH = "/request-rounds/{round_id}"

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/request-rounds"),
    GroupRoute(ALL_ROLES, "GET", f"{ROUND_PATH}/days"),
    GroupRoute(
        EDITORS,
        "POST",
        "/request-rounds",
        {"month": "2027-07", "deadline": "2027-05-01"},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(
        EDITORS,
        "PUT",
        f"{ROUND_PATH}/deadline",
        {"deadline": "2027-03-08"},
        overwrite=Overwrite.CHECKS_SEEN,
    ),
    GroupRoute(ALL_ROLES, "POST", f"{ROUND_PATH}/answer", overwrite=Overwrite.NOTHING),
    GroupRoute(EDITORS, "DELETE", ROUND_PATH, overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    body = {"month": "2027-04", "monthCount": 3, "deadline": "2027-03-01"}
    return {"round_id": population.send_as_owner("POST", "/request-rounds", body)["id"]}
