"""Edits or cancels a job together with the later jobs of its series.

A series row is only the template of its future jobs, so an edit rewrites it in place. Earlier
jobs stay in the same series, and "this and following" from one of them reaches every later job.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import apply_changes, build_audit_entry
from doorstep.core.errors import InvalidTransitionError
from doorstep.jobs.models import Job, JobSeries
from doorstep.jobs.services.cancellation import cancel_jobs, delete_jobs
from doorstep.jobs.validation import validate_job_duration
from doorstep.live.publishing import batch_changes, publish_change
from doorstep.roster.definition import SeriesDefinition, build_series_values
from doorstep.roster.recurrence import (
    Occurrence,
    get_anchor_date,
    get_current_date,
    get_horizon_date,
    list_occurrences,
)
from doorstep.roster.selectors.tails import SeriesTail, lock_series_tail
from doorstep.roster.services.conflicts import resolve_conflicts
from doorstep.roster.services.occurrences import (
    create_occurrence_jobs,
    reserve_occurrences,
    update_occurrence_jobs,
)
from doorstep.roster.services.series import end_series


@transaction.atomic
@batch_changes()
def update_following_jobs(
    *, coordinator: Profile, job_id: UUID, definition: SeriesDefinition
) -> JobSeries:
    tail = lock_series_tail(coordinator, job_id)
    if tail.first_job not in tail.jobs:
        raise InvalidTransitionError(f"Cannot edit job {job_id}: it has started or is final.")
    series = tail.series
    old_values, new_values = apply_changes(series, _build_edited_values(tail, definition))
    # The new first day can lie near or beyond the horizon, so book at least one full cycle.
    cycle_end_date = series.start_date + timedelta(weeks=series.interval_weeks, days=-1)
    horizon_date = get_horizon_date(get_current_date(series))
    series.generated_until = max(series.generated_until, horizon_date, cycle_end_date)
    occurrences = _list_edited_occurrences(tail, definition)
    reserve_occurrences(series, occurrences, excluded_job_ids=[job.id for job in tail.jobs])

    series.save()
    _replace_jobs(tail, occurrences, coordinator)
    resolve_conflicts(
        series.conflicts.filter(occurrence_date__gte=min(tail.first_date, series.start_date))
    )
    if new_values:
        audit_entry = build_audit_entry(
            series, AuditAction.UPDATED, old_values, new_values, author=coordinator
        )
        audit_entry.save()
        publish_change(topic="series", ids=[series.id], org_id=series.org_id)
    return series


@transaction.atomic
@batch_changes()
def cancel_following_jobs(*, coordinator: Profile, job_id: UUID, cancellation_reason: str) -> int:
    """End the series before `job_id`, and return the number of jobs that were cancelled."""
    tail = lock_series_tail(coordinator, job_id)
    cancel_jobs(tail.jobs, coordinator=coordinator, cancellation_reason=cancellation_reason)
    end_series(
        JobSeries.objects.filter(id=tail.series.id),
        end_date=tail.first_date - timedelta(days=1),
        coordinator=coordinator,
    )
    resolve_conflicts(tail.series.conflicts.filter(occurrence_date__gte=tail.first_date))
    return len(tail.jobs)


def _is_moved_date_kept(tail: SeriesTail, definition: SeriesDefinition) -> bool:
    """Tell whether the first job was moved to another day on its own, and stays on that day.

    The first day of `definition` then says nothing about where the pattern starts.
    """
    job_date = definition.localize_time(tail.first_job.scheduled_start).date()
    return job_date != tail.first_date and job_date == definition.start_date


def _build_edited_values(tail: SeriesTail, definition: SeriesDefinition) -> dict[str, Any]:
    series = tail.series
    start_date = tail.first_date if _is_moved_date_kept(tail, definition) else definition.start_date
    return {
        **build_series_values(definition),
        "start_date": start_date,
        "anchor_date": get_anchor_date(
            start_date=start_date,
            weekdays=definition.weekdays,
            previous_anchor_date=tail.first_date if series.interval_weeks == 2 else None,
        ),
        "skipped_dates": sorted({*series.skipped_dates, *definition.skipped_dates}),
    }


def _list_edited_occurrences(tail: SeriesTail, definition: SeriesDefinition) -> list[Occurrence]:
    series = tail.series
    occurrences = list_occurrences(
        series,
        first_date=min(definition.start_date, get_current_date(series)),
        last_date=series.generated_until,
    )
    # Earlier, started, cancelled and deleted jobs keep their dates, which are never booked again.
    unchanged_jobs = series.jobs.exclude(id__in=[job.id for job in tail.jobs])
    used_dates = set(unchanged_jobs.values_list("occurrence_date", flat=True))
    moved_occurrences = []
    if _is_moved_date_kept(tail, definition) and tail.first_date not in series.skipped_dates:
        # On a daylight-saving night, the elapsed duration differs from the wall-clock one.
        validate_job_duration(definition.scheduled_start, definition.scheduled_end)
        used_dates |= {tail.first_date, definition.start_date}
        moved_occurrences = [
            Occurrence(tail.first_date, definition.scheduled_start, definition.scheduled_end)
        ]
    return moved_occurrences + [
        occurrence for occurrence in occurrences if occurrence.date not in used_dates
    ]


def _replace_jobs(tail: SeriesTail, occurrences: list[Occurrence], coordinator: Profile) -> None:
    jobs_by_date = {job.occurrence_date: job for job in tail.jobs}
    kept_jobs = {
        jobs_by_date[occurrence.date]: occurrence
        for occurrence in occurrences
        if occurrence.date in jobs_by_date
    }
    removed_jobs = [job for job in tail.jobs if job not in kept_jobs]
    new_occurrences = [
        occurrence for occurrence in occurrences if occurrence.date not in jobs_by_date
    ]

    delete_jobs(removed_jobs, coordinator=coordinator)
    # These dates left the pattern, so a later edit that restores their weekday may book them.
    Job.objects.filter(id__in=[job.id for job in removed_jobs]).update(
        series=None, occurrence_date=None
    )
    update_occurrence_jobs(tail.series, kept_jobs, coordinator=coordinator)
    create_occurrence_jobs(tail.series, new_occurrences, author=coordinator)
