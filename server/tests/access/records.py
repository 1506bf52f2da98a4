"""One organisation with a row of each kind, and a valid request body for each write."""

import secrets
from datetime import timedelta
from types import SimpleNamespace
from urllib.parse import urlencode
from uuid import uuid4

from django.utils import timezone

from doorstep.accounts.tests.factories import CoordinatorFactory, WorkerFactory
from doorstep.attachments.tests.builders import build_photo_payload, build_signature_payload
from doorstep.clients.tests.factories import ClientFactory
from doorstep.jobs.tests.factories import JobFactory, JobSeriesFactory, TaskFactory
from doorstep.messaging.tests.factories import build_message_payload, create_message
from doorstep.roster.models import SeriesConflict
from doorstep.visits.tests import factories as visit_factories

# Every text field of the records holds this value, so a reply that contains it discloses one.
PRIVATE_TEXT = "private-text"


def create_conflict(series, start):
    return SeriesConflict.objects.create(
        org=series.org,
        series=series,
        worker=series.worker,
        occurrence_date=start.date(),
        scheduled_start=start,
        scheduled_end=start + timedelta(hours=1),
    )


def create_records(**worker_fields):
    now = timezone.now().replace(second=0, microsecond=0)
    worker = WorkerFactory(display_name=PRIVATE_TEXT, **worker_fields)
    coordinator = CoordinatorFactory(org=worker.org)
    text_fields = dict.fromkeys(["name", "address", "access_notes", "care_notes"], PRIVATE_TEXT)
    client = ClientFactory(org=worker.org, **text_fields)
    booking = {"worker": worker, "client": client, "created_by": coordinator}

    start = now + timedelta(days=1)
    series = JobSeriesFactory(
        **booking, time_zone="UTC", start_date=start.date(), weekdays=[start.weekday()]
    )
    job = JobFactory(**booking, series=series, occurrence_date=start.date(), scheduled_start=start)
    started_job = JobFactory(**booking, status="in_progress", scheduled_start=now)
    period = {"from": (now - timedelta(days=1)).isoformat(), "to": job.scheduled_end.isoformat()}

    return SimpleNamespace(
        worker=worker,
        coordinator=coordinator,
        client=client,
        series=series,
        job=job,
        started_job=started_job,
        task=TaskFactory(job=started_job, label=PRIVATE_TEXT),
        event=visit_factories.VisitEventFactory(
            job=started_job, review="pending", review_flags=["mock_location"]
        ),
        concern=visit_factories.VisitNoteFactory(
            job=started_job, concern="general", body=PRIVATE_TEXT
        ),
        attachment=visit_factories.AttachmentFactory(job=started_job),
        message=create_message(worker, sender=coordinator, body=PRIVATE_TEXT),
        conflict=create_conflict(series, start + timedelta(weeks=1)),
        period=period,
        range=urlencode(period),
    )


def build_bodies(records):
    """Return the request bodies by the `body_name` of the access table."""
    job, started_job, worker = records.job, records.started_job, records.worker
    booking = {
        "client_id": records.client.id,
        "worker_id": worker.id,
        "scheduled_start": job.scheduled_end,
        "scheduled_end": job.scheduled_end + timedelta(hours=1),
    }
    recurrence = {
        "time_zone": "UTC",
        "interval_weeks": 1,
        "weekdays": [job.scheduled_end.weekday()],
    }
    cancellation = {"cancellation_reason": "In hospital"}
    return {
        "cancellation": cancellation,
        "client": {"name": "Ana Silva", "address": "1 High Street"},
        "correction": visit_factories.build_correction_payload(
            started_job,
            corrected_start=started_job.scheduled_start - timedelta(minutes=20),
            corrected_end=started_job.scheduled_start,
        ),
        "event": visit_factories.build_event_payload(job),
        "event_ids": {"ids": [records.event.id]},
        "export": {**records.period, "time_zone": "UTC"},
        "job": booking,
        "job_edit": {"service_type": "Personal care"},
        "message": build_message_payload(worker),
        "name": {"display_name": "Mei Tan"},
        "note": visit_factories.build_note_payload(started_job),
        "password": {"new_password": secrets.token_urlsafe()},
        "photo": build_photo_payload(started_job),
        "position": {"lat": 0, "lng": 0},
        "read_marker": {"message_id": records.message.id},
        "reassignment": {"job_ids": [job.id], "worker_id": WorkerFactory(org=worker.org).id},
        "resolution": {"id": uuid4(), "body": "Called the family."},
        "review": {"review": "accepted"},
        "series": booking | recurrence,
        "signature": build_signature_payload(started_job),
        "task_result": visit_factories.build_task_result_payload(records.task),
        "worker": {"email": f"{uuid4()}@example.com", "display_name": "Mei Tan"},
        "worker_cancellation": {"worker_id": worker.id, **cancellation},
    }
