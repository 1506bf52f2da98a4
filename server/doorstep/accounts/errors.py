from doorstep.core.errors import (
    BadRequestError,
    ConflictError,
    ErrorCode,
    NotAuthenticatedError,
    PermissionDeniedError,
)


class InvalidCredentialsError(NotAuthenticatedError):
    code = ErrorCode.INVALID_CREDENTIALS

    def __init__(self) -> None:
        super().__init__("`email` and `password` do not match an account.")


class AccountDisabledError(PermissionDeniedError):
    code = ErrorCode.ACCOUNT_DISABLED

    def __init__(self) -> None:
        super().__init__("The account is disabled.")


class MagicLinkInvalidError(BadRequestError):
    code = ErrorCode.MAGIC_LINK_INVALID


class MagicLinkExpiredError(BadRequestError):
    code = ErrorCode.MAGIC_LINK_EXPIRED


class MagicLinkUsedError(BadRequestError):
    code = ErrorCode.MAGIC_LINK_USED


class LastCoordinatorError(ConflictError):
    code = ErrorCode.LAST_COORDINATOR
