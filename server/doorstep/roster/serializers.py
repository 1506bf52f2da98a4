from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from doorstep.core.fields import (
    BoundedDateField,
    CommaSeparatedIdsField,
    IdListField,
    TimeZoneField,
)
from doorstep.jobs.serializers.requests import JobWriteSerializer

MAX_SKIPPED_DATE_COUNT = 1000
# A series that starts long ago would book jobs that are then all marked as missed.
MAX_START_AGE = timedelta(days=1)
MAX_START_LEAD = timedelta(days=366)


class SeriesUpdateSerializer(JobWriteSerializer):
    """`scheduled_start` and `scheduled_end` are the times on the first day."""

    client_id = None  # type: ignore[assignment]
    time_zone = TimeZoneField()
    interval_weeks = serializers.IntegerField(min_value=1, max_value=2)
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6),
        min_length=1,
        max_length=7,
        help_text="0 is Monday.",
    )
    end_date = BoundedDateField(allow_null=True, required=False, help_text="Inclusive.")
    skipped_dates = serializers.ListField(
        child=BoundedDateField(), max_length=MAX_SKIPPED_DATE_COUNT, required=False
    )

    def validate_scheduled_start(self, scheduled_start: datetime) -> datetime:
        if not -MAX_START_AGE <= scheduled_start - timezone.now() <= MAX_START_LEAD:
            message = "Must be at most 1 day in the past and 366 days in the future."
            raise serializers.ValidationError(message, code="out_of_range")
        return scheduled_start


class SeriesWriteSerializer(SeriesUpdateSerializer):
    client_id = serializers.UUIDField()  # type: ignore[assignment]


class SeriesSerializer(serializers.Serializer[Any]):
    """The pattern from `start_date` on. Dates and times are wall-clock values in `time_zone`."""

    id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    worker_id = serializers.UUIDField()
    time_zone = serializers.CharField()
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    start_time = serializers.CharField(help_text="HH:MM:SS")
    end_time = serializers.CharField(help_text="HH:MM:SS; on the next day if before `start_time`.")
    interval_weeks = serializers.IntegerField()
    weekdays = serializers.ListField(child=serializers.IntegerField(), help_text="0 is Monday.")
    skipped_dates = serializers.ListField(child=serializers.DateField())
    service_type = serializers.CharField(allow_blank=True)
    task_labels = serializers.ListField(child=serializers.CharField())


class SeriesConflictSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    series_id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    client_name = serializers.CharField()
    worker_id = serializers.UUIDField()
    worker_name = serializers.CharField()
    scheduled_start = serializers.DateTimeField()
    scheduled_end = serializers.DateTimeField()


class ReassignmentCandidateQuerySerializer(serializers.Serializer[Any]):
    ids = CommaSeparatedIdsField()


class ReassignmentCandidateSerializer(serializers.Serializer[Any]):
    worker_id = serializers.UUIDField()
    worker_name = serializers.CharField()
    is_available = serializers.BooleanField()
    conflict_count = serializers.IntegerField(
        help_text="The worker's jobs that overlap the selected jobs."
    )
    visit_count = serializers.IntegerField(help_text="The worker's visits to those jobs' clients.")


class ReassignmentSerializer(serializers.Serializer[Any]):
    job_ids = IdListField()
    worker_id = serializers.UUIDField()
