"""Creates, edits and reassigns jobs. Job rows are always locked before the worker's row."""

from collections.abc import Sequence
from datetime import datetime
from itertools import pairwise
from typing import Any
from uuid import UUID

from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import apply_changes, build_audit_entry, record_audit_entries
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.errors import JobOverlapError
from doorstep.jobs.models import Job, JobStatus, Task
from doorstep.jobs.selectors.scope import lock_job
from doorstep.jobs.services.availability import (
    get_bookable_client,
    get_conflict_rows,
    reserve_intervals,
)
from doorstep.jobs.services.changes import (
    publish_job_changes,
    save_audited_job_changes,
    save_job_changes,
)
from doorstep.jobs.services.checklist import TaskInput, get_task_labels, replace_tasks
from doorstep.jobs.services.stored_events import apply_stored_events
from doorstep.jobs.validation import require_status, validate_job_duration

EDITABLE_FIELDS = ("worker_id", "scheduled_start", "scheduled_end", "service_type")


@transaction.atomic
def create_job(
    *,
    coordinator: Profile,
    client_id: UUID,
    worker_id: UUID,
    scheduled_start: datetime,
    scheduled_end: datetime,
    service_type: str = "",
    tasks: Sequence[TaskInput] = (),
) -> Job:
    validate_job_duration(scheduled_start, scheduled_end)
    org_id = coordinator.org_id
    client = get_bookable_client(org_id=org_id, client_id=client_id)
    reserve_intervals(
        org_id=org_id, worker_id=worker_id, intervals=[(scheduled_start, scheduled_end)]
    )
    job = Job(
        org_id=org_id,
        client=client,
        worker_id=worker_id,
        scheduled_start=scheduled_start,
        scheduled_end=scheduled_end,
        service_type=service_type,
        created_by=coordinator,
    )
    create_jobs([job], task_labels=[task["label"] for task in tasks], author=coordinator)
    return job


def create_jobs(jobs: Sequence[Job], *, task_labels: Sequence[str], author: Profile | None) -> None:
    """Insert the unsaved `jobs`. The caller has locked their worker and checked for overlaps."""
    Job.objects.bulk_create(jobs)
    Task.objects.bulk_create(
        Task(job=job, label=label, position=position)
        for job in jobs
        for position, label in enumerate(task_labels)
    )
    record_audit_entries(
        build_audit_entry(
            job,
            AuditAction.CREATED,
            {},
            {**_get_editable_values(job), "tasks": task_labels},
            author=author,
        )
        for job in jobs
    )
    publish_job_changes(jobs)


@transaction.atomic
def update_job(
    *,
    coordinator: Profile,
    job_id: UUID,
    client_id: UUID | None = None,
    tasks: Sequence[TaskInput] | None = None,
    **field_values: Any,
) -> Job:
    """Edit a scheduled job. The keys of `field_values` are among `EDITABLE_FIELDS`."""
    job = lock_job(coordinator=coordinator, job_id=job_id)
    require_status([job], [JobStatus.SCHEDULED], operation="edit")
    if client_id not in (None, job.client_id):
        raise FieldValidationError("client_id", "A job's client cannot change.", "immutable")

    job.former_worker_ids = build_former_worker_ids(
        job, field_values.get("worker_id", job.worker_id)
    )
    old_values, new_values = apply_changes(job, field_values)
    if new_values.keys() & {"worker_id", "scheduled_start", "scheduled_end"}:
        validate_job_duration(job.scheduled_start, job.scheduled_end)
        _reserve_job_times([job], job.worker_id)

    if tasks is not None:
        old_labels, new_labels = get_task_labels(job), [task["label"] for task in tasks]
        replace_tasks(job, tasks)
        if new_labels != old_labels:
            old_values["tasks"], new_values["tasks"] = old_labels, new_labels

    if new_values:
        audit_entry = build_audit_entry(
            job, AuditAction.UPDATED, old_values, new_values, author=coordinator
        )
        audit_entry.save()
    save_job_changes([job], former_worker_ids=job.former_worker_ids, **_get_editable_values(job))
    if "worker_id" in new_values:
        apply_stored_events([job], author=coordinator)
    return job


def reassign_jobs(jobs: Sequence[Job], *, worker_id: UUID, coordinator: Profile) -> None:
    """Assign all of the locked `jobs` to `worker_id`, or raise and change none."""
    require_status(jobs, [JobStatus.SCHEDULED], operation="reassign")
    moved_jobs = [job for job in jobs if job.worker_id != worker_id]
    if not moved_jobs:
        return
    _reserve_job_times(moved_jobs, worker_id)
    for job in moved_jobs:
        job.former_worker_ids = build_former_worker_ids(job, worker_id)
    Job.objects.bulk_update(moved_jobs, ["former_worker_ids"])
    new_values = {"worker_id": worker_id}
    save_audited_job_changes(moved_jobs, new_values, author=coordinator, action=AuditAction.UPDATED)
    apply_stored_events(moved_jobs, author=coordinator)


def _reserve_job_times(jobs: Sequence[Job], worker_id: UUID) -> None:
    reserve_intervals(
        org_id=jobs[0].org_id,
        worker_id=worker_id,
        intervals=[(job.scheduled_start, job.scheduled_end) for job in jobs],
        excluded_job_ids=[job.id for job in jobs],
    )
    # Jobs that come from different workers can overlap each other.
    for earlier, later in pairwise(sorted(jobs, key=lambda job: job.scheduled_start)):
        if later.scheduled_start < earlier.scheduled_end:
            raise JobOverlapError(get_conflict_rows(Job.objects.filter(id=earlier.id))[0])


def build_former_worker_ids(job: Job, new_worker_id: UUID) -> list[UUID]:
    return [worker_id for worker_id in job.assignee_ids if worker_id != new_worker_id]


def _get_editable_values(job: Job) -> dict[str, Any]:
    return {field_name: getattr(job, field_name) for field_name in EDITABLE_FIELDS}
