"""Timesheets and the export both read the stored `Visit` rows that `find_visits` selects."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet, Sum

from doorstep.accounts.models import Profile
from doorstep.accounts.selectors import get_visible_profiles
from doorstep.core.lookups import get_by_id
from doorstep.core.rows import Row
from doorstep.visits.choices import VisitState
from doorstep.visits.models import Visit

UNRESOLVED_STATES = (VisitState.OPEN, VisitState.PENDING, VisitState.QUERIED)


def find_visits(profile: Profile, start: datetime, end: datetime) -> QuerySet[Visit]:
    """Return the visits visible to `profile` whose job is scheduled to start in [start, end).

    Unlike `started_at`, the scheduled start always exists, and neither a correction nor a wrong
    device clock can move it into another pay period.
    """
    visits = Visit.objects.filter(
        job__org_id=profile.org_id, job__scheduled_start__gte=start, job__scheduled_start__lt=end
    )
    return visits if profile.is_coordinator else visits.filter(_build_worker_filter(profile.id))


def get_timesheet_rows(*, profile: Profile, start: datetime, end: datetime) -> list[Row]:
    """Return the totals of each worker who has a visit, in the shape of `TimesheetSerializer`."""
    is_verified = Q(state=VisitState.VERIFIED)
    is_unresolved = Q(state__in=UNRESOLVED_STATES)
    totals = (
        find_visits(profile, start, end)
        .values("worker_id")
        .annotate(
            verified_minutes=Sum("minutes", filter=is_verified, default=0),
            unresolved_minutes=Sum("minutes", filter=is_unresolved, default=0),
            verified_count=Count("state", filter=is_verified),
            unresolved_count=Count("state", filter=is_unresolved),
        )
    )
    # With names in the same query, PostgreSQL sorts every visit by name before it aggregates.
    workers = Profile.objects.filter(id__in=[row["worker_id"] for row in totals])
    worker_names = dict(workers.values_list("id", "display_name"))
    rows: list[Row] = [{**row, "worker_name": worker_names[row["worker_id"]]} for row in totals]
    return sorted(rows, key=lambda row: (row["worker_name"].casefold(), row["worker_id"]))


def get_timesheet_visit_rows(
    *, profile: Profile, worker_id: UUID, start: datetime, end: datetime
) -> QuerySet[Visit, Any]:
    """Return one worker's visits, oldest first, in the shape of `TimesheetVisitSerializer`."""
    worker = get_by_id(get_visible_profiles(profile), worker_id)
    return (
        find_visits(profile, start, end)
        .filter(_build_worker_filter(worker.id))
        .order_by("job__scheduled_start", "id")
        .values(
            "job_id",
            "started_at",
            "ended_at",
            "minutes",
            "state",
            "is_corrected",
            client_name=F("job__client__name"),
            scheduled_start=F("job__scheduled_start"),
        )
    )


def _build_worker_filter(worker_id: UUID) -> Q:
    # Every visit's worker is an assignee. Stating it lets PostgreSQL use the job's worker indexes.
    is_assignee = Q(job__worker_id=worker_id) | Q(job__former_worker_ids__contains=[worker_id])
    return Q(is_assignee, worker_id=worker_id)
