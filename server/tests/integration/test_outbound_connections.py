"""Which connections use the proxy variables, and that rediss:// verifies the certificate."""

import os
import shutil

import httpx
import pytest
from kombu.exceptions import OperationalError
from redis import Redis

from dev_server.certificates import create_loopback_tls_context
from dev_server.processes import ServiceProcess, find_free_port, wait_until
from evencall.bootstrap.production import ProductionSettings, build_production_adapters
from evencall.infrastructure.adapters.celery_job_queue import CeleryJobQueue
from evencall.infrastructure.identity_provider import IdentityProviderClient
from evencall.infrastructure.job_names import JobName


@pytest.fixture
def proxied_targets(start_http_server, monkeypatch):
    """The targets of the requests that reach a proxy, which refuses them."""
    targets = []

    def refuse_request(request):
        targets.append(request.path)
        return 403, b""

    proxy_url = start_http_server(refuse_request)
    for name in ("no_proxy", "http_proxy", "https_proxy"):
        monkeypatch.delenv(name, raising=False)
        monkeypatch.setenv(name.upper(), "" if name == "no_proxy" else proxy_url)
    return targets


@pytest.fixture
def production_settings(settings, start_http_server):
    url = start_http_server(lambda _: (200, b"{}"))
    values = {
        "microsoft_discovery_url": url.replace("http:", "https:"),
        "model_url": url,
        "redis_url": f"redis://127.0.0.1:{find_free_port()}",
        "smtp_host": "127.0.0.1",
        "smtp_sender": "no-reply@evencall.example",
    }
    return ProductionSettings.model_validate(settings.model_dump() | values)


@pytest.fixture
def tls_redis_port(tmp_path):
    if not shutil.which("redis-server"):
        pytest.skip("redis-server is not on PATH")
    certificate_path, port = tmp_path / "redis.pem", find_free_port()
    create_loopback_tls_context(certificate_path)
    options = (
        f"--bind 127.0.0.1 --port 0 --tls-port {port} --tls-auth-clients no --dir {tmp_path} "
        f"--tls-cert-file {certificate_path} --tls-key-file {certificate_path}"
    )
    environment = {"PATH": os.environ["PATH"]}
    redis = ServiceProcess(["redis-server", *options.split()], environment, tmp_path / "log", port)
    redis.start_process()
    wait_until(redis.is_ready)
    yield port
    redis.kill_process()


def test_identity_provider_is_called_through_proxy(production_settings, proxied_targets):
    transport = build_production_adapters(production_settings).identity_transport
    provider = IdentityProviderClient(production_settings, transport)

    with pytest.raises(httpx.ProxyError):
        provider.build_authorization_url("state", "nonce", "verifier")

    assert proxied_targets == [production_settings.microsoft_discovery_url.removeprefix("https://")]


def test_model_service_is_called_directly(production_settings, proxied_targets):
    response = build_production_adapters(production_settings).model_client.get("/health")

    assert (response.status_code, proxied_targets) == (200, [])


@pytest.mark.parametrize(("host", "is_trusted"), [("127.0.0.1", False), ("localhost", True)])
def test_job_queue_refuses_untrusted_or_mismatched_certificate(
    tls_redis_port, tmp_path, monkeypatch, host, is_trusted
):
    if is_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "redis.pem"))
    queue = CeleryJobQueue(f"rediss://{host}:{tls_redis_port}", "test")

    with pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"):
        queue.enqueue_job(JobName.SEND_INVITE, "id")


def test_job_queue_accepts_trusted_certificate(tls_redis_port, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "redis.pem"))
    url = f"rediss://127.0.0.1:{tls_redis_port}"

    CeleryJobQueue(url, "test").enqueue_job(JobName.SEND_INVITE, "id")

    assert Redis.from_url(url).llen("test:deliveries") == 1
