"""PostgreSQL and Redis instances on free loopback ports, which their caller may kill."""

import os
import shutil
import signal
import subprocess
from contextlib import suppress
from pathlib import Path

import psycopg

from dev_server.processes import ServiceProcess, find_free_port

POSTGRESQL_SETTINGS = {
    "listen_addresses": "127.0.0.1",
    "unix_socket_directories": "",
    "shared_buffers": "1GB",
    "max_wal_size": "8GB",
}


class PostgresProcess(ServiceProcess):
    @property
    def url(self) -> str:
        return f"postgresql://evencall@127.0.0.1:{self.port}/postgres"

    def send_signal(self, signal_number: signal.Signals) -> None:
        """Backends leave the process group, so a freeze has to signal each one."""
        super().send_signal(signal_number)
        if self._process is not None and signal_number in (signal.SIGSTOP, signal.SIGCONT):
            children = subprocess.run(["pgrep", "-P", str(self._process.pid)], capture_output=True)
            for pid in children.stdout.split():
                with suppress(ProcessLookupError):
                    os.kill(int(pid), signal_number)

    def kill_process(self) -> None:
        """A frozen server would not act on `kill_signal`."""
        self.send_signal(signal.SIGCONT)
        super().kill_process()

    def is_ready(self) -> bool:
        """PostgreSQL opens its port before it has finished recovery."""
        ping_result = psycopg.pq.PGconn.ping(self.url.encode())
        return super().is_ready() and ping_result == psycopg.pq.Ping.OK


def create_postgres_process(directory: Path) -> PostgresProcess:
    """Initialize a cluster in `directory`, and return its server without starting it."""
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    if user:
        shutil.chown(directory, user)
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    data_options = ["-D", str(directory / "postgresql")]
    cluster_options = ["--username=evencall", "--auth=trust", "--encoding=UTF8", "--no-locale"]
    subprocess.check_output(
        [f"{binary_directory}/initdb", *data_options, *cluster_options, "--no-sync"],
        cwd=directory,
        user=user,
    )
    port = find_free_port()
    settings = [f"--{name}={value}" for name, value in POSTGRESQL_SETTINGS.items()]
    command = [f"{binary_directory}/postgres", *data_options, f"--port={port}", *settings]
    # Backends leave the process group, so SIGKILL misses them. SIGQUIT ends every one
    # without a checkpoint, and the next start runs crash recovery.
    return PostgresProcess(command, {}, directory / "postgresql.log", port, user, signal.SIGQUIT)


def create_redis_process(directory: Path) -> ServiceProcess:
    """Return a server without persistence, so that a restart loses every queued job."""
    port = find_free_port()
    options = ["--bind", "127.0.0.1", "--port", str(port), "--dir", str(directory), "--save", ""]
    environment = {"PATH": os.environ["PATH"]}
    return ServiceProcess(["redis-server", *options], environment, directory / "redis.log", port)
