from evencall.models.open_slot_alert import OpenSlotAlert
from tests.support.route import ALL_ROLES, EDITORS, OWNER, SLOT, GroupRoute, Overwrite

ORDER = 500

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/assignments", query={"month": "2027-02"}),
    GroupRoute(
        EDITORS,
        "PUT",
        "/assignments",
        {**SLOT, "memberId": "{member_id}"},
        overwrite=Overwrite.LATER_WINS,
    ),
    GroupRoute(
        EDITORS,
        "PATCH",
        "/assignments",
        {"assignments": [{**SLOT, "date": "2027-02-02", "memberId": "{member_id}"}]},
        overwrite=Overwrite.LATER_WINS,
    ),
    GroupRoute(EDITORS, "GET", "/commitments", query={"date": "2027-02-01"}),
    GroupRoute(EDITORS, "GET", "/open-days"),
    GroupRoute(
        EDITORS, "POST", "/months/complete", {"months": ["2027-11"]}, overwrite=Overwrite.NOTHING
    ),
    GroupRoute(EDITORS, "POST", "/months/{month}/complete", overwrite=Overwrite.NOTHING),
    GroupRoute(OWNER, "POST", "/months/{month}/unlock", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    group = population.group
    group.add_cover("2027-01-31", group.owner_member_id, "2027-01-31T13:00-06:00")
    population.send_as_owner("POST", "/months/2027-01/complete")
    with group.open_context() as context:
        slot = {"position_id": group.position_id, "date": context.current_shift_date}
        context.session.add(OpenSlotAlert(group_id=group.id, **slot))
    return {}
