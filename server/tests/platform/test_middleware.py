import pytest
from fastapi.testclient import TestClient

from evencall.bootstrap.application import create_app
from evencall.infrastructure.middleware import MAX_JSON_BODY_BYTES, RequireHttpsMiddleware

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def https_only_client(settings, adapters):
    app = create_app(settings, adapters)
    app.add_middleware(RequireHttpsMiddleware, public_url="https://evencall.test")
    return TestClient(app, follow_redirects=False)


def test_body_above_limit_returns_413(client):
    content = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = client.post("/auth/session", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "http_413")


def test_chunked_body_above_limit_returns_413(client):
    chunks = iter([b" " * MAX_JSON_BODY_BYTES, b" "])

    response = client.post("/auth/session", content=chunks, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "http_413")


def test_deeply_nested_json_returns_400(client):
    content = b"[" * 100_000

    assert client.post("/auth/session", content=content, headers=JSON_HEADERS).status_code == 400


@pytest.mark.parametrize(
    ("name", "expected"), [("Cache-Control", "no-store"), ("Referrer-Policy", "no-referrer")]
)
def test_response_has_privacy_header(client, name, expected):
    assert client.get("/health").headers[name] == expected


def test_http_request_redirects_to_public_url(https_only_client):
    response = https_only_client.get("http://another-host.test/groups?page=2")

    assert response.headers["Location"] == "https://evencall.test/groups?page=2"


def test_https_response_has_hsts_header(https_only_client):
    response = https_only_client.get("https://evencall.test/health")

    assert response.headers["Strict-Transport-Security"].startswith("max-age=")


def test_health_check_is_served_over_http(https_only_client):
    assert https_only_client.get("http://evencall.test/health").status_code == 204
