"""Writes the jobs of a series in bulk: no query count depends on the number of jobs."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import apply_changes, build_audit_entry, record_audit_entries
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import Job, JobSeries
from doorstep.jobs.services.availability import (
    find_conflicting_jobs,
    get_bookable_client,
    lock_bookable_worker,
)
from doorstep.jobs.services.booking import EDITABLE_FIELDS, build_former_worker_ids, create_jobs
from doorstep.jobs.services.changes import save_job_changes
from doorstep.jobs.services.checklist import replace_task_labels
from doorstep.roster.errors import SeriesOverlapError
from doorstep.roster.recurrence import Occurrence


def find_overlaps(
    series: JobSeries, occurrences: Sequence[Occurrence], excluded_job_ids: Collection[UUID] = ()
) -> dict[Occurrence, dict[str, Any]]:
    """Lock the worker of `series`, and map each occurrence that overlaps a job to that job.

    Raises `FieldValidationError` if the client or the worker cannot be booked at all.
    """
    get_bookable_client(org_id=series.org_id, client_id=series.client_id)
    lock_bookable_worker(org_id=series.org_id, worker_id=series.worker_id)
    conflicting_jobs = find_conflicting_jobs(
        worker_id=series.worker_id,
        intervals=[
            (occurrence.scheduled_start, occurrence.scheduled_end) for occurrence in occurrences
        ],
        excluded_job_ids=excluded_job_ids,
    )
    return {
        occurrence: job
        for occurrence, job in zip(occurrences, conflicting_jobs, strict=True)
        if job
    }


def reserve_occurrences(
    series: JobSeries, occurrences: Sequence[Occurrence], excluded_job_ids: Collection[UUID] = ()
) -> None:
    """Ensure that all `occurrences` can be booked, and stay so until the transaction ends."""
    if overlaps := find_overlaps(series, occurrences, excluded_job_ids):
        raise SeriesOverlapError(
            [
                {"date": occurrence.date, "conflicting_job": job}
                for occurrence, job in overlaps.items()
            ]
        )
    if not occurrences:
        message = "weekdays, end_date and skipped_dates leave no date to book."
        raise FieldValidationError("end_date", message, "no_occurrences")


def create_occurrence_jobs(
    series: JobSeries, occurrences: Sequence[Occurrence], *, author: Profile | None
) -> None:
    jobs = [
        Job(
            org_id=series.org_id,
            client_id=series.client_id,
            series=series,
            occurrence_date=occurrence.date,
            created_by_id=author.id if author else series.created_by_id,
            **_build_job_values(series, occurrence),
        )
        for occurrence in occurrences
    ]
    create_jobs(jobs, task_labels=series.task_labels, author=author)


def update_occurrence_jobs(
    series: JobSeries, occurrences_by_job: Mapping[Job, Occurrence], *, coordinator: Profile
) -> None:
    """Make each locked job match `series`.

    Jobs and tasks keep their ids, which a phone without signal may still refer to.
    """
    old_labels = replace_task_labels(occurrences_by_job.keys(), series.task_labels)
    audit_entries = {}
    for job, occurrence in occurrences_by_job.items():
        job.former_worker_ids = build_former_worker_ids(job, series.worker_id)
        old_values, new_values = apply_changes(job, _build_job_values(series, occurrence))
        if job in old_labels:
            old_values["tasks"], new_values["tasks"] = old_labels[job], series.task_labels
        if new_values:
            audit_entries[job] = build_audit_entry(
                job, AuditAction.UPDATED, old_values, new_values, author=coordinator
            )
    changed_jobs = list(audit_entries)
    Job.objects.bulk_update(changed_jobs, [*EDITABLE_FIELDS, "former_worker_ids"])
    record_audit_entries(audit_entries.values())
    save_job_changes(changed_jobs)


def _build_job_values(series: JobSeries, occurrence: Occurrence) -> dict[str, Any]:
    return {
        "worker_id": series.worker_id,
        "scheduled_start": occurrence.scheduled_start,
        "scheduled_end": occurrence.scheduled_end,
        "service_type": series.service_type,
    }
