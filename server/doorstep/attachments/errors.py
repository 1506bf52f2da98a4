from doorstep.core.errors import BadRequestError, ErrorCode


class InvalidImageError(BadRequestError):
    code = ErrorCode.INVALID_IMAGE


class ImageTooLargeError(BadRequestError):
    code = ErrorCode.IMAGE_TOO_LARGE
