import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from evencall.domain.autofill.contract import MAX_MEMBER_COUNT, MAX_POSITION_COUNT
from evencall.model_service.main import MAX_BODY_BYTES, app
from tests.support.solve_requests import build_request

CANDIDATE = {
    "memberId": "a",
    "monthTarget": 1,
    "weekendTarget": 0,
    "fridayTarget": 0,
    "yearTarget": 1,
}
FIXED_ASSIGNMENT = {"date": "2027-11-01", "memberId": "removed"}


def build_positions(**fields):
    return [{"id": "p", "candidates": [CANDIDATE], "fixedAssignments": [FIXED_ASSIGNMENT]} | fields]


def build_body(**fields):
    return {
        "startDate": "2027-11-01",
        "endDate": "2027-11-03",
        "maxConsecutive": 2,
        "members": [{"id": "a", "weekdayRank": None, "unavailableDates": ["2027-11-03"]}],
        "positions": build_positions(),
    } | fields


def post_solve(content):
    headers = {"Content-Type": "application/json"}
    return TestClient(app).post("/solve", content=content, headers=headers)


def test_health_returns_200():
    assert TestClient(app).get("/health").status_code == 200


def test_solve_returns_fixed_new_and_open_rows():
    response = post_solve(json.dumps(build_body()))

    assert response.json() == {
        "assignments": [
            {"positionId": "p", "date": "2027-11-01", "memberId": "removed"},
            {"positionId": "p", "date": "2027-11-02", "memberId": "a"},
            {"positionId": "p", "date": "2027-11-03", "memberId": None},
        ],
        "isOptimal": True,
    }


@pytest.mark.parametrize("positions", [[], build_positions(candidates=[])])
def test_solve_accepts_request_without_members(positions):
    response = post_solve(json.dumps(build_body(members=[], positions=positions)))

    assert response.json()["isOptimal"]


@pytest.mark.parametrize(
    ("fields", "expected_detail"),
    [
        ({"endDate": "2027-10-31"}, "has 0 days"),
        ({"endDate": "2027-12-02"}, "has 32 days"),
        ({"startDate": "0001-01-01", "endDate": "0001-01-02"}, "startDate"),
        ({"maxConsecutive": 0}, "maxConsecutive"),
        ({"minDaysBetweenCalls": 8}, "minDaysBetweenCalls"),
        ({"members": []}, "memberId=a is not in members"),
        ({"members": [{"id": "a"}] * 2}, "members.id=a occurs 2 times"),
        ({"members": [{"id": "a"}] * (MAX_MEMBER_COUNT + 1)}, "at most"),
        ({"members": [{"id": "\ud800"}]}, "members.0.id"),
        ({"members": [{"id": "a", "weekdayRank": [1]}]}, "weekdayRank"),
        ({"positions": build_positions() * 2}, "positions.id=p occurs 2 times"),
        ({"positions": build_positions() * (MAX_POSITION_COUNT + 1)}, "at most"),
        ({"positions": build_positions(candidates=[CANDIDATE] * 2)}, "memberId=a occurs 2"),
        ({"positions": build_positions(fixedAssignments=[FIXED_ASSIGNMENT] * 2)}, "occurs 2"),
    ],
)
def test_solve_returns_422_for_invalid_request(fields, expected_detail):
    response = post_solve(json.dumps(build_body(**fields)))

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


@pytest.mark.parametrize("target", [float("nan"), float("inf"), 1e300])
def test_solve_returns_422_for_target_out_of_range(target):
    positions = build_positions(candidates=[CANDIDATE | {"yearTarget": target}])

    assert post_solve(json.dumps(build_body(positions=positions))).status_code == 422


def test_solve_returns_422_for_malformed_json():
    assert post_solve("{").status_code == 422


def test_solve_returns_413_for_oversized_body():
    assert post_solve(" " * (MAX_BODY_BYTES + 1)).status_code == 413


def test_concurrent_requests_return_the_same_proposals_as_sequential_requests():
    bodies = [
        build_request("abcdefgh"[:member_count], 1, 14, min_days_between_calls=2).model_dump_json()
        for member_count in range(2, 8)
    ]
    expected_proposals = [post_solve(body).raise_for_status().json() for body in bodies]

    with ThreadPoolExecutor(len(bodies)) as executor:
        proposals = [response.json() for response in executor.map(post_solve, bodies)]

    assert proposals == expected_proposals
