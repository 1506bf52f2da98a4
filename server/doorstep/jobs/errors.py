from collections.abc import Mapping
from typing import Any

from doorstep.core.errors import ConflictError, ErrorCode


class JobOverlapError(ConflictError):
    code = ErrorCode.JOB_OVERLAP

    def __init__(self, conflicting_job: Mapping[str, Any]) -> None:
        super().__init__(
            f"The times overlap the worker's job {conflicting_job['id']}.",
            {"conflicting_job": conflicting_job},
        )


class RouteUnavailableError(ConflictError):
    code = ErrorCode.ROUTE_UNAVAILABLE
