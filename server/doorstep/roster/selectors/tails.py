from dataclasses import dataclass
from datetime import date
from uuid import UUID

from doorstep.accounts.models import Profile
from doorstep.core.errors import InvalidTransitionError
from doorstep.jobs.models import Job, JobSeries, JobStatus
from doorstep.jobs.selectors.scope import get_job
from doorstep.roster.selectors.series import lock_series
from doorstep.visits.models import Visit


@dataclass(frozen=True)
class SeriesTail:
    """A locked series, with its locked unstarted jobs from `first_date`, that of `first_job`."""

    series: JobSeries
    first_job: Job
    first_date: date
    jobs: list[Job]


def lock_series_tail(coordinator: Profile, job_id: UUID) -> SeriesTail:
    first_job = get_job(profile=coordinator, job_id=job_id)
    if first_job.series_id is None or first_job.occurrence_date is None:
        raise InvalidTransitionError(f"Job {job_id} does not belong to a series.")
    series = lock_series(org_id=coordinator.org_id, series_id=first_job.series_id)
    jobs = (
        Job.objects.exclude_deleted()
        .filter(
            series=series,
            occurrence_date__gte=first_job.occurrence_date,
            status=JobStatus.SCHEDULED,
        )
        .lock_rows()
    )
    # A former assignee's check-in leaves the status at `scheduled`.
    attended_ids = set(Visit.objects.filter(job__in=jobs).values_list("job_id", flat=True))
    unstarted_jobs = [job for job in jobs if job.id not in attended_ids]
    return SeriesTail(series, first_job, first_job.occurrence_date, unstarted_jobs)
