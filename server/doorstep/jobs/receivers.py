from typing import Any

from django.db.models import Q
from django.dispatch import receiver

from doorstep.clients.models import Client
from doorstep.clients.signals import client_updated
from doorstep.jobs.disclosure import get_disclosure_interval
from doorstep.jobs.models import Job
from doorstep.jobs.selectors.scope import get_open_visit_job_ids
from doorstep.jobs.services.changes import save_job_changes


@receiver(client_updated)
def refresh_client_jobs(client: Client, **kwargs: Any) -> None:
    """Make phones refetch the current and upcoming jobs that nest `client`."""
    start, _ = get_disclosure_interval()
    open_job_ids = get_open_visit_job_ids(org_id=client.org_id)
    jobs = Job.objects.exclude_deleted().filter(
        Q(scheduled_end__gt=start) | Q(id__in=open_job_ids), client=client
    )
    save_job_changes(jobs.lock_rows())
