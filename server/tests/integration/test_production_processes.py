"""The production entry points with a real worker, Redis and two API processes."""

import json
import os

import httpx
import pytest
from websockets.sync.client import connect

from dev_server.database import drop_database, get_database_url, prepare_database
from dev_server.local_deployment import PROXY_HEADERS, LocalDeployment
from dev_server.processes import wait_until
from dev_server.seed import create_user
from evencall.core.accounts.login_sessions import issue_bearer_token

pytestmark = [
    pytest.mark.skipif("REDIS_URL" not in os.environ, reason="REDIS_URL is not set"),
    pytest.mark.xdist_group("production_processes"),
]


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    database_url = get_database_url(f"_integration_{os.getpid()}")
    prepare_database(database_url)
    log_directory = tmp_path_factory.mktemp("deployment")
    with LocalDeployment(database_url, os.environ["REDIS_URL"], log_directory) as running:
        yield running
    drop_database(database_url)


@pytest.fixture
def bearer_token(deployment):
    with deployment.runtime.begin_transaction() as transaction:
        return issue_bearer_token(transaction, create_user(transaction, "ada@clinic.example").id)


@pytest.fixture
def first_api(deployment, bearer_token):
    headers = {"Authorization": f"Bearer {bearer_token}", **PROXY_HEADERS}
    with httpx.Client(base_url=deployment.api_urls[0], headers=headers, timeout=30) as client:
        yield client


@pytest.fixture
def group_path(first_api):
    response = first_api.post("/groups", json={"name": "Cardiology", "timeZone": "UTC"})
    return f"/groups/{response.json()['id']}"


def test_invite_arrives_at_smtp_server(deployment, first_api, group_path):
    first_api.post(f"{group_path}/invites", json={"emails": ["x@example.org"]})

    messages = wait_until(lambda: deployment.smtp_capture.messages)

    assert messages[0]["To"] == "x@example.org"


def test_worker_completes_autofill_with_model(first_api, group_path):
    run_id = first_api.post(f"{group_path}/autofill", json={"month": "2090-03"}).json()["id"]
    run_path = f"{group_path}/autofill/{run_id}"

    wait_until(lambda: first_api.get(run_path).json()["status"] != "pending")

    assert first_api.get(run_path).json()["engine"] == "model"


def test_event_reaches_client_of_other_api_process(deployment, first_api, group_path, bearer_token):
    socket_url = deployment.api_urls[1].replace("http", "ws") + "/events"
    with connect(socket_url, additional_headers=PROXY_HEADERS) as socket:
        socket.send(json.dumps({"type": "authenticate", "bearerToken": bearer_token}))
        socket.recv(timeout=30)

        first_api.post(f"{group_path}/months/2090-03/complete")

        event_types = (json.loads(socket.recv(timeout=30))["type"] for _ in range(3))
        assert "schedule_changed" in event_types


def test_access_log_redacts_public_token(deployment, first_api, group_path):
    public_path = httpx.URL(first_api.get(f"{group_path}/public-link").json()["url"]).path

    first_api.get(public_path).raise_for_status()

    log = deployment.processes["api_0"].log_path.read_text()
    assert "/public/[redacted]" in log
    assert public_path not in log
