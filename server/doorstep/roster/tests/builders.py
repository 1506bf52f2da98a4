from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from doorstep.jobs.models import Job

SYDNEY = ZoneInfo("Australia/Sydney")
# Day 0 in these tests. Daylight saving ends in Sydney on day 6.
FIRST_MONDAY = date(2027, 3, 29)
EVERY_WEEKDAY = list(range(7))


def get_date(day_index):
    return FIRST_MONDAY + timedelta(days=day_index)


def get_local_time(day_index, hour=9):
    return datetime.combine(get_date(day_index), time(hour), SYDNEY)


def build_series_payload(worker, day_index=0, hour=9, **fields):
    """A weekly one-hour job on Mondays, without the `client_id` that creation needs."""
    return {
        "worker_id": worker.id,
        "scheduled_start": get_local_time(day_index, hour),
        "scheduled_end": get_local_time(day_index, hour + 1),
        "time_zone": SYDNEY.key,
        "interval_weeks": 1,
        "weekdays": [0],
        "tasks": [{"label": "Medication"}, {"label": "Lunch"}],
        **fields,
    }


def get_occurrence_job(day_index):
    return Job.objects.get(occurrence_date=get_date(day_index))


def get_booked_starts():
    jobs = Job.objects.filter_booked().exclude(series=None).order_by("scheduled_start")
    return [job.scheduled_start.astimezone(SYDNEY) for job in jobs]


def get_booked_day_indexes():
    return [(start.date() - FIRST_MONDAY).days for start in get_booked_starts()]
