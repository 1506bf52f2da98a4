"""Reads the visits of an export, with their events and corrections, in bounded batches."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from django.db.models import F, QuerySet

from doorstep.core.rows import ReadOnlyRow
from doorstep.visits.models import Visit, VisitEvent, VisitNote

BATCH_SIZE = 500


@dataclass(frozen=True)
class VisitRecord:
    """A visit with its worker's events and corrections, each in the order they were stored."""

    visit: ReadOnlyRow
    events: list[ReadOnlyRow] = field(default_factory=list)
    corrections: list[ReadOnlyRow] = field(default_factory=list)


def iterate_record_batches(visits: QuerySet[Visit]) -> Iterator[list[VisitRecord]]:
    """Yield `visits` in scheduled order. No cursor or transaction stays open between batches."""
    rows = visits.order_by("job__scheduled_start", "id").values(
        "id",
        "job_id",
        "worker_id",
        "attendance_status",
        "state",
        "started_at",
        "ended_at",
        "minutes",
        scheduled_start=F("job__scheduled_start"),
        scheduled_end=F("job__scheduled_end"),
        job_status=F("job__status"),
        service_type=F("job__service_type"),
        client_name=F("job__client__name"),
        client_external_id=F("job__client__external_id"),
        client_address=F("job__client__address"),
        worker_name=F("worker__display_name"),
        worker_email=F("worker__email"),
    )
    remaining_rows = rows
    while batch := list(remaining_rows[:BATCH_SIZE]):
        yield _load_records(batch)
        last_start, last_id = batch[-1]["scheduled_start"], batch[-1]["id"]
        remaining_rows = rows.filter(job__scheduled_start__gte=last_start).exclude(
            job__scheduled_start=last_start, id__lte=last_id
        )


def _load_records(visits: Sequence[ReadOnlyRow]) -> list[VisitRecord]:
    records = {(visit["job_id"], visit["worker_id"]): VisitRecord(visit) for visit in visits}
    job_ids = [visit["job_id"] for visit in visits]

    events = VisitEvent.objects.filter(job_id__in=job_ids).order_by("recorded_at", "occurred_at")
    for event in events.values(
        "job_id",
        "worker_id",
        "kind",
        "occurred_at",
        "lat",
        "lng",
        "distance_m",
        "auto",
        "client_address",
        "exception_reason",
        "exception_text",
        "review_flags",
        "review",
        "review_comment",
    ):
        if record := records.get((event["job_id"], event["worker_id"])):
            record.events.append(event)

    corrections = VisitNote.objects.filter(job_id__in=job_ids, correction_reason__isnull=False)
    for correction in corrections.order_by("created_at").values(
        "job_id",
        "corrected_worker_id",
        "correction_reason",
        "body",
        "created_at",
        author_name=F("author__display_name"),
    ):
        if record := records.get((correction["job_id"], correction["corrected_worker_id"])):
            record.corrections.append(correction)

    return list(records.values())
