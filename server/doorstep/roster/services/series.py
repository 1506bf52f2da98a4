from datetime import date
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from doorstep.accounts.models import Profile
from doorstep.audit.models import AuditAction, AuditEntry
from doorstep.audit.services import record_audit_entries, record_audit_entry
from doorstep.jobs.models import JobSeries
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
    record_audit_entry(
        org_id=series.org_id,
        author=coordinator,
        subject_id=series.id,
        action=AuditAction.CREATED,
        old_values={},
        new_values=field_values,
    )
    return series


def end_series(candidates: QuerySet[JobSeries], *, end_date: date, coordinator: Profile) -> None:
    """Set `end_date` on those of `candidates` that would run longer. No job changes."""
    running_series = candidates.filter(Q(end_date=None) | Q(end_date__gt=end_date))
    old_end_dates = dict(
        running_series.select_for_update(no_key=True).order_by("id").values_list("id", "end_date")
    )
    JobSeries.objects.filter(id__in=old_end_dates).update(end_date=end_date)
    record_audit_entries(
        AuditEntry(
            org_id=coordinator.org_id,
            author=coordinator,
            subject_id=series_id,
            action=AuditAction.UPDATED,
            old_values={"end_date": old_end_date},
            new_values={"end_date": end_date},
        )
        for series_id, old_end_date in old_end_dates.items()
    )
    publish_change(topic="series", ids=old_end_dates, org_id=coordinator.org_id)
