"""The one error format: `{code, message, fields?}`."""

import logging

from flask import Flask, Response, make_response
from psycopg.errors import ReadOnlySqlTransaction
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, InternalServerError

from hereabouts.core.circuit_breaker import DependencyError
from hereabouts.core.schemas import ErrorSchema

logger = logging.getLogger(__name__)

# `OSError` is a full or missing disk.
DEPENDENCY_ERRORS = (DependencyError, OperationalError, PoolTimeoutError, OSError)
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "request_too_large"}


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        retry_after_sec: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields
        self.retry_after_sec = retry_after_sec

    @property
    def headers(self) -> dict[str, str]:
        return {} if self.retry_after_sec is None else {"Retry-After": str(self.retry_after_sec)}


class NotFoundError(ApiError):
    """The resource is absent, or hidden from the viewer."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        message = f"{resource_name} {resource_id} does not exist"
        super().__init__(404, f"{resource_name}_not_found", message)


def convert_validation_error(error: ValidationError) -> ApiError:
    details = {
        ".".join(map(str, detail["loc"])) or "body": detail
        for detail in error.errors(include_input=False)
    }
    return ApiError(
        422,
        "invalid_request",
        "; ".join(f"{name}: {detail['msg']}" for name, detail in details.items()),
        fields={name: detail["type"] for name, detail in details.items()},
    )


def convert_exception(error: BaseException) -> ApiError:
    # Flask wraps an exception from an after-request hook, such as a failed commit.
    if isinstance(error, InternalServerError) and error.original_exception:
        error = error.original_exception
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException) and error.code:
        code = HTTP_ERROR_CODES.get(error.code, "bad_request")
        return ApiError(error.code, code, error.description or error.name)
    # PostgreSQL is read-only during a failover.
    if isinstance(error, DEPENDENCY_ERRORS) or isinstance(error.__cause__, ReadOnlySqlTransaction):
        logger.warning("a dependency is unavailable", exc_info=error)
        message = "a dependency of the server is unavailable"
        return ApiError(503, "service_unavailable", message, retry_after_sec=5)
    logger.error("unhandled exception", exc_info=error)
    return ApiError(500, "internal_error", "the server failed to process the request")


def build_error_response(exception: Exception) -> Response:
    error = convert_exception(exception)
    body = ErrorSchema(code=error.code, message=error.message, fields=error.fields)
    return make_response(body.model_dump(exclude_none=True), error.status, error.headers)


def configure_error_handling(app: Flask) -> None:
    app.register_error_handler(Exception, build_error_response)
