from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from doorstep.audit.models import AuditAction
from doorstep.jobs.models import Job, JobStatus
from doorstep.jobs.services.changes import save_audited_job_changes

MISSED_AFTER_END = timedelta(minutes=60)


def mark_missed_jobs() -> None:
    """Mark each job that is still scheduled `MISSED_AFTER_END` after its end as missed."""
    overdue_jobs = Job.objects.exclude_deleted().filter(
        status=JobStatus.SCHEDULED, scheduled_end__lte=timezone.now() - MISSED_AFTER_END
    )
    new_values = {"status": JobStatus.MISSED}
    for org_id in overdue_jobs.values_list("org_id", flat=True).distinct():
        with transaction.atomic():
            # PostgreSQL evaluates the filter again after waiting for a row lock, so a job whose
            # check-in commits in the meantime is left out.
            jobs = overdue_jobs.filter(org_id=org_id).lock_rows()
            save_audited_job_changes(jobs, new_values, author=None, action=AuditAction.MISSED)
