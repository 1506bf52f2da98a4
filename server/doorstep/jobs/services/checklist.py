from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from typing import NotRequired, TypedDict
from uuid import UUID

from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import build_audit_entry
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import Job, Task


class TaskInput(TypedDict):
    id: NotRequired[UUID]
    label: str


def get_task_labels(job: Job) -> list[str]:
    tasks = job.tasks.filter(deleted_at=None).order_by("position")
    return list(tasks.values_list("label", flat=True))


def replace_tasks(job: Job, task_inputs: Sequence[TaskInput]) -> None:
    """Make `task_inputs` the checklist of the locked `job`, after validating their ids."""
    unmatched_ids = set(job.tasks.values_list("id", flat=True))
    for position, task_input in enumerate(task_inputs):
        if "id" in task_input:
            if task_input["id"] not in unmatched_ids:
                message = "Must be the id of a task of this job, listed once."
                raise FieldValidationError(f"tasks.{position}.id", message, "does_not_exist")
            unmatched_ids.remove(task_input["id"])
    _save_checklists({job: task_inputs})


def replace_task_labels(jobs: Collection[Job], labels: list[str]) -> dict[Job, list[str]]:
    """Give each locked job the checklist `labels`. Return the old labels of those that changed."""
    tasks_by_job_id = defaultdict(list)
    for task in Task.objects.filter(job__in=jobs, deleted_at=None).order_by("position"):
        tasks_by_job_id[task.job_id].append(task)

    old_labels = {job: [task.label for task in tasks_by_job_id[job.id]] for job in jobs}
    changed_jobs = [job for job in jobs if old_labels[job] != labels]
    _save_checklists({job: _match_tasks(tasks_by_job_id[job.id], labels) for job in changed_jobs})
    return {job: old_labels[job] for job in changed_jobs}


def restore_task(job: Job, task_id: UUID, *, author: Profile) -> None:
    """Put a removed task back, at the end of the checklist of the locked `job`."""
    old_labels = get_task_labels(job)
    job.tasks.filter(id=task_id).update(deleted_at=None, position=len(old_labels))
    audit_entry = build_audit_entry(
        job,
        AuditAction.UPDATED,
        {"tasks": old_labels},
        {"tasks": get_task_labels(job)},
        author=author,
    )
    audit_entry.save()


def _match_tasks(tasks: Sequence[Task], labels: Sequence[str]) -> list[TaskInput]:
    """Return an input for each of `labels`, with the id of an unused task that has the label."""
    ids_by_label = defaultdict(list)
    for task in tasks:
        ids_by_label[task.label].append(task.id)

    task_inputs = [TaskInput(label=label) for label in labels]
    for task_input in task_inputs:
        if unused_ids := ids_by_label[task_input["label"]]:
            task_input["id"] = unused_ids.pop(0)
    return task_inputs


def _save_checklists(inputs_by_job: Mapping[Job, Sequence[TaskInput]]) -> None:
    """Insert or update the listed tasks, and soft-delete the other tasks of their jobs."""
    tasks = [
        Task(job=job, position=position, **task_input)
        for job, task_inputs in inputs_by_job.items()
        for position, task_input in enumerate(task_inputs)
    ]
    Task.objects.bulk_create(
        tasks,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["label", "position", "deleted_at"],
    )
    current_tasks = Task.objects.filter(job__in=list(inputs_by_job), deleted_at=None)
    current_tasks.exclude(id__in=[task.id for task in tasks]).update(deleted_at=timezone.now())
