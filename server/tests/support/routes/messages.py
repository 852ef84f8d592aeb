from uuid import uuid4

from tests.support.route import ALL_ROLES, GroupRoute, Overwrite

ORDER = 900
MESSAGE_BODY = "Could anyone cover Tuesday"
MESSAGE = {"idempotencyKey": "{group_id}", "body": "Thank you"}

ROUTES = [
    GroupRoute(ALL_ROLES, "GET", "/messages", query={"before": 10**9}),
    GroupRoute(ALL_ROLES, "GET", "/messages/unread-count"),
    GroupRoute(
        ALL_ROLES,
        "PUT",
        "/messages/read-marker",
        {"messageId": "{message_id}"},
        overwrite=Overwrite.NOTHING,
    ),
    GroupRoute(ALL_ROLES, "POST", "/messages", MESSAGE, overwrite=Overwrite.NOTHING),
]


def create_rows(population):
    for colleague in population.colleagues:
        body = {"idempotencyKey": str(uuid4()), "body": MESSAGE_BODY}
        message = population.send_as_user(colleague.user, "POST", "/messages", body)
    population.send_as_owner("PUT", "/messages/read-marker", {"messageId": message["id"]})
    return {"message_id": message["id"]}
