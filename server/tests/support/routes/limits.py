from tests.support.route import OWNER, GroupRoute, Overwrite

ORDER = 1450

LIMIT = {"maxCount": 7, "unit": "calls", "period": "month"}

ROUTES = [
    GroupRoute(OWNER, "POST", "/limits", LIMIT, overwrite=Overwrite.NOTHING),
    GroupRoute(
        OWNER, "PUT", "/limits/{limit_id}", LIMIT | {"maxCount": 6}, overwrite=Overwrite.CHECKS_SEEN
    ),
    GroupRoute(OWNER, "DELETE", "/limits/{limit_id}", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    group = population.group
    return {"limit_id": group.owner.fetch_json("POST", f"{group.path}/limits", LIMIT)["id"]}
