from django.conf import settings
from django.db import models
from django.db.models import Q

from doorstep.core.models import DomainModel
from doorstep.jobs.models import JobSeries


class SeriesConflict(DomainModel):
    """An occurrence that could not be booked when its series was extended."""

    org = models.ForeignKey(
        "accounts.Organisation", models.PROTECT, related_name="+", db_index=False
    )
    series = models.ForeignKey(JobSeries, models.PROTECT, related_name="conflicts")
    # Copied from the series, whose worker can change for later dates.
    worker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    occurrence_date = models.DateField()
    scheduled_start = models.DateTimeField()
    scheduled_end = models.DateTimeField()
    resolved_at = models.DateTimeField(null=True)

    class Meta(DomainModel.Meta):
        indexes = [
            models.Index(
                name="series_conflict_unresolved",
                fields=["org", "scheduled_start"],
                condition=Q(resolved_at=None),
            ),
        ]
