from datetime import date, datetime, timedelta
from typing import Self
from uuid import UUID

from django.conf import settings
from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateTimeRangeField, RangeOperators
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from doorstep.core.models import DomainModel

MIN_JOB_DURATION = timedelta(minutes=15)
MAX_JOB_DURATION = timedelta(hours=12)
MAX_TASK_COUNT = 50
MAX_TASK_LABEL_LENGTH = 120
MAX_SERVICE_TYPE_LENGTH = 80
MAX_REASON_LENGTH = 500


class JobStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    MISSED = "missed"
    CANCELLED = "cancelled"


BOOKED_STATUSES = (JobStatus.SCHEDULED, JobStatus.IN_PROGRESS)
FINAL_STATUSES = (JobStatus.COMPLETED, JobStatus.MISSED, JobStatus.CANCELLED)


class TaskOutcome(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    NOT_DONE = "not_done"


def build_intersection_filter(start: datetime, end: datetime) -> Q:
    """Match the jobs that intersect the half-open interval [start, end)."""
    return Q(
        # Implied by the duration constraint. It gives the index scan its lower bound.
        scheduled_start__gt=start - MAX_JOB_DURATION,
        scheduled_start__lt=end,
        scheduled_end__gt=start,
    )


def build_running_series_filter(day: date | F) -> Q:
    """Match the series that continue after `day`."""
    return Q(end_date=None) | Q(end_date__gt=day)


class JobSeries(DomainModel):
    """A repeating booking. Its dates and times are wall-clock values in `time_zone`."""

    org = models.ForeignKey("accounts.Organisation", models.PROTECT, related_name="+")
    client = models.ForeignKey("clients.Client", models.PROTECT, related_name="job_series")
    worker = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="job_series")
    created_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")
    time_zone = models.CharField(max_length=64)
    start_date = models.DateField()
    end_date = models.DateField(null=True)
    # Fixes which weeks a fortnightly series uses, also after an edit moves `start_date`.
    anchor_date = models.DateField()
    start_time = models.TimeField()
    end_time = models.TimeField()
    interval_weeks = models.PositiveSmallIntegerField()
    weekdays = ArrayField(models.PositiveSmallIntegerField(), help_text="0 is Monday.")
    service_type = models.CharField(max_length=MAX_SERVICE_TYPE_LENGTH, blank=True)
    task_labels = ArrayField(models.CharField(max_length=MAX_TASK_LABEL_LENGTH), default=list)
    skipped_dates = ArrayField(models.DateField(), default=list)
    generated_until = models.DateField()

    class Meta(DomainModel.Meta):
        verbose_name_plural = "job series"


class JobQuerySet(models.QuerySet["Job"]):
    def exclude_deleted(self) -> Self:
        return self.filter(deleted_at=None)

    def filter_booked(self) -> Self:
        """Keep the jobs that occupy their worker's time."""
        return self.filter(status__in=BOOKED_STATUSES, deleted_at=None)

    def filter_intersecting(self, start: datetime, end: datetime) -> Self:
        return self.filter(build_intersection_filter(start, end))

    def lock_rows(self) -> list["Job"]:
        # The fixed order prevents deadlocks between bulk writers. `no_key` lets other
        # transactions insert rows that reference a locked job.
        return list(self.select_for_update(no_key=True, of=["self"]).order_by("id"))


class Job(DomainModel):
    # The composite indexes in Meta replace the default indexes of these foreign keys.
    org = models.ForeignKey(
        "accounts.Organisation", models.PROTECT, related_name="jobs", db_index=False
    )
    client = models.ForeignKey(
        "clients.Client", models.PROTECT, related_name="jobs", db_index=False
    )
    worker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="jobs", db_index=False
    )
    # A former assignee may have attended while offline, so their writes are still accepted.
    former_worker_ids = ArrayField(models.UUIDField(), default=list)
    scheduled_start = models.DateTimeField()
    scheduled_end = models.DateTimeField()
    status = models.CharField(choices=JobStatus, default=JobStatus.SCHEDULED)
    service_type = models.CharField(max_length=MAX_SERVICE_TYPE_LENGTH, blank=True)
    cancellation_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    chained_from = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="+", db_index=False
    )
    series = models.ForeignKey(
        JobSeries, models.PROTECT, null=True, related_name="jobs", db_index=False
    )
    occurrence_date = models.DateField(null=True)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    updated_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    objects = JobQuerySet.as_manager()

    class Meta(DomainModel.Meta):
        constraints = [
            models.CheckConstraint(
                name="job_duration_in_range",
                condition=Q(
                    scheduled_end__gte=F("scheduled_start") + MIN_JOB_DURATION,
                    scheduled_end__lte=F("scheduled_start") + MAX_JOB_DURATION,
                ),
            ),
            ExclusionConstraint(
                name="job_no_worker_overlap",
                expressions=[
                    ("worker", RangeOperators.EQUAL),
                    (
                        models.Func(
                            "scheduled_start",
                            "scheduled_end",
                            function="TSTZRANGE",
                            output_field=DateTimeRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                condition=Q(status__in=BOOKED_STATUSES, deleted_at=None),
                # Checked per statement, not per row, so that one UPDATE can shift a series.
                deferrable=models.Deferrable.IMMEDIATE,
            ),
            # Covers deleted jobs too, so a series cannot recreate a deleted occurrence.
            models.UniqueConstraint(
                name="job_unique_occurrence", fields=["series", "occurrence_date"]
            ),
        ]
        indexes = [
            models.Index(name="job_org_start", fields=["org", "scheduled_start"]),
            models.Index(name="job_worker_start", fields=["worker", "scheduled_start"]),
            models.Index(name="job_client_start", fields=["client", "scheduled_start"]),
            models.Index(
                name="job_scheduled_end",
                fields=["scheduled_end"],
                condition=Q(status=JobStatus.SCHEDULED, deleted_at=None),
            ),
            # Every schedule request reads this index, so it keeps no pending list to scan.
            GinIndex(name="job_former_workers", fields=["former_worker_ids"], fastupdate=False),
        ]

    @property
    def assignee_ids(self) -> list[UUID]:
        """Everyone who is, or ever was, assigned to the job."""
        return [*self.former_worker_ids, self.worker_id]


class Task(DomainModel):
    """A checklist item. `result` and `not_done_reason` copy its latest `TaskResult`."""

    job = models.ForeignKey(Job, models.PROTECT, related_name="tasks")
    label = models.CharField(max_length=MAX_TASK_LABEL_LENGTH)
    position = models.PositiveSmallIntegerField()
    result = models.CharField(choices=TaskOutcome, default=TaskOutcome.PENDING)
    not_done_reason = models.CharField(max_length=MAX_REASON_LENGTH, null=True)
    deleted_at = models.DateTimeField(null=True)
