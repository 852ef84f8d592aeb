"""Converts exceptions to the API's error response."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import LockNotAvailable
from pydantic import Field, JsonValue
from starlette.exceptions import HTTPException

from evencall.domain.schemas import ApiModel
from evencall.infrastructure.database import DATABASE_UNAVAILABLE_ERRORS
from evencall.infrastructure.errors import ApiError, StaleFormError

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    detail: str
    parameters: dict[str, str | int]
    current_values: dict[str, JsonValue] | None = Field(
        default=None, description="With `form_stale`: the fields that differ from `seen`."
    )


def build_error_response(
    status_code: int, code: str, detail: str, **parameters: str | int
) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail, parameters=parameters)
    return JSONResponse(body.model_dump(exclude_unset=True), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail, **error.parameters)

    @app.exception_handler(StaleFormError)
    async def handle_stale_form(request: Request, error: StaleFormError) -> JSONResponse:
        body = ErrorResponse(
            code=error.code, detail=error.detail, parameters={}, current_values=error.current_values
        )
        return JSONResponse(body.model_dump(), error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        source, *path = first_error["loc"]
        field = ".".join(map(str, path)) or source
        detail = f"{field}: {first_error['msg']}"
        return build_error_response(422, "invalid_input", detail, field=field)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, f"http_{error.status_code}", error.detail)

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        if isinstance(getattr(error, "orig", None), LockNotAvailable):
            return build_error_response(503, "group_busy", "timed out waiting for a row lock")
        logger.error("database is unavailable: %s", error)
        return build_error_response(503, "service_unavailable", "database is unavailable")

    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
