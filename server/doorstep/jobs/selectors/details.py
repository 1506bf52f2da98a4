"""The job reply, in the shape of `JobSerializer`.

Every schedule request and visit write returns it, so it is built from `values()` rows in six
queries, without model instances or serializers.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet

from doorstep.accounts.models import Profile
from doorstep.clients.models import CONFIRMED_GEOCODE_STATUSES
from doorstep.core.errors import NotFoundError
from doorstep.core.rows import Row
from doorstep.jobs.disclosure import can_read_restricted_notes, redact_event
from doorstep.jobs.models import Job
from doorstep.jobs.selectors.scope import get_visible_jobs
from doorstep.visits.attendance import derive_attendance
from doorstep.visits.choices import VisitState
from doorstep.visits.models import VisitNote
from doorstep.visits.selectors import records

HANDOVER_NOTE_COUNT = 3
JOB_COLUMNS = (
    "id",
    "org_id",
    "client_id",
    "worker_id",
    "scheduled_start",
    "scheduled_end",
    "status",
    "chained_from",
    "created_by",
    "updated_at",
    "cancellation_reason",
    "service_type",
    "series_id",
    "deleted_at",
)
CLIENT_COLUMNS = (
    "name",
    "address",
    "suburb",
    "lat",
    "lng",
    "geofence_m",
    "access_notes",
    "care_notes",
    "geocode_status",
)
HANDOVER_NOTE_IDS = ArraySubquery(
    VisitNote.objects.filter(
        client_id=OuterRef("client_id"),
        job__scheduled_start__lt=OuterRef("scheduled_start"),
        correction_reason=None,
    )
    .order_by("-occurred_at")
    .values("id")[:HANDOVER_NOTE_COUNT]
)


def get_job_detail(*, profile: Profile, job_id: UUID) -> Row:
    job_rows = list(get_job_rows(get_visible_jobs(profile).filter(id=job_id)))
    if not job_rows:
        raise NotFoundError(f"Job {job_id} does not exist.")
    return build_job_details(profile, job_rows)[0]


def get_job_rows(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    """Return `jobs` in start order, as the rows that `build_job_details` takes."""
    rows: QuerySet[Job, Any] = jobs.values(
        *JOB_COLUMNS,
        *(f"client__{column}" for column in CLIENT_COLUMNS),
        worker_name=F("worker__display_name"),
        handover_note_ids=HANDOVER_NOTE_IDS,
    )
    return rows.order_by("scheduled_start", "id")


def build_job_details(profile: Profile, job_rows: Sequence[Row]) -> Sequence[Row]:
    """Complete `job_rows` in place, as `profile` may see them. The caller authorises the rows."""
    job_ids = [job["id"] for job in job_rows]
    handover_note_ids = {note_id for job in job_rows for note_id in job["handover_note_ids"]}
    handover_notes_by_id = {
        note["id"]: note for note in records.HANDOVER_NOTES_BY_ID.fetch_rows(handover_note_ids)
    }
    notes = _group_by_job(records.NOTES_BY_JOB.fetch_rows(job_ids))
    events = _group_by_job(records.EVENTS_BY_JOB.fetch_rows(job_ids))
    attachments = _group_by_job(records.ATTACHMENTS_BY_JOB.fetch_rows(job_ids))
    tasks = _group_by_job(records.TASKS_BY_JOB.fetch_rows(job_ids))

    for job in job_rows:
        job_id = job["id"]
        job["client"] = _extract_client(job)
        job["tasks"] = tasks[job_id]
        job["events"] = [redact_event(profile, event) for event in events[job_id]]
        job["attachments"] = attachments[job_id]
        job["notes"] = [records.build_visit_note(note) for note in notes[job_id]]
        job["handover_notes"] = [
            handover_notes_by_id[note_id] for note_id in job.pop("handover_note_ids")
        ]
        attendance = derive_attendance(
            worker_id=job["worker_id"] if profile.is_coordinator else profile.id,
            events=events[job_id],
            notes=notes[job_id],
        )
        job["attendance_status"] = attendance.attendance_status
        job["is_voided"] = attendance.state == VisitState.VOIDED
        job["are_notes_withheld"] = not can_read_restricted_notes(profile, job)
        if job["are_notes_withheld"]:
            job["client"]["access_notes"] = ""
            job["handover_notes"] = []
        del job["deleted_at"]
    return job_rows


def _extract_client(job: Row) -> Row:
    client = {column: job.pop(f"client__{column}") for column in CLIENT_COLUMNS}
    has_confirmed_location = client.pop("geocode_status") in CONFIRMED_GEOCODE_STATUSES
    return {"id": job["client_id"], **client, "has_confirmed_location": has_confirmed_location}


def _group_by_job(rows: Iterable[Row]) -> defaultdict[UUID, list[Row]]:
    rows_by_job_id = defaultdict(list)
    for row in rows:
        rows_by_job_id[row["job_id"]].append(row)
    return rows_by_job_id
