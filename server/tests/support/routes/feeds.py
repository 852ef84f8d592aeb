from tests.support.route import ALL_ROLES, GroupRoute, Overwrite, UserRoute

ORDER = 1000

ROUTES = [
    GroupRoute(ALL_ROLES, "PUT", "/feed", overwrite=Overwrite.NOTHING),
    GroupRoute(ALL_ROLES, "GET", "/feed"),
    GroupRoute(ALL_ROLES, "PATCH", "/feed", {"isAllDay": True}, overwrite=Overwrite.LATER_WINS),
    GroupRoute(ALL_ROLES, "DELETE", "/feed", overwrite=Overwrite.NOTHING),
    UserRoute("PUT", "/me/feed", overwrite=Overwrite.NOTHING),
    UserRoute("PATCH", "/me/feed", {"isAllDay": True}, overwrite=Overwrite.LATER_WINS),
    UserRoute("DELETE", "/me/feed", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    population.group.owner.fetch_json("PUT", "/me/feed")
    population.send_as_owner("PUT", "/feed")
    return {}
