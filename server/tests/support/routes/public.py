from tests.support.route import ALL_ROLES, OWNER, GroupRoute, Overwrite, UserRoute

ORDER = 1200
LINE = {"callInLine": "(555) 010-0142"}
BOARD_PATH = "/me/boards/{board_id}"

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/public-link"),
    GroupRoute(OWNER, "POST", "/public-link/regenerate", overwrite=Overwrite.NOTHING),
    GroupRoute(OWNER, "PUT", "/call-in-line", LINE, overwrite=Overwrite.CHECKS_SEEN),
    GroupRoute(
        OWNER, "PUT", "/positions/{position_id}/call-in-line", LINE, overwrite=Overwrite.CHECKS_SEEN
    ),
    UserRoute("POST", "/me/boards", {"name": "Lakeside"}, overwrite=Overwrite.NOTHING),
    UserRoute("PUT", BOARD_PATH, {"name": "Hilltop"}, overwrite=Overwrite.CHECKS_SEEN),
    UserRoute("POST", BOARD_PATH + "/regenerate", overwrite=Overwrite.NOTHING),
    UserRoute("DELETE", BOARD_PATH + "/entries/{entry_id}", overwrite=Overwrite.NOTHING),
    UserRoute(
        "POST", BOARD_PATH + "/entries", {"groupIds": ["{group_id}"]}, overwrite=Overwrite.NOTHING
    ),
    UserRoute("DELETE", BOARD_PATH, overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    body = {"name": "Riverside", "groupIds": [population.group.id]}
    board = population.group.owner.fetch_json("POST", "/me/boards", body)
    return {"board_id": board["id"], "entry_id": board["entries"][0]["id"]}
