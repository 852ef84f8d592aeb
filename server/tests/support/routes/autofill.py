from tests.support.route import EDITORS, SLOT, GroupRoute, Overwrite

ORDER = 100

ROUTES = [
    GroupRoute(EDITORS, "GET", "/candidates", query=SLOT),
    GroupRoute(EDITORS, "GET", "/members/{member_id}/wishes"),
    GroupRoute(EDITORS, "GET", "/autofill/{run_id}"),
    GroupRoute(EDITORS, "POST", "/autofill/{run_id}/apply", overwrite=Overwrite.CHECKS_PREVIEW),
    GroupRoute(EDITORS, "DELETE", "/autofill/{run_id}", overwrite=Overwrite.NOTHING),
    GroupRoute(
        EDITORS,
        "POST",
        "/autofill",
        {"month": "2027-03", "monthCount": 1},
        overwrite=Overwrite.NOTHING,
    ),
]


def create_rows(population):
    return {"run_id": population.send_as_owner("POST", "/autofill", {"month": "2027-06"})["id"]}
