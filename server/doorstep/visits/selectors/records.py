"""The visit records that a job reply nests, as rows in the shape of their serializers."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import F, Q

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
CORRECTION_COLUMNS = (
    "corrected_worker_id",
    "corrected_start",
    "corrected_end",
    "correction_reason",
)


def get_event_rows(job_ids: Collection[UUID]) -> list[dict[str, Any]]:
    events = VisitEvent.objects.filter(job_id__in=job_ids).order_by("occurred_at", "recorded_at")
    return list(events.values(*EVENT_REPLY_COLUMNS, worker_name=F("worker__display_name")))


def get_note_rows(job_ids: Collection[UUID], note_ids: Collection[UUID]) -> list[dict[str, Any]]:
    """Return the notes of `job_ids`, and those with `note_ids`, for the two builders below."""
    return list(
        VisitNote.objects.filter(Q(job_id__in=job_ids) | Q(id__in=note_ids))
        .order_by("occurred_at", "created_at")
        .values(*NOTE_REPLY_COLUMNS, *CORRECTION_COLUMNS, author_name=F("author__display_name"))
    )


def build_visit_note(row: dict[str, Any]) -> dict[str, Any]:
    note = {column: row[column] for column in (*NOTE_REPLY_COLUMNS, "author_name")}
    correction = {
        "worker_id": row["corrected_worker_id"],
        "corrected_start": row["corrected_start"],
        "corrected_end": row["corrected_end"],
        "reason": row["correction_reason"],
    }
    return {**note, "correction": correction if correction["reason"] else None}


def build_handover_note(row: dict[str, Any]) -> dict[str, Any]:
    note = {column: row[column] for column in ("id", "author_name", "body", "occurred_at")}
    return {**note, "is_concern": row["concern"] is not None}


def get_attachment_rows(job_ids: Collection[UUID]) -> list[Any]:
    return list(
        Attachment.objects.filter(job_id__in=job_ids)
        .order_by("occurred_at", "recorded_at")
        .values("id", "job_id", "author_id", "kind", "signer_name", "occurred_at")
    )
