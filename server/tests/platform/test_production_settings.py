import subprocess
import sys

import pytest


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
