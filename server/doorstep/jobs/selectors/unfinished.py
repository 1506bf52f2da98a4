"""What a coordinator must know before archiving a client or disabling a worker."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.clients.models import Client
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import Job, JobQuerySet, JobSeries, JobStatus
from doorstep.jobs.selectors.summaries import build_summaries, get_summary_rows
from doorstep.visits.choices import AttendanceStatus
from doorstep.visits.models import Visit

MAX_LISTED_JOB_COUNT = 20
UNRECORDED_LOOKBACK = timedelta(days=14)


def get_unfinished_jobs(
    *, coordinator: Profile, client_id: UUID | None = None, worker_id: UUID | None = None
) -> dict[str, Any]:
    participant_filter = build_participant_filter(coordinator, client_id, worker_id)
    future_jobs = get_future_jobs(participant_filter)
    unrecorded_jobs = _get_unrecorded_jobs(participant_filter) if worker_id else Job.objects.none()
    active_series = JobSeries.objects.filter(
        participant_filter, Q(end_date=None) | Q(end_date__gt=timezone.now().date())
    )
    return {
        "future_count": future_jobs.count(),
        "future_jobs": build_summaries(get_summary_rows(future_jobs)[:MAX_LISTED_JOB_COUNT]),
        "unrecorded_count": unrecorded_jobs.count(),
        "unrecorded_jobs": build_summaries(
            get_summary_rows(unrecorded_jobs)[:MAX_LISTED_JOB_COUNT]
        ),
        "series_count": active_series.count(),
    }


def build_participant_filter(
    coordinator: Profile, client_id: UUID | None, worker_id: UUID | None
) -> Q:
    """Match the jobs or series of whichever id is given, which must be in the organisation."""
    if client_id:
        if not Client.objects.filter(org_id=coordinator.org_id, id=client_id).exists():
            raise FieldValidationError("client_id", "No client has this id.", "does_not_exist")
        return Q(client_id=client_id)
    if (
        not worker_id
        or not Profile.objects.filter(org_id=coordinator.org_id, id=worker_id).exists()
    ):
        raise FieldValidationError("worker_id", "No worker has this id.", "does_not_exist")
    return Q(worker_id=worker_id)


def get_future_jobs(participant_filter: Q) -> JobQuerySet:
    return Job.objects.exclude_deleted().filter(
        participant_filter, status=JobStatus.SCHEDULED, scheduled_start__gt=timezone.now()
    )


def _get_unrecorded_jobs(participant_filter: Q) -> JobQuerySet:
    """Return the recent jobs with no check-out, whose record may still be in a phone's outbox."""
    now = timezone.now()
    closed_visits = Visit.objects.filter(
        job_id=OuterRef("id"),
        worker_id=OuterRef("worker_id"),
        attendance_status=AttendanceStatus.CHECKED_OUT,
    )
    return (
        Job.objects.exclude_deleted()
        .filter(participant_filter, scheduled_start__range=(now - UNRECORDED_LOOKBACK, now))
        .exclude(status=JobStatus.CANCELLED)
        .exclude(Exists(closed_visits))
    )
