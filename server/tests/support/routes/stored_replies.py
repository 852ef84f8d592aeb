from uuid import uuid4

ORDER = 1900
ROUTES = []


def create_rows(population):
    """The reply contains a member's name, which must be stored encrypted."""
    group = population.group
    headers = {"Idempotency-Key": str(uuid4())}
    group.owner.fetch_json("PUT", f"{group.path}/rules", {}, headers=headers)
    return {}
