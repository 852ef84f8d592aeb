"""The model service: a stateless HTTP wrapper around the HiGHS solver."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from evencall.domain.autofill.contract import SolveRequest, SolveResponse
from evencall.model_service.solver import solve_model

MAX_BODY_BYTES = 8 * 2**20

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
def solve_request(request: SolveRequest) -> SolveResponse:
    return solve_model(request)
