import os
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("doorstep")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

app.conf.beat_schedule = {
    "send-due-magic-links": {
        "task": "doorstep.accounts.tasks.send_due_magic_links",
        "schedule": timedelta(seconds=15),
    },
    "mark-missed-jobs": {
        "task": "doorstep.jobs.tasks.mark_missed_jobs",
        "schedule": timedelta(minutes=5),
    },
    "geocode-pending-clients": {
        "task": "doorstep.clients.tasks.geocode_pending_clients",
        "schedule": timedelta(minutes=1),
    },
    "extend-series": {
        "task": "doorstep.roster.tasks.extend_series",
        "schedule": crontab(hour="0", minute="0"),
    },
}
