import pytest


@pytest.fixture
def requester(group):
    return group.add_signed_in_member("view_only")


@pytest.fixture
def vacation_body():
    return {
        "startDate": "2027-03-10",
        "endDate": "2027-03-14",
        "type": "vacation",
        "note": "Family wedding",
    }


@pytest.fixture
def pending_entry(group, requester, vacation_body):
    return requester.user.fetch_json("POST", f"{group.path}/time-off", vacation_body)


@pytest.fixture
def entry_path(group, pending_entry):
    return f"{group.path}/time-off/{pending_entry['id']}"


@pytest.fixture
def send_decision(entry_path, vacation_body):
    def send_request(user, status):
        dates = {name: vacation_body[name] for name in ("startDate", "endDate")}
        return user.send("POST", f"{entry_path}/decision", {"status": status, **dates})

    return send_request


@pytest.fixture
def list_entries(group):
    def fetch_entries(user, **params):
        return user.fetch_json("GET", f"{group.path}/time-off", params=params)["entries"]

    return fetch_entries


@pytest.fixture
def add_entry(group, vacation_body):
    def send_request(user, **fields):
        return user.fetch_json("POST", f"{group.path}/time-off", {**vacation_body, **fields})

    return send_request
