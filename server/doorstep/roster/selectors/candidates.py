from collections.abc import Collection
from typing import Any, TypedDict
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from doorstep.accounts.models import Profile, Role
from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import build_intersection_filter
from doorstep.jobs.selectors.scope import get_visible_jobs
from doorstep.visits.choices import VisitState
from doorstep.visits.models import Visit


class Candidate(TypedDict):
    worker_id: UUID
    worker_name: str
    is_available: bool
    conflict_count: int
    visit_count: int


def find_reassignment_candidates(
    *, coordinator: Profile, job_ids: Collection[UUID]
) -> list[Candidate]:
    """Rank the workers who could take `job_ids`: free ones first, by visits to those clients."""
    visible_jobs = get_visible_jobs(coordinator)
    jobs = list(visible_jobs.filter(id__in=job_ids))
    if not jobs:
        raise FieldValidationError("ids", "No job has any of these ids.", "does_not_exist")

    overlaps_selection = Q()
    for job in jobs:
        overlaps_selection |= build_intersection_filter(job.scheduled_start, job.scheduled_end)
    conflict_counts = _count_by_worker(
        visible_jobs.filter_booked().filter(overlaps_selection).exclude(id__in=job_ids)
    )
    client_visits = Visit.objects.filter(job__client_id__in={job.client_id for job in jobs})
    visit_counts = _count_by_worker(client_visits.exclude(state=VisitState.VOIDED))

    workers = Profile.objects.filter(org_id=coordinator.org_id, role=Role.WORKER, active=True)
    if len({job.worker_id for job in jobs}) == 1:
        workers = workers.exclude(id=jobs[0].worker_id)
    candidates = [
        Candidate(
            worker_id=worker_id,
            worker_name=worker_name,
            is_available=worker_id not in conflict_counts,
            conflict_count=conflict_counts.get(worker_id, 0),
            visit_count=visit_counts.get(worker_id, 0),
        )
        for worker_id, worker_name in workers.values_list("id", "display_name")
    ]
    return sorted(candidates, key=_get_sort_key)


def _count_by_worker(rows: QuerySet[Any]) -> dict[UUID, int]:
    return dict(rows.values_list("worker_id").annotate(Count("id")))


def _get_sort_key(candidate: Candidate) -> tuple[int, int, str]:
    return (
        candidate["conflict_count"],
        -candidate["visit_count"],
        candidate["worker_name"].casefold(),
    )
