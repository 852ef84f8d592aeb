"""Child processes on loopback ports, for integration tests and benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

POLL_INTERVAL_SECONDS = 0.1

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(get_result: Callable[[], Result | None], timeout_seconds: float = 90) -> Result:
    """Return the first truthy value of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met in timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class ServiceProcess:
    command: Sequence[str]
    environment: Mapping[str, str]
    log_path: Path
    port: int | None = None
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    _process: subprocess.Popen[bytes] | None = None

    def start_process(self) -> None:
        with self.log_path.open("ab") as log:
            self._process = subprocess.Popen(
                self.command,
                env=self.environment,
                user=self.user,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def send_signal(self, signal_number: signal.Signals) -> None:
        """Signal the process and its children, if it is running."""
        if self._process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal_number)

    def kill_process(self) -> None:
        """End the process and its children without letting them clean up, as in a crash."""
        if self._process is not None:
            self.send_signal(self.kill_signal)
            self._process.wait()
            self._process = None

    def is_ready(self) -> bool:
        if self._process is None or self._process.poll() is not None:
            raise RuntimeError(f"command={self.command} exited:\n{self.log_path.read_text()}")
        with socket.socket() as client:
            return self.port is None or client.connect_ex(("127.0.0.1", self.port)) == 0
