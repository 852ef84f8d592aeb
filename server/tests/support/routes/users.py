from tests.support.route import Overwrite, UserRoute

ORDER = 1800

ROUTES = [
    UserRoute("POST", "/me/deletion", overwrite=Overwrite.NOTHING),
    UserRoute("DELETE", "/me/deletion", overwrite=Overwrite.NOTHING),
]
