"""Runs a function in a child process, so that it does not hold this process's GIL."""

import gc
import multiprocessing
import os
from collections.abc import Callable
from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from threading import BoundedSemaphore, Thread
from typing import TypeVar

from evencall.infrastructure.errors import ServiceUnavailableError
from evencall.infrastructure.write_limiter import MAX_WRITE_COUNT_PER_KEY

# One more than the writes of one group can occupy.
MAX_PROCESS_COUNT = MAX_WRITE_COUNT_PER_KEY + 1
ADMISSION_TIMEOUT_SECONDS = 20
# A process with threads cannot fork safely. The fork server starts with the first child.
FORK_SERVER = multiprocessing.get_context("forkserver")

Result = TypeVar("Result")


def preload_modules(module_names: list[str]) -> None:
    """Import `module_names` once in the fork server, instead of once in each child."""
    FORK_SERVER.set_forkserver_preload(module_names)


class ChildProcessRunner:
    def __init__(self) -> None:
        self._semaphore = BoundedSemaphore(MAX_PROCESS_COUNT)

    def run_function(self, function: Callable[[], Result]) -> Result:
        """`function` and its result or exception are pickled. The child exits afterwards."""
        if not self._semaphore.acquire(timeout=ADMISSION_TIMEOUT_SECONDS):
            detail = f"no child process was free in timeout_seconds={ADMISSION_TIMEOUT_SECONDS}"
            raise ServiceUnavailableError("service_unavailable", detail)
        try:
            with ProcessPoolExecutor(1, FORK_SERVER, _initialize_child) as executor:
                return executor.submit(function).result()
        except BrokenExecutor as error:
            detail = "child process ended without a result"
            raise ServiceUnavailableError("service_unavailable", detail) from error
        finally:
            self._semaphore.release()


def _initialize_child() -> None:
    # The child's objects live until it exits, so collections would scan them and free little.
    gc.disable()
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """An orphan would keep its transaction's locks, and then wait for work forever."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
