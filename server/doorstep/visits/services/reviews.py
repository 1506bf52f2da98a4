from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import build_audit_entry, record_audit_entries
from doorstep.core.errors import FieldValidationError, InvalidTransitionError, NotFoundError
from doorstep.jobs.models import Job
from doorstep.jobs.services.changes import save_job_changes
from doorstep.live.publishing import publish_change
from doorstep.messaging.services import send_message
from doorstep.visits.choices import Review
from doorstep.visits.errors import CorrectionRequiredError
from doorstep.visits.models import VisitEvent
from doorstep.visits.selectors.required_corrections import find_ids_requiring_correction
from doorstep.visits.services.projection import refresh_visits


@transaction.atomic
def review_event(
    *, coordinator: Profile, event_id: UUID, review: str, review_comment: str | None = None
) -> None:
    """Accept or query a flagged event. A query sends its comment to the worker's thread."""
    events = _lock_events(coordinator, [event_id])
    if not events:
        raise NotFoundError(f"Event {event_id} does not exist.")
    event = events[0]
    if event.review == Review.NONE:
        raise InvalidTransitionError(f"Cannot review event {event.id}: it is not flagged.")
    if (event.review, event.review_comment) == (review, review_comment):
        # A retry after a lost reply must not message the worker twice.
        return
    if review == Review.ACCEPTED and find_ids_requiring_correction(events):
        raise CorrectionRequiredError(
            f"Cannot accept event {event.id} before its visit has a new correction."
        )

    _save_reviews(events, coordinator, review, review_comment)
    if review == Review.QUERIED and review_comment:
        send_message(
            sender=coordinator,
            thread_worker_id=event.worker_id,
            body=review_comment,
            client_msg_id=uuid4(),
            sent_at=timezone.now(),
            job_id=event.job_id,
        )


@transaction.atomic
def accept_events(*, coordinator: Profile, event_ids: Collection[UUID]) -> dict[str, list[UUID]]:
    """Accept flagged events, skipping those that need a correction first or are not flagged."""
    events = _lock_events(coordinator, event_ids)
    if len(events) != len(set(event_ids)):
        raise FieldValidationError("ids", "An id matches no event.", "does_not_exist")
    skipped_ids = find_ids_requiring_correction(events)
    skipped_ids += [event.id for event in events if event.review == Review.NONE]
    accepted_events = [event for event in events if event.id not in skipped_ids]
    changed_events = [event for event in accepted_events if event.review != Review.ACCEPTED]
    _save_reviews(changed_events, coordinator, Review.ACCEPTED, None)
    return {"accepted_ids": [event.id for event in accepted_events], "skipped_ids": skipped_ids}


def _lock_events(coordinator: Profile, event_ids: Collection[UUID]) -> list[VisitEvent]:
    """Lock the jobs of the events, and then read the events and jobs as they now are."""
    events = VisitEvent.objects.filter(org_id=coordinator.org_id, id__in=event_ids)
    Job.objects.filter(id__in=events.values("job_id")).lock_rows()
    return list(events.select_related("job").order_by("occurred_at"))


def _save_reviews(
    events: Sequence[VisitEvent], coordinator: Profile, review: str, review_comment: str | None
) -> None:
    event_ids = [event.id for event in events]
    new_values = {"review": review, "review_comment": review_comment}
    VisitEvent.objects.filter(id__in=event_ids).update(**new_values)
    record_audit_entries(
        build_audit_entry(
            event.job,
            AuditAction.REVIEWED,
            {"review": event.review, "review_comment": event.review_comment},
            {"event_id": event.id, "event_kind": event.kind, **new_values},
            author=coordinator,
        )
        for event in events
    )
    jobs_by_id = {event.job_id: event.job for event in events}
    refresh_visits(list(jobs_by_id))
    save_job_changes(list(jobs_by_id.values()))
    publish_change(topic="exception", ids=event_ids, org_id=coordinator.org_id)
