"""Authorised job lookups."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q

from doorstep.accounts.models import Profile
from doorstep.core.lookups import get_by_id
from doorstep.jobs.models import Job, JobQuerySet, build_intersection_filter
from doorstep.visits.choices import AttendanceStatus
from doorstep.visits.models import Visit


def get_visible_jobs(profile: Profile) -> JobQuerySet:
    """A coordinator sees every job. A worker sees their own, and reassigned ones they attended."""
    jobs = Job.objects.filter(org_id=profile.org_id, deleted_at=None)
    if profile.is_coordinator:
        return jobs
    has_attended = Exists(Visit.objects.filter(job_id=OuterRef("id"), worker_id=profile.id))
    return jobs.filter(
        Q(worker_id=profile.id) | Q(has_attended, former_worker_ids__contains=[profile.id])
    )


def find_jobs(profile: Profile, query: Mapping[str, Any], *, include_open: bool) -> JobQuerySet:
    """Return the visible jobs that match `query`, which has either `ids` or `from` and `to`.

    With `include_open`, a range also matches the jobs of any date that have an open visit.
    """
    if "ids" in query:
        return get_visible_jobs(profile).filter(id__in=query["ids"])
    condition = build_intersection_filter(query["from"], query["to"])
    if include_open:
        # Literal ids let PostgreSQL combine two index scans; a subquery under OR would not.
        worker_id = None if profile.is_coordinator else profile.id
        condition |= Q(id__in=get_open_visit_job_ids(org_id=profile.org_id, worker_id=worker_id))
    return get_visible_jobs(profile).filter(condition)


def get_open_visit_job_ids(*, org_id: UUID, worker_id: UUID | None = None) -> list[UUID]:
    visits = Visit.objects.filter(org_id=org_id, attendance_status=AttendanceStatus.CHECKED_IN)
    if worker_id:
        visits = visits.filter(worker_id=worker_id)
    return list(visits.values_list("job_id", flat=True))


def get_job(*, profile: Profile, job_id: UUID) -> Job:
    return get_by_id(get_visible_jobs(profile), job_id)


def lock_job(*, coordinator: Profile, job_id: UUID) -> Job:
    return get_by_id(get_visible_jobs(coordinator).select_for_update(no_key=True), job_id)
