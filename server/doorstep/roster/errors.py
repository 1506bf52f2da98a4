from typing import Any

from doorstep.core.errors import ConflictError, ErrorCode


class SeriesOverlapError(ConflictError):
    code = ErrorCode.SERIES_OVERLAP

    def __init__(self, conflicts: list[dict[str, Any]]) -> None:
        super().__init__(
            f"The worker has another job on {len(conflicts)} of the dates. "
            "Add those dates to skipped_dates, or change the series.",
            {"conflicts": conflicts},
        )
