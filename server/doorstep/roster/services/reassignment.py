from uuid import UUID

from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.selectors.scope import get_visible_jobs
from doorstep.jobs.services.booking import reassign_jobs


@transaction.atomic
def reassign_selected_jobs(*, coordinator: Profile, job_ids: list[UUID], worker_id: UUID) -> None:
    """Assign all of `job_ids` to `worker_id`, or raise and change none."""
    jobs = get_visible_jobs(coordinator).filter(id__in=job_ids).lock_rows()
    if missing_ids := set(job_ids) - {job.id for job in jobs}:
        raise FieldValidationError(
            "job_ids", f"No job has the id {min(missing_ids)}.", "does_not_exist"
        )
    reassign_jobs(jobs, worker_id=worker_id, coordinator=coordinator)
