from uuid import uuid4

from tests.support.notices import register_device
from tests.support.route import Overwrite, UserRoute

ORDER = 1700

ROUTES = [
    UserRoute(
        "PUT",
        "/me/device",
        {"installationId": "{group_id}", "platform": "ios"},
        overwrite=Overwrite.NOTHING,
    ),
    UserRoute("DELETE", "/me/notices/{notice_id}", overwrite=Overwrite.NOTHING),
    UserRoute(
        "PUT", "/me/notice-settings/{switch}", {"isEnabled": True}, overwrite=Overwrite.LATER_WINS
    ),
]


def create_rows(population):
    owner = population.group.owner
    register_device(owner)
    owner.fetch_json("PUT", "/me/notice-settings/email", {"isEnabled": False})
    return {"notice_id": str(uuid4()), "switch": "email"}
