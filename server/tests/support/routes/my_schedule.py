from tests.support.route import Overwrite, UserRoute

ORDER = 460

ROUTES = [UserRoute("POST", "/me/schedule/seen", {"lastChangeId": 1}, overwrite=Overwrite.NOTHING)]
