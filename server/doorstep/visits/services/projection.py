"""Keeps the `Visit` table equal to what the events and corrections imply."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import fields
from uuid import UUID

from doorstep.core.compiled_query import CompiledQuery
from doorstep.core.rows import ReadOnlyRow
from doorstep.visits.attendance import EVENT_COLUMNS, NOTE_COLUMNS, Attendance, derive_attendance
from doorstep.visits.models import Visit, VisitEvent, VisitNote

VisitKey = tuple[UUID, UUID, UUID]  # org_id, job_id, worker_id

ATTENDANCE_EVENTS_BY_JOB = CompiledQuery(
    VisitEvent.objects.values("org_id", "job_id", *EVENT_COLUMNS), "job_id"
)
CORRECTIONS_BY_JOB = CompiledQuery(
    VisitNote.objects.exclude(correction_reason=None).values("org_id", "job_id", *NOTE_COLUMNS),
    "job_id",
)


def refresh_visits(job_ids: Collection[UUID]) -> None:
    """Recompute the visits of `job_ids`. The caller holds the row locks of those jobs."""
    events: defaultdict[VisitKey, list[ReadOnlyRow]] = defaultdict(list)
    for event in ATTENDANCE_EVENTS_BY_JOB.fetch_rows(job_ids):
        events[event["org_id"], event["job_id"], event["worker_id"]].append(event)

    corrections: defaultdict[VisitKey, list[ReadOnlyRow]] = defaultdict(list)
    for note in CORRECTIONS_BY_JOB.fetch_rows(job_ids):
        corrections[note["org_id"], note["job_id"], note["corrected_worker_id"]].append(note)

    Visit.objects.bulk_create(
        [_build_visit(key, events[key], corrections[key]) for key in {*events, *corrections}],
        update_conflicts=True,
        unique_fields=["job", "worker"],
        update_fields=[field.name for field in fields(Attendance)],
    )


def _build_visit(key: VisitKey, events: list[ReadOnlyRow], corrections: list[ReadOnlyRow]) -> Visit:
    org_id, job_id, worker_id = key
    attendance = derive_attendance(worker_id=worker_id, events=events, notes=corrections)
    return Visit(org_id=org_id, job_id=job_id, worker_id=worker_id, **vars(attendance))
