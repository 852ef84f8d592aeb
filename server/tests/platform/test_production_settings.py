import subprocess
import sys

import pytest

from evencall.bootstrap.production import load_production_settings


@pytest.fixture(scope="module")
def startup_result(pytestconfig):
    return subprocess.run(
        [sys.executable, "-c", "import evencall.main"],
        cwd=pytestconfig.rootpath,
        env={"ENCRYPTION_KEYS": "malformed-key", "PUBLIC_URL": "http://evencall.test"},
        capture_output=True,
        text=True,
    )


def test_startup_fails_and_names_each_missing_or_invalid_variable(startup_result):
    expected_names = ["SESSION_SECRET", "MICROSOFT_CLIENT_SECRET", "ENCRYPTION_KEYS", "PUBLIC_URL"]

    assert startup_result.returncode == 1
    assert [name for name in expected_names if name in startup_result.stderr] == expected_names


def test_startup_error_contains_no_secret_value(startup_result):
    assert "malformed-key" not in startup_result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("MODEL_URL", "nonsense"),
        ("DATABASE_POOL_SIZE", "-3"),
        ("DATABASE_URL", "nonsense"),
        ("REDIS_URL", "nonsense"),
        ("REDIS_URL", "redis://127.0.0.1:port"),
        ("SMTP_PORT", "70000"),
        ("SMTP_SENDER", "Evencall"),
        ("SMTP_MESSAGES_PER_MINUTE", "0"),
        ("SMTP_OAUTH_CLIENT_ID", "id-without-secret"),
        ("MICROSOFT_ALLOWED_TENANT_IDS", "clinic.example"),
        ("APP_STORE_URL", "nonsense"),
    ],
)
def test_startup_refuses_invalid_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=rf"{name}(?!: Field required)"):
        load_production_settings()
