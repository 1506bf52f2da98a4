from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction
from doorstep.audit.services import build_audit_entry, record_audit_entries
from doorstep.jobs.models import JobSeries, build_running_series_filter
from doorstep.live.publishing import publish_change
from doorstep.roster.definition import SeriesDefinition, build_series_values
from doorstep.roster.recurrence import get_current_date, get_horizon_date, list_occurrences
from doorstep.roster.services.occurrences import create_occurrence_jobs, reserve_occurrences


@transaction.atomic
def create_series(
    *, coordinator: Profile, client_id: UUID, definition: SeriesDefinition
) -> JobSeries:
    """Save a series with its jobs up to the booking horizon, or raise and save nothing."""
    field_values = build_series_values(definition)
    series = JobSeries(
        org_id=coordinator.org_id, client_id=client_id, created_by=coordinator, **field_values
    )
    series.generated_until = get_horizon_date(max(get_current_date(series), series.start_date))
    occurrences = list_occurrences(
        series, first_date=series.start_date, last_date=series.generated_until
    )
    reserve_occurrences(series, occurrences)

    series.save(force_insert=True)
    create_occurrence_jobs(series, occurrences, author=coordinator)
    audit_entry = build_audit_entry(
        series, AuditAction.CREATED, {}, field_values, author=coordinator
    )
    audit_entry.save()
    return series


def end_series(candidates: QuerySet[JobSeries], *, end_date: date, coordinator: Profile) -> None:
    """Set `end_date` on those of `candidates` that would run longer. No job changes."""
    running_series = list(
        candidates.filter(build_running_series_filter(end_date))
        .select_for_update(no_key=True)
        .order_by("id")
    )
    record_audit_entries(
        build_audit_entry(
            series,
            AuditAction.UPDATED,
            {"end_date": series.end_date},
            {"end_date": end_date},
            author=coordinator,
        )
        for series in running_series
    )
    series_ids = [series.id for series in running_series]
    JobSeries.objects.filter(id__in=series_ids).update(end_date=end_date)
    publish_change(topic="series", ids=series_ids, org_id=coordinator.org_id)
