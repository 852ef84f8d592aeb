from sqlalchemy import select

from evencall.models.time_off import WeekdayExclusion
from tests.support.route import ALL_ROLES, EDITORS, GroupRoute, Overwrite

ORDER = 700

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/members/{member_id}/preferences"),
    GroupRoute(
        ALL_ROLES,
        "PATCH",
        "/members/{member_id}/preferences",
        {"excludedWeekdays": [0]},
        overwrite=Overwrite.UNGUARDED,
    ),
    GroupRoute(
        EDITORS,
        "POST",
        "/weekday-exclusions/{exclusion_id}/decision",
        {"status": "approved"},
        overwrite=Overwrite.NOTHING,
    ),
]


def create_rows(population):
    for colleague in population.colleagues:
        path = f"/members/{colleague.id}/preferences"
        population.send_as_user(colleague.user, "PATCH", path, {"excludedWeekdays": [2]})
    query = select(WeekdayExclusion.id).where(WeekdayExclusion.member_id == colleague.id)
    with population.group.open_context() as context:
        return {"exclusion_id": context.session.scalar(query)}
