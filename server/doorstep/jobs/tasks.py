from celery import shared_task

from doorstep.jobs.services import missed


@shared_task
def mark_missed_jobs() -> None:
    missed.mark_missed_jobs()
