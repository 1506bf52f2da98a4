"""What a coordinator must know before archiving a client or disabling a worker."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.accounts.selectors import get_visible_profiles
from doorstep.clients.selectors import get_visible_clients
from doorstep.core.lookups import get_by_field_id
from doorstep.jobs.models import Job, JobQuerySet, JobSeries, JobStatus, build_running_series_filter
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
    running_series = JobSeries.objects.filter(
        participant_filter, build_running_series_filter(timezone.localdate())
    )
    return {
        "future_count": future_jobs.count(),
        "future_jobs": build_summaries(get_summary_rows(future_jobs)[:MAX_LISTED_JOB_COUNT]),
        "unrecorded_count": unrecorded_jobs.count(),
        "unrecorded_jobs": build_summaries(
            get_summary_rows(unrecorded_jobs)[:MAX_LISTED_JOB_COUNT]
        ),
        "series_count": running_series.count(),
    }


def build_participant_filter(
    coordinator: Profile, client_id: UUID | None, worker_id: UUID | None
) -> Q:
    """Match the jobs or series of whichever id is given, which must be in the organisation."""
    if client_id is not None:
        clients = get_visible_clients(coordinator)
        return Q(client=get_by_field_id(clients, client_id, field_name="client_id"))
    if worker_id is not None:
        workers = get_visible_profiles(coordinator)
        return Q(worker=get_by_field_id(workers, worker_id, field_name="worker_id"))
    raise ValueError("Either `client_id` or `worker_id` is required.")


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
