from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import models

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditEntry
from doorstep.jobs.selectors.scope import get_job


class JobHistoryField(models.TextChoices):
    """The audited values that a job's history shows, in display order."""

    WORKER = "worker"
    SCHEDULED_START = "scheduled_start"
    SCHEDULED_END = "scheduled_end"
    SERVICE_TYPE = "service_type"
    TASKS = "tasks"
    STATUS = "status"
    CANCELLATION_REASON = "cancellation_reason"
    EVENT_KIND = "event_kind"
    REVIEW = "review"
    REVIEW_COMMENT = "review_comment"


def get_job_history(*, coordinator: Profile, job_id: UUID) -> list[dict[str, Any]]:
    """Return the job's audit entries, oldest first, in the shape of `AuditEntrySerializer`."""
    job = get_job(profile=coordinator, job_id=job_id)
    assignees = Profile.objects.filter(id__in=job.assignee_ids)
    worker_names = {str(assignee.id): assignee.display_name for assignee in assignees}
    entries = AuditEntry.objects.filter(subject_id=job.id).select_related("author")
    return [
        {
            "id": entry.id,
            "author_name": entry.author.display_name if entry.author else None,
            "created_at": entry.created_at,
            "action": entry.action,
            "changes": _build_changes(entry, worker_names),
        }
        for entry in entries.order_by("created_at")
    ]


def _build_changes(entry: AuditEntry, worker_names: Mapping[str, str]) -> list[dict[str, Any]]:
    changes = [
        {
            "field": field,
            "old_value": _format_value(entry.old_values, field, worker_names),
            "new_value": _format_value(entry.new_values, field, worker_names),
        }
        for field in JobHistoryField.values
    ]
    return [change for change in changes if change["old_value"] or change["new_value"]]


def _format_value(
    values: Mapping[str, Any], field: str, worker_names: Mapping[str, str]
) -> str | None:
    if field == JobHistoryField.WORKER:
        return worker_names.get(values.get("worker_id", ""))
    if field == JobHistoryField.TASKS:
        return ", ".join(values.get(field, [])) or None
    return values.get(field) or None
