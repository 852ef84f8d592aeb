from sqlalchemy import func, select

from evencall.models.history import ChangeSet
from tests.support.route import ALL_ROLES, EDITORS, GroupRoute, Overwrite

ORDER = 200

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/history", query={"before": 10**9}),
    GroupRoute(ALL_ROLES, "GET", "/history/{change_set_id}/changes", query={"offset": 0}),
    GroupRoute(EDITORS, "GET", "/history/{change_set_id}/undo"),
    GroupRoute(
        EDITORS, "POST", "/history/{change_set_id}/undo", overwrite=Overwrite.CHECKS_PREVIEW
    ),
]


def create_rows(population):
    run_id = population.send_as_owner("POST", "/autofill", {"month": "2027-04"})["id"]
    population.send_as_owner("POST", f"/autofill/{run_id}/apply")
    with population.group.open_context() as context:
        return {"change_set_id": context.session.scalar(select(func.max(ChangeSet.id)))}
