"""Requests about the covers of one shift, in a group whose hand-off is 07:00 in Chicago."""

from tests.support.schedules import fetch_day

DATE = "2028-06-14"
DURING_SHIFT = "2028-06-14T14:00:30-05:00"
URGENT_PERIOD_START = "2028-06-13T07:00-05:00"


def send_cover(group, member_id, user=None, day=DATE, **hours):
    body = {"positionId": group.position_id, "date": day, "memberId": member_id, **hours}
    return (user or group.owner).send("POST", f"{group.path}/covers", body)


def create_cover(group, member_id, **fields):
    """Return the API path of a cover that is expected to succeed."""
    response = send_cover(group, member_id, **fields)
    assert response.status_code == 201, response.text
    cover_id = max(segment["coverId"] or 0 for segment in response.json()["segments"])
    return f"{group.path}/covers/{cover_id}"


def send_cover_request(requester, recipient_id=None, day=DATE, **hours):
    body = {"call": requester.build_call(day), "recipientMemberId": recipient_id, "cover": hours}
    return requester.user.send("POST", f"{requester.group.path}/swaps", body)


def create_cover_request(*arguments, **fields):
    """Return the id of a request that is expected to succeed."""
    response = send_cover_request(*arguments, **fields)
    assert response.status_code == 201, response.text
    return response.json()["id"]


def fetch_cover_options(member, **hours):
    params = {"positionId": member.group.position_id, "date": DATE, **hours}
    return member.user.fetch_json("GET", f"{member.group.path}/cover-options", params=params)


def list_segments(group, day=DATE):
    """Return the member id and local start time of each segment."""
    [assignment] = fetch_day(group, day)["assignments"]
    return [(segment["memberId"], segment["startTime"]) for segment in assignment["segments"]]
