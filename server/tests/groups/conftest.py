import pytest


@pytest.fixture
def update_details(group):
    """Returns a function that sends PUT /groups/{id} with the given fields changed."""
    body = {"name": "Cardiology", "timeZone": "America/Chicago"}
    return lambda **fields: group.owner.send("PUT", group.path, body | fields)


@pytest.fixture
def update_position(group):
    """Returns a function that sends PUT for the first position with the given fields."""
    path = f"{group.path}/positions/{group.position_id}"
    return lambda **fields: group.owner.send("PUT", path, {"name": "Primary", **fields})


@pytest.fixture
def worked_call(group):
    """Ends the set-up period, in which a change applies to every date."""
    group.assign_days({"2026-12-01": group.owner_member_id})
