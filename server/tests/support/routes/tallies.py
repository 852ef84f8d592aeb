from tests.support.route import ALL_ROLES, EDITORS, GroupRoute, Overwrite

ORDER = 800

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/tallies", query={"year": 2027}),
    GroupRoute(
        EDITORS,
        "PUT",
        "/members/{member_id}/prior-holidays/{holiday_key}",
        {"year": 2024},
        overwrite=Overwrite.LATER_WINS,
    ),
]


def create_rows(population):
    path = f"/members/{population.group.owner_member_id}/prior-holidays/christmas"
    population.send_as_owner("PUT", path, {"year": 2023})
    return {}
