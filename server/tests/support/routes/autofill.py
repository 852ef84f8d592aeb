from datetime import date

from evencall.models.wish_refusal import WishRefusal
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
    day = population.dates[0]
    wish = {"type": "prefer_on", "startDate": day, "endDate": day}
    for colleague in population.colleagues:
        wish_id = population.send_as_user(colleague.user, "POST", "/time-off", wish)["id"]
        refusal = WishRefusal(
            time_off_id=wish_id, date=date.fromisoformat(day), reason="already_set"
        )
        with population.group.open_context() as context:
            context.session.add(refusal)
    return {"run_id": population.send_as_owner("POST", "/autofill", {"month": "2027-06"})["id"]}
