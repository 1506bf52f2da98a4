from datetime import datetime
from uuid import UUID

from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.jobs.models import Task, TaskOutcome
from doorstep.jobs.services.checklist import restore_task
from doorstep.visits.errors import UnassignedJobError
from doorstep.visits.models import TaskResult
from doorstep.visits.services.writes import (
    WriteResult,
    find_replay,
    finish_visit_write,
    lock_job_for_visit_write,
)


@transaction.atomic
def record_task_result(
    *,
    sender: Profile,
    id: UUID,
    task_id: UUID,
    result: str,
    occurred_at: datetime,
    not_done_reason: str | None = None,
) -> WriteResult:
    """Append a result. The latest by `occurred_at`, then by arrival, is the task's result."""
    tasks = Task.objects.filter(id=task_id)
    job_id = tasks.values_list("job_id", flat=True).first()
    if job_id is None:
        raise UnassignedJobError("task_id")
    job = lock_job_for_visit_write(job_id=job_id, sender=sender, field_name="task_id")
    if replay := find_replay(TaskResult.objects, record_id=id, sender=sender):
        return replay

    outcome = {
        "result": result,
        "not_done_reason": not_done_reason if result == TaskOutcome.NOT_DONE else None,
    }
    TaskResult.objects.create(
        id=id, job=job, task_id=task_id, author=sender, occurred_at=occurred_at, **outcome
    )
    tasks.exclude(results__occurred_at__gt=occurred_at).update(**outcome)
    if tasks.filter(deleted_at__isnull=False).exists():
        restore_task(job, task_id, author=sender)
    return finish_visit_write(job, sender=sender)
