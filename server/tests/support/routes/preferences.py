from tests.support.route import ALL_ROLES, GroupRoute, Overwrite

ORDER = 700


class OwnMemberRoute(GroupRoute):
    """Names a populated group's Owner, since a member with an account ranks their own days."""

    def build_request(self, ids):
        member_id = ids.get("owner_member_id", ids["member_id"])
        return super().build_request(ids | {"member_id": member_id})


ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/members/{member_id}/preferences"),
    OwnMemberRoute(
        ALL_ROLES,
        "PATCH",
        "/members/{member_id}/preferences",
        {"weekdayRank": [7, 6, 5, 4, 3, 2, 1]},
        overwrite=Overwrite.CHECKS_SEEN,
    ),
]


def create_rows(population):
    return {"owner_member_id": population.group.owner_member_id}
