from collections.abc import Collection, Iterable
from datetime import datetime

from doorstep.core.errors import FieldValidationError, InvalidTransitionError
from doorstep.jobs.models import MAX_JOB_DURATION, MIN_JOB_DURATION, Job


def validate_job_duration(scheduled_start: datetime, scheduled_end: datetime) -> None:
    if not MIN_JOB_DURATION <= scheduled_end - scheduled_start <= MAX_JOB_DURATION:
        raise FieldValidationError(
            "scheduled_end",
            "Must be 15 minutes to 12 hours after scheduled_start.",
            "invalid_duration",
        )


def require_status(jobs: Iterable[Job], statuses: Collection[str], *, operation: str) -> None:
    for job in jobs:
        if job.status not in statuses:
            raise InvalidTransitionError(
                f"Cannot {operation} job {job.id}: status is {job.status}."
            )
