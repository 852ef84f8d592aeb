"""The model service: a stateless HTTP wrapper around the search."""

from collections.abc import Iterable

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from evencall.domain.autofill.contract import Indicator, OpenSlot, Problem, SolveUpdate, Term
from evencall.domain.autofill.priorities import Rule
from evencall.model_service.annealing import solve_problem

MAX_BODY_BYTES = 64 * 2**20
# Its one cost cannot reach 0, so the search runs.
WARM_UP_PROBLEM = Problem(
    member_count=1,
    open_slots=[OpenSlot(candidate_indexes=[0])],
    blocks=[[0]],
    indicators=[Indicator(slot_indexes=[0])],
    terms=[Term(rule=Rule.YEAR_BALANCE, indicator_indexes=[0], coefficients=[1], lower=2)],
)

# Numba compiles at the first call, which would otherwise use up the first request's time limit.
list(solve_problem(WARM_UP_PROBLEM))

app = FastAPI(title="Evencall model service")
app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)


@app.exception_handler(RequestValidationError)
async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """FastAPI's own handler echoes the input, and fails on a value such as NaN."""
    first_error = error.errors()[0]
    detail = f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
    return JSONResponse({"code": "invalid_input", "detail": detail}, 422)


@app.get("/health")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@app.post("/solve")
def stream_solution(problem: Problem) -> Iterable[SolveUpdate]:
    """Responds in JSON Lines. The search stops at its next line if the client disconnects."""
    yield from solve_problem(problem)
