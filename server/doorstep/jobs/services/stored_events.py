from collections import defaultdict
from collections.abc import Sequence

from django.db.models import F

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.jobs.models import Job
from doorstep.jobs.services.changes import save_audited_job_changes
from doorstep.visits.attendance import derive_job_status
from doorstep.visits.models import VisitEvent


def apply_stored_events(jobs: Sequence[Job], *, author: Profile) -> None:
    """Give the locked, newly reassigned `jobs` the status that their worker's events imply.

    A former assignee's events move no status. Without this, a job that returns to that worker
    would be marked as missed.
    """
    events = VisitEvent.objects.filter(job__in=jobs, worker_id=F("job__worker_id"))
    kinds_by_job_id = defaultdict(set)
    for job_id, kind in events.values_list("job_id", "kind"):
        kinds_by_job_id[job_id].add(kind)

    for job in jobs:
        status = derive_job_status(job.status, kinds_by_job_id[job.id])
        if status != job.status:
            save_audited_job_changes(
                [job], {"status": status}, author=author, action=AuditAction.UPDATED
            )
