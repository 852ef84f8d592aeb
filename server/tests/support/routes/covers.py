from tests.support.route import ALL_ROLES, EDITORS, SLOT, GroupRoute, Overwrite

ORDER = 450
# The shift that is running at the fake clock's start, which is noon.
RUNNING_DATE = "2027-01-15"

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/cover-options", query=SLOT),
    GroupRoute(
        EDITORS,
        "POST",
        "/covers",
        {**SLOT, "memberId": "{member_id}", "startTime": "13:00", "endTime": "19:00"},
        overwrite=Overwrite.LATER_WINS,
    ),
    GroupRoute(ALL_ROLES, "POST", "/covers/{cover_id}/end", overwrite=Overwrite.NOTHING),
    GroupRoute(ALL_ROLES, "DELETE", "/covers/{cover_id}", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    body = {
        "positionId": population.group.position_id,
        "date": RUNNING_DATE,
        "memberId": population.member_ids[0],
    }
    call = population.send_as_owner("POST", "/covers", body)
    return {"cover_id": call["segments"][0]["coverId"]}
