"""Checks that a client and a worker can be booked."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import F, QuerySet

from doorstep.accounts.models import Profile, Role
from doorstep.clients.models import Client
from doorstep.core.errors import FieldValidationError
from doorstep.core.lookups import get_by_field_id
from doorstep.core.rows import Row
from doorstep.jobs.errors import JobOverlapError
from doorstep.jobs.models import Job

Interval = tuple[datetime, datetime]


def get_bookable_client(*, org_id: UUID, client_id: UUID) -> Client:
    client = get_by_field_id(
        Client.objects.filter(org_id=org_id), client_id, field_name="client_id"
    )
    if client.archived:
        raise FieldValidationError("client_id", "The client is archived.", "archived")
    return client


def lock_bookable_worker(*, org_id: UUID, worker_id: UUID) -> Profile:
    """Serialize the bookings of one worker.

    Without this lock, concurrent writers can deadlock on the overlap constraint.
    """
    workers = Profile.objects.filter(org_id=org_id, role=Role.WORKER).select_for_update(no_key=True)
    worker = get_by_field_id(workers, worker_id, field_name="worker_id")
    if not worker.active:
        raise FieldValidationError("worker_id", "The worker is disabled.", "disabled")
    return worker


def get_conflict_rows(jobs: QuerySet[Job]) -> list[Row]:
    """Return `jobs` in start order, in the shape of an overlap error's `conflicting_job`."""
    rows = jobs.order_by("scheduled_start").values(
        "id", "scheduled_start", "scheduled_end", client_name=F("client__name")
    )
    return [dict(row) for row in rows]


def find_conflicting_jobs(
    *, worker_id: UUID, intervals: Sequence[Interval], excluded_job_ids: Collection[UUID] = ()
) -> list[Row | None]:
    """Return, for each interval, the worker's earliest booked job that overlaps it, or None."""
    if not intervals:
        return []
    starts, ends = zip(*intervals, strict=True)
    booked_jobs = get_conflict_rows(
        Job.objects.filter_booked()
        .filter_intersecting(min(starts), max(ends))
        .filter(worker_id=worker_id)
        .exclude(id__in=excluded_job_ids)
    )

    def find_conflicting_job(start: datetime, end: datetime) -> Row | None:
        for job in booked_jobs:
            if job["scheduled_start"] < end and job["scheduled_end"] > start:
                return job
        return None

    return [find_conflicting_job(start, end) for start, end in intervals]


def reserve_intervals(
    *,
    org_id: UUID,
    worker_id: UUID,
    intervals: Sequence[Interval],
    excluded_job_ids: Collection[UUID] = (),
) -> None:
    """Ensure that the worker is free in `intervals`, and stays so until the transaction ends."""
    lock_bookable_worker(org_id=org_id, worker_id=worker_id)
    for conflicting_job in find_conflicting_jobs(
        worker_id=worker_id, intervals=intervals, excluded_job_ids=excluded_job_ids
    ):
        if conflicting_job:
            raise JobOverlapError(conflicting_job)
