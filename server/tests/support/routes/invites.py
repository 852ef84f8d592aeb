from tests.support.route import MANAGERS, GroupRoute, Overwrite

ORDER = 1300
INVITED_EMAIL = "invited.colleague@clinic.example"

ROUTES = [
    GroupRoute(MANAGERS, "GET", "/invites"),
    GroupRoute(
        MANAGERS, "POST", "/invites", {"emails": ["x@example.org"]}, overwrite=Overwrite.NOTHING
    ),
    GroupRoute(
        MANAGERS,
        "POST",
        "/invite-suggestions",
        {"recipients": [{"email": "x@example.org"}]},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(MANAGERS, "POST", "/invites/{invite_id}/resend", overwrite=Overwrite.NOTHING),
    GroupRoute(MANAGERS, "DELETE", "/invites/{invite_id}", overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    for index in range(len(population.colleagues)):
        population.send_as_owner("POST", "/invites", {"emails": [f"{index}.{INVITED_EMAIL}"]})
    return {"invite_id": population.send_as_owner("GET", "/invites")[0]["id"]}
