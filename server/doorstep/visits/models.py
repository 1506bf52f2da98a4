import pgtrigger
from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from doorstep.core.models import AppendOnlyModel, DomainModel
from doorstep.jobs.models import MAX_REASON_LENGTH, Job, Task, TaskOutcome
from doorstep.visits.choices import (
    UNRESOLVED_REVIEWS,
    AttachmentKind,
    AttendanceStatus,
    Concern,
    CorrectionReason,
    EventKind,
    ExceptionReason,
    Review,
    ReviewFlag,
    VisitState,
)

MAX_NOTE_LENGTH = 2000
MAX_REVIEW_COMMENT_LENGTH = 1000
MAX_SIGNER_NAME_LENGTH = 120


class VisitEvent(DomainModel):
    """A check-in or check-out. `occurred_at` is device time and `recorded_at` is server time."""

    org = models.ForeignKey(
        "accounts.Organisation", models.PROTECT, related_name="+", db_index=False
    )
    job = models.ForeignKey(Job, models.PROTECT, related_name="events")
    worker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    kind = models.CharField(choices=EventKind)
    occurred_at = models.DateTimeField()
    recorded_at = models.DateTimeField(default=timezone.now)
    device_sent_at = models.DateTimeField(null=True)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    is_mock_location = models.BooleanField(default=False)
    auto = models.BooleanField(default=False)
    exception_reason = models.CharField(choices=ExceptionReason, null=True)
    exception_text = models.CharField(max_length=MAX_REASON_LENGTH, null=True)

    # Copied from the client, so that a later move changes no history.
    client_address = models.TextField()
    client_lat = models.FloatField(null=True)
    client_lng = models.FloatField(null=True)
    client_geofence_m = models.PositiveSmallIntegerField()

    distance_m = models.FloatField(null=True)
    within_fence = models.BooleanField(default=False)
    review_flags = ArrayField(models.CharField(choices=ReviewFlag), default=list)
    review = models.CharField(choices=Review, default=Review.NONE)
    review_comment = models.CharField(max_length=MAX_REVIEW_COMMENT_LENGTH, null=True)

    class Meta(DomainModel.Meta):
        triggers = [
            *DomainModel.Meta.triggers,
            pgtrigger.ReadOnly(name="protect_update", exclude=["review", "review_comment"]),
        ]
        constraints = [
            models.CheckConstraint(
                name="event_fix_complete",
                condition=Q(lat=None, lng=None) | Q(lat__isnull=False, lng__isnull=False),
            ),
        ]
        indexes = [
            models.Index(
                name="event_flagged",
                fields=["org", "review", "-occurred_at"],
                condition=~Q(review=Review.NONE),
            ),
            models.Index(
                name="event_unresolved", fields=["job"], condition=Q(review__in=UNRESOLVED_REVIEWS)
            ),
        ]


class TaskResult(AppendOnlyModel):
    job = models.ForeignKey(Job, models.PROTECT, related_name="+", db_index=False)
    task = models.ForeignKey(Task, models.PROTECT, related_name="results")
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    result = models.CharField(choices=TaskOutcome)
    not_done_reason = models.CharField(max_length=MAX_REASON_LENGTH, null=True)
    occurred_at = models.DateTimeField()
    recorded_at = models.DateTimeField(default=timezone.now)


class VisitNote(AppendOnlyModel):
    """A note, which may also raise a concern, resolve one, or correct a worker's times."""

    org = models.ForeignKey(
        "accounts.Organisation", models.PROTECT, related_name="+", db_index=False
    )
    job = models.ForeignKey(Job, models.PROTECT, related_name="notes")
    # Copied from the job, whose client is immutable, to index the handover notes.
    client = models.ForeignKey("clients.Client", models.PROTECT, related_name="+", db_index=False)
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    body = models.CharField(max_length=MAX_NOTE_LENGTH)
    occurred_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)

    concern = models.CharField(choices=Concern, null=True)
    resolves_note = models.ForeignKey("self", models.PROTECT, null=True, related_name="resolutions")

    corrected_worker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    corrected_start = models.DateTimeField(null=True)
    corrected_end = models.DateTimeField(null=True)
    correction_reason = models.CharField(choices=CorrectionReason, null=True)

    class Meta(AppendOnlyModel.Meta):
        constraints = [
            models.CheckConstraint(
                name="note_correction_has_worker",
                condition=Q(correction_reason=None, corrected_worker=None)
                | Q(correction_reason__isnull=False, corrected_worker__isnull=False),
            ),
            models.CheckConstraint(
                name="note_correction_ordered", condition=Q(corrected_end__gt=F("corrected_start"))
            ),
        ]
        indexes = [
            models.Index(name="note_client_occurred", fields=["client", "-occurred_at"]),
            models.Index(
                name="note_concern",
                fields=["org", "-occurred_at"],
                condition=Q(concern__isnull=False),
            ),
        ]


class Attachment(AppendOnlyModel):
    job = models.ForeignKey(Job, models.PROTECT, related_name="attachments")
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    kind = models.CharField(choices=AttachmentKind)
    file = models.FileField(max_length=255)
    signer_name = models.CharField(max_length=MAX_SIGNER_NAME_LENGTH, blank=True)
    occurred_at = models.DateTimeField()
    recorded_at = models.DateTimeField(default=timezone.now)


class Visit(DomainModel):
    """The stored result of `derive_attendance` for one worker on one job.

    A row exists once the worker has an event or a correction. Only `refresh_visits` writes it.
    """

    org = models.ForeignKey(
        "accounts.Organisation", models.PROTECT, related_name="+", db_index=False
    )
    job = models.ForeignKey(Job, models.PROTECT, related_name="visits", db_index=False)
    worker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="visits", db_index=False
    )
    attendance_status = models.CharField(choices=AttendanceStatus)
    state = models.CharField(choices=VisitState)
    started_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    minutes = models.PositiveIntegerField()
    is_corrected = models.BooleanField()

    class Meta(DomainModel.Meta):
        constraints = [
            models.UniqueConstraint(name="visit_unique_job_worker", fields=["job", "worker"]),
        ]
        indexes = [
            models.Index(
                name="visit_open",
                fields=["org", "worker"],
                condition=Q(attendance_status=AttendanceStatus.CHECKED_IN),
            ),
        ]
