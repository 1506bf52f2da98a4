from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from doorstep.accounts.models import Profile
from doorstep.jobs.models import JobSeries
from doorstep.live.publishing import publish_change
from doorstep.roster.models import SeriesConflict
from doorstep.roster.recurrence import Occurrence
from doorstep.roster.selectors.series import get_series_conflict, lock_series


def record_conflicts(series: JobSeries, occurrences: Collection[Occurrence]) -> None:
    conflicts = SeriesConflict.objects.bulk_create(
        SeriesConflict(
            org_id=series.org_id,
            series=series,
            worker_id=series.worker_id,
            occurrence_date=occurrence.date,
            scheduled_start=occurrence.scheduled_start,
            scheduled_end=occurrence.scheduled_end,
        )
        for occurrence in occurrences
    )
    _publish_conflict_changes(conflicts)


def resolve_conflicts(conflicts: QuerySet[SeriesConflict]) -> None:
    unresolved_conflicts = conflicts.filter(resolved_at=None)
    _publish_conflict_changes(list(unresolved_conflicts))
    unresolved_conflicts.update(resolved_at=timezone.now())


@transaction.atomic
def dismiss_conflict(*, coordinator: Profile, conflict_id: UUID) -> None:
    """Skip the conflict's date permanently: the coordinator may have booked it separately."""
    conflict = get_series_conflict(coordinator=coordinator, conflict_id=conflict_id)
    series = lock_series(org_id=coordinator.org_id, series_id=conflict.series_id)
    unresolved_conflicts = series.conflicts.filter(id=conflict.id, resolved_at=None)
    if unresolved_conflicts.exists():
        series.skipped_dates = sorted({*series.skipped_dates, conflict.occurrence_date})
        series.save(update_fields=["skipped_dates"])
        resolve_conflicts(unresolved_conflicts)


def _publish_conflict_changes(conflicts: list[SeriesConflict]) -> None:
    if conflicts:
        series_ids = [conflict.series_id for conflict in conflicts]
        publish_change(topic="series", ids=series_ids, org_id=conflicts[0].org_id)
