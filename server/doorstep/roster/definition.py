from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from doorstep.jobs.services.checklist import TaskInput
from doorstep.jobs.validation import validate_job_duration
from doorstep.roster.recurrence import get_anchor_date


@dataclass(frozen=True, kw_only=True)
class SeriesDefinition:
    """A series as a coordinator enters it. The scheduled times are those of its first day."""

    worker_id: UUID
    scheduled_start: datetime
    scheduled_end: datetime
    time_zone: str
    interval_weeks: int
    weekdays: list[int]
    end_date: date | None = None
    service_type: str = ""
    tasks: Sequence[TaskInput] = ()
    skipped_dates: Sequence[date] = ()

    @property
    def start_date(self) -> date:
        return self.localize_time(self.scheduled_start).date()

    def localize_time(self, value: datetime) -> datetime:
        return value.astimezone(ZoneInfo(self.time_zone))


def build_series_values(definition: SeriesDefinition) -> dict[str, Any]:
    """Validate the times of `definition`, and return it as `JobSeries` field values."""
    local_start = definition.localize_time(definition.scheduled_start).replace(tzinfo=None, fold=0)
    local_end = definition.localize_time(definition.scheduled_end).replace(tzinfo=None, fold=0)
    # The wall-clock duration is the one that repeats, even if the clocks change on the first day.
    validate_job_duration(local_start, local_end)
    return {
        "worker_id": definition.worker_id,
        "time_zone": definition.time_zone,
        "start_date": definition.start_date,
        "end_date": definition.end_date,
        "anchor_date": get_anchor_date(
            start_date=definition.start_date, weekdays=definition.weekdays
        ),
        "start_time": local_start.time(),
        "end_time": local_end.time(),
        "interval_weeks": definition.interval_weeks,
        "weekdays": sorted(set(definition.weekdays)),
        "service_type": definition.service_type,
        "task_labels": [task["label"] for task in definition.tasks],
        "skipped_dates": sorted(set(definition.skipped_dates)),
    }
