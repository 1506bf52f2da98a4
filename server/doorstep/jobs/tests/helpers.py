from datetime import timedelta

from doorstep.jobs.services.booking import update_job
from doorstep.jobs.tests.factories import JobFactory

SECOND = timedelta(seconds=1)
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def create_offset_job(job, offset, **fields):
    """Create a job for the worker and client of `job` that starts `offset` after it."""
    defaults = {"worker": job.worker, "client": job.client, "created_by": job.created_by}
    return JobFactory(scheduled_start=job.scheduled_start + offset, **defaults | fields)


def build_job_payload(job, offset=DAY, duration=HOUR, **fields):
    """Build a `POST /jobs` body for the worker and client of `job`, `offset` after it."""
    start = job.scheduled_start + offset
    return {
        "client_id": job.client_id,
        "worker_id": job.worker_id,
        "scheduled_start": start,
        "scheduled_end": start + duration,
        **fields,
    }


def reassign_job(job, worker):
    update_job(coordinator=job.created_by, job_id=job.id, worker_id=worker.id)
    job.refresh_from_db()


def update_row(instance, **field_values):
    type(instance).objects.filter(id=instance.id).update(**field_values)
    instance.refresh_from_db()


def build_range_query(start, end):
    return {"from": start.isoformat(), "to": end.isoformat()}
