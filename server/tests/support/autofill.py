"""Runs auto-fill through the API as a group's Owner."""

COLLEAGUE_NAMES = [
    "Ben Lindqvist",
    "Carmen Ruiz",
    "Dev Mehta",
    "Elena Petrov",
    "Felix Tran",
    "Grace Kim",
]


def add_colleagues(group, colleague_count):
    """Return the member ids of the Owner and of `colleague_count` new members."""
    return [group.owner_member_id, *map(group.add_member, COLLEAGUE_NAMES[:colleague_count])]


def create_run(group, month, **options):
    return group.owner.fetch_json("POST", f"{group.path}/autofill", {"month": month, **options})


def fetch_run(group, run):
    return group.owner.fetch_json("GET", f"{group.path}/autofill/{run['id']}")


def preview_autofill(group, month, **options):
    """Return the run after its job, which the tests' queue runs inline."""
    return fetch_run(group, create_run(group, month, **options))


def send_apply(group, run):
    return group.owner.send("POST", f"{group.path}/autofill/{run['id']}/apply")


def apply_autofill(group, month, **options):
    """Preview and apply; return the run as it was previewed."""
    run = preview_autofill(group, month, **options)
    response = send_apply(group, run)
    assert response.is_success, response.text
    return run
