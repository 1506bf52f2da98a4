from celery import shared_task

from doorstep.roster.services.extension import extend_all_series


@shared_task
def extend_series() -> None:
    extend_all_series()
