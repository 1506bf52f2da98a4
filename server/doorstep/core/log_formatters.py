import copy
import logging
import re
import traceback
from collections.abc import Mapping
from typing import Any

QUERY_STRING_PATTERN = re.compile(r"\?\S+")


class RedactingFormatter(logging.Formatter):
    """
    Omits exception messages and query strings.

    An exception's message can quote a database row, a recipient or a request field. A query string
    can hold a magic link code, an export token or a searched name.
    """

    def format(self, record: logging.LogRecord) -> str:
        redacted_record = copy.copy(record)
        redacted_record.args = _redact_arguments(record)
        redacted_record.msg = QUERY_STRING_PATTERN.sub("?[redacted]", redacted_record.getMessage())
        redacted_record.args = None
        redacted_record.exc_text = None
        return super().format(redacted_record)

    def formatException(self, exception_info: Any) -> str:  # noqa: N802
        _, exception, exception_traceback = exception_info
        text = "".join(traceback.format_tb(exception_traceback)) + _describe_exception(exception)
        if cause := getattr(exception, "__cause__", None):
            text += f", caused by {_describe_exception(cause)}"
        return text


def _redact_arguments(record: logging.LogRecord) -> tuple[object, ...] | Mapping[str, object]:
    if isinstance(record.args, Mapping):
        # Celery passes the text of a task's exception as `exc`.
        return {**record.args, "exc": "[redacted]"} if "exc" in record.args else record.args
    return tuple(
        _describe_exception(argument) if isinstance(argument, BaseException) else argument
        for argument in record.args or ()
    )


def _describe_exception(exception: BaseException | None) -> str:
    return f"{type(exception).__module__}.{type(exception).__qualname__}"
