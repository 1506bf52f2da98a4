"""The steps that events, task results, notes and files share.

Each write runs in one transaction: lock the job, look for a replay, insert, and finish.
"""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import Manager

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.core.compiled_query import CompiledQuery
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import Job, JobStatus
from doorstep.jobs.services.changes import save_audited_job_changes, save_job_changes
from doorstep.live.publishing import publish_change
from doorstep.visits.errors import UnassignedJobError


@dataclass(frozen=True)
class WriteResult:
    job_id: UUID
    is_replay: bool


def lock_job_for_visit_write(
    *, job_id: UUID, sender: Profile, allow_coordinator: bool = False, field_name: str = "job_id"
) -> Job:
    """Lock a job, in any state, to which `sender` is or ever was assigned.

    An error names the request field `field_name`.
    """
    jobs = Job.objects.filter(id=job_id, org_id=sender.org_id).select_related("client").lock_rows()
    is_assignee = any(sender.id in job.assignee_ids for job in jobs)
    is_allowed_coordinator = allow_coordinator and sender.is_coordinator
    if not jobs or not (is_assignee or is_allowed_coordinator):
        raise UnassignedJobError(field_name)
    return jobs[0]


def find_replay(
    records: Manager[Any], *, record_id: UUID, sender: Profile, sender_column: str = "author_id"
) -> WriteResult | None:
    """Call this under the job's lock, so that concurrent requests with one id insert once."""
    stored_rows = _compile_replay_query(records, sender_column).fetch_rows([record_id])
    if not stored_rows:
        return None
    job_id, sender_id = stored_rows[0]["job_id"], stored_rows[0][sender_column]
    if sender_id != sender.id:
        raise FieldValidationError("id", "Another sender has used this id.", "unique")
    # The process that stored the record may have died before it could publish the change.
    publish_change(topic="job", ids=[job_id], org_id=sender.org_id)
    return WriteResult(job_id, is_replay=True)


def finish_visit_write(job: Job, *, sender: Profile, **field_values: Any) -> WriteResult:
    """Save `field_values` to the locked `job`, advance its `updated_at` and publish it."""
    if job.deleted_at:
        # A record on a deleted job would be visible to nobody.
        field_values = {"deleted_at": None, "status": JobStatus.CANCELLED}
    if field_values:
        action = AuditAction.RESTORED if job.deleted_at else AuditAction.UPDATED
        save_audited_job_changes([job], field_values, author=sender, action=action)
    else:
        save_job_changes([job])
    return WriteResult(job.id, is_replay=False)


@cache
def _compile_replay_query(records: Manager[Any], sender_column: str) -> CompiledQuery:
    return CompiledQuery(records.values("job_id", sender_column), "id")
