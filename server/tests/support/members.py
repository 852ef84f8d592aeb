"""Reads and changes members through the API."""


def fetch_members(group, user=None):
    """Return every member by id, as `user` or else the group's first Owner sees them."""
    members = (user or group.owner).fetch_json("GET", group.path)["members"]
    return {member["id"]: member for member in members}


def list_owner_ids(group, user=None):
    members = fetch_members(group, user)
    return [member_id for member_id, member in members.items() if member["role"] == "owner"]


def remove_member(group, member_id):
    group.owner.fetch_json("DELETE", f"{group.path}/members/{member_id}")


def start_transfer(group, member_id):
    """Return the path at which the transfer is confirmed."""
    path = f"{group.path}/ownership-transfers"
    transfer = group.owner.fetch_json("POST", path, {"memberId": member_id})
    return f"{path}/{transfer['id']}/confirm"
