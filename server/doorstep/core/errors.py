from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from django.db import models


class ErrorCode(models.TextChoices):
    VALIDATION_ERROR = "validation_error"
    INVALID_CREDENTIALS = "invalid_credentials"
    NOT_AUTHENTICATED = "not_authenticated"
    ACCOUNT_DISABLED = "account_disabled"
    PERMISSION_DENIED = "permission_denied"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    THROTTLED = "throttled"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    MAGIC_LINK_INVALID = "magic_link_invalid"
    MAGIC_LINK_EXPIRED = "magic_link_expired"
    MAGIC_LINK_USED = "magic_link_used"
    LAST_COORDINATOR = "last_coordinator"
    JOB_OVERLAP = "job_overlap"
    SERIES_OVERLAP = "series_overlap"
    INVALID_TRANSITION = "invalid_transition"
    CORRECTION_REQUIRED = "correction_required"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    ROUTE_UNAVAILABLE = "route_unavailable"


class ApiError(Exception):
    """An error that the API reports as `{code, message, details}` with `status_code`."""

    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ErrorCode = ErrorCode.SERVER_ERROR

    def __init__(self, message: str, details: Mapping[str, Any] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "details": self.details}


class BadRequestError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST
    code = ErrorCode.VALIDATION_ERROR


class FieldValidationError(BadRequestError):
    """A service's rejection of one request field, in the format of a serializer's."""

    def __init__(self, field: str, message: str, code: str = "invalid") -> None:
        super().__init__(f"Invalid fields: {field}.", {field: [{"code": code, "message": message}]})


class NotAuthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.NOT_AUTHENTICATED


class PermissionDeniedError(ApiError):
    """The caller has the wrong role. The app signs out on 403: a row out of scope is a 404."""

    status_code = HTTPStatus.FORBIDDEN
    code = ErrorCode.PERMISSION_DENIED


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class MethodNotAllowedError(ApiError):
    status_code = HTTPStatus.METHOD_NOT_ALLOWED
    code = ErrorCode.METHOD_NOT_ALLOWED


class ConflictError(ApiError):
    """Base class of the 409 errors. Each subclass sets `code`."""

    status_code = HTTPStatus.CONFLICT


class InvalidTransitionError(ConflictError):
    code = ErrorCode.INVALID_TRANSITION


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.PAYLOAD_TOO_LARGE


class ThrottledError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.THROTTLED


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE
