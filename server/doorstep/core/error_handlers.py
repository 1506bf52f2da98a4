"""Converts every failure to a `{code, message, details}` reply."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError, connection
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from doorstep.core import errors

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed.", exc_info=exception)
        _discard_broken_connections()

    error = _convert_exception(exception)
    if error is None:
        return None
    response = Response(error.to_dict(), status=error.status_code)
    if isinstance(error, errors.NotAuthenticatedError):
        response["WWW-Authenticate"] = "Bearer"
    if isinstance(error, errors.ThrottledError):
        response["Retry-After"] = error.details["retry_after_s"]
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_json_response(errors.BadRequestError("The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_json_response(errors.NotFoundError("No route matches the request path."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_json_response(errors.ApiError("The server failed to handle the request."))


def _build_json_response(error: errors.ApiError) -> JsonResponse:
    return JsonResponse(error.to_dict(), status=error.status_code)


def _discard_broken_connections() -> None:
    # After a PostgreSQL restart, each pooled connection would otherwise fail one request.
    if pool := getattr(connection, "pool", None):
        pool.check()


def _convert_exception(exception: Exception) -> errors.ApiError | None:
    match exception:
        case errors.ApiError():
            return exception
        case (
            exceptions.ValidationError()
            | exceptions.ParseError()
            | exceptions.UnsupportedMediaType()
        ):
            return _convert_validation_detail(exception.detail)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.NotAuthenticatedError("The token is missing, invalid or expired.")
        case exceptions.PermissionDenied():
            return errors.PermissionDeniedError(str(exception))
        case Http404() | exceptions.NotFound():
            return errors.NotFoundError("The resource does not exist.")
        case exceptions.MethodNotAllowed():
            return errors.MethodNotAllowedError(str(exception))
        case RequestDataTooBig():
            return errors.PayloadTooLargeError("The request body exceeds the size limit.")
        case OperationalError():
            return errors.ServiceUnavailableError("The database is unavailable.")
    return None


def _convert_validation_detail(detail: Any) -> errors.BadRequestError:
    details: dict[str, list[dict[str, str | None]]] = {}
    for field, error in _flatten_detail(detail, path=()):
        # A message can quote the input, and a lone surrogate in it has no UTF-8 encoding.
        message = error.encode(errors="replace").decode()
        details.setdefault(field, []).append({"code": error.code, "message": message})
    return errors.BadRequestError(f"Invalid fields: {', '.join(details)}.", details)


def _flatten_detail(
    detail: Any, path: tuple[str, ...]
) -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    if isinstance(detail, exceptions.ErrorDetail):
        yield ".".join(path) or api_settings.NON_FIELD_ERRORS_KEY, detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_detail(child, (*path, str(key)))
    else:
        for index, child in enumerate(detail):
            is_message = isinstance(child, exceptions.ErrorDetail)
            yield from _flatten_detail(child, path if is_message else (*path, str(index)))
