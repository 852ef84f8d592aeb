"""The router of each feature."""

from evencall.features.auth.routes import router as auth_router
from evencall.features.autofill.routes import router as autofill_router
from evencall.features.covers.routes import router as covers_router
from evencall.features.deleted_groups.routes import router as deleted_groups_router
from evencall.features.events.routes import router as events_router
from evencall.features.exports.routes import router as exports_router
from evencall.features.feeds.routes import router as feeds_router
from evencall.features.groups.routes import router as groups_router
from evencall.features.health.routes import router as health_router
from evencall.features.history.routes import router as history_router
from evencall.features.imports.routes import router as imports_router
from evencall.features.invites.routes import router as invites_router
from evencall.features.limits.routes import router as limits_router
from evencall.features.members.routes import router as members_router
from evencall.features.messages.routes import router as messages_router
from evencall.features.my_schedule.routes import router as my_schedule_router
from evencall.features.notifications.routes import router as notifications_router
from evencall.features.positions.routes import router as positions_router
from evencall.features.preferences.routes import router as preferences_router
from evencall.features.public.board_routes import router as boards_router
from evencall.features.public.routes import router as public_router
from evencall.features.request_rounds.routes import router as request_rounds_router
from evencall.features.schedules.routes import router as schedules_router
from evencall.features.swaps.routes import router as swaps_router
from evencall.features.tallies.routes import router as tallies_router
from evencall.features.time_off.routes import router as time_off_router
from evencall.features.users.routes import router as users_router

# A request is matched against the routes in order, so the two busiest routers come first.
ROUTERS = [
    schedules_router,
    public_router,
    auth_router,
    autofill_router,
    boards_router,
    deleted_groups_router,
    covers_router,
    events_router,
    exports_router,
    feeds_router,
    groups_router,
    health_router,
    history_router,
    imports_router,
    invites_router,
    limits_router,
    members_router,
    messages_router,
    my_schedule_router,
    notifications_router,
    positions_router,
    preferences_router,
    request_rounds_router,
    swaps_router,
    tallies_router,
    time_off_router,
    users_router,
]
