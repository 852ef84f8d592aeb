from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from dev_server.processes import wait_until

BLOCKED_LOCK_COUNT = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_concurrently(*functions):
    """Start each function in its own thread at the same moment; return the results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def send_during_write(runtime, write_rows, send_request):
    """Commit `write_rows(transaction)` once the request waits for its locks; return its result."""
    with ThreadPoolExecutor(1) as executor, runtime.begin_transaction() as transaction:
        write_rows(transaction)
        transaction.session.flush()
        response = executor.submit(send_request)
        wait_until(lambda: transaction.session.scalar(BLOCKED_LOCK_COUNT))
    return response.result()
