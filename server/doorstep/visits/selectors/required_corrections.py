from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from doorstep.visits.attendance import MAX_VISIT_DURATION
from doorstep.visits.choices import EventKind, ReviewFlag, VisitState
from doorstep.visits.models import Visit, VisitEvent, VisitNote


def find_ids_requiring_correction(events: Sequence[VisitEvent]) -> list[UUID]:
    """Return the ids of the `events` whose acceptance would settle a visit with wrong minutes."""
    job_ids = [event.job_id for event in events]
    visits = {(row.job_id, row.worker_id): row for row in Visit.objects.filter(job_id__in=job_ids)}
    corrections = VisitNote.objects.filter(job_id__in=job_ids, correction_reason__isnull=False)
    latest_correction_times = {
        (correction.job_id, correction.corrected_worker_id): correction.created_at
        for correction in corrections.order_by("created_at")
    }
    return [
        event.id
        for event in events
        if _requires_correction(
            event,
            visit=visits[event.job_id, event.worker_id],
            corrected_at=latest_correction_times.get((event.job_id, event.worker_id)),
        )
    ]


def _requires_correction(event: VisitEvent, *, visit: Visit, corrected_at: datetime | None) -> bool:
    is_check_in = event.kind == EventKind.CHECK_IN
    if corrected_at is not None:
        # The visit was voided while its check-in was still on the phone, and would stay unpaid.
        return is_check_in and visit.state == VisitState.VOIDED and corrected_at < event.recorded_at
    if ReviewFlag.OUTSIDE_TIME_WINDOW not in event.review_flags:
        return False
    if is_check_in:
        # A reset device clock can date a check-in years before its check-out.
        return (visit.ended_at or event.job.scheduled_end) - event.occurred_at > MAX_VISIT_DURATION
    # A check-out long after the end was probably forgotten.
    return True
