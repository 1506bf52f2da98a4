from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet

from doorstep.accounts.models import Profile
from doorstep.accounts.selectors import lock_organisation
from doorstep.core.lookups import get_by_id
from doorstep.jobs.models import JobSeries
from doorstep.roster.models import SeriesConflict


def get_series(*, coordinator: Profile, series_id: UUID) -> JobSeries:
    return get_by_id(JobSeries.objects.filter(org_id=coordinator.org_id), series_id)


def lock_series(*, org_id: UUID, series_id: UUID) -> JobSeries:
    # A series writer locks the worker after the series, and `update_worker` does the reverse.
    # Both lock the organisation first, so they cannot deadlock.
    lock_organisation(org_id)
    return JobSeries.objects.select_for_update(no_key=True).get(org_id=org_id, id=series_id)


def get_series_conflict(*, coordinator: Profile, conflict_id: UUID) -> SeriesConflict:
    return get_by_id(SeriesConflict.objects.filter(org_id=coordinator.org_id), conflict_id)


def get_unresolved_conflict_rows(coordinator: Profile) -> QuerySet[SeriesConflict, Any]:
    """Return rows in the shape of `SeriesConflictSerializer`, earliest first."""
    return (
        SeriesConflict.objects.filter(org_id=coordinator.org_id, resolved_at=None)
        .order_by("scheduled_start", "id")
        .values(
            "id",
            "series_id",
            "worker_id",
            "scheduled_start",
            "scheduled_end",
            client_id=F("series__client_id"),
            client_name=F("series__client__name"),
            worker_name=F("worker__display_name"),
        )
    )
