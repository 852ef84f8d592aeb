"""Calls the model, checks its reply, and falls back to the greedy solver."""

import logging
from concurrent.futures import ThreadPoolExecutor
from time import monotonic

import httpx
from pydantic import ValidationError

from evencall.domain.autofill.contract import SolveRequest, SolveResponse
from evencall.domain.autofill.greedy import solve_greedy
from evencall.domain.autofill.validation import list_violations, score_proposal
from evencall.models.autofill_run import AutofillEngine

logger = logging.getLogger(__name__)

MODEL_TIMEOUT_SECONDS = 30


class RejectedProposalError(Exception):
    pass


class RunSolver:
    """Solves the months of one run. After one model failure, later months skip the model."""

    def __init__(
        self, model_client: httpx.Client, timeout_seconds: float = MODEL_TIMEOUT_SECONDS
    ) -> None:
        self.engine = AutofillEngine.MODEL
        self._model_client = model_client
        self._timeout_seconds = timeout_seconds

    def solve_month(self, request: SolveRequest) -> SolveResponse:
        if self.engine is AutofillEngine.FALLBACK:
            return solve_greedy(request)
        # HTTPX times each read separately. Waiting on a thread limits the whole request,
        # and lets the greedy solver run in the meantime.
        deadline = monotonic() + self._timeout_seconds
        executor = ThreadPoolExecutor(max_workers=1)
        model_future = executor.submit(self._fetch_model_response, request)
        executor.shutdown(wait=False)
        greedy_response = solve_greedy(request)
        try:
            model_response = model_future.result(timeout=deadline - monotonic())
            _validate_model_response(request, model_response, greedy_response)
        except (httpx.HTTPError, TimeoutError, ValidationError, RejectedProposalError) as error:
            logger.warning("model failed for start_date=%s: %r", request.start_date, error)
            self.engine = AutofillEngine.FALLBACK
            return greedy_response
        return model_response

    def _fetch_model_response(self, request: SolveRequest) -> SolveResponse:
        response = self._model_client.post(
            "/solve", json=request.model_dump(mode="json"), timeout=self._timeout_seconds
        )
        return SolveResponse.model_validate_json(response.raise_for_status().content)


def _validate_model_response(
    request: SolveRequest, model_response: SolveResponse, greedy_response: SolveResponse
) -> None:
    if violations := list_violations(request, model_response):
        raise RejectedProposalError(violations[0])
    model_score = score_proposal(request, model_response)
    greedy_score = score_proposal(request, greedy_response)
    if model_score > greedy_score:
        raise RejectedProposalError(f"score={model_score}; expected at most {greedy_score}")
