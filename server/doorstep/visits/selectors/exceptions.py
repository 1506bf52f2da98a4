from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction, AuditEntry
from doorstep.core.rows import Row
from doorstep.visits.choices import UNRESOLVED_REVIEWS, Review
from doorstep.visits.models import VisitEvent, VisitNote
from doorstep.visits.selectors.records import EVENT_ROWS


def get_flagged_event_rows(coordinator: Profile) -> QuerySet[VisitEvent, Any]:
    """Return the flagged events, newest first, as the rows that `build_flagged_events` takes."""
    return (
        EVENT_ROWS.filter(org_id=coordinator.org_id)
        .exclude(review=Review.NONE)
        .annotate(
            client_id=F("job__client_id"),
            client_name=F("job__client__name"),
            scheduled_start=F("job__scheduled_start"),
            scheduled_end=F("job__scheduled_end"),
        )
        .order_by("-occurred_at", "id")
    )


def build_flagged_events(event_rows: Sequence[Row]) -> list[Row]:
    """Add `latest_reply`: the worker's newest note on the job since the event was last queried."""
    job_ids = [event["job_id"] for event in event_rows]
    query_times = _get_query_times(job_ids)
    notes = VisitNote.objects.filter(job_id__in=job_ids).order_by("created_at")
    latest_notes = {(note.job_id, note.author_id): note for note in notes}

    def find_latest_reply(event: Row) -> Row | None:
        queried_at = query_times.get(event["id"])
        note = latest_notes.get((event["job_id"], event["worker_id"]))
        if queried_at is None or note is None or note.created_at < queried_at:
            return None
        return {"body": note.body, "occurred_at": note.occurred_at}

    return [{**event, "latest_reply": find_latest_reply(event)} for event in event_rows]


def build_event_time_filter(query: Mapping[str, Any]) -> Q:
    """Match the events in the range of `query`, or all events if it has no `from` and `to`."""
    if "from" not in query:
        return Q()
    return Q(occurred_at__gte=query["from"], occurred_at__lt=query["to"])


def count_exceptions(coordinator: Profile, query: Mapping[str, Any]) -> dict[str, int]:
    events = VisitEvent.objects.filter(
        build_event_time_filter(query), org_id=coordinator.org_id, review__in=UNRESOLVED_REVIEWS
    )
    queried_rows = events.filter(review=Review.QUERIED).values("id", "job_id", "worker_id")
    queried_events = build_flagged_events([dict(row) for row in queried_rows])
    return {
        "pending": events.filter(review=Review.PENDING).count(),
        "queried": len(queried_events),
        "answered": sum(event["latest_reply"] is not None for event in queried_events),
    }


def _get_query_times(job_ids: Sequence[UUID]) -> dict[UUID, datetime]:
    entries = AuditEntry.objects.filter(
        subject_id__in=job_ids, action=AuditAction.REVIEWED, new_values__review=Review.QUERIED
    ).order_by("created_at")
    return {UUID(entry.new_values["event_id"]): entry.created_at for entry in entries}
