import logging
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db import DatabaseError, transaction
from django.db.models import F

from doorstep.core.errors import FieldValidationError
from doorstep.jobs.models import JobSeries, build_running_series_filter
from doorstep.roster.recurrence import (
    Occurrence,
    get_current_date,
    get_horizon_date,
    list_occurrences,
)
from doorstep.roster.selectors.series import lock_series
from doorstep.roster.services.conflicts import record_conflicts
from doorstep.roster.services.occurrences import create_occurrence_jobs, find_overlaps

logger = logging.getLogger(__name__)


def extend_all_series() -> None:
    """Book each running series up to its horizon. A repeated or concurrent run adds nothing."""
    running_series = JobSeries.objects.filter(build_running_series_filter(F("generated_until")))
    for org_id, series_id in running_series.values_list("org_id", "id"):
        try:
            _extend_series(org_id, series_id)
        except DatabaseError as error:
            # The next run retries this series, long before its booked jobs run out.
            logger.error("Could not extend series %s: %s.", series_id, type(error).__name__)


@transaction.atomic
def _extend_series(org_id: UUID, series_id: UUID) -> None:
    series = lock_series(org_id=org_id, series_id=series_id)
    horizon_date = get_horizon_date(get_current_date(series))
    if horizon_date <= series.generated_until:
        return
    first_date = series.generated_until + timedelta(days=1)
    if occurrences := list_occurrences(series, first_date=first_date, last_date=horizon_date):
        unbookable = _find_unbookable_occurrences(series, occurrences)
        bookable = [occurrence for occurrence in occurrences if occurrence not in unbookable]
        create_occurrence_jobs(series, bookable, author=None)
        record_conflicts(series, unbookable)
    series.generated_until = horizon_date
    series.save(update_fields=["generated_until"])


def _find_unbookable_occurrences(
    series: JobSeries, occurrences: list[Occurrence]
) -> Collection[Occurrence]:
    try:
        return find_overlaps(series, occurrences).keys()
    except FieldValidationError:
        # For example, the worker has become a coordinator.
        return occurrences
