from django.utils import timezone

from dev.server.demo.care_plans import EVENING_ROUTINE, MOBILITY_SUPPORT
from dev.server.demo.job_script import JobScript
from dev.server.demo.lookups import get_client, get_coordinator, get_local_time
from doorstep.roster.definition import SeriesDefinition
from doorstep.roster.recurrence import Occurrence
from doorstep.roster.services.conflicts import record_conflicts
from doorstep.roster.services.series import create_series


def seed_series() -> None:
    """Create a twice-weekly series, one date of which is unbooked because its worker is busy."""
    conflicting_job = JobScript(
        "Maya", "Colin Webb", get_local_time(4, "17:00"), MOBILITY_SUPPORT
    ).job
    conflict_date = timezone.localdate(conflicting_job.scheduled_start)
    first_start = get_local_time(1, "17:00")
    series = create_series(
        coordinator=get_coordinator(),
        client_id=get_client("Bill Sutherland").id,
        definition=SeriesDefinition(
            worker_id=conflicting_job.worker_id,
            scheduled_start=first_start,
            scheduled_end=get_local_time(1, "18:00"),
            time_zone=str(timezone.get_current_timezone()),
            interval_weeks=1,
            weekdays=[timezone.localdate(first_start).weekday(), conflict_date.weekday()],
            service_type=EVENING_ROUTINE.service_type,
            tasks=[{"label": label} for label in EVENING_ROUTINE.task_labels],
            skipped_dates=[conflict_date],
        ),
    )
    # A real conflict arises only when a series is extended, 12 weeks ahead.
    series.skipped_dates = []
    series.save(update_fields=["skipped_dates"])
    record_conflicts(
        series,
        [Occurrence(conflict_date, conflicting_job.scheduled_start, conflicting_job.scheduled_end)],
    )
