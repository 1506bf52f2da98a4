from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.core.rows import ReadOnlyRow
from doorstep.jobs.models import Job
from doorstep.live.publishing import publish_change
from doorstep.visits.attendance import derive_job_status
from doorstep.visits.choices import EventKind, Review
from doorstep.visits.models import VisitEvent
from doorstep.visits.services.projection import ATTENDANCE_EVENTS_BY_JOB, refresh_visits
from doorstep.visits.services.writes import (
    WriteResult,
    find_replay,
    finish_visit_write,
    lock_job_for_visit_write,
)
from doorstep.visits.verification import verify_event


@transaction.atomic
def record_visit_event(
    *,
    sender: Profile,
    id: UUID,
    job_id: UUID,
    chained_from: UUID | None = None,
    **event_fields: Any,
) -> WriteResult:
    """Store a check-in or check-out. `event_fields` are the `VisitEvent` fields a phone sends."""
    job = lock_job_for_visit_write(job_id=job_id, sender=sender)
    replay = find_replay(VisitEvent.objects, record_id=id, sender=sender, sender_column="worker_id")
    if replay:
        return replay

    stored_events = [
        row
        for row in ATTENDANCE_EVENTS_BY_JOB.fetch_rows([job.id])
        if row["worker_id"] == sender.id
    ]
    event = VisitEvent(id=id, org_id=job.org_id, job=job, worker=sender, **event_fields)
    verify_event(event, job=job, stored_events=stored_events)
    event.save(force_insert=True)
    refresh_visits([job.id])

    job_changes = _derive_job_changes(job, event, stored_events, chained_from)
    result = finish_visit_write(job, sender=sender, **job_changes)
    if event.review == Review.PENDING:
        publish_change(topic="exception", ids=[event.id], org_id=job.org_id)
    return result


def _derive_job_changes(
    job: Job, event: VisitEvent, stored_events: Sequence[ReadOnlyRow], chained_from: UUID | None
) -> dict[str, Any]:
    if event.worker_id != job.worker_id:
        return {}
    changes: dict[str, Any] = {}
    stored_kinds = {stored["kind"] for stored in stored_events}
    status = derive_job_status(job.status, {*stored_kinds, event.kind})
    if status != job.status:
        changes["status"] = status
    is_first_check_in = event.kind == EventKind.CHECK_IN and event.kind not in stored_kinds
    if chained_from and is_first_check_in and _can_chain_from(job, chained_from):
        changes["chained_from_id"] = chained_from
    return changes


def _can_chain_from(job: Job, previous_job_id: UUID) -> bool:
    # The gap and the distance are not checked: the phone may have used an older schedule.
    previous_job = Job.objects.filter(
        id=previous_job_id, org_id=job.org_id, scheduled_start__lt=job.scheduled_start
    ).first()
    return previous_job is not None and job.worker_id in previous_job.assignee_ids
