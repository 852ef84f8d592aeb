"""Reads members through the API."""


def fetch_members(group, user=None):
    """Return every member by id, as `user` or else the group's first Owner sees them."""
    members = (user or group.owner).fetch_json("GET", group.path)["members"]
    return {member["id"]: member for member in members}
