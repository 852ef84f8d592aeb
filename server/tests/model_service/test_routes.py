import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from evencall.domain.autofill.problems import build_problem
from evencall.model_service.main import MAX_BODY_BYTES, app
from tests.support.fill import MemoryGroup

COVERAGE_TERM = {
    "rule": "coverage",
    "indicatorIndexes": [0, 1],
    "coefficients": [1, 1],
    "memberIndexes": [2],
    "upper": 0,
}
CONSTRAINT_TERM = {
    "rule": "constraint",
    "indicatorIndexes": [0, 1],
    "coefficients": [1, 1],
    "upper": 1,
}


def build_body(term_fields=None, **fields):
    """Two slots that one member cannot both hold. Only member 0 can take the second."""
    return {
        "memberCount": 2,
        "openSlots": [{"candidateIndexes": [0, 1]}, {"candidateIndexes": [0]}],
        "blocks": [[0], [1]],
        "indicators": [{"slotIndexes": [0]}, {"slotIndexes": [1]}],
        "terms": [COVERAGE_TERM, CONSTRAINT_TERM | (term_fields or {})],
    } | fields


def post_solve(content):
    headers = {"Content-Type": "application/json"}
    return TestClient(app).post("/solve", content=content, headers=headers)


def fetch_updates(content):
    return list(map(json.loads, post_solve(content).raise_for_status().iter_lines()))


def test_health_returns_200():
    assert TestClient(app).get("/health").status_code == 200


def test_solve_streams_progress_and_then_the_solution():
    assert fetch_updates(json.dumps(build_body())) == [
        {"progressPercent": 0, "solution": None},
        {"progressPercent": 50, "solution": None},
        {"progressPercent": 100, "solution": {"memberIndexes": [1, 0], "isCutShort": False}},
    ]


def test_solve_accepts_an_empty_problem():
    body = {"memberCount": 0, "openSlots": [], "blocks": [], "indicators": [], "terms": []}

    assert fetch_updates(json.dumps(body))[-1]["solution"]["memberIndexes"] == []


@pytest.mark.parametrize(
    ("body", "expected_detail"),
    [
        (build_body(memberCount=1), "candidateIndexes has index=1"),
        (build_body(memberCount=10**6), "memberCount"),
        (build_body(blocks=[[0], [0]]), "exactly once"),
        (build_body(blocks=[[0, 1], []]), "blocks.1"),
        (build_body(fixedMemberIndexes=[2]), "fixedMemberIndexes has index=2"),
        (build_body(indicators=[{"slotIndexes": [2]}] * 2), "slotIndexes has index=2"),
        (build_body(indicators=[{"slotIndexes": [-1]}] * 2), "slotIndexes.0"),
        (build_body({"indicatorIndexes": [0, 2]}), "indicatorIndexes has index=2"),
        (build_body({"memberIndexes": [3]}), "memberIndexes has index=3"),
        (build_body({"coefficients": [1]}), "coefficients has 1 entries"),
        (build_body({"upper": [1]}), "upper has 1 entries"),
        (build_body({"upper": float("nan")}), "upper"),
        (build_body({"weight": -1}), "weight"),
        (build_body({"rule": "unknown"}), "rule"),
    ],
)
def test_solve_returns_422_for_invalid_problem(body, expected_detail):
    response = post_solve(json.dumps(body))

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


def test_solve_returns_422_for_malformed_json():
    assert post_solve("{").status_code == 422


def test_solve_returns_413_for_oversized_body():
    assert post_solve(" " * (MAX_BODY_BYTES + 1)).status_code == 413


def test_concurrent_requests_return_the_same_solutions_as_sequential_requests():
    groups = [MemoryGroup("abcdef"[:member_count]) for member_count in range(2, 7)]
    bodies = [build_problem(group.build_calls("2027-11")).model_dump_json() for group in groups]
    expected_updates = list(map(fetch_updates, bodies))

    with ThreadPoolExecutor(len(bodies)) as executor:
        assert list(executor.map(fetch_updates, bodies)) == expected_updates
