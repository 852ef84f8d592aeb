import pytest
from cryptography.fernet import Fernet
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import text

from evencall.bootstrap.application import create_app


@pytest.fixture
def set_revision(runtime):
    def replace_revision(revision):
        with runtime.engine.begin() as connection:
            previous = connection.scalar(text("DELETE FROM alembic_version RETURNING version_num"))
            if revision:
                insert = text("INSERT INTO alembic_version VALUES (:revision)")
                connection.execute(insert, {"revision": revision})
        return previous

    head_revision = replace_revision(None)
    yield replace_revision
    replace_revision(head_revision)


def test_readiness_returns_204_for_migrated_database(client, owner):
    assert client.get("/health/ready").status_code == 204


def test_readiness_returns_503_while_database_is_unavailable(settings, adapters, tmp_path):
    settings.database_url = f"postgresql:///evencall?host={tmp_path}"

    assert TestClient(create_app(settings, adapters)).get("/health/ready").status_code == 503


@pytest.mark.parametrize("revision", [None, "0001"])
def test_readiness_returns_503_for_unmigrated_database(client, set_revision, revision):
    set_revision(revision)

    response = client.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "database_not_migrated")


def test_readiness_returns_204_for_revision_of_next_release(client, set_revision):
    set_revision("9999")

    assert client.get("/health/ready").status_code == 204


def test_readiness_returns_503_for_wrong_encryption_key(owner, settings, adapters):
    keys = [SecretStr(Fernet.generate_key().decode())]
    app = create_app(settings.model_copy(update={"encryption_keys": keys}), adapters)

    response = TestClient(app).get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "encryption_key_mismatch")
