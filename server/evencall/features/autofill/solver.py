"""Calls the model, checks its reply, and falls back to the greedy solver."""

import logging
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor, wait
from dataclasses import dataclass
from time import monotonic
from typing import Self

import httpx
from pydantic import ValidationError

from evencall.domain.autofill.contract import Problem, Solution, SolveUpdate
from evencall.domain.autofill.evaluation import Evaluation
from evencall.domain.autofill.greedy import GreedySolver
from evencall.domain.autofill.validation import InvalidSolutionError, accept_solution
from evencall.models.autofill_run import AutofillEngine

logger = logging.getLogger(__name__)

MODEL_TIMEOUT_SECONDS = 30
REPORT_INTERVAL_SECONDS = 0.5


@dataclass(frozen=True)
class SolverResult:
    evaluation: Evaluation
    engine: AutofillEngine
    is_cut_short: bool = False


class ModelCall:
    """Reads the model's reply on a thread, since HTTPX times each read and not the whole reply."""

    def __init__(self, client: httpx.Client, problem: Problem, timeout_seconds: float) -> None:
        self.progress_percent = 0
        self._is_closed = False
        self._deadline = monotonic() + timeout_seconds
        executor = ThreadPoolExecutor(max_workers=1)
        self._future: Future[Solution] = executor.submit(
            self._fetch_solution, client, problem, timeout_seconds
        )
        executor.shutdown(wait=False)

    def wait_for_solution(self, report_progress: Callable[[int], None]) -> Solution:
        while (remaining_seconds := self._deadline - monotonic()) > 0:
            if wait([self._future], min(remaining_seconds, REPORT_INTERVAL_SECONDS)).done:
                break
            report_progress(self.progress_percent)
        return self._future.result(timeout=0)

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        """Disconnect at the reply's next line, which stops the model's search."""
        self._is_closed = True

    def _fetch_solution(self, client: httpx.Client, problem: Problem, timeout: float) -> Solution:
        body, headers = problem.model_dump_json(), {"Content-Type": "application/json"}
        with client.stream(
            "POST", "/solve", content=body, headers=headers, timeout=timeout
        ) as reply:
            for line in reply.raise_for_status().iter_lines():
                update = SolveUpdate.model_validate_json(line)
                if update.solution:
                    return update.solution
                if self._is_closed:
                    break
                self.progress_percent = update.progress_percent
        raise InvalidSolutionError("the reply ended without a solution")


def solve_with_fallback(
    model_client: httpx.Client,
    problem: Problem,
    report_progress: Callable[[int], None],
    timeout_seconds: float = MODEL_TIMEOUT_SECONDS,
) -> SolverResult:
    """`report_progress` gets a percentage about twice a second, and can raise to stop solving."""
    with ModelCall(model_client, problem, timeout_seconds) as model_call:
        evaluation = Evaluation(problem)
        greedy_solver = GreedySolver(evaluation)
        greedy_solver.fill_blocks()
        try:
            solution = model_call.wait_for_solution(report_progress)
            accept_solution(evaluation, solution.member_indexes)
            return SolverResult(evaluation, AutofillEngine.MODEL, solution.is_cut_short)
        except (httpx.HTTPError, TimeoutError, ValidationError, InvalidSolutionError) as error:
            logger.warning("model failed for %d slots: %r", len(problem.open_slots), error)
    for progress_percent in greedy_solver.improve_schedule():
        report_progress(progress_percent)
    return SolverResult(evaluation, AutofillEngine.FALLBACK)
