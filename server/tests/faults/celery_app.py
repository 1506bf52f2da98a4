"""The production Celery app, with beat's intervals shortened so that no test waits a minute."""

from datetime import timedelta

from config.celery import app

for entry in app.conf.beat_schedule.values():
    if isinstance(entry["schedule"], timedelta):
        entry["schedule"] /= 15
