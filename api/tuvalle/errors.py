"""Errors of the API. Every error response is `{code, message}`."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from tuvalle.schemas import ApiModel

logger = structlog.get_logger()


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(HTTPException):
    """A refusal. Clients translate `code`; `message` is for developers."""

    def __init__(
        self, status: HTTPStatus, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status, message, headers)
        self.code = code


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message)


class InvalidRequestError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)


def build_error_response(error: HTTPException) -> JSONResponse:
    code = error.code if isinstance(error, ApiError) else HTTPStatus(error.status_code).name.lower()
    body = ErrorBody(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def describe_validation_error(error: RequestValidationError) -> str:
    """Return one `parameter: reason` clause per invalid value, without echoing the value."""
    clauses = []
    for detail in error.errors():
        section, *path = detail["loc"]
        parameter = ".".join(str(part) for part in path) or section
        clauses.append(f"{parameter}: {detail['msg'].removeprefix('Value error, ')}")
    return "; ".join(clauses)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(InvalidRequestError(describe_validation_error(error)))

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error_type=type(error).__name__)
        return build_error_response(
            ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "unavailable",
                "The database is unavailable",
                {"Retry-After": "2"},
            )
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Starlette raises the error again after this response, so uvicorn still logs it."""
        return build_error_response(HTTPException(HTTPStatus.INTERNAL_SERVER_ERROR))
