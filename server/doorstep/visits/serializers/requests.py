"""A worker's write is rejected only when it is malformed, since a rejection can lose a visit."""

from datetime import timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from doorstep.core.fields import (
    IdListField,
    LatitudeField,
    LongitudeField,
    OffsetDateTimeField,
    OptionalTextField,
)
from doorstep.core.serializers import OptionalRangeSerializer
from doorstep.core.validation import require_both_or_neither, require_fields
from doorstep.jobs.models import MAX_REASON_LENGTH, TaskOutcome
from doorstep.visits.attendance import MAX_VISIT_DURATION
from doorstep.visits.choices import (
    Concern,
    CorrectionReason,
    EventKind,
    ExceptionReason,
    Review,
    ReviewDecision,
)
from doorstep.visits.models import MAX_NOTE_LENGTH, MAX_REVIEW_COMMENT_LENGTH
from doorstep.visits.verification import MAX_CLOCK_SKEW


class EventWriteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    kind = serializers.ChoiceField(EventKind.choices)
    occurred_at = OffsetDateTimeField()
    lat = LatitudeField(allow_null=True, required=False)
    lng = LongitudeField(allow_null=True, required=False)
    accuracy_m = serializers.FloatField(min_value=0, allow_null=True, required=False)
    is_mock_location = serializers.BooleanField(required=False)
    auto = serializers.BooleanField(required=False)
    chained_from = serializers.UUIDField(allow_null=True, required=False)
    exception_reason = serializers.ChoiceField(
        ExceptionReason.choices, allow_null=True, required=False
    )
    exception_text = OptionalTextField(max_length=MAX_REASON_LENGTH)
    device_sent_at = OffsetDateTimeField(allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_both_or_neither(attrs, "lat", "lng")
        return attrs


class TaskResultWriteSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    task_id = serializers.UUIDField()
    result = serializers.ChoiceField(TaskOutcome.choices)
    not_done_reason = OptionalTextField(max_length=MAX_REASON_LENGTH)
    occurred_at = OffsetDateTimeField()


class NoteTextSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class NoteWriteSerializer(NoteTextSerializer):
    job_id = serializers.UUIDField()
    occurred_at = OffsetDateTimeField()
    concern = serializers.ChoiceField(Concern.choices, allow_null=True, required=False)


class CorrectionWriteSerializer(NoteTextSerializer):
    job_id = serializers.UUIDField()
    worker_id = serializers.UUIDField()
    reason = serializers.ChoiceField(CorrectionReason.choices)
    corrected_start = OffsetDateTimeField(allow_null=True, required=False)
    corrected_end = OffsetDateTimeField(allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["reason"] == CorrectionReason.VISIT_DID_NOT_HAPPEN:
            return {**attrs, "corrected_start": None, "corrected_end": None}
        message = "Required unless `reason` is visit_did_not_happen."
        require_fields(attrs, "corrected_start", "corrected_end", message=message)
        duration = attrs["corrected_end"] - attrs["corrected_start"]
        if not timedelta(0) < duration <= MAX_VISIT_DURATION:
            message = "Must be after `corrected_start`, by at most 24 hours."
            raise serializers.ValidationError({"corrected_end": message}, code="invalid_duration")
        if attrs["corrected_end"] - timezone.now() > MAX_CLOCK_SKEW:
            message = "Must be at most 5 minutes in the future."
            raise serializers.ValidationError({"corrected_end": message}, code="in_future")
        return attrs


class EventReviewSerializer(serializers.Serializer[Any]):
    review = serializers.ChoiceField(ReviewDecision.choices)
    review_comment = OptionalTextField(max_length=MAX_REVIEW_COMMENT_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["review"] == ReviewDecision.QUERIED:
            require_fields(attrs, "review_comment", message="Required when `review` is queried.")
        return attrs


class AcceptanceSerializer(serializers.Serializer[Any]):
    ids = IdListField()


class ExceptionQuerySerializer(OptionalRangeSerializer):
    review = serializers.ChoiceField(
        [Review.PENDING.value, *ReviewDecision.values],
        required=False,
        help_text="By default, both pending and queried events.",
    )
