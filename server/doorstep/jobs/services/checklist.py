from collections.abc import Sequence
from typing import NotRequired, TypedDict
from uuid import UUID

from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import record_audit_entry
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import Job, Task


class TaskInput(TypedDict):
    id: NotRequired[UUID]
    label: str


def get_task_labels(job: Job) -> list[str]:
    tasks = job.tasks.filter(deleted_at=None).order_by("position")
    return list(tasks.values_list("label", flat=True))


def replace_tasks(job: Job, task_inputs: Sequence[TaskInput]) -> None:
    """Make `task_inputs` the checklist of the locked `job`. Omitted tasks are soft-deleted."""
    unmatched_ids = set(job.tasks.values_list("id", flat=True))
    tasks = []
    for position, task_input in enumerate(task_inputs):
        if "id" in task_input:
            if task_input["id"] not in unmatched_ids:
                message = "Must be the id of a task of this job, listed once."
                raise FieldValidationError(f"tasks.{position}.id", message, "does_not_exist")
            unmatched_ids.remove(task_input["id"])
        tasks.append(Task(job=job, position=position, **task_input))

    Task.objects.bulk_create(
        tasks,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["label", "position", "deleted_at"],
    )
    job.tasks.filter(id__in=unmatched_ids, deleted_at=None).update(deleted_at=timezone.now())


def restore_task(job: Job, task_id: UUID, *, author: Profile) -> None:
    """Put a removed task back, at the end of the checklist of the locked `job`."""
    old_labels = get_task_labels(job)
    job.tasks.filter(id=task_id).update(deleted_at=None, position=len(old_labels))
    record_audit_entry(
        org_id=job.org_id,
        author=author,
        subject_id=job.id,
        action=AuditAction.UPDATED,
        old_values={"tasks": old_labels},
        new_values={"tasks": get_task_labels(job)},
    )
