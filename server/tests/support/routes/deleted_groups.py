from tests.support.factories import GroupFixture
from tests.support.route import Overwrite, UserRoute

ORDER = 1750

ROUTES = [
    UserRoute("POST", "/deleted-groups/{deleted_group_id}/restore", overwrite=Overwrite.NOTHING)
]


def create_rows(population):
    group = GroupFixture(population.group.owner)
    group.owner.fetch_json("DELETE", group.path)
    return {"deleted_group_id": group.id}
