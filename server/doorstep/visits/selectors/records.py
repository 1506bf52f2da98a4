"""The records that a job reply nests, as rows in the shape of their serializers."""

from typing import Any

from django.db.models import F, QuerySet
from django.db.models.lookups import IsNull

from doorstep.core.compiled_query import CompiledQuery
from doorstep.core.rows import Row
from doorstep.jobs.models import Task
from doorstep.visits.attendance import CORRECTION_COLUMNS
from doorstep.visits.models import Attachment, VisitEvent, VisitNote

EVENT_REPLY_COLUMNS = (
    "id",
    "job_id",
    "worker_id",
    "kind",
    "occurred_at",
    "recorded_at",
    "lat",
    "lng",
    "accuracy_m",
    "distance_m",
    "within_fence",
    "auto",
    "is_mock_location",
    "exception_reason",
    "exception_text",
    "review",
    "review_comment",
    "review_flags",
    "client_address",
    "client_lat",
    "client_lng",
    "client_geofence_m",
)
NOTE_REPLY_COLUMNS = (
    "id",
    "job_id",
    "author_id",
    "body",
    "occurred_at",
    "created_at",
    "concern",
    "resolves_note_id",
)

EVENT_ROWS: QuerySet[VisitEvent, Any] = VisitEvent.objects.values(
    *EVENT_REPLY_COLUMNS, worker_name=F("worker__display_name")
)
EVENTS_BY_JOB = CompiledQuery(EVENT_ROWS.order_by("occurred_at", "recorded_at"), "job_id")
NOTES_BY_JOB = CompiledQuery(
    VisitNote.objects.order_by("occurred_at", "created_at").values(
        *NOTE_REPLY_COLUMNS, *CORRECTION_COLUMNS, author_name=F("author__display_name")
    ),
    "job_id",
)
HANDOVER_NOTES_BY_ID = CompiledQuery(
    VisitNote.objects.values(
        "id",
        "body",
        "occurred_at",
        author_name=F("author__display_name"),
        is_concern=IsNull(F("concern"), False),
    ),
    "id",
)
ATTACHMENTS_BY_JOB = CompiledQuery(
    Attachment.objects.order_by("occurred_at", "recorded_at").values(
        "id", "job_id", "author_id", "kind", "signer_name", "occurred_at"
    ),
    "job_id",
)
TASKS_BY_JOB = CompiledQuery(
    Task.objects.filter(deleted_at=None)
    .order_by("position")
    .values("id", "job_id", "label", "position", "result", "not_done_reason"),
    "job_id",
)


def build_visit_note(row: Row) -> Row:
    note = {column: row[column] for column in (*NOTE_REPLY_COLUMNS, "author_name")}
    correction = {
        "worker_id": row["corrected_worker_id"],
        "corrected_start": row["corrected_start"],
        "corrected_end": row["corrected_end"],
        "reason": row["correction_reason"],
    }
    return {**note, "correction": correction if correction["reason"] else None}
