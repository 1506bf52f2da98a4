from typing import Any

from rest_framework import serializers

from doorstep.core.fields import OffsetDateTimeField
from doorstep.core.serializers import RangeOrIdsSerializer
from doorstep.core.validation import require_exactly_one
from doorstep.jobs.models import (
    MAX_REASON_LENGTH,
    MAX_SERVICE_TYPE_LENGTH,
    MAX_TASK_COUNT,
    MAX_TASK_LABEL_LENGTH,
)


class TaskWriteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False, help_text="Keeps an existing task of the job.")
    label = serializers.CharField(max_length=MAX_TASK_LABEL_LENGTH)  # type: ignore[assignment]


class JobWriteSerializer(serializers.Serializer[Any]):
    client_id = serializers.UUIDField()
    worker_id = serializers.UUIDField()
    scheduled_start = OffsetDateTimeField()
    scheduled_end = OffsetDateTimeField()
    service_type = serializers.CharField(
        max_length=MAX_SERVICE_TYPE_LENGTH, allow_blank=True, required=False
    )
    tasks = serializers.ListField(
        child=TaskWriteSerializer(), max_length=MAX_TASK_COUNT, required=False
    )


class JobUpdateSerializer(JobWriteSerializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `partial=True` would also make the label of a nested task optional.
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class CancellationSerializer(serializers.Serializer[Any]):
    cancellation_reason = serializers.CharField(max_length=MAX_REASON_LENGTH)


class JobSummaryQuerySerializer(RangeOrIdsSerializer):
    worker_id = serializers.UUIDField(required=False)
    client_id = serializers.UUIDField(required=False)
    include_open = serializers.BooleanField(
        default=False, help_text="Adds the jobs of any date with a visit that is still open."
    )


class ParticipantSerializer(serializers.Serializer[Any]):
    client_id = serializers.UUIDField(required=False)
    worker_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_exactly_one(attrs, "client_id", "worker_id")
        return attrs


class BulkCancellationSerializer(ParticipantSerializer, CancellationSerializer):
    pass
