"""Reply shapes for the OpenAPI schema. Selectors build the replies, and tests compare the two."""

from typing import Any

from rest_framework import serializers

from doorstep.visits.choices import (
    AttachmentKind,
    Concern,
    CorrectionReason,
    EventKind,
    ExceptionReason,
    Review,
    ReviewFlag,
)


class VisitEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    worker_id = serializers.UUIDField()
    worker_name = serializers.CharField()
    kind = serializers.ChoiceField(EventKind.choices)
    occurred_at = serializers.DateTimeField()
    recorded_at = serializers.DateTimeField()
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    accuracy_m = serializers.FloatField(allow_null=True)
    distance_m = serializers.FloatField(allow_null=True)
    within_fence = serializers.BooleanField()
    auto = serializers.BooleanField()
    is_mock_location = serializers.BooleanField()
    exception_reason = serializers.ChoiceField(ExceptionReason.choices, allow_null=True)
    exception_text = serializers.CharField(allow_null=True)
    review = serializers.ChoiceField(Review.choices)
    review_comment = serializers.CharField(allow_null=True)
    review_flags = serializers.ListField(child=serializers.ChoiceField(ReviewFlag.choices))
    client_address = serializers.CharField()
    client_lat = serializers.FloatField(allow_null=True)
    client_lng = serializers.FloatField(allow_null=True)
    client_geofence_m = serializers.IntegerField()


class CorrectionSerializer(serializers.Serializer[Any]):
    worker_id = serializers.UUIDField()
    corrected_start = serializers.DateTimeField(allow_null=True)
    corrected_end = serializers.DateTimeField(allow_null=True)
    reason = serializers.ChoiceField(CorrectionReason.choices)


class NoteBaseSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    author_name = serializers.CharField()
    body = serializers.CharField()
    occurred_at = serializers.DateTimeField()


class VisitNoteSerializer(NoteBaseSerializer):
    job_id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    concern = serializers.ChoiceField(Concern.choices, allow_null=True)
    resolves_note_id = serializers.UUIDField(allow_null=True)
    correction = CorrectionSerializer(allow_null=True)


class HandoverNoteSerializer(NoteBaseSerializer):
    is_concern = serializers.BooleanField()


class OpenConcernSerializer(NoteBaseSerializer):
    job_id = serializers.UUIDField()
    client_name = serializers.CharField()
    author_id = serializers.UUIDField()
    author_phone = serializers.CharField(allow_null=True)
    concern = serializers.ChoiceField(Concern.choices)


class AttachmentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    kind = serializers.ChoiceField(AttachmentKind.choices)
    signer_name = serializers.CharField(allow_blank=True)
    occurred_at = serializers.DateTimeField()


class QueryReplySerializer(serializers.Serializer[Any]):
    body = serializers.CharField()
    occurred_at = serializers.DateTimeField()


class FlaggedEventSerializer(VisitEventSerializer):
    client_id = serializers.UUIDField()
    client_name = serializers.CharField()
    scheduled_start = serializers.DateTimeField()
    scheduled_end = serializers.DateTimeField()
    latest_reply = QueryReplySerializer(allow_null=True)


class ExceptionCountsSerializer(serializers.Serializer[Any]):
    pending = serializers.IntegerField()
    queried = serializers.IntegerField()
    answered = serializers.IntegerField(help_text="The `queried` events with a `latest_reply`.")


class AcceptanceResultSerializer(serializers.Serializer[Any]):
    accepted_ids = serializers.ListField(child=serializers.UUIDField())
    skipped_ids = serializers.ListField(child=serializers.UUIDField())
