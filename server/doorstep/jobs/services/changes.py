"""The steps that every write to a job shares."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import timedelta
from typing import Any

from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import build_audit_entry, record_audit_entries
from doorstep.jobs.models import Job
from doorstep.live.publishing import batch_changes, publish_change

# The app orders replies by `updated_at`, which it parses at millisecond resolution.
MIN_UPDATED_AT_STEP = timedelta(milliseconds=1)


def save_job_changes(jobs: Sequence[Job], **field_values: Any) -> None:
    """Write `field_values` to `jobs`, advance their `updated_at` and publish the change.

    The caller holds the row locks of `jobs`. `updated_at` strictly increases even if this host's
    clock is behind that of the previous writer.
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


@batch_changes()
def publish_job_changes(jobs: Iterable[Job]) -> None:
    """Notify the coordinators and each job's current and former assignees, on commit."""
    for job in jobs:
        publish_change(topic="job", ids=[job.id], org_id=job.org_id, worker_ids=job.assignee_ids)


def save_audited_job_changes(
    jobs: Sequence[Job],
    new_values: Mapping[str, Any],
    *,
    author: Profile | None,
    action: AuditAction,
) -> None:
    """Audit `new_values` for each of the locked `jobs`, and pass them to `save_job_changes`."""
    audit_entries = []
    for job in jobs:
        old_values = {field_name: getattr(job, field_name) for field_name in new_values}
        audit_entries.append(build_audit_entry(job, action, old_values, new_values, author=author))
    record_audit_entries(audit_entries)
    save_job_changes(jobs, **new_values)
