"""The steps that every write to a job shares."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from typing import Any

from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction, AuditEntry
from doorstep.audit.services import record_audit_entries
from doorstep.jobs.models import Job
from doorstep.live.publishing import publish_change

# The app orders replies by `updated_at`, which it parses at millisecond resolution.
MIN_UPDATED_AT_STEP = timedelta(milliseconds=1)


def save_job_changes(jobs: Sequence[Job], **field_values: Any) -> None:
    """Write `field_values` to `jobs`, advance their `updated_at` and publish the change.

    The caller holds the row locks of `jobs`, which belong to one organisation. `updated_at`
    strictly increases even if this host's clock is behind that of the previous writer.
    """
    if not jobs:
        return
    field_values["updated_at"] = max(
        timezone.now(), *(job.updated_at + MIN_UPDATED_AT_STEP for job in jobs)
    )
    Job.objects.filter(id__in=[job.id for job in jobs]).update(**field_values)
    for job in jobs:
        for field_name, value in field_values.items():
            setattr(job, field_name, value)
    publish_job_changes(jobs)


def publish_job_changes(jobs: Sequence[Job]) -> None:
    """Notify the coordinators and the current and former assignees of `jobs`, on commit."""
    if not jobs:
        return
    publish_change(
        topic="job",
        ids=[job.id for job in jobs],
        org_id=jobs[0].org_id,
        worker_ids={worker_id for job in jobs for worker_id in job.assignee_ids},
    )


def audit_job_changes(
    jobs: Sequence[Job],
    new_values: Mapping[str, Any],
    *,
    author: Profile | None,
    action: AuditAction,
) -> None:
    """Record that each of `jobs` takes `new_values`. Call it before `save_job_changes`."""
    record_audit_entries(
        AuditEntry(
            org_id=job.org_id,
            author=author,
            subject_id=job.id,
            action=action,
            old_values={field_name: getattr(job, field_name) for field_name in new_values},
            new_values=new_values,
        )
        for job in jobs
    )
