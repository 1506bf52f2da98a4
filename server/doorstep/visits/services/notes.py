from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.disclosure import get_disclosure_interval
from doorstep.jobs.models import Job
from doorstep.jobs.services.changes import publish_job_changes
from doorstep.live.publishing import batch_changes, publish_change
from doorstep.visits.choices import Review
from doorstep.visits.models import VisitNote
from doorstep.visits.selectors.concerns import get_concern
from doorstep.visits.services.projection import refresh_visits
from doorstep.visits.services.writes import (
    WriteResult,
    find_replay,
    finish_visit_write,
    lock_job_for_visit_write,
)


@transaction.atomic
@batch_changes()
def record_note(
    *,
    sender: Profile,
    id: UUID,
    job_id: UUID,
    body: str,
    occurred_at: datetime,
    concern: str | None = None,
) -> WriteResult:
    job = lock_job_for_visit_write(job_id=job_id, sender=sender, allow_coordinator=True)
    # Both topics are published for a replay too, in case the first request's frames were lost.
    if concern:
        publish_change(topic="concern", ids=[id], org_id=job.org_id)
    # The note is the `latest_reply` of the sender's queried events.
    queried_events = job.events.filter(worker=sender, review=Review.QUERIED)
    publish_change(
        topic="exception", ids=queried_events.values_list("id", flat=True), org_id=job.org_id
    )
    if replay := find_replay(VisitNote.objects, record_id=id, sender=sender):
        return replay

    result = _save_note(job, sender, id=id, body=body, occurred_at=occurred_at, concern=concern)
    _publish_handover_change(job)
    return result


@transaction.atomic
@batch_changes()
def resolve_concern(*, coordinator: Profile, concern_id: UUID, id: UUID, body: str) -> WriteResult:
    concern = get_concern(coordinator=coordinator, concern_id=concern_id)
    job = lock_job_for_visit_write(
        job_id=concern.job_id, sender=coordinator, allow_coordinator=True
    )
    if replay := find_replay(VisitNote.objects, record_id=id, sender=coordinator):
        return replay

    result = _save_note(
        job, coordinator, id=id, body=body, occurred_at=timezone.now(), resolves_note=concern
    )
    _publish_handover_change(job)
    publish_change(topic="concern", ids=[concern.id], org_id=job.org_id)
    return result


@transaction.atomic
def record_correction(
    *,
    coordinator: Profile,
    id: UUID,
    job_id: UUID,
    worker_id: UUID,
    reason: str,
    body: str,
    corrected_start: datetime | None,
    corrected_end: datetime | None,
) -> WriteResult:
    """Set the times of a worker's visit, or void it. No event and no job status changes."""
    job = lock_job_for_visit_write(job_id=job_id, sender=coordinator, allow_coordinator=True)
    if replay := find_replay(VisitNote.objects, record_id=id, sender=coordinator):
        return replay
    if worker_id not in job.assignee_ids:
        message = "The worker was never assigned to this job."
        raise FieldValidationError("worker_id", message, "does_not_exist")

    result = _save_note(
        job,
        coordinator,
        id=id,
        body=body,
        occurred_at=timezone.now(),
        corrected_worker_id=worker_id,
        corrected_start=corrected_start,
        corrected_end=corrected_end,
        correction_reason=reason,
    )
    refresh_visits([job.id])
    return result


def _save_note(job: Job, author: Profile, **note_fields: Any) -> WriteResult:
    VisitNote.objects.create(
        org_id=job.org_id, job=job, client_id=job.client_id, author=author, **note_fields
    )
    return finish_visit_write(job, sender=author)


def _publish_handover_change(job: Job) -> None:
    """Make phones refetch the client's next jobs, whose handover notes include those of `job`.

    Their rows are not written, which would take locks out of order. The app accepts a reply with
    an unchanged `updated_at`.
    """
    next_jobs = (
        Job.objects.filter_booked()
        .filter_intersecting(*get_disclosure_interval())
        .filter(client_id=job.client_id, scheduled_start__gt=job.scheduled_start)
    )
    publish_job_changes(next_jobs)
