import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

from doorstep.jobs.models import JobStatus
from doorstep.jobs.tests.factories import JobFactory
from doorstep.visits.choices import EventKind
from doorstep.visits.tests.factories import VisitEventFactory

RANGE_START = datetime(2027, 3, 1, tzinfo=UTC)
RANGE_END = RANGE_START + timedelta(days=60)
RANGE = {"from": RANGE_START.isoformat(), "to": RANGE_END.isoformat()}
JOB_START = RANGE_START + timedelta(hours=9)


def create_completed_job(worker, *, check_in=None, check_out=None, **job_fields):
    """`check_in` and `check_out` are field values of the job's two events."""
    job = JobFactory(
        worker=worker, status=JobStatus.COMPLETED, **{"scheduled_start": JOB_START, **job_fields}
    )
    VisitEventFactory(job=job, kind=EventKind.CHECK_IN, **(check_in or {}))
    VisitEventFactory(job=job, kind=EventKind.CHECK_OUT, **(check_out or {}))
    return job


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))
