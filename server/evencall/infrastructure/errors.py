"""The error hierarchy. Every API error is sent as `{code, detail}`; the app words each `code`."""

from collections.abc import Mapping

from pydantic import JsonValue


class ApiError(Exception):
    status_code = 500

    def __init__(
        self, code: str, detail: str, parameters: Mapping[str, str | int] | None = None
    ) -> None:
        """`parameters` holds the values that the app inserts into its message for `code`."""
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.parameters = dict(parameters or {})

    def __reduce__(self) -> tuple[object, ...]:
        """The default would unpickle with `__init__(detail)`, which lacks required arguments."""
        return Exception.__new__, (type(self), *self.args), vars(self)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class StaleFormError(ConflictError):
    def __init__(self, current_values: dict[str, JsonValue]) -> None:
        super().__init__("form_stale", f"fields={list(current_values)} differ from seen")
        self.current_values = current_values


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
