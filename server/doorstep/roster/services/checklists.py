from collections import defaultdict
from collections.abc import Collection

from django.utils import timezone

from doorstep.jobs.models import Job, Task


def replace_checklists(jobs: Collection[Job], labels: list[str]) -> dict[Job, list[str]]:
    """Give each job the checklist `labels`, and return the old labels of the jobs that changed."""
    tasks_by_job_id = defaultdict(list)
    for task in Task.objects.filter(job__in=jobs, deleted_at=None).order_by("position"):
        tasks_by_job_id[task.job_id].append(task)

    old_labels = {}
    changed_tasks = []
    for job in jobs:
        tasks = tasks_by_job_id[job.id]
        if (job_labels := [task.label for task in tasks]) != labels:
            old_labels[job] = job_labels
            changed_tasks += _match_tasks(job, tasks, labels)
    Task.objects.bulk_create(
        changed_tasks,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["position", "deleted_at"],
    )
    return old_labels


def _match_tasks(job: Job, tasks: list[Task], labels: list[str]) -> list[Task]:
    """Return a task for each label, reusing `tasks` by label, then the unused ones as deleted."""
    unused_tasks = list(tasks)
    checklist = []
    for position, label in enumerate(labels):
        task = next((task for task in unused_tasks if task.label == label), None)
        if task:
            unused_tasks.remove(task)
            task.position = position
        checklist.append(task or Task(job=job, label=label, position=position))
    for task in unused_tasks:
        task.deleted_at = timezone.now()
    return checklist + unused_tasks
