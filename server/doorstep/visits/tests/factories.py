from math import degrees
from uuid import uuid4

import factory
from django.utils import timezone

from doorstep.geo.coordinates import EARTH_RADIUS_M
from doorstep.jobs.tests.factories import JobFactory
from doorstep.visits.choices import AttachmentKind, CorrectionReason, EventKind
from doorstep.visits.models import Attachment, VisitEvent, VisitNote
from doorstep.visits.services.projection import refresh_visits


class VisitRecordFactory(factory.django.DjangoModelFactory):
    """Keeps the job's `Visit` rows current. It does not move the job's status."""

    class Meta:
        abstract = True
        skip_postgeneration_save = True

    job = factory.SubFactory(JobFactory)
    org = factory.SelfAttribute("job.org")

    @factory.post_generation
    def refresh_job_visits(self, create, extracted):
        if create:
            refresh_visits([self.job_id])


class VisitEventFactory(VisitRecordFactory):
    """An event at the client's home, at the job's scheduled start or end."""

    class Meta:
        model = VisitEvent

    worker = factory.SelfAttribute("job.worker")
    kind = EventKind.CHECK_IN
    lat = factory.SelfAttribute("job.client.lat")
    lng = factory.SelfAttribute("job.client.lng")
    accuracy_m = 10
    distance_m = 0
    within_fence = True
    client_address = factory.SelfAttribute("job.client.address")
    client_lat = factory.SelfAttribute("job.client.lat")
    client_lng = factory.SelfAttribute("job.client.lng")
    client_geofence_m = factory.SelfAttribute("job.client.geofence_m")

    @factory.lazy_attribute
    def occurred_at(self):
        is_check_in = self.kind == EventKind.CHECK_IN
        return self.job.scheduled_start if is_check_in else self.job.scheduled_end


class VisitNoteFactory(VisitRecordFactory):
    class Meta:
        model = VisitNote

    client = factory.SelfAttribute("job.client")
    author = factory.SelfAttribute("job.worker")
    body = factory.Sequence(lambda index: f"Note {index}")
    occurred_at = factory.SelfAttribute("job.scheduled_end")


class CorrectionFactory(VisitNoteFactory):
    author = factory.SelfAttribute("job.created_by")
    corrected_worker = factory.SelfAttribute("job.worker")
    corrected_start = factory.SelfAttribute("job.scheduled_start")
    corrected_end = factory.SelfAttribute("job.scheduled_end")
    correction_reason = CorrectionReason.WRONG_TIME


class AttachmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Attachment

    job = factory.SubFactory(JobFactory)
    author = factory.SelfAttribute("job.worker")
    kind = AttachmentKind.PHOTO
    file = factory.django.ImageField()
    occurred_at = factory.SelfAttribute("job.scheduled_end")


def build_event_payload(job, kind=EventKind.CHECK_IN, *, distance_m=40, **fields):
    """Build a `POST /events` body with a fix `distance_m` north of the client, or none if None."""
    payload = {"id": uuid4(), "job_id": job.id, "kind": kind, "occurred_at": timezone.now()}
    if distance_m is not None:
        lat = job.client.lat + degrees(distance_m / EARTH_RADIUS_M)
        payload |= {"lat": lat, "lng": job.client.lng, "accuracy_m": 10}
    return payload | fields


def build_task_result_payload(task, result="done", **fields):
    return {
        "id": uuid4(),
        "task_id": task.id,
        "result": result,
        "occurred_at": timezone.now(),
        **fields,
    }


def build_note_payload(job, **fields):
    return {
        "id": uuid4(),
        "job_id": job.id,
        "body": "Ate well.",
        "occurred_at": timezone.now(),
        **fields,
    }


def build_correction_payload(job, **fields):
    return {
        "id": uuid4(),
        "job_id": job.id,
        "worker_id": job.worker_id,
        "corrected_start": job.scheduled_start,
        "corrected_end": job.scheduled_end,
        "reason": CorrectionReason.FORGOT_CHECK_OUT,
        "body": "Confirmed by phone.",
        **fields,
    }
