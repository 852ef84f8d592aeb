"""Runs the production entry points on loopback, with an SMTP capture that offers TLS."""

import os
import secrets
import sys
from pathlib import Path
from typing import Self

from cryptography.fernet import Fernet

import evencall
from dev_server.certificates import create_loopback_tls_context
from dev_server.processes import ServiceProcess, find_free_port, wait_until
from dev_server.smtp_capture import SmtpCapture
from evencall.bootstrap.production import ProductionSettings, build_production_adapters
from evencall.infrastructure.runtime import Runtime

# What a TLS-terminating proxy adds. Uvicorn trusts the header from loopback.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


class LocalDeployment:
    """`processes` is keyed by model, worker, scheduler, api_0, api_1 and so on."""

    def __init__(
        self, database_url: str, redis_url: str, log_directory: Path, api_count: int = 2
    ) -> None:
        certificate_path = log_directory / "loopback.pem"
        model_port, smtp_port = find_free_port(), find_free_port()
        api_ports = [find_free_port() for _ in range(api_count)]
        values = {
            "database_url": database_url,
            "public_url": "https://evencall.test",
            "session_secret": secrets.token_hex(),
            "encryption_keys": Fernet.generate_key().decode(),
            "lookup_hash_key": secrets.token_hex(),
            "microsoft_client_id": "unused",
            "microsoft_client_secret": "unused",
            "microsoft_discovery_url": f"http://127.0.0.1:{model_port}/unused",
            "model_url": f"http://127.0.0.1:{model_port}",
            "redis_url": redis_url,
            "redis_key_prefix": f"evencall-{secrets.token_hex(4)}",
            "smtp_host": "127.0.0.1",
            "smtp_port": str(smtp_port),
            "smtp_sender": "Evencall <no-reply@evencall.example>",
        }
        settings = ProductionSettings.model_validate(values)
        # For arranging data and issuing bearer tokens from the calling process.
        self.runtime = Runtime(settings, build_production_adapters(settings))
        self.api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
        self.processes: dict[str, ServiceProcess] = {}
        self._log_directory = log_directory
        self._smtp_port = smtp_port
        self._tls_context = create_loopback_tls_context(certificate_path)
        self._environment = {
            "PATH": os.environ["PATH"],
            "PYTHONPATH": str(Path(evencall.__file__).parents[1]),
            "SSL_CERT_FILE": str(certificate_path),
            **{name.upper(): value for name, value in values.items()},
        }
        self.add_process("model", "uvicorn evencall.model_service.main:app", model_port)
        self.add_process("worker", "celery --app evencall.worker worker")
        self.add_process("scheduler", "evencall.scheduler")
        for index, port in enumerate(api_ports):
            self.add_process(f"api_{index}", "uvicorn evencall.main:app --ws-max-size 4096", port)

    def add_process(
        self, name: str, module_command: str, port: int | None = None
    ) -> ServiceProcess:
        """Register `python -m module_command`, which runs with the deployment's variables."""
        command = [sys.executable, "-m", *module_command.split()]
        if port:
            command.append(f"--port={port}")
        log_path = self._log_directory / f"{name}.log"
        self.processes[name] = ServiceProcess(command, self._environment, log_path, port)
        return self.processes[name]

    def start_smtp_capture(self) -> None:
        """Replace `smtp_capture`, since a stopped one cannot start again."""
        self.smtp_capture = SmtpCapture(self._smtp_port, self._tls_context)
        self.smtp_capture.controller.start()

    def stop_smtp_capture(self) -> None:
        if not self.smtp_capture.controller.loop.is_closed():
            self.smtp_capture.controller.stop()

    def __enter__(self) -> Self:
        self.start_smtp_capture()
        try:
            for process in self.processes.values():
                process.start_process()
            for process in self.processes.values():
                wait_until(process.is_ready)
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *exception_info: object) -> None:
        for process in self.processes.values():
            process.kill_process()
        self.stop_smtp_capture()
        self.runtime.engine.dispose()
